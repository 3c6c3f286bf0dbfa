import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { checkAmount, checkDay, checkOneOf, id } from './columns';
import { documents } from './documents';
import { propertyId } from './properties';

export const EXPENSE_CATEGORIES = [
  'repairs',
  'insurance',
  'tax',
  'mortgageInterest',
  'utilities',
  'management',
  'supplies',
  'other',
] as const;

const expenseColumns = () => ({
  id: id(),
  /** Null for a general expense, which belongs to the portfolio as a whole. */
  propertyId: propertyId(),
  category: text('category', { enum: EXPENSE_CATEGORIES }).notNull(),
  amount: integer('amount').notNull(),
  vendor: text('vendor'),
  note: text('note'),
});

/** What each coming occurrence of a repeating expense is copied from. */
export const expenseRepeats = sqliteTable(
  'expense_repeats',
  {
    ...expenseColumns(),
    frequency: text('frequency', { enum: ['monthly', 'yearly'] }).notNull(),
    firstOn: text('first_on').notNull(),
    nextOn: text('next_on').notNull(),
  },
  (table) => [
    index('expense_repeats_by_property').on(table.propertyId),
    index('expense_repeats_by_day').on(table.nextOn),
    checkOneOf(table.category),
    checkAmount(table.amount, '> 0'),
    checkOneOf(table.frequency),
    checkDay(table.firstOn),
    checkDay(table.nextOn),
  ],
);

export const expenses = sqliteTable(
  'expenses',
  {
    ...expenseColumns(),
    date: text('date').notNull(),
    documentId: text('document_id').references(() => documents.id, { onDelete: 'set null' }),
    repeatId: text('repeat_id').references(() => expenseRepeats.id, { onDelete: 'set null' }),
  },
  (table) => [
    index('expenses_by_day').on(table.date, table.propertyId, table.category, table.amount),
    index('expenses_by_property').on(table.propertyId, table.date, table.amount),
    index('expenses_by_document').on(table.documentId),
    index('expenses_by_repeat').on(table.repeatId),
    checkOneOf(table.category),
    checkAmount(table.amount, '> 0'),
    checkDay(table.date),
  ],
);

export type Expense = typeof expenses.$inferSelect;
