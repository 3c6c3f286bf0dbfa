import type { Files } from '@/lib/services/files';

/** In the document folder, beside the database's own `SQLite` folder. */
export const ATTACHMENTS_FOLDER = 'attachments';

export const EXPORTS_FOLDER = 'exports';
export const RESTORE_FOLDER = 'restore';

/** Ours, then those in which Expo's modules leave copies. */
const CACHE_FOLDERS = [
  EXPORTS_FOLDER,
  RESTORE_FOLDER,
  'Camera',
  'DocumentPicker',
  'ImageManipulator',
  'ImagePicker',
  'Print',
];

/** Runs at launch, since nothing tells the app when another has finished reading a shared file. */
export function clearCachedFiles(files: Files) {
  for (const folder of CACHE_FOLDERS) files.remove(files.cacheUri(folder));
}
