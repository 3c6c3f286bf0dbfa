// Money counts on the day it moved, whichever month's rent it was.

import { type SQL, sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import { listMonths, type Month, monthOf } from '@/lib/rules/calendar';
import { type MinorUnits, sumOf } from '@/lib/rules/money';

import { type Database, total } from './database';
import { listExpenses, spentIn } from './expenses';
import { type RangeFilter, receivedIn, selectInstalments } from './instalments';
import { expenses, instalments } from './schema';

const toCashFlow = (income: MinorUnits, spent: MinorUnits) => ({
  income,
  expenses: spent,
  net: income - spent,
});

export type CashFlow = ReturnType<typeof toCashFlow>;

export type MonthCashFlow = CashFlow & { month: Month };

/** The range's totals, and each of its months, empty ones too. */
export function getCashFlow(db: Database, filter: RangeFilter) {
  const income = sumByMonth(db, instalments.amount, instalments.paidOn, receivedIn(filter));
  const spent = sumByMonth(db, expenses.amount, expenses.date, spentIn(filter));
  const months = listMonths(monthOf(filter.from), monthOf(filter.to)).map(
    (month): MonthCashFlow => ({
      month,
      ...toCashFlow(income.get(month) ?? 0, spent.get(month) ?? 0),
    }),
  );
  return {
    ...toCashFlow(
      sumOf(months, (month) => month.income),
      sumOf(months, (month) => month.expenses),
    ),
    months,
  };
}

function sumByMonth(db: Database, amount: SQLiteColumn, day: SQLiteColumn, where: SQL | undefined) {
  const month = sql<Month>`substr(${day}, 1, 7)`;
  const rows = db
    .select({ month, amount: total(amount) })
    .from(amount.table)
    .where(where)
    .groupBy(month)
    .all();
  return new Map(rows.map((row) => [row.month, row.amount]));
}

export const getCashFlowRows = (db: Database, filter: RangeFilter) => ({
  cashFlow: getCashFlow(db, filter),
  rows: [...selectInstalments(db, receivedIn(filter)), ...listExpenses(db, filter).reverse()],
});
