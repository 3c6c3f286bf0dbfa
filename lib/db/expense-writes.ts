import { eq } from 'drizzle-orm';

import type { Day } from '@/lib/rules/calendar';

import { type Database, saveRow } from './database';
import { deleteDocument, saveDocument } from './documents';
import { catchUpRepeats, type ExpenseRepeat, startRepeat } from './expense-repeats';
import { getExpense } from './expenses';
import { expenses, type StoredFile } from './schema';

export type ExpenseInput = typeof expenses.$inferInsert & {
  receipt?: StoredFile & { title: string };
  repeats?: ExpenseRepeat['frequency'];
};

export function saveExpense(
  db: Database,
  { receipt, repeats, ...expense }: ExpenseInput,
  today: Day,
) {
  return db.transaction((tx) => {
    const documentId = saveReceipt(tx, { ...expense, receipt });
    const repeatId = repeats && startRepeat(tx, expense, repeats, today);
    const id = saveRow(tx, expenses, { ...expense, documentId, repeatId });
    if (repeats) catchUpRepeats(tx, today);
    return id;
  });
}

/** A receipt is filed under its expense's property, so that they are deleted together. */
function saveReceipt(tx: Database, { id, propertyId, receipt }: ExpenseInput) {
  const old = id ? getExpense(tx, id)?.receipt : null;
  if (old && old.fileUri === receipt?.fileUri) return saveDocument(tx, { ...old, propertyId });
  if (old) deleteDocument(tx, old.id);
  return receipt && saveDocument(tx, { ...receipt, type: 'receipt', propertyId });
}

export function deleteExpense(db: Database, id: string) {
  db.transaction((tx) => {
    const deleted = tx.delete(expenses).where(eq(expenses.id, id)).returning().get();
    if (deleted?.documentId) deleteDocument(tx, deleted.documentId);
  });
}
