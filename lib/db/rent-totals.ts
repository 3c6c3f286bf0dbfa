import { desc, eq, gt, sql, type SQLWrapper } from 'drizzle-orm';

import type { Day } from '@/lib/rules/calendar';

import { alphabetical, type Database, total } from './database';
import { inMonth, isUnpaid, type MonthFilter } from './payments';
import { payments, properties, tenants } from './schema';

/** The `dueDate` rule in SQL, so that lateness can be summed without loading rows. */
const dueOn = sql<Day>`printf('%s-%02d', ${payments.periodMonth}, coalesce(${properties.reminderDay}, 1))`;

const collected = sql`min(${payments.amountPaid}, ${payments.amountDue})`;
const owed = sql`${payments.amountDue} - ${collected}`;
const ifLate = (amount: SQLWrapper, today: Day) => sql`iif(${dueOn} < ${today}, ${amount}, 0)`;

export const rentDue = total(payments.amountDue);
export const rentCollected = total(collected);

/** One month's rent, where due = collected + pending + late. */
export function getRentTotals(db: Database, filter: MonthFilter, today: Day) {
  const {
    due = 0,
    collected = 0,
    late = 0,
  } = db
    .select({ due: rentDue, collected: rentCollected, late: total(ifLate(owed, today)) })
    .from(payments)
    .innerJoin(properties, eq(properties.id, payments.propertyId))
    .where(inMonth(filter))
    .get() ?? {};
  return { due, collected, pending: due - collected - late, late };
}

export type RentTotals = ReturnType<typeof getRentTotals>;

/** Everyone late for any month, former tenants too, the largest debt first. */
export function listLateTenants(db: Database, today: Day) {
  const amountLate = total(ifLate(owed, today));
  return db
    .select({
      id: tenants.id,
      fullName: tenants.fullName,
      status: tenants.status,
      propertyName: properties.name,
      amountLate,
      // Settlement leaves no credit beside an unpaid month, so these months are the whole balance.
      balance: total(owed),
      lateSince: sql<Day>`min(${dueOn})`,
    })
    .from(payments)
    .innerJoin(tenants, eq(tenants.id, payments.tenantId))
    .innerJoin(properties, eq(properties.id, payments.propertyId))
    .where(isUnpaid)
    .groupBy(tenants.id)
    .having(gt(amountLate, 0))
    .orderBy(desc(amountLate), alphabetical(tenants.fullName))
    .all();
}

export type LateTenant = ReturnType<typeof listLateTenants>[number];
