import type { Database } from './database';
import { documents, inspections } from './schema';

/** Every file that a record names. */
export const listAttachmentPaths = (db: Database) => [
  ...db
    .select({ path: documents.fileUri })
    .from(documents)
    .all()
    .map(({ path }) => path),
  ...db
    .select({ paths: inspections.photoUris })
    .from(inspections)
    .all()
    .flatMap(({ paths }) => paths),
];
