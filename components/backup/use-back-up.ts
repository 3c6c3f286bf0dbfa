import { useTranslation } from 'react-i18next';

import { useShareExport } from '@/components/reports/use-share-export';
import { writeBackup } from '@/lib/backup/write-backup';
import { useDatabase } from '@/lib/hooks/use-database';
import { noteBackup } from '@/lib/stores/backup-status';
import { usePreferences } from '@/lib/stores/preferences';
import { showToast } from '@/lib/stores/toast';
import { useToday } from '@/lib/stores/today';

export function useBackUp() {
  const { t } = useTranslation();
  const db = useDatabase();
  const today = useToday();
  const shareExport = useShareExport();

  return () =>
    shareExport(
      ({ files, pace }) =>
        writeBackup(db, { files, pace, today, preferences: usePreferences.getState() }),
      ({ missingAttachments: count }) => {
        noteBackup(today);
        showToast(
          count > 0
            ? { kind: 'info', message: t('backup.madeWithMissing', { count }) }
            : { kind: 'success', message: t('backup.made') },
        );
      },
    );
}
