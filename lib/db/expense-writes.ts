import { eq } from 'drizzle-orm';

import { type Database, saveRow } from './database';
import { deleteDocument, saveDocument } from './documents';
import { getExpense } from './expenses';
import { expenses, type StoredFile } from './schema';

export type ExpenseInput = typeof expenses.$inferInsert & {
  receipt?: StoredFile & { title: string };
};

export function saveExpense(db: Database, { receipt, ...input }: ExpenseInput) {
  return db.transaction((tx) => {
    const oldReceipt = input.id ? getExpense(tx, input.id)?.receipt : null;
    const isSameReceipt = oldReceipt && oldReceipt.fileUri === receipt?.fileUri;
    if (oldReceipt && !isSameReceipt) deleteDocument(tx, oldReceipt.id);

    // A receipt is filed under its expense's property, so that they are deleted together.
    const document = isSameReceipt
      ? oldReceipt
      : receipt && { ...receipt, type: 'receipt' as const };
    const documentId = document && saveDocument(tx, { ...document, propertyId: input.propertyId });
    return saveRow(tx, expenses, { ...input, documentId });
  });
}

export function deleteExpense(db: Database, id: string) {
  db.transaction((tx) => {
    const deleted = tx.delete(expenses).where(eq(expenses.id, id)).returning().get();
    if (deleted?.documentId) deleteDocument(tx, deleted.documentId);
  });
}
