import { DecodeUTF8 } from 'fflate';

import { MAX_ATTACHMENT_BYTES } from '@/lib/files/attachments';
import { Refusal } from '@/lib/rules/refusal';
import type { FileReader } from '@/lib/services/files';

import {
  identitySchema,
  isAttachmentPath,
  isWithinLimits,
  MANIFEST_NAME,
  manifestSchema,
  tableOfEntry,
} from './format';
import { listZipEntries, readZipEntry, type ZipEntry } from './zip-reader';

const LEAVES_ITS_FOLDER = /^[/\\]|^\w:|(^|[/\\])\.\.([/\\]|$)/;

/** The manifest and the entries it lists. Whatever can be refused without unpacking is refused here. */
export function readContents(reader: FileReader, fileSize: number, newestFormat: number) {
  const inZip = listZipEntries(reader, fileSize);
  if (inZip.some(({ name }) => LEAVES_ITS_FOLDER.test(name)))
    throw new Refusal('backup.unsafePath');

  // A tap in the Files app unzips a backup. Zipped again, everything is inside one more folder.
  const manifestEntry = inZip.find(({ name }) => name.split('/').at(-1) === MANIFEST_NAME);
  if (!manifestEntry || manifestEntry.size > MAX_ATTACHMENT_BYTES)
    throw new Refusal('backup.foreign');
  const folder = manifestEntry.name.slice(0, -MANIFEST_NAME.length);
  const manifest = parseManifest(readText(reader, manifestEntry), newestFormat);

  const byName = new Map(inZip.map((entry) => [entry.name, entry]));
  const entries = [...new Set(manifest.entries)].map((name) => {
    const entry = byName.get(folder + name);
    if (!isAttachmentPath(name) && !tableOfEntry(name)) throw new Refusal('backup.unsafePath');
    if (!entry) throw new Refusal('backup.damaged');
    return { ...entry, name };
  });
  if (!isWithinLimits(entries)) throw new Refusal('backup.tooLarge');
  return { manifest, entries };
}

function parseManifest(text: string, newestFormat: number) {
  const json = refusingAs('backup.foreign', (): unknown => JSON.parse(text));
  const { formatVersion } = refusingAs('backup.foreign', () => identitySchema.parse(json));
  if (formatVersion > newestFormat) throw new Refusal('backup.newer');
  return refusingAs('backup.damaged', () => manifestSchema.parse(json));
}

export function readText(reader: FileReader, entry: ZipEntry) {
  let text = '';
  const decoder = new DecodeUTF8((part) => (text += part));
  for (const chunk of readZipEntry(reader, entry)) decoder.push(chunk);
  return text;
}

/** For a step that touches no disk, so that only the file's contents can make it fail. */
export function refusingAs<Result>(reason: Refusal['reason'], step: () => Result) {
  try {
    return step();
  } catch {
    throw new Refusal(reason);
  }
}
