import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { checkBetween } from './columns';

/** One row, written by onboarding. The currency lives beside the amounts it gives meaning to. */
export const settings = sqliteTable(
  'settings',
  {
    id: integer('id').primaryKey(),
    currency: text('currency').notNull(),
    taxYearStartMonth: integer('tax_year_start_month').notNull(),
  },
  (table) => [checkBetween(table.id, 1, 1), checkBetween(table.taxYearStartMonth, 1, 12)],
);

export type Settings = Omit<typeof settings.$inferSelect, 'id'>;
