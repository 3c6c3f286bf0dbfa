import type { Files } from '@/lib/services/files';

import { tidy } from './tidy';

/** In the document folder, beside the database's own `SQLite` folder. */
export const ATTACHMENTS_FOLDER = 'attachments';

// In the cache.
export const EXPORTS_FOLDER = 'exports';
export const BACKUP_FOLDER = 'backup';
export const RESTORE_FOLDER = 'restore';
const EXPO_PRINT_FOLDER = 'Print';
const EXPO_PICKER_FOLDERS = ['Camera', 'DocumentPicker', 'ImageManipulator', 'ImagePicker'];

export function clearCacheFolders(files: Files, folders: string[]) {
  for (const folder of folders) tidy(() => files.remove(files.cacheUri(folder)));
}

export const clearPickedFiles = (files: Files) => clearCacheFolders(files, EXPO_PICKER_FOLDERS);

/** Not right after sharing, since nothing says when the other app has finished reading. */
export const clearCachedFiles = (files: Files) =>
  clearCacheFolders(files, [
    EXPORTS_FOLDER,
    BACKUP_FOLDER,
    RESTORE_FOLDER,
    EXPO_PRINT_FOLDER,
    ...EXPO_PICKER_FOLDERS,
  ]);
