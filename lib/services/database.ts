import { drizzle } from 'drizzle-orm/expo-sqlite';
import { openDatabaseSync, type SQLiteDatabase, type SQLiteStatement } from 'expo-sqlite';

import type { Database } from '@/lib/db/database';

export const openPhoneDatabase = (): Database =>
  drizzle(reusingStatements(openDatabaseSync('doorbook.db')));

/** An empty database in memory, in which a backup is checked. */
export type ScratchDatabase = { db: Database; close(): void };

export function openPhoneScratchDatabase(): ScratchDatabase {
  const connection = openDatabaseSync(':memory:', { useNewConnection: true });
  return { db: drizzle(reusingStatements(connection)), close: () => connection.closeSync() };
}

const DO_NOTHING = 'select 1 where 0';

/** Drizzle prepares a statement for every query and frees none, which would leak native memory. */
function reusingStatements(connection: SQLiteDatabase): SQLiteDatabase {
  const statements = new Map<string, SQLiteStatement>();
  function prepareSync(source: string): SQLiteStatement {
    // On a full disk SQLite has rolled back already, and a second rollback's error would hide the cause.
    if (source.startsWith('rollback') && !connection.isInTransactionSync())
      return prepareSync(DO_NOTHING);
    const statement = statements.get(source) ?? connection.prepareSync(source);
    statements.set(source, statement);
    return statement;
  }
  return Object.assign(Object.create(connection), { prepareSync });
}
