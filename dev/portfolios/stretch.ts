import { sql } from 'drizzle-orm';

import { AMOUNT_COLUMNS } from '@/lib/db/currency';
import type { Database } from '@/lib/db/database';
import { applicants, documents, maintenanceRequests, properties, tenants } from '@/lib/db/schema';
import { MAX_NAME_LENGTH } from '@/lib/rules/text';

const NAME_COLUMNS = [
  properties.name,
  tenants.fullName,
  applicants.fullName,
  documents.title,
  maintenanceRequests.title,
];
const PADDING =
  ' with a remarkably long name that goes on and on Supercalifragilisticexpialidocious';

/** Gives the books the longest names and ten-digit amounts, to see whether the layouts hold. */
export function stretchBooks(db: Database) {
  for (const column of NAME_COLUMNS) {
    db.run(
      sql`update ${column.table} set ${sql.identifier(column.name)} = substr(${column} || ${PADDING}, 1, ${MAX_NAME_LENGTH})`,
    );
  }
  for (const column of AMOUNT_COLUMNS) {
    db.run(sql`update ${column.table} set ${sql.identifier(column.name)} = ${column} * 1000000`);
  }
}
