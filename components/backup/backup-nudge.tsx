import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import { shouldNudge } from '@/lib/rules/backup-nudge';
import { useBackupStatus } from '@/lib/stores/backup-status';
import { useToday } from '@/lib/stores/today';

import { useBackUp } from './use-back-up';

export function BackupNudge() {
  const { t } = useTranslation();
  const today = useToday();
  const backUp = useBackUp();
  if (!shouldNudge(useBackupStatus(), today)) return null;
  return (
    <Notice
      tone="accent"
      icon="shield-checkmark"
      message={t('backup.nudge')}
      actions={[
        { label: t('backup.backUp'), onPress: backUp },
        {
          label: t('common.notNow'),
          onPress: () => useBackupStatus.setState({ nudgeDismissedOn: today }),
        },
      ]}
    />
  );
}
