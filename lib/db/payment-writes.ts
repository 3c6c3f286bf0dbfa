import { and, eq, notInArray } from 'drizzle-orm';

import { type Day, monthOf } from '@/lib/rules/calendar';
import { monthsOwed } from '@/lib/rules/tenancy';

import { type Database, mustExist } from './database';
import { billMonths } from './monthly-rent';
import { type Instalment, instalments, type Payment, payments } from './schema';
import { settleTenant } from './settlement';
import { forgetDeletedTenant, requireTenant } from './tenant-writes';

type InstalmentInput = Pick<Instalment, 'amount' | 'paidOn' | 'method' | 'note'>;

export type PaymentInput = Pick<Payment, 'tenantId' | 'periodMonth' | 'amountDue'> &
  InstalmentInput;

export type PaymentChanges = Pick<Payment, 'id' | 'amountDue' | 'note'> & {
  instalments: (InstalmentInput & { id: string })[];
};

/** An amount that the landlord sets outranks one remembered from before a move-out. */
const dueByHand = (amountDue: number) => ({
  amountDue,
  cancelledDue: amountDue > 0 ? null : undefined,
});

/** Adds one instalment and returns its id. With nothing paid it enters only the month. */
export function recordPayment(
  db: Database,
  { tenantId, periodMonth, amountDue, ...instalment }: PaymentInput,
) {
  return db.transaction((tx) => {
    const { propertyId } = requireTenant(tx, tenantId);
    const hasMoney = instalment.amount !== 0;
    const note = hasMoney ? undefined : (instalment.note ?? undefined);
    const payment = tx
      .insert(payments)
      .values({ tenantId, propertyId, periodMonth, amountDue, note })
      .onConflictDoUpdate({
        target: [payments.tenantId, payments.periodMonth],
        set: { ...dueByHand(amountDue), note },
      })
      .returning({ id: payments.id })
      .get();
    const added = hasMoney
      ? tx
          .insert(instalments)
          .values({ ...instalment, paymentId: payment.id, propertyId })
          .returning({ id: instalments.id })
          .get()
      : null;
    settleTenant(tx, tenantId);
    return added?.id ?? null;
  });
}

/** Edits a month and its instalments. Those left out of the list are deleted. */
export function updatePayment(
  db: Database,
  { id, amountDue, note, instalments: kept }: PaymentChanges,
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
    const keptIds = kept.map((instalment) => instalment.id);
    tx.delete(instalments)
      .where(and(eq(instalments.paymentId, id), notInArray(instalments.id, keptIds)))
      .run();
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
    const tenant = requireTenant(tx, deleted.tenantId);
    if (tenant.status !== 'former')
      billMonths(tx, tenant, monthsOwed(tenant, monthOf(today), today));
    settleTenant(tx, tenant.id);
    forgetDeletedTenant(tx, tenant.id);
  });
}
