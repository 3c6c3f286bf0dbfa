import {
  compareDays,
  type Day,
  listMonths,
  type Month,
  monthOf,
  shiftDay,
  shiftMonth,
} from './calendar';
import { groupBy } from './lists';
import { type MinorUnits, sumOf } from './money';
import { amountOwed, dueDate } from './rent-status';
import { settle } from './settlement';
import { isAfterTenancy, type Tenancy } from './tenancy';

export const REMINDER_TIME = '09:00';

/** iOS silently drops all but 64. */
const MAX_SCHEDULED = 60;
const MONTHS_AHEAD = 12;

type RemindedTenant = Tenancy & {
  monthlyRent: MinorUnits;
  leaseReminderDays: number;
  reminderDay: number | null;
  /** Each month that is not exactly paid, and each from this one on. */
  months: { periodMonth: Month; amountDue: MinorUnits; amountPaid: MinorUnits }[];
};

/** The nearest reminders, one a day, as they would be if the app were never opened again. */
export function planReminders<Tenant extends RemindedTenant>(tenants: Tenant[], today: Day) {
  const comingMonths = listMonths(monthOf(today), shiftMonth(monthOf(today), MONTHS_AHEAD));
  const unpaidOn = rentReminders(tenants, comingMonths);
  const leaseEndingOn = groupBy(tenants, leaseReminderDay);

  return [...new Set([...unpaidOn.keys(), ...leaseEndingOn.keys()])]
    .filter((day) => day !== null)
    .filter((day) => day >= today)
    .sort()
    .slice(0, MAX_SCHEDULED)
    .map((day) => ({
      day,
      unpaid: unpaidOn.get(day) ?? [],
      leaseEnding: leaseEndingOn.get(day) ?? [],
    }));
}

function rentReminders<Tenant extends RemindedTenant>(tenants: Tenant[], comingMonths: Month[]) {
  const unpaidOn = new Map<Day, Tenant[]>();
  for (const [reminderDay, group] of groupBy(tenants, (tenant) => tenant.reminderDay)) {
    if (reminderDay === null) continue;
    const debts = group.map((tenant) => ({
      tenant,
      since: firstUnpaidMonth(tenant, comingMonths),
    }));
    for (const month of comingMonths) {
      const day = dueDate(month, reminderDay);
      const owing = debts.filter(
        ({ tenant, since }) => since && since <= month && tenant.leaseStart <= day,
      );
      if (owing.length > 0)
        unpaidOn.set(
          day,
          owing.map(({ tenant }) => tenant),
        );
    }
  }
  return unpaidOn;
}

/** Counts the months not yet billed, up to the first that credit cannot cover. */
function firstUnpaidMonth(tenant: RemindedTenant, comingMonths: Month[]) {
  const credit = sumOf(tenant.months, ({ amountDue, amountPaid }) =>
    Math.max(amountPaid - amountDue, 0),
  );
  const unbilled = comingMonths
    .filter((month) => month >= monthOf(tenant.leaseStart) && !isAfterTenancy(tenant, month))
    .filter((month) => !tenant.months.some(({ periodMonth }) => periodMonth === month))
    .slice(0, Math.floor(credit / tenant.monthlyRent) + 1)
    .map((periodMonth) => ({ periodMonth, amountDue: tenant.monthlyRent, amountPaid: 0 }));

  const months = [...tenant.months, ...unbilled]
    .sort((a, b) => compareDays(a.periodMonth, b.periodMonth))
    .map(({ periodMonth, amountDue, amountPaid }) => ({
      periodMonth,
      amountDue,
      amountEntered: amountPaid,
    }));
  return settle(months).find((month) => amountOwed(month) > 0)?.periodMonth;
}

const leaseReminderDay = ({ status, leaseEnd, leaseReminderDays }: RemindedTenant) =>
  status === 'former' || leaseEnd === null ? null : shiftDay(leaseEnd, -leaseReminderDays);
