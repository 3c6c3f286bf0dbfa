import {
  and,
  eq,
  exists,
  getTableColumns,
  gt,
  gte,
  inArray,
  isNull,
  lte,
  not,
  notExists,
  or,
  type SQL,
  sql,
} from 'drizzle-orm';

import { type Day, type Month, monthOf, shiftMonth } from '@/lib/rules/calendar';
import { finalMonth, monthsChanged, monthsOwed } from '@/lib/rules/tenancy';

import { type Database, eqIfSet } from './database';
import { isUnbalanced, isUnpaid } from './payments';
import { instalments, payments, type Tenant, tenants } from './schema';
import { settleTenant } from './settlement';

/** Gives every month owed since the last visit its row, for one tenant or for all. */
export function catchUpRent(tx: Database, today: Day, tenantId?: string) {
  const isBehind = and(
    eqIfSet(tenants.id, tenantId),
    isNull(tenants.deletedOn),
    lte(tenants.leaseStart, today),
    lte(tenants.nextBillingMonth, monthOf(today)),
    or(eq(tenants.status, 'active'), lte(tenants.nextBillingMonth, tenants.leaseEnd)),
  );
  const credit = tx
    .select()
    .from(payments)
    .where(and(eq(payments.tenantId, tenants.id), isUnbalanced, not(isUnpaid)));
  const behind = tx
    .select({ ...getTableColumns(tenants), hasCredit: exists(credit).mapWith(Boolean) })
    .from(tenants)
    .where(isBehind)
    .all();
  if (behind.length === 0) return;

  billMonths(
    tx,
    behind.flatMap((tenant) =>
      monthsOwed(tenant, tenant.nextBillingMonth, today).map((month) => ({ tenant, month })),
    ),
  );
  tx.update(tenants)
    .set({ nextBillingMonth: monthAfter(today) })
    .where(isBehind)
    .run();
  // Without credit there is no money for a new month to take.
  for (const { id } of behind.filter(({ hasCredit }) => hasCredit)) settleTenant(tx, id);
}

/** Makes a caught-up tenant's months follow a change of lease dates or status. */
export function rebillTenant(tx: Database, before: Tenant, after: Tenant, today: Day) {
  const { added, dropped } = monthsChanged(before, after, after.enteredOn, today);
  if (dropped.length > 0) cancelMonths(tx, after, inArray(payments.periodMonth, dropped));

  const lastMonth = finalMonth(after);
  if (lastMonth && lastMonth !== finalMonth(before)) {
    cancelMonths(tx, after, gt(payments.periodMonth, lastMonth));
  }

  billMonths(
    tx,
    added.map((month) => ({ tenant: after, month })),
  );
  markCaughtUp(tx, after, today);
  settleTenant(tx, after.id);
}

/** For a tenancy that ended before it began: nothing is due, now or when its start arrives. */
export function cancelAllMonths(tx: Database, tenant: Tenant) {
  const firstMonth = monthOf(tenant.leaseStart);
  cancelMonths(tx, tenant, gte(payments.periodMonth, firstMonth));
  markCaughtUp(tx, tenant, tenant.leaseStart);
  settleTenant(tx, tenant.id);
}

/** A month that already has its row keeps its amount due, or gets back the one it had. */
export function billMonths(tx: Database, bills: { tenant: Tenant; month: Month }[]) {
  const insert = tx
    .insert(payments)
    .values({
      tenantId: sql.placeholder('id'),
      propertyId: sql.placeholder('propertyId'),
      periodMonth: sql.placeholder('month'),
      amountDue: sql.placeholder('monthlyRent'),
    })
    .onConflictDoUpdate({
      target: [payments.tenantId, payments.periodMonth],
      set: { amountDue: uncancelledDue, cancelledDue: null },
    })
    .prepare();
  for (const { tenant, month } of bills) insert.run({ ...tenant, month });
}

const uncancelledDue = sql`coalesce(${payments.cancelledDue}, ${payments.amountDue})`;

/** Months that hold money stay, with nothing due, so that the money becomes credit. */
function cancelMonths(tx: Database, tenant: Tenant, months: SQL) {
  const cancelled = and(eq(payments.tenantId, tenant.id), months);
  const money = tx.select().from(instalments).where(eq(instalments.paymentId, payments.id));
  tx.delete(payments)
    .where(and(cancelled, notExists(money)))
    .run();
  tx.update(payments).set({ cancelledDue: uncancelledDue, amountDue: 0 }).where(cancelled).run();
}

function markCaughtUp(tx: Database, tenant: Tenant, today: Day) {
  const hasBegun = tenant.leaseStart <= today;
  tx.update(tenants)
    .set({ nextBillingMonth: hasBegun ? monthAfter(today) : monthOf(today) })
    .where(eq(tenants.id, tenant.id))
    .run();
}

const monthAfter = (day: Day) => shiftMonth(monthOf(day), 1);
