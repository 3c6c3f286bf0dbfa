import { and, eq, gte, isNotNull, notExists, sql } from 'drizzle-orm';

import { type Day, earlier, later, type Month, monthOf, shiftMonth } from '@/lib/rules/calendar';
import { lastDay, type RentStart } from '@/lib/rules/tenancy';

import { type Database, mustExist } from './database';
import { cancelAllMonths, catchUpRent, rebillTenant } from './monthly-rent';
import { refuseIfSold } from './properties';
import { applicants, communicationNotes, payments, type Tenant, tenants } from './schema';

export type TenantInput = Omit<typeof tenants.$inferInsert, 'enteredOn' | 'nextBillingMonth'>;

export type TenantChanges = { id: string; rentStarts?: RentStart } & Partial<
  Omit<TenantInput, 'propertyId'>
>;

export const requireTenant = (tx: Database, id: string): Tenant =>
  mustExist(tx.select().from(tenants).where(eq(tenants.id, id)).get());

export function addTenant(db: Database, input: TenantInput, today: Day) {
  return db.transaction((tx) => {
    if (input.status !== 'former') refuseIfSold(tx, input.propertyId);
    const { id } = tx
      .insert(tenants)
      .values({ ...input, enteredOn: today, nextBillingMonth: monthOf(today) })
      .returning({ id: tenants.id })
      .get();
    catchUpRent(tx, today, id);
    return id;
  });
}

export function updateTenant(
  db: Database,
  { id, rentStarts, ...changes }: TenantChanges,
  today: Day,
) {
  db.transaction((tx) => {
    // Months still unbilled were owed under the old terms.
    catchUpRent(tx, today, id);
    const before = requireTenant(tx, id);
    const isMovingBackIn = before.status === 'former' && (changes.status ?? 'former') !== 'former';
    const freshDeposit = isMovingBackIn ? { depositSettledOn: null, depositRefunded: null } : {};

    const after = tx
      .update(tenants)
      .set({ ...changes, ...freshDeposit })
      .where(eq(tenants.id, id))
      .returning()
      .get();
    if (isMovingBackIn) refuseIfSold(tx, after.propertyId);
    repriceMonths(
      tx,
      before,
      after,
      shiftMonth(monthOf(today), rentStarts === 'thisMonth' ? 0 : 1),
    );
    rebillTenant(tx, before, after, today);
  });
}

/** A late fee stays on top of the new rent. A waived or prorated month keeps its own amount. */
function repriceMonths(tx: Database, before: Tenant, after: Tenant, from: Month) {
  tx.update(payments)
    .set({ amountDue: sql`${payments.amountDue} + ${after.monthlyRent - before.monthlyRent}` })
    .where(
      and(
        eq(payments.tenantId, after.id),
        gte(payments.periodMonth, from),
        gte(payments.amountDue, before.monthlyRent),
      ),
    )
    .run();
}

/** Ends the tenancy on the day, unless it has ended sooner. */
export function endTenancy(tx: Database, tenant: Tenant, day: Day, today: Day) {
  const leaseEnd = later(tenant.leaseStart, earlier(lastDay(tenant) ?? day, day));
  updateTenant(tx, { id: tenant.id, status: 'former', leaseEnd }, today);
  const neverBegan = day < tenant.leaseStart;
  if (neverBegan) cancelAllMonths(tx, tenant);
}

/** Stops billing and erases what is personal. The name stays on the payments. */
export function deleteTenant(db: Database, id: string, today: Day) {
  db.transaction((tx) => {
    endTenancy(tx, requireTenant(tx, id), today, today);
    tx.update(tenants)
      .set({ phone: null, email: null, deletedOn: today })
      .where(eq(tenants.id, id))
      .run();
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
