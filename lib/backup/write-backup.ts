import { strToU8, Zip, ZipDeflate, ZipPassThrough } from 'fflate';

import { listAttachmentPaths } from '@/lib/db/attachment-paths';
import type { Database } from '@/lib/db/database';
import { readAllRows } from '@/lib/db/json-rows';
import { MIGRATIONS } from '@/lib/db/prepare';
import { BACKUP_FOLDER, clearCacheFolders } from '@/lib/files/folders';
import { countingPace, type Pace } from '@/lib/files/pace';
import { t } from '@/lib/i18n';
import type { Day } from '@/lib/rules/calendar';
import { sumOf } from '@/lib/rules/money';
import { Refusal } from '@/lib/rules/refusal';
import type { Files } from '@/lib/services/files';
import type { Preferences } from '@/lib/validations/preferences';

import { NO_BYTES, readFile } from './chunks';
import { APP, isWithinLimits, type Manifest, MANIFEST_NAME, recordsName } from './format';

type Entry = { name: string; size: number; chunks: Iterable<Uint8Array> };

type Request = { files: Files; preferences: Preferences; today: Day; pace: Pace };

/** Writes the zip into the cache. An attachment whose file is gone is counted and left out. */
export async function writeBackup(db: Database, { files, preferences, today, pace }: Request) {
  // All records are read before the first pause, so that no write can fall between two tables.
  const records = readAllRows(db).map((page) => textEntry(recordsName(page), page.json));
  const paths = listAttachmentPaths(db);
  const attachments = paths.flatMap((path) => fileEntry(files, path) ?? []);
  const entries = [...records, ...attachments];
  if (!isWithinLimits(entries)) throw new Refusal('backup.tooLargeToWrite');

  const manifest: Manifest = {
    app: APP,
    formatVersion: MIGRATIONS.length,
    createdOn: today,
    preferences,
    entries: entries.map(({ name }) => name),
  };
  const uri = files.cacheUri(`${BACKUP_FOLDER}/${t('backup.fileName', { today })}.zip`);
  clearCacheFolders(files, [BACKUP_FOLDER]);
  try {
    await writeZip(
      files,
      uri,
      [textEntry(MANIFEST_NAME, JSON.stringify(manifest)), ...entries],
      pace,
    );
  } catch (error) {
    clearCacheFolders(files, [BACKUP_FOLDER]);
    throw error;
  }
  return {
    uri,
    mimeType: 'application/zip',
    missingAttachments: paths.length - attachments.length,
  };
}

async function writeZip(files: Files, uri: string, entries: Entry[], pace: Pace) {
  const advance = countingPace(
    pace,
    sumOf(entries, ({ size }) => size),
  );
  const writer = files.openWriter(uri);
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    writer.write(bytes);
  });

  try {
    for (const { name, chunks } of entries) {
      // Photos and PDFs are compressed already.
      const stream = name.endsWith('.json')
        ? new ZipDeflate(name, { level: 1 })
        : new ZipPassThrough(name);
      zip.add(stream);
      for (const chunk of chunks) {
        stream.push(chunk);
        await advance(chunk.length);
      }
      stream.push(NO_BYTES, true);
    }
    zip.end();
  } finally {
    writer.close();
  }
}

function textEntry(name: string, text: string): Entry {
  const bytes = strToU8(text);
  return { name, size: bytes.length, chunks: [bytes] };
}

function fileEntry(files: Files, path: string): Entry | null {
  const uri = files.documentUri(path);
  const size = files.sizeOf(uri);
  return size === null ? null : { name: path, size, chunks: readFile(files, uri, size) };
}
