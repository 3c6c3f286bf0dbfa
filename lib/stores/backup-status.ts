import type { BackupStatus } from '@/lib/rules/backup-nudge';
import type { Day } from '@/lib/rules/calendar';

import { createSavedStore } from './saved-store';

export const useBackupStatus = createSavedStore<BackupStatus>('backupStatus', {
  lastBackupOn: null,
  changedSince: null,
  nudgeDismissedOn: null,
});

export function noteChange(today: Day) {
  if (useBackupStatus.getState().changedSince === null)
    useBackupStatus.setState({ changedSince: today });
}

/** The books are now as that backup holds them. Null stands for empty books. */
export const noteBackup = (lastBackupOn: Day | null) =>
  void useBackupStatus.setState({ ...useBackupStatus.getInitialState(), lastBackupOn });
