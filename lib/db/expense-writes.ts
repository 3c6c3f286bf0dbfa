import { eq } from 'drizzle-orm';

import { type Database, mustExist } from './database';
import { expenses } from './schema';

export type ExpenseInput = typeof expenses.$inferInsert;

/** Adds the expense, or edits it when it has an id. */
export function saveExpense(db: Database, { id, ...input }: ExpenseInput) {
  const saved = id
    ? db.update(expenses).set(input).where(eq(expenses.id, id)).returning().get()
    : db.insert(expenses).values(input).returning().get();
  return mustExist(saved).id;
}

export function deleteExpense(db: Database, id: string) {
  db.delete(expenses).where(eq(expenses.id, id)).run();
}
