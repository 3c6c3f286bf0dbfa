import { and, eq, gt, gte, inArray, isNotNull, isNull, lt, lte, type SQL, sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import { type Day, earlier, later, type Month, monthOf, shiftMonth } from '@/lib/rules/calendar';
import { Refusal } from '@/lib/rules/refusal';
import { finalMonth, isMovingBackIn, monthsChanged } from '@/lib/rules/tenancy';

import { countRows, type Database } from './database';
import { billMonths, uncancelledDue } from './monthly-rent';
import { payments, type Tenant, tenants } from './schema';

const month = payments.periodMonth;

const monthsOf = (tenant: Tenant, ...conditions: (SQL | undefined)[]) =>
  and(eq(payments.tenantId, tenant.id), ...conditions);

/** Makes a caught-up tenant's months follow a change of lease dates or status. */
export function rebillTenant(tx: Database, before: Tenant, after: Tenant, today: Day) {
  const [oldStart, newStart] = [monthOf(before.leaseStart), monthOf(after.leaseStart)];
  const [oldLast, newLast] = [finalMonth(before), finalMonth(after)];
  if (before.leaseStart === after.leaseStart && oldLast === newLast) return;

  // Most often this is a renewal's dates typed over the old ones, which would cancel all rent so far.
  const billedBeforeStart = monthsOf(
    after,
    gte(month, oldStart),
    lt(month, earlier(newStart, monthOf(today))),
    isNull(payments.cancelledDue),
  );
  if (countRows(tx, payments, billedBeforeStart) > 0)
    throw new Refusal('tenancy.startAfterBilling');

  const from = isMovingBackIn(before, after) ? later(newStart, monthOf(today)) : newStart;
  if (oldLast && oldLast !== newLast && oldLast >= from) undoMoveOutProration(tx, after, oldLast);
  restoreMonths(tx, monthsOf(after, gte(month, from), newLast ? lte(month, newLast) : undefined));

  const { added, dropped } = monthsChanged(before, after, after.enteredOn, today);
  billMonths(
    tx,
    added.map((each) => ({ tenant: after, month: each })),
  );
  cancelMonths(tx, monthsOf(after, inArray(month, dropped)));
  cancelMonths(tx, monthsOf(after, gte(month, oldStart), lt(month, newStart)));
  if (newLast && newLast !== oldLast) cancelMonths(tx, monthsOf(after, gt(month, newLast)));
  resumeBillingIn(tx, after, shiftMonth(monthOf(today), after.leaseStart <= today ? 1 : 0));
}

/** For a tenancy that ended before it began: nothing is due, now or when its start arrives. */
export function cancelAllMonths(tx: Database, tenant: Tenant) {
  const firstMonth = monthOf(tenant.leaseStart);
  cancelMonths(tx, monthsOf(tenant, gte(month, firstMonth)));
  resumeBillingIn(tx, tenant, shiftMonth(firstMonth, 1));
}

/** A late fee stays on top of the new rent. A waived or prorated month keeps its own amount. */
export function repriceMonths(tx: Database, tenant: Tenant, from: Month) {
  const { monthlyRent } = tenant;
  const repriced = (due: SQLiteColumn) =>
    sql`iif(${due} < ${payments.monthlyRent}, ${due}, ${due} - ${payments.monthlyRent} + ${monthlyRent})`;
  tx.update(payments)
    .set({
      monthlyRent,
      amountDue: repriced(payments.amountDue),
      cancelledDue: repriced(payments.cancelledDue),
      dueBeforeMoveOut: repriced(payments.dueBeforeMoveOut),
    })
    .where(monthsOf(tenant, gte(month, from)))
    .run();
}

/** Nothing is due for them, so any money that they hold becomes credit. */
function cancelMonths(tx: Database, months: SQL | undefined) {
  tx.update(payments).set({ cancelledDue: uncancelledDue, amountDue: 0 }).where(months).run();
}

function restoreMonths(tx: Database, months: SQL | undefined) {
  tx.update(payments)
    .set({ amountDue: uncancelledDue, cancelledDue: null })
    .where(and(months, isNotNull(payments.cancelledDue)))
    .run();
}

function undoMoveOutProration(tx: Database, tenant: Tenant, lastMonth: Month) {
  tx.update(payments)
    .set({ amountDue: payments.dueBeforeMoveOut, dueBeforeMoveOut: null })
    .where(monthsOf(tenant, eq(month, lastMonth), isNotNull(payments.dueBeforeMoveOut)))
    .run();
}

function resumeBillingIn(tx: Database, tenant: Tenant, nextBillingMonth: Month) {
  tx.update(tenants).set({ nextBillingMonth }).where(eq(tenants.id, tenant.id)).run();
}
