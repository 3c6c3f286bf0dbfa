import { type Column, count, eq, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { BaseSQLiteDatabase, SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { MinorUnits } from '@/lib/rules/money';
import { Refusal } from '@/lib/rules/refusal';

/** Synchronous, since drizzle commits a transaction without awaiting its callback. */
export type Database = BaseSQLiteDatabase<'sync', unknown>;

/** The first rows of a list, for the portfolio or one property. */
export type PageFilter = { propertyId?: string; limit: number };

export const NO_LIMIT = -1;

/** A sum that is zero, not null, over no rows. */
export const total = (amount: SQLWrapper) => sql<MinorUnits>`coalesce(sum(${amount}), 0)`;

export const countRows = (db: Database, table: SQLiteTable, where?: SQL) =>
  db.select({ count: count() }).from(table).where(where).get()?.count ?? 0;

/** An optional filter: no value, no condition. */
export const eqIfSet = (column: Column, value: string | undefined) =>
  value === undefined ? undefined : eq(column, value);

export const alphabetical = (column: Column) => sql`${column} collate nocase`;

/** For writes, whose record may have been deleted since their screen opened. */
export function mustExist<Row>(row: Row | null | undefined): Row {
  if (!row) throw new Refusal('common.recordGone');
  return row;
}

/** Adds the row, or edits it when it has an id. Returns the id. */
export function saveRow<Table extends SQLiteTable & { id: SQLiteColumn }>(
  db: Database,
  table: Table,
  row: Table['$inferInsert'] & { id?: string },
) {
  const anyTable: SQLiteTable = table;
  const id = { id: sql<string>`${table.id}` };
  const saved = row.id
    ? db
        .update(anyTable)
        .set({ ...row, id: undefined })
        .where(eq(table.id, row.id))
        .returning(id)
        .get()
    : db.insert(anyTable).values(row).returning(id).get();
  return mustExist(saved).id;
}
