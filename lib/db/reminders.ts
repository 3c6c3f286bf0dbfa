import { and, eq, gte, inArray, isNotNull, isNull, not, or, type SQL } from 'drizzle-orm';

import { type Day, monthOf } from '@/lib/rules/calendar';
import { groupBy } from '@/lib/rules/lists';
import { planReminders } from '@/lib/rules/reminders';

import { countRows, type Database } from './database';
import { isUnbalanced, isUnpaid } from './payments';
import { payments, properties, tenants } from './schema';
import { isCurrent } from './tenants';

export function getReminderPlan(db: Database, today: Day) {
  const monthsWhere = (condition: SQL | undefined) =>
    db
      .select({
        tenantId: payments.tenantId,
        periodMonth: payments.periodMonth,
        amountDue: payments.amountDue,
        amountPaid: payments.amountPaid,
      })
      .from(payments)
      .where(condition);
  const isComing = gte(payments.periodMonth, monthOf(today));
  const months = monthsWhere(and(isUnbalanced, not(isComing)))
    .unionAll(monthsWhere(isComing))
    .all();
  const monthsByTenant = groupBy(months, (month) => month.tenantId);

  const reminders = planReminders(
    listRemindedTenants(db).map((tenant) =>
      Object.assign(tenant, { months: monthsByTenant.get(tenant.id) ?? [] }),
    ),
    today,
  );
  // A reminder day counts from when it is set, though there may be no tenant to remind of yet.
  const hasReminderDay =
    countRows(db, properties, and(isNotNull(properties.reminderDay), isNull(properties.soldOn))) >
    0;
  return { reminders, isEnabled: hasReminderDay || reminders.length > 0 };
}

export type ReminderPlan = ReturnType<typeof getReminderPlan>;
export type Reminder = ReminderPlan['reminders'][number];

/** Current tenants, and former ones who still owe. */
function listRemindedTenants(db: Database) {
  const debtors = db.select({ id: payments.tenantId }).from(payments).where(isUnpaid);
  return db
    .select({
      id: tenants.id,
      fullName: tenants.fullName,
      status: tenants.status,
      leaseStart: tenants.leaseStart,
      leaseEnd: tenants.leaseEnd,
      monthlyRent: tenants.monthlyRent,
      leaseReminderDays: tenants.leaseReminderDays,
      reminderDay: properties.reminderDay,
    })
    .from(tenants)
    .innerJoin(properties, eq(properties.id, tenants.propertyId))
    .where(
      and(
        or(isCurrent, inArray(tenants.id, debtors)),
        isNull(tenants.deletedOn),
        isNull(properties.soldOn),
      ),
    )
    .all();
}
