import { createMemoryFiles } from '@/dev/memory-files';
import { openNodeScratchDatabase } from '@/dev/node-database';
import { checkBackup, restoreBackup } from '@/lib/backup/restore';
import { writeBackup } from '@/lib/backup/write-backup';
import { TABLES } from '@/lib/db/tables';
import { createPace } from '@/lib/files/pace';

import { createBooks, TODAY } from './books';

export const createPhone = () => ({ db: createBooks(), files: createMemoryFiles() });

export async function backUp({ db, files }) {
  const preferences = { appearance: 'dark', hapticsOn: false };
  const { uri } = await writeBackup(db, { files, preferences, today: TODAY, pace: createPace() });
  return files.read(uri);
}

export function check({ files }, bytes, options = {}) {
  const uri = files.cacheUri('DocumentPicker/backup');
  files.write(uri, bytes);
  return checkBackup(uri, {
    files,
    openScratchDatabase: openNodeScratchDatabase,
    pace: createPace(),
    ...options,
  });
}

export async function restore(phone, bytes) {
  await restoreBackup(phone.db, await check(phone, bytes), { ...phone, pace: createPace() });
}

/** Every record and every stored byte. */
export const everythingOn = ({ db, files }) => ({
  records: TABLES.map((table) => db.select().from(table).all()),
  files: Object.fromEntries(
    [...files.contents]
      .filter(([uri]) => uri.includes('/documents/'))
      .map(([uri, bytes]) => [uri, Buffer.from(bytes).toString('base64')]),
  ),
});
