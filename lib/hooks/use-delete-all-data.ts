import { deleteAllRecords, eraseDeletedText } from '@/lib/db/erase';
import { ATTACHMENTS_FOLDER, clearCachedFiles } from '@/lib/files/folders';
import { tidy } from '@/lib/files/tidy';
import { useServices } from '@/lib/services/services';
import { usePreferences } from '@/lib/stores/preferences';

import { useWrite } from './use-write';

/** Leaves a fresh install, but for the entitlement. */
export function useDeleteAllData() {
  const { files, notifications } = useServices();
  return useWrite<void, void>(async (db) => {
    deleteAllRecords(db);
    tidy(() => files.remove(files.documentUri(ATTACHMENTS_FOLDER)));
    clearCachedFiles(files);
    tidy(() => eraseDeletedText(db));
    usePreferences.setState(usePreferences.getInitialState());
    // Those still scheduled go when the reminder plan is next read, and is empty.
    await Promise.allSettled([notifications.dismissDelivered()]);
  });
}
