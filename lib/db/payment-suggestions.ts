import { and, desc, eq, gte, type SQL } from 'drizzle-orm';

import { type Day, later, type Month, monthOf, shiftMonth } from '@/lib/rules/calendar';
import { amountOwed } from '@/lib/rules/rent-status';
import { isAfterTenancy, lastMonthOf } from '@/lib/rules/tenancy';

import type { Database } from './database';
import { findMonth, isUnpaid, orderEntered } from './payments';
import { instalments, payments, type Tenant, tenants } from './schema';

export type SuggestionRequest = { tenantId: string; month?: Month };

/** What "Record payment" starts with: by default the oldest unpaid month and what it still lacks. */
export function suggestPayment(db: Database, { tenantId, month }: SuggestionRequest, today: Day) {
  const tenant = db.select().from(tenants).where(eq(tenants.id, tenantId)).get();
  if (!tenant) return null;

  const periodMonth = month ?? nextMonthToPay(db, tenant, today);
  const payment = findMonth(db, { tenantId, periodMonth }) ?? {
    amountDue: isAfterTenancy(tenant, periodMonth) ? 0 : tenant.monthlyRent,
    amountPaid: 0,
  };

  return {
    tenantId,
    periodMonth,
    amountDue: payment.amountDue,
    amount: amountOwed(payment),
    method: lastMethod(db, tenantId),
  };
}

/** A month's rent as it is, or as it will be when the lease covers it. */
export function getRentOfMonth(db: Database, tenant: Tenant, periodMonth: Month) {
  const row = findMonth(db, { tenantId: tenant.id, periodMonth });
  const monthlyRent = row?.monthlyRent ?? tenant.monthlyRent;
  const amountDue = row?.cancelledDue ?? row?.amountDue ?? monthlyRent;
  return {
    /** False for a month from before the tenant was entered that was never added. */
    isInBooks: row !== undefined || periodMonth >= monthOf(tenant.enteredOn),
    monthlyRent,
    amountDue,
    fees: Math.max((row?.dueBeforeMoveOut ?? amountDue) - monthlyRent, 0),
    amountPaid: row?.amountPaid ?? 0,
  };
}

function nextMonthToPay(db: Database, tenant: Tenant, today: Day): Month {
  const monthsWhere = (condition: SQL) =>
    db
      .select({ month: payments.periodMonth })
      .from(payments)
      .where(and(eq(payments.tenantId, tenant.id), condition))
      .orderBy(payments.periodMonth)
      .all()
      .map((row) => row.month);

  const [oldestUnpaid] = monthsWhere(isUnpaid);
  if (oldestUnpaid) return oldestUnpaid;

  let month = monthOf(later(today, tenant.leaseStart));
  const paidAhead = monthsWhere(gte(payments.periodMonth, month));
  while (paidAhead.includes(month)) month = shiftMonth(month, 1);
  const lastMonth = lastMonthOf(tenant);
  return lastMonth && lastMonth < month ? lastMonth : month;
}

export function lastMethod(db: Database, tenantId: string) {
  const latest = db
    .select({ method: instalments.method })
    .from(payments)
    .innerJoin(instalments, eq(instalments.paymentId, payments.id))
    .where(eq(payments.tenantId, tenantId))
    .orderBy(desc(instalments.paidOn), desc(orderEntered))
    .limit(1)
    .get();
  return latest?.method ?? 'transfer';
}
