import { type SQL, sql } from 'drizzle-orm';
import { check, type SQLiteColumn, text } from 'drizzle-orm/sqlite-core';

import { MAX_NAME_LENGTH } from '@/lib/rules/text';

export const id = () =>
  text('id')
    .primaryKey()
    .default(sql`(lower(hex(randomblob(12))))`);

export const timestamp = (name: string) =>
  text(name)
    .notNull()
    .$defaultFn(() => new Date().toISOString());

const checkThat = (column: SQLiteColumn, condition: SQL) =>
  check(`${column.name}_valid`, condition);

/** SQLite would otherwise keep a fraction or text in an integer column. */
export const checkAmount = (column: SQLiteColumn, sign: '> 0' | '>= 0' | '<> 0') =>
  checkThat(column, sql`${column} = cast(${column} as integer) and ${column} ${sql.raw(sign)}`);

export const checkDay = (column: SQLiteColumn) =>
  checkThat(column, sql`${column} is date(${column})`);

export const checkMonth = (column: SQLiteColumn) =>
  checkThat(column, sql`${column} || '-01' is date(${column} || '-01')`);

export const checkBetween = (column: SQLiteColumn, min: number, max: number) =>
  checkThat(column, sql`${column} between ${min} and ${max}`.inlineParams());

export const checkName = (column: SQLiteColumn) =>
  checkThat(column, sql`length(${column}) between 1 and ${MAX_NAME_LENGTH}`.inlineParams());

export const checkOneOf = (column: SQLiteColumn) =>
  checkThat(column, sql`${column} in ${column.enumValues}`.inlineParams());
