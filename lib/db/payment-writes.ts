import { eq, inArray } from 'drizzle-orm';

import { type Day, monthOf } from '@/lib/rules/calendar';
import { monthsOwed } from '@/lib/rules/tenancy';
import { joinFacts } from '@/lib/rules/text';

import { type Database, mustExist, saveRow } from './database';
import { billMonths } from './monthly-rent';
import { findMonth } from './payments';
import { type Instalment, instalments, type Payment, payments } from './schema';
import { settleTenant } from './settlement';
import { forgetDeletedTenant, requireTenant } from './tenant-writes';

type InstalmentInput = Pick<Instalment, 'amount' | 'paidOn' | 'method' | 'note'>;

type MonthInput = Pick<Payment, 'tenantId' | 'periodMonth' | 'amountDue'> & {
  note?: string | null;
};

export type PaymentChanges = Pick<Payment, 'id' | 'amountDue' | 'note'> & {
  instalments: (InstalmentInput & { id: string })[];
  removedIds: string[];
};

/** An amount that the landlord sets outranks one remembered from before a move-out. */
const dueByHand = (amountDue: number) => ({
  amountDue,
  cancelledDue: amountDue > 0 ? null : undefined,
});

/** Enters the month if it has no row yet. A note is added to any that it has. */
function saveMonth(tx: Database, { tenantId, periodMonth, amountDue, note }: MonthInput) {
  const { propertyId, monthlyRent } = requireTenant(tx, tenantId);
  const before = findMonth(tx, { tenantId, periodMonth });
  const id = saveRow(tx, payments, {
    id: before?.id,
    tenantId,
    propertyId,
    periodMonth,
    monthlyRent: before?.monthlyRent ?? monthlyRent,
    ...dueByHand(amountDue),
    note: joinFacts(before?.note, note) || null,
  });
  return { paymentId: id, propertyId };
}

export function setAmountDue(db: Database, month: MonthInput) {
  db.transaction((tx) => {
    saveMonth(tx, month);
    settleTenant(tx, month.tenantId);
  });
}

/** Adds one instalment and returns its id. With nothing paid it enters only the month. */
export function recordPayment(
  db: Database,
  { tenantId, periodMonth, amountDue, ...instalment }: MonthInput & InstalmentInput,
) {
  const month = { tenantId, periodMonth, amountDue };
  if (instalment.amount === 0) {
    setAmountDue(db, { ...month, note: instalment.note });
    return null;
  }
  return db.transaction((tx) => {
    const id = saveRow(tx, instalments, { ...instalment, ...saveMonth(tx, month) });
    settleTenant(tx, tenantId);
    return id;
  });
}

export function updatePayment(
  db: Database,
  { id, amountDue, note, instalments: kept, removedIds }: PaymentChanges,
) {
  db.transaction((tx) => {
    const { tenantId } = mustExist(
      tx
        .update(payments)
        .set({ ...dueByHand(amountDue), note })
        .where(eq(payments.id, id))
        .returning()
        .get(),
    );
    tx.delete(instalments).where(inArray(instalments.id, removedIds)).run();
    for (const { id: instalmentId, ...changes } of kept) {
      tx.update(instalments).set(changes).where(eq(instalments.id, instalmentId)).run();
    }
    settleTenant(tx, tenantId);
  });
}

/** A past month stays deleted. This month is still owed, so it starts afresh. */
export function deletePayment(db: Database, id: string, today: Day) {
  db.transaction((tx) => {
    const deleted = mustExist(tx.delete(payments).where(eq(payments.id, id)).returning().get());
    const tenant = { ...requireTenant(tx, deleted.tenantId), monthlyRent: deleted.monthlyRent };
    const month = deleted.periodMonth;
    const isStillOwed =
      tenant.status !== 'former' && monthsOwed(tenant, monthOf(today), today).includes(month);
    if (isStillOwed) billMonths(tx, [{ tenant, month }]);
    settleTenant(tx, tenant.id);
    forgetDeletedTenant(tx, tenant.id);
  });
}
