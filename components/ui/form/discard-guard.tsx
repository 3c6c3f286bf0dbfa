import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import type { RefObject } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { askToConfirm } from '../dialog';

/** Asks before the back button or gesture throws away what was typed. */
export function DiscardGuard({ isLeaving }: { isLeaving: RefObject<boolean> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isDirty } = useFormState();

  usePreventRemove(isDirty, ({ data }) => {
    const leave = () => navigation.dispatch(data.action);
    if (isLeaving.current) return leave();
    askToConfirm({
      title: t('common.discardTitle'),
      message: t('common.discardMessage'),
      destructive: true,
      confirm: { label: t('common.discard'), onPress: leave },
      cancelLabel: t('common.keepEditing'),
    });
  });
  return null;
}
