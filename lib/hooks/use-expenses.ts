import { listRepeats, stopRepeat } from '@/lib/db/expense-repeats';
import { deleteExpense, type ExpenseInput, saveExpense } from '@/lib/db/expense-writes';
import { type ExpenseFilter, getExpense, getExpenseHistory, listExpenses } from '@/lib/db/expenses';

import { useRead } from './use-read';
import { useWrite } from './use-write';
import { useWriteWithFiles } from './use-write-with-files';

export const useExpenseList = (filter: ExpenseFilter) =>
  useRead(['expenses', filter], (db) => listExpenses(db, filter));

export const useExpenseHistory = (propertyId: string, limit: number) =>
  useRead(['expenseHistory', propertyId, limit], (db) =>
    getExpenseHistory(db, { propertyId, limit }),
  );

export const useExpenseDetails = (id: string) =>
  useRead(['expense', id], (db) => getExpense(db, id));

/** A new expense with no receipt is the daily case, and has no files to look after. */
export function useSaveExpense() {
  const plain = useWrite(saveExpense);
  const withFiles = useWriteWithFiles(saveExpense, ({ receipt }) => (receipt ? [receipt] : []));
  return (expense: ExpenseInput) =>
    (expense.id || expense.receipt ? withFiles : plain).runAsync(expense);
}

export const useDeleteExpense = () => useWriteWithFiles(deleteExpense);

export const useRepeatList = () => useRead(['repeats'], listRepeats);

export const useStopRepeat = () => useWrite(stopRepeat);
