import { listAttachmentPaths } from '@/lib/db/attachment-paths';
import type { Database } from '@/lib/db/database';
import type { Files } from '@/lib/services/files';

import { ATTACHMENTS_FOLDER } from './folders';
import { tidy } from './tidy';
import { writeFile } from './write-file';

/** This empty file exists while attachments and their records may be out of step. */
const markerUri = (files: Files) => files.documentUri('attachments-changing');

/**
 * Runs a change to attachments and their records. Whether it commits, fails or is killed, the only
 * files left afterwards are those that a record names.
 */
export async function leavingNoStrayFiles<Result>(
  db: Database,
  files: Files,
  change: () => Promise<Result>,
) {
  // On a full disk this can fail, which must not stop the deletion that would make room.
  tidy(() => writeFile(files, markerUri(files), []));
  try {
    return await change();
  } finally {
    sweep(db, files);
  }
}

export function sweepIfInterrupted(db: Database, files: Files) {
  if (files.sizeOf(markerUri(files)) !== null) sweep(db, files);
}

function sweep(db: Database, files: Files) {
  tidy(() => {
    const inUse = new Set(listAttachmentPaths(db));
    for (const name of files.listNames(files.documentUri(ATTACHMENTS_FOLDER))) {
      const path = `${ATTACHMENTS_FOLDER}/${name}`;
      if (!inUse.has(path)) files.remove(files.documentUri(path));
    }
    files.remove(markerUri(files));
  });
}
