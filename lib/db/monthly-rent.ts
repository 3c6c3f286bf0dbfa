import { and, eq, exists, getTableColumns, isNull, lte, not, or, sql } from 'drizzle-orm';

import { type Day, type Month, monthOf } from '@/lib/rules/calendar';
import { monthsOwed } from '@/lib/rules/tenancy';

import { type Database, eqIfSet } from './database';
import { isUnbalanced, isUnpaid } from './payments';
import { payments, type Tenant, tenants } from './schema';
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
  const lastDayBilled = sql`iif(${tenants.status} = 'active', ${today}, min(${tenants.leaseEnd}, ${today}))`;
  const monthAfterLastBilled = sql`strftime('%Y-%m', ${lastDayBilled}, 'start of month', '+1 month')`;
  tx.update(tenants).set({ nextBillingMonth: monthAfterLastBilled }).where(isBehind).run();
  // Without credit there is no money for a new month to take.
  for (const { id } of behind.filter(({ hasCredit }) => hasCredit)) settleTenant(tx, id);
}

/** A month that already has its row keeps its amount due, or gets back the one it had. */
export function billMonths(tx: Database, bills: { tenant: Tenant; month: Month }[]) {
  const insert = tx
    .insert(payments)
    .values({
      tenantId: sql.placeholder('id'),
      propertyId: sql.placeholder('propertyId'),
      periodMonth: sql.placeholder('month'),
      monthlyRent: sql.placeholder('monthlyRent'),
      amountDue: sql.placeholder('monthlyRent'),
    })
    .onConflictDoUpdate({
      target: [payments.tenantId, payments.periodMonth],
      set: { amountDue: uncancelledDue, cancelledDue: null },
    })
    .prepare();
  for (const { tenant, month } of bills) insert.run({ ...tenant, month });
}

export const uncancelledDue = sql`coalesce(${payments.cancelledDue}, ${payments.amountDue})`;
