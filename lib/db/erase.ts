import { sql } from 'drizzle-orm';

import type { Database } from './database';
import { emptyTables } from './tables';

export const deleteAllRecords = (db: Database) => db.transaction(emptyTables);

/** Rewrites the database file and empties its log, in which deleted text would stay readable. */
export function eraseDeletedText(db: Database) {
  // Secure delete has zeroed the rows, so this alone erases them if the disk is too full to vacuum.
  db.all(sql`pragma wal_checkpoint(truncate)`);
  db.run(sql`vacuum`);
  db.all(sql`pragma wal_checkpoint(truncate)`);
}
