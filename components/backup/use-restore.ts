import { useTranslation } from 'react-i18next';

import { askToConfirm } from '@/components/ui/dialog';
import { withProgress } from '@/components/ui/progress-dialog';
import { checkBackup, type CheckedBackup, restoreBackup } from '@/lib/backup/restore';
import { clearCacheFolders, clearPickedFiles, RESTORE_FOLDER } from '@/lib/files/folders';
import { useCatchUpNow } from '@/lib/hooks/use-catch-up';
import { useFormats } from '@/lib/hooks/use-formats';
import { useShowFailure } from '@/lib/hooks/use-show-failure';
import { useWrite } from '@/lib/hooks/use-write';
import { describeCounts } from '@/lib/i18n/describe-counts';
import { useServices } from '@/lib/services/services';
import { noteBackup } from '@/lib/stores/backup-status';
import { usePreferences } from '@/lib/stores/preferences';
import { showToast } from '@/lib/stores/toast';

/** Picks a backup, checks all of it, shows what it holds, and asks before replacing anything. */
export function useRestore() {
  const { t } = useTranslation();
  const { dates } = useFormats();
  const services = useServices();
  const showFailure = useShowFailure();
  const catchUp = useCatchUpNow();
  const restore = useWrite((db, backup: CheckedBackup) =>
    withProgress(t('backup.restoring'), (pace) => restoreBackup(db, backup, { ...services, pace })),
  );

  function finish({ manifest }: CheckedBackup) {
    usePreferences.setState(manifest.preferences);
    catchUp.mutate();
    noteBackup(manifest.createdOn);
    showToast({ kind: 'success', message: t('backup.restored') });
  }

  async function pickAndCheck() {
    // Any type: a backup may have been renamed, and it is known by its contents.
    const [file] = await services.pickers.pickFile(['*/*']);
    if (!file) return;
    const backup = await withProgress(t('backup.checking'), (pace) =>
      checkBackup(file.uri, { ...services, pace }),
    );
    askToConfirm({
      title: t('backup.confirmTitle', { date: dates.day(backup.manifest.createdOn) }),
      message: t('backup.confirmMessage', {
        records: describeCounts(backup.counts) || t('backup.noRecords'),
      }),
      destructive: true,
      onCancel: () => clearCacheFolders(services.files, [RESTORE_FOLDER]),
      confirm: {
        label: t('backup.confirm'),
        onPress: () => restore.run(backup, () => finish(backup)),
      },
    });
  }

  return () =>
    void pickAndCheck()
      .catch(showFailure)
      .finally(() => clearPickedFiles(services.files));
}
