import { and, eq, lt } from 'drizzle-orm';

import {
  type Day,
  earlier,
  listMonths,
  type Month,
  monthOf,
  shiftMonth,
} from '@/lib/rules/calendar';
import type { MinorUnits } from '@/lib/rules/money';
import { dueDate } from '@/lib/rules/rent-status';
import { lastMonthOf } from '@/lib/rules/tenancy';

import { type Database, mustExist } from './database';
import { lastMethod } from './payment-suggestions';
import { recordPayment } from './payment-writes';
import { payments, type Tenant } from './schema';
import { getTenant } from './tenants';

/** The months of the lease, from before the tenant was entered, that have no row. */
export function listMissingMonths(db: Database, tenant: Tenant) {
  const enteredIn = monthOf(tenant.enteredOn);
  const existing = db
    .select({ month: payments.periodMonth })
    .from(payments)
    .where(and(eq(payments.tenantId, tenant.id), lt(payments.periodMonth, enteredIn)))
    .all();
  const last = earlier(shiftMonth(enteredIn, -1), lastMonthOf(tenant) ?? enteredIn);
  return {
    months: listMonths(monthOf(tenant.leaseStart), last).filter(
      (month) => !existing.some((row) => row.month === month),
    ),
    hasAddedSome: existing.length > 0,
  };
}

type EarlierMonths = {
  tenantId: string;
  months: { periodMonth: Month; amountDue: MinorUnits; amount: MinorUnits }[];
};

/** What was paid is dated on each month's due date. */
export function addEarlierMonths(db: Database, { tenantId, months }: EarlierMonths, today: Day) {
  db.transaction((tx) => {
    const { reminderDay } = mustExist(getTenant(tx, tenantId, today));
    const method = lastMethod(tx, tenantId);
    for (const month of months) {
      recordPayment(tx, {
        ...month,
        tenantId,
        method,
        paidOn: dueDate(month.periodMonth, reminderDay),
        note: null,
      });
    }
  });
}
