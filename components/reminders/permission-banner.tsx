import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import { useServices } from '@/lib/services/services';
import { useReminderPermission } from '@/lib/stores/reminder-permission';

export function PermissionBanner() {
  const { t } = useTranslation();
  const { links } = useServices();
  if (!useReminderPermission().isRefused) return null;
  return (
    <Notice
      tone="warning"
      icon="notifications-off"
      message={t('reminders.refused')}
      actions={[
        { label: t('common.openSystemSettings'), onPress: () => void links.openSystemSettings() },
      ]}
    />
  );
}
