import { eq, inArray } from 'drizzle-orm';

import type { Day } from '@/lib/rules/calendar';
import type { MinorUnits } from '@/lib/rules/money';
import { withRemark } from '@/lib/rules/month-notes';
import { isAfterTenancy, isOwedAfresh } from '@/lib/rules/tenancy';

import { type Database, mustExist, saveRow } from './database';
import { billMonths } from './monthly-rent';
import { findMonth } from './payments';
import { type Instalment, instalments, type Payment, payments, type Tenant } from './schema';
import { settleTenant } from './settlement';
import { forgetDeletedTenant, requireTenant } from './tenant-writes';

type InstalmentInput = Pick<Instalment, 'amount' | 'paidOn' | 'method' | 'note'>;

type MonthInput = Pick<Payment, 'tenantId' | 'periodMonth' | 'amountDue'> & {
  note?: string | null;
};

type PaymentChanges = Pick<Payment, 'id' | 'amountDue' | 'note'> & {
  instalments: (InstalmentInput & { id: string })[];
  removedIds: string[];
};

/** A new amount from the landlord outranks any that a move-out had put aside. */
const dueByHand = (before: Payment, amountDue: MinorUnits) =>
  amountDue === before.amountDue ? {} : { amountDue, cancelledDue: null, dueBeforeMoveOut: null };

function newMonth(tenant: Tenant, { periodMonth, amountDue }: MonthInput) {
  const { id: tenantId, propertyId, monthlyRent } = tenant;
  // Money for a month after the last day is credit, until the tenant stays on and owes that month.
  const isCancelled = amountDue === 0 && isAfterTenancy(tenant, periodMonth);
  return {
    tenantId,
    propertyId,
    periodMonth,
    monthlyRent,
    amountDue,
    cancelledDue: isCancelled ? monthlyRent : null,
  };
}

/** Enters the month if it has no row yet. A note is added to any that it has. */
function saveMonth(tx: Database, input: MonthInput) {
  const before = findMonth(tx, input);
  const month = before
    ? { ...before, ...dueByHand(before, input.amountDue) }
    : newMonth(requireTenant(tx, input.tenantId), input);
  const paymentId = saveRow(tx, payments, { ...month, note: withRemark(before?.note, input.note) });
  return { paymentId, propertyId: month.propertyId };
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
    const before = mustExist(tx.select().from(payments).where(eq(payments.id, id)).get());
    saveRow(tx, payments, { ...before, ...dueByHand(before, amountDue), note });
    tx.delete(instalments).where(inArray(instalments.id, removedIds)).run();
    for (const { id: instalmentId, ...changes } of kept) {
      tx.update(instalments).set(changes).where(eq(instalments.id, instalmentId)).run();
    }
    settleTenant(tx, before.tenantId);
  });
}

/** A past month stays deleted. This month is still owed, so it starts afresh. */
export function deletePayment(db: Database, id: string, today: Day) {
  db.transaction((tx) => {
    const deleted = mustExist(tx.delete(payments).where(eq(payments.id, id)).returning().get());
    const tenant = { ...requireTenant(tx, deleted.tenantId), monthlyRent: deleted.monthlyRent };
    const month = deleted.periodMonth;
    if (isOwedAfresh(tenant, month, today)) billMonths(tx, [{ tenant, month }]);
    settleTenant(tx, tenant.id);
    forgetDeletedTenant(tx, tenant.id);
  });
}
