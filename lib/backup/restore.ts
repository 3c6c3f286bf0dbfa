import { listAttachmentPaths } from '@/lib/db/attachment-paths';
import type { Database } from '@/lib/db/database';
import { eraseDeletedText } from '@/lib/db/erase';
import { insertRows, readAllRows, replaceAllRecords } from '@/lib/db/json-rows';
import { MIGRATIONS, prepareDatabase } from '@/lib/db/prepare';
import { countRecords } from '@/lib/db/record-counts';
import { getSettings } from '@/lib/db/settings';
import { clearCacheFolders, RESTORE_FOLDER } from '@/lib/files/folders';
import { countingPace, mapAtPace, type Pace } from '@/lib/files/pace';
import { leavingNoStrayFiles } from '@/lib/files/stray-files';
import { tidy } from '@/lib/files/tidy';
import { currencyDigits } from '@/lib/rules/currencies';
import { sumOf } from '@/lib/rules/money';
import { Refusal } from '@/lib/rules/refusal';
import type { FileReader, Files } from '@/lib/services/files';
import type { Services } from '@/lib/services/services';

import { haveSameBytes } from './chunks';
import { readContents, readText, refusingAs } from './contents';
import { isAttachmentPath, tableOfEntry } from './format';
import { readZipEntry } from './zip-reader';

type Tools = Pick<Services, 'files' | 'openScratchDatabase'> & {
  pace: Pace;
  migrations?: string[];
};

const unpackedUri = (files: Files, path: string) => files.cacheUri(`${RESTORE_FOLDER}/${path}`);

/** Unpacks and checks the whole file, touching nothing of the landlord's. */
export async function checkBackup(uri: string, tools: Tools) {
  const { files, openScratchDatabase } = tools;
  const reader = files.openReader(uri);
  const scratch = openScratchDatabase();
  clearCacheFolders(files, [RESTORE_FOLDER]);
  try {
    const manifest = await unpack(reader, files.sizeOf(uri) ?? 0, scratch.db, tools);
    if (!listAttachmentPaths(scratch.db).every(isAttachmentPath))
      throw new Refusal('backup.unsafePath');
    return { manifest, counts: countRecords(scratch.db), rows: readAllRows(scratch.db) };
  } catch (error) {
    clearCacheFolders(files, [RESTORE_FOLDER]);
    throw error;
  } finally {
    reader.close();
    scratch.close();
  }
}

export type CheckedBackup = Awaited<ReturnType<typeof checkBackup>>;

/** Records go into a database of the backup's own format, which then gets the app's migrations. */
async function unpack(
  reader: FileReader,
  fileSize: number,
  db: Database,
  { files, pace, migrations = MIGRATIONS }: Tools,
) {
  const { manifest, entries } = readContents(reader, fileSize, migrations.length);
  const advance = countingPace(
    pace,
    sumOf(entries, ({ size }) => size),
  );
  prepareDatabase(db, migrations.slice(0, manifest.formatVersion));

  for (const entry of entries) {
    const table = tableOfEntry(entry.name);
    if (table) {
      const json = readText(reader, entry);
      refusingAs('backup.damaged', () => insertRows(db, { table, json }));
      await advance(entry.size);
      continue;
    }
    const writer = files.openWriter(unpackedUri(files, entry.name));
    try {
      for (const chunk of readZipEntry(reader, entry)) {
        writer.write(chunk);
        await advance(chunk.length);
      }
    } finally {
      writer.close();
    }
  }

  prepareDatabase(db, migrations);
  refusingAs('backup.damaged', () => currencyDigits(getSettings(db)?.currency ?? ''));
  return manifest;
}

/**
 * Everything or nothing, even if the app is killed: new files go in beside the old, one transaction
 * swaps the records, and only then do the files that no record names go, now or at the next launch.
 */
export async function restoreBackup(
  db: Database,
  { manifest, rows }: CheckedBackup,
  { files, pace }: Pick<Tools, 'files' | 'pace'>,
) {
  await leavingNoStrayFiles(db, files, async () => {
    await mapAtPace(manifest.entries.filter(isAttachmentPath), pace, async (path) => {
      const [from, to] = [unpackedUri(files, path), files.documentUri(path)];
      // A name is never given to other contents, so only a damaged file is ever overwritten.
      if (!haveSameBytes(files, from, to)) await files.move(from, to);
    });
    replaceAllRecords(db, rows);
    tidy(() => eraseDeletedText(db));
  }).finally(() => clearCacheFolders(files, [RESTORE_FOLDER]));
}
