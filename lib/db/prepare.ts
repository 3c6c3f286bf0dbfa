import { sql } from 'drizzle-orm';

import { Refusal } from '@/lib/rules/refusal';

import type { Database } from './database';
import generated from './migrations/migrations';

/** Append-only. A format version is a count of these. */
export const MIGRATIONS: string[] = Object.values(generated.migrations);

/** Brings a connection up to date and turns on its safeguards. */
export function prepareDatabase(db: Database, migrations = MIGRATIONS) {
  db.all(sql`pragma journal_mode = wal`);
  // A save that has been shown as done then survives a flat battery.
  db.run(sql`pragma synchronous = full`);
  // A deleted tenant's details are then zeroed in the file, and not only unlinked.
  db.all(sql`pragma secure_delete = on`);
  // With foreign keys on, a migration that rebuilds a table would delete that table's children.
  db.run(sql`pragma foreign_keys = off`);
  migrate(db, migrations);
  db.run(sql`pragma foreign_keys = on`);
  return db;
}

// Drizzle's own migrator commits before foreign keys can be checked, and accepts a newer format.
function migrate(db: Database, migrations: string[]) {
  const version = db.all<{ user_version: number }>(sql`pragma user_version`)[0]?.user_version ?? 0;
  if (version === migrations.length) return;
  if (version > migrations.length) throw new Refusal('shell.newerData');

  db.transaction((tx) => {
    for (const migration of migrations.slice(version)) {
      for (const statement of migration.split('--> statement-breakpoint')) {
        tx.run(sql.raw(statement));
      }
    }
    if (tx.all(sql`pragma foreign_key_check`).length > 0) {
      throw new Error('Some records would be left without their parent');
    }
    tx.run(sql.raw(`pragma user_version = ${migrations.length}`));
  });
}
