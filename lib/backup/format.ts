// docs/backup.md describes the file.

import { z } from 'zod';

import { MAX_ATTACHMENT_BYTES } from '@/lib/files/attachments';
import { ATTACHMENTS_FOLDER } from '@/lib/files/folders';
import { sumOf } from '@/lib/rules/money';
import { preferencesSchema } from '@/lib/validations/preferences';

export const APP = 'doorbook';
export const MANIFEST_NAME = 'manifest.json';

// Within what a zip holds without its 64-bit extension, which fflate does not write.
const MAX_BACKUP_BYTES = 4_000_000_000;
const MAX_ENTRIES = 65_000;

/** Records are checked in memory. A thousand properties over ten years come to under half of this. */
const MAX_RECORD_BYTES = 256_000_000;

export const recordsName = ({ table, page }: { table: string; page: number }) =>
  `records/${table}/${page}.json`;

export const tableOfEntry = (name: string) => /^records\/(\w+)\/\d+\.json$/.exec(name)?.[1];

const ATTACHMENT_PATH = new RegExp(`^${ATTACHMENTS_FOLDER}/[\\w-]+\\.\\w+$`);

export const isAttachmentPath = (path: string) => ATTACHMENT_PATH.test(path);

export function isWithinLimits(entries: { name: string; size: number }[]) {
  const records = entries.filter(({ name }) => tableOfEntry(name));
  return (
    entries.length <= MAX_ENTRIES &&
    entries.every(({ size }) => size <= MAX_ATTACHMENT_BYTES) &&
    sumOf(entries, ({ size }) => size) <= MAX_BACKUP_BYTES &&
    sumOf(records, ({ size }) => size) <= MAX_RECORD_BYTES
  );
}

/** The part of the manifest that every format has. */
export const identitySchema = z.object({
  app: z.literal(APP),
  formatVersion: z.number().int().positive(),
});

export const manifestSchema = identitySchema.extend({
  createdOn: z.string().date(),
  preferences: preferencesSchema,
  /** Listed, so that an entry that has gone missing is noticed. */
  entries: z.string().array(),
});

export type Manifest = z.infer<typeof manifestSchema>;
