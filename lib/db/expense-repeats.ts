import { eq, getTableColumns, lte } from 'drizzle-orm';

import type { Day } from '@/lib/rules/calendar';
import { occurrenceAfter, occurrencesDue } from '@/lib/rules/repeats';

import { type Database, saveRow } from './database';
import { refuseIfSold } from './properties';
import { expenseRepeats, expenses, properties } from './schema';

export type ExpenseRepeat = typeof expenseRepeats.$inferSelect;

type Occurrence = typeof expenses.$inferInsert;

const whatRepeats = ({ propertyId, category, amount, vendor, note }: Omit<Occurrence, 'date'>) => ({
  propertyId,
  category,
  amount,
  vendor,
  note,
});

/** Returns the repeat's id, for the expense that is its first occurrence. */
export function startRepeat(
  tx: Database,
  first: Occurrence,
  frequency: ExpenseRepeat['frequency'],
  today: Day,
) {
  if (first.propertyId) refuseIfSold(tx, first.propertyId);
  const schedule = { frequency, firstOn: first.date };
  const second = occurrenceAfter(first.date, schedule);
  // An old expense may have repeated before, so catching up from it could enter months twice.
  const nextOn = first.id ? occurrencesDue(second, schedule, today).nextOn : second;
  return saveRow(tx, expenseRepeats, {
    ...whatRepeats(first),
    ...schedule,
    nextOn,
  });
}

export function catchUpRepeats(tx: Database, today: Day) {
  for (const repeat of tx
    .select()
    .from(expenseRepeats)
    .where(lte(expenseRepeats.nextOn, today))
    .all()) {
    const { due, nextOn } = occurrencesDue(repeat.nextOn, repeat, today);
    for (const date of due)
      saveRow(tx, expenses, { ...whatRepeats(repeat), date, repeatId: repeat.id });
    tx.update(expenseRepeats).set({ nextOn }).where(eq(expenseRepeats.id, repeat.id)).run();
  }
}

export const listRepeats = (db: Database) =>
  db
    .select({ ...getTableColumns(expenseRepeats), propertyName: properties.name })
    .from(expenseRepeats)
    .leftJoin(properties, eq(properties.id, expenseRepeats.propertyId))
    .orderBy(expenseRepeats.nextOn)
    .all();

/** The occurrences so far stay. */
export function stopRepeat(db: Database, id: string) {
  db.delete(expenseRepeats).where(eq(expenseRepeats.id, id)).run();
}
