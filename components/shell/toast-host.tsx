import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconButton } from '@/components/ui/button';
import { Floating } from '@/components/ui/floating';
import { Icon } from '@/components/ui/icon';
import { TAB_BAR_SPACE } from '@/components/ui/page';
import { Text } from '@/components/ui/text';
import { useAnnounce } from '@/lib/hooks/use-announce';
import { hideToast, useToast } from '@/lib/stores/toast';

const BRIEF_MS = 4000;
/** Long enough to read a cause or reach for Undo. */
const LONG_MS = 10_000;

const ICONS = {
  success: { name: 'checkmark-circle', color: 'success-text' },
  info: { name: 'information-circle', color: 'info-text' },
  error: { name: 'alert-circle', color: 'danger-text' },
} as const;

export function ToastHost() {
  const { t } = useTranslation();
  const { toast } = useToast();
  useAnnounce(toast?.message);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(
      hideToast,
      toast.kind === 'success' && !toast.action ? BRIEF_MS : LONG_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { message, kind, action } = toast;
  return (
    <Floating
      lift={TAB_BAR_SPACE + 8}
      className="max-w-md flex-row items-center gap-2.5 rounded-card py-1 pl-3.5 pr-1"
    >
      <Icon {...ICONS[kind]} size={20} />
      <Text role="alert" variant="detail" className="flex-1 py-2">
        {message}
      </Text>
      {action ? (
        <Button
          label={action.label}
          look="quiet"
          small
          onPress={() => {
            hideToast();
            action.onPress();
          }}
        />
      ) : (
        <IconButton label={t('common.dismiss')} icon="close" look="quiet" onPress={hideToast} />
      )}
    </Floating>
  );
}
