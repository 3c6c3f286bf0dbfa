import { and, between, eq, gt, gte, isNotNull, isNull, lt, not, type SQL, sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import { type Day, earlier, type Month, monthOf, shiftMonth } from '@/lib/rules/calendar';
import { Refusal } from '@/lib/rules/refusal';
import { isMovingBackIn, lastMonthOf, monthsOwed } from '@/lib/rules/tenancy';

import { countRows, type Database } from './database';
import { billMonths, catchUpRent, uncancelledDue } from './monthly-rent';
import { hasInstalments } from './payments';
import { payments, type Tenant, tenants } from './schema';

const OPEN_ENDED = '9999-12';

const month = payments.periodMonth;

const monthsOf = (tenant: Tenant, ...conditions: (SQL | undefined)[]) =>
  and(eq(payments.tenantId, tenant.id), ...conditions);

/** The months from lease start to the last day, if there is one. */
function coveredBy(tenant: Tenant) {
  return between(month, monthOf(tenant.leaseStart), lastMonthOf(tenant) ?? OPEN_ENDED);
}

/** Makes a caught-up tenant's months follow a change of lease dates or status. */
export function rebillTenant(tx: Database, before: Tenant, after: Tenant, today: Day) {
  const lastMonth = lastMonthOf(before);
  if (before.leaseStart === after.leaseStart && lastMonth === lastMonthOf(after)) return;

  // A new stay leaves the months of the old one, and those between, as they are.
  const isNewStay = isMovingBackIn(before, after);
  const affected = monthsOf(after, isNewStay ? gte(month, monthOf(today)) : undefined);
  const leaving = and(affected, coveredBy(before), not(coveredBy(after)));

  // Most often this is a renewal's dates typed over the old ones, which would cancel all rent so far.
  const beforeNewStart = lt(month, monthOf(earlier(after.leaseStart, today)));
  if (countRows(tx, payments, and(leaving, beforeNewStart, isNull(payments.cancelledDue))) > 0) {
    throw new Refusal('tenancy.startAfterBilling');
  }

  if (lastMonth && lastMonth !== lastMonthOf(after)) {
    undoMoveOutProration(tx, and(affected, eq(month, lastMonth)));
  }
  restoreMonths(tx, and(affected, coveredBy(after), not(coveredBy(before))));
  cancelMonths(tx, leaving);
  forgetUntouchedMonthsAhead(tx, after, today);

  if (isNewStay || after.leaseStart > today) resumeBillingIn(tx, after, monthOf(today));
  const beforeOldStart = monthsOwed(after, monthOf(after.enteredOn), today).filter(
    (each) => each < monthOf(before.leaseStart),
  );
  billMonths(
    tx,
    beforeOldStart.map((each) => ({ tenant: after, month: each })),
  );
  catchUpRent(tx, today, after.id);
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
  const isAtFullRent = sql`coalesce(${payments.dueBeforeMoveOut}, ${uncancelledDue}) >= ${payments.monthlyRent}`;
  tx.update(payments)
    .set({
      monthlyRent,
      amountDue: repriced(payments.amountDue),
      cancelledDue: repriced(payments.cancelledDue),
      dueBeforeMoveOut: repriced(payments.dueBeforeMoveOut),
    })
    .where(monthsOf(tenant, gte(month, from), isAtFullRent))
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

function undoMoveOutProration(tx: Database, months: SQL | undefined) {
  tx.update(payments)
    .set({ amountDue: payments.dueBeforeMoveOut, dueBeforeMoveOut: null })
    .where(and(months, isNotNull(payments.dueBeforeMoveOut)))
    .run();
}

/** A month not owed yet, with nothing of the landlord's in it, is billed when it comes. */
function forgetUntouchedMonthsAhead(tx: Database, tenant: Tenant, today: Day) {
  const hasBegun = tenant.leaseStart <= today;
  const isAhead = hasBegun ? gt(month, monthOf(today)) : gte(month, monthOf(today));
  tx.delete(payments)
    .where(
      monthsOf(
        tenant,
        isAhead,
        eq(payments.amountDue, payments.monthlyRent),
        isNull(payments.note),
        not(hasInstalments),
      ),
    )
    .run();
}

function resumeBillingIn(tx: Database, tenant: Tenant, nextBillingMonth: Month) {
  tx.update(tenants).set({ nextBillingMonth }).where(eq(tenants.id, tenant.id)).run();
}
