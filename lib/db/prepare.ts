import { sql } from 'drizzle-orm';

import { Refusal } from '@/lib/rules/refusal';

import type { Database } from './database';
import generated from './migrations/migrations';

const MIGRATIONS: string[] = Object.values(generated.migrations);

/** Brings a freshly opened connection up to date and turns on its safeguards. */
export function prepareDatabase(db: Database, migrations = MIGRATIONS) {
  db.all(sql`pragma journal_mode = wal`);
  // A deleted tenant's details are then zeroed in the file, and not only unlinked.
  db.all(sql`pragma secure_delete = on`);
  // With foreign keys on, a migration that rebuilds a table would delete that table's children.
  db.run(sql`pragma foreign_keys = off`);
  migrate(db, migrations);
  db.run(sql`pragma foreign_keys = on`);
  return db;
}

/** A database's format version is the number of migrations that it has had. */
function formatVersion(db: Database) {
  return db.all<{ user_version: number }>(sql`pragma user_version`)[0]?.user_version ?? 0;
}

// Drizzle's own migrator commits before foreign keys can be checked, and accepts a newer format.
function migrate(db: Database, migrations: string[]) {
  const version = formatVersion(db);
  if (version === migrations.length) return;
  if (version > migrations.length) throw new Refusal('shell.newerData');

  db.transaction((tx) => {
    for (const migration of migrations.slice(version)) {
      for (const statement of migration.split('--> statement-breakpoint')) {
        tx.run(sql.raw(statement));
      }
    }
    if (tx.all(sql`pragma foreign_key_check`).length > 0) {
      throw new Error('A migration would leave records without their parent');
    }
    tx.run(sql.raw(`pragma user_version = ${migrations.length}`));
  });
}
