import { useTranslation } from 'react-i18next';

import { askToConfirm } from '@/components/ui/dialog';
import { ChipsField } from '@/components/ui/form/choice-fields';
import { Notice } from '@/components/ui/notice';
import { useStopRepeat } from '@/lib/hooks/use-expenses';
import { REPEAT_CHOICES } from '@/lib/validations/expense';

export function useStopRepeatAction() {
  const { t } = useTranslation();
  const stopRepeat = useStopRepeat();
  return (repeatId: string) => ({
    label: t('expenses.stopRepeating'),
    onPress: () =>
      askToConfirm({
        title: t('expenses.stopTitle'),
        message: t('expenses.stopMessage'),
        confirm: { label: t('expenses.stop'), onPress: () => stopRepeat.run(repeatId) },
      }),
  });
}

export function RepeatField({ repeatId }: { repeatId: string | null | undefined }) {
  const { t } = useTranslation();
  const stopAction = useStopRepeatAction();
  if (repeatId)
    return (
      <Notice icon="repeat" message={t('expenses.oneOfMany')} actions={[stopAction(repeatId)]} />
    );

  return (
    <ChipsField
      name="repeats"
      label={t('expenses.repeats')}
      options={REPEAT_CHOICES.map((value) => ({
        value,
        label: t(`expenses.frequencies.${value}`),
      }))}
    />
  );
}
