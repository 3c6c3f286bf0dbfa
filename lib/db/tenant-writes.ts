import { and, eq, gt, isNotNull, notExists } from 'drizzle-orm';

import { type Day, earlier, later, monthOf } from '@/lib/rules/calendar';

import { type Database, mustExist } from './database';
import { catchUpRent, rebillTenant } from './monthly-rent';
import { applicants, communicationNotes, payments, type Tenant, tenants } from './schema';

export type TenantInput = Omit<typeof tenants.$inferInsert, 'enteredOn' | 'nextBillingMonth'>;

export type TenantChanges = { id: string } & Partial<Omit<TenantInput, 'propertyId'>>;

export const requireTenant = (tx: Database, id: string): Tenant =>
  mustExist(tx.select().from(tenants).where(eq(tenants.id, id)).get());

export function addTenant(db: Database, input: TenantInput, today: Day) {
  return db.transaction((tx) => {
    const { id } = tx
      .insert(tenants)
      .values({ ...input, enteredOn: today, nextBillingMonth: monthOf(today) })
      .returning({ id: tenants.id })
      .get();
    catchUpRent(tx, today, id);
    return id;
  });
}

export function updateTenant(db: Database, { id, ...changes }: TenantChanges, today: Day) {
  db.transaction((tx) => {
    // Months still unbilled were owed under the old terms.
    catchUpRent(tx, today, id);
    const before = requireTenant(tx, id);
    const after = tx.update(tenants).set(changes).where(eq(tenants.id, id)).returning().get();
    repriceComingMonths(tx, before, after, today);
    rebillTenant(tx, before, after, today);
  });
}

/** Months paid ahead already have rows. One with an amount of the landlord's own keeps it. */
function repriceComingMonths(tx: Database, before: Tenant, after: Tenant, today: Day) {
  tx.update(payments)
    .set({ amountDue: after.monthlyRent })
    .where(
      and(
        eq(payments.tenantId, after.id),
        gt(payments.periodMonth, monthOf(today)),
        eq(payments.amountDue, before.monthlyRent),
      ),
    )
    .run();
}

/** Stops billing and erases what is personal. The name stays on the payments. */
export function deleteTenant(db: Database, id: string, today: Day) {
  db.transaction((tx) => {
    const { status, leaseStart, leaseEnd } = requireTenant(tx, id);
    const lastDay = status === 'active' ? today : earlier(leaseEnd ?? today, today);
    updateTenant(
      tx,
      {
        id,
        status: 'former',
        leaseEnd: later(leaseStart, lastDay),
        phone: null,
        email: null,
        deletedOn: today,
      },
      today,
    );
    tx.delete(communicationNotes).where(eq(communicationNotes.tenantId, id)).run();
    tx.delete(applicants).where(eq(applicants.tenantId, id)).run();
    forgetDeletedTenant(tx, id);
  });
}

/** Removes a deleted tenant's name once no payment needs it. */
export function forgetDeletedTenant(tx: Database, id: string) {
  const theirPayments = tx.select().from(payments).where(eq(payments.tenantId, id));
  tx.delete(tenants)
    .where(and(eq(tenants.id, id), isNotNull(tenants.deletedOn), notExists(theirPayments)))
    .run();
}
