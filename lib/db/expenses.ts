import { and, between, desc, eq, getTableColumns, isNull } from 'drizzle-orm';

import type { DayRange } from '@/lib/rules/calendar';

import { countRows, type Database, eqIfSet, total } from './database';
import { documents, expenses, properties } from './schema';

/** A null property means general expenses alone; none at all means every expense. */
export type ExpenseFilter = DayRange & { propertyId?: string | null };

export const spentIn = ({ from, to, propertyId }: ExpenseFilter) =>
  and(
    between(expenses.date, from, to),
    propertyId === null ? isNull(expenses.propertyId) : eqIfSet(expenses.propertyId, propertyId),
  );

/** Newest first. */
export const listExpenses = (db: Database, filter: ExpenseFilter) =>
  db
    .select({ ...getTableColumns(expenses), propertyName: properties.name })
    .from(expenses)
    .leftJoin(properties, eq(properties.id, expenses.propertyId))
    .where(spentIn(filter))
    .orderBy(desc(expenses.date))
    .all();

export const sumExpenses = (db: Database, filter: ExpenseFilter) =>
  db
    .select({ amount: total(expenses.amount) })
    .from(expenses)
    .where(spentIn(filter))
    .get()?.amount ?? 0;

export const sumExpensesByCategory = (db: Database, filter: ExpenseFilter) =>
  db
    .select({
      propertyId: expenses.propertyId,
      category: expenses.category,
      amount: total(expenses.amount),
    })
    .from(expenses)
    .where(spentIn(filter))
    .groupBy(expenses.category, expenses.propertyId)
    .all();

export function getExpenseHistory(
  db: Database,
  { propertyId, limit }: { propertyId: string; limit: number },
) {
  const where = eq(expenses.propertyId, propertyId);
  return {
    count: countRows(db, expenses, where),
    rows: db.select().from(expenses).where(where).orderBy(desc(expenses.date)).limit(limit).all(),
  };
}

export const getExpense = (db: Database, id: string) =>
  db
    .select({ ...getTableColumns(expenses), receipt: documents })
    .from(expenses)
    .leftJoin(documents, eq(documents.id, expenses.documentId))
    .where(eq(expenses.id, id))
    .get() ?? null;

export type ExpenseDetails = NonNullable<ReturnType<typeof getExpense>>;
