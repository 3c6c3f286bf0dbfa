import { and, eq, inArray, isNotNull, notExists } from 'drizzle-orm';

import { type Day, earlier, later, monthOf, shiftMonth } from '@/lib/rules/calendar';
import { Refusal } from '@/lib/rules/refusal';
import { isMovingBackIn, lastDayOf, lastMonthOf, type RentStart } from '@/lib/rules/tenancy';

import { type Database, mustExist } from './database';
import { cancelAllMonths, rebillTenant, repriceMonths } from './lease-changes';
import { catchUpRent } from './monthly-rent';
import { isVisible } from './payments';
import { refuseIfSold } from './properties';
import {
  applicants,
  communicationNotes,
  documents,
  instalments,
  payments,
  type Tenant,
  tenants,
} from './schema';
import { settleTenant } from './settlement';

export type TenantInput = Omit<typeof tenants.$inferInsert, 'enteredOn' | 'nextBillingMonth'>;

type TenantChanges = { id: string; rentStarts?: RentStart } & Partial<TenantInput>;

export const UNSETTLED_DEPOSIT = {
  depositSettledOn: null,
  depositRefunded: null,
  depositDamage: null,
  depositInstalmentId: null,
};

export const requireTenant = (tx: Database, id: string): Tenant =>
  mustExist(tx.select().from(tenants).where(eq(tenants.id, id)).get());

export function addTenant(db: Database, input: TenantInput, today: Day) {
  return db.transaction((tx) => {
    refuseIfSold(tx, input.propertyId, lastDayOf({ leaseEnd: null, ...input }));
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
    const after = tx.update(tenants).set(changes).where(eq(tenants.id, id)).returning().get();

    if (after.propertyId !== before.propertyId) moveHistory(tx, after);
    if (lastDayOf(after) !== lastDayOf(before))
      refuseIfSold(tx, after.propertyId, lastDayOf(after));
    if (isMovingBackIn(before, after)) {
      if (before.depositSettledOn) startNewDeposit(tx, before, after);
    } else if (before.depositDamage && lastMonthOf(before) !== lastMonthOf(after)) {
      // The damage is part of the last month's amount due, and would be cancelled with it.
      throw new Refusal('tenancy.undoDepositFirst');
    }

    if (after.monthlyRent !== before.monthlyRent) {
      repriceMonths(tx, after, shiftMonth(monthOf(today), rentStarts === 'thisMonth' ? 0 : 1));
    }
    rebillTenant(tx, before, after, today);
    settleTenant(tx, id);
  });
}

/** For a tenant entered on the wrong property. */
function moveHistory(tx: Database, tenant: Tenant) {
  const { id, propertyId } = tenant;
  refuseIfSold(tx, propertyId, lastDayOf(tenant));
  const theirPayments = tx
    .select({ id: payments.id })
    .from(payments)
    .where(eq(payments.tenantId, id));
  tx.update(instalments)
    .set({ propertyId })
    .where(inArray(instalments.paymentId, theirPayments))
    .run();
  tx.update(payments).set({ propertyId }).where(eq(payments.tenantId, id)).run();
  tx.update(documents).set({ propertyId }).where(eq(documents.tenantId, id)).run();
}

/** The old deposit has been kept or refunded, so only a newly entered amount is held. */
function startNewDeposit(tx: Database, before: Tenant, after: Tenant) {
  const deposit = after.deposit === before.deposit ? null : after.deposit;
  tx.update(tenants)
    .set({ ...UNSETTLED_DEPOSIT, deposit })
    .where(eq(tenants.id, after.id))
    .run();
}

/** Ends the tenancy on the day, unless it has ended sooner. */
export function endTenancy(tx: Database, tenant: Tenant, day: Day, today: Day) {
  const leaseEnd = later(tenant.leaseStart, earlier(lastDayOf(tenant) ?? day, day));
  updateTenant(tx, { id: tenant.id, status: 'former', leaseEnd }, today);
  const neverBegan = day < tenant.leaseStart;
  if (neverBegan) {
    cancelAllMonths(tx, tenant);
    settleTenant(tx, tenant.id);
  }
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
  const theirPayments = tx
    .select()
    .from(payments)
    .where(and(eq(payments.tenantId, id), isVisible));
  tx.delete(tenants)
    .where(and(eq(tenants.id, id), isNotNull(tenants.deletedOn), notExists(theirPayments)))
    .run();
}
