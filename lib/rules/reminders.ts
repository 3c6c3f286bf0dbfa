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
import type { MinorUnits } from './money';
import { amountOwed, dueDate } from './rent-status';
import { settle } from './settlement';
import { finalMonth, type Tenancy } from './tenancy';

export const REMINDER_TIME = '09:00';

/** iOS silently drops all but 64. */
const MAX_SCHEDULED = 60;
const MONTHS_AHEAD = 12;

type RemindedTenant = Tenancy & {
  monthlyRent: MinorUnits;
  leaseReminderDays: number;
  reminderDay: number | null;
  /** Oldest first: each month that is not exactly paid, and each from this one on. */
  months: { periodMonth: Month; amountDue: MinorUnits; amountPaid: MinorUnits }[];
};

/** The nearest reminders, one a day, as they would be if the app were never opened again. */
export function planReminders<Tenant extends RemindedTenant>(tenants: Tenant[], today: Day) {
  const comingMonths = listMonths(monthOf(today), shiftMonth(monthOf(today), MONTHS_AHEAD));
  const reasons = tenants
    .flatMap((tenant) => [
      ...rentReminderDays(tenant, comingMonths).map((day) => ({ day, tenant, isRent: true })),
      ...leaseReminderDays(tenant).map((day) => ({ day, tenant, isRent: false })),
    ])
    .filter(({ day }) => day >= today);

  return [...groupBy(reasons, ({ day }) => day)]
    .sort(([a], [b]) => compareDays(a, b))
    .slice(0, MAX_SCHEDULED)
    .map(([day, merged]) => ({
      day,
      unpaid: merged.filter(({ isRent }) => isRent).map(({ tenant }) => tenant),
      leaseEnding: merged.filter(({ isRent }) => !isRent).map(({ tenant }) => tenant),
    }));
}

function rentReminderDays(tenant: RemindedTenant, comingMonths: Month[]) {
  if (tenant.reminderDay === null) return [];
  const firstUnpaid = firstUnpaidMonth(tenant, comingMonths);
  return comingMonths
    .filter((month) => firstUnpaid !== undefined && month >= firstUnpaid)
    .map((month) => dueDate(month, tenant.reminderDay))
    .filter((day) => day >= tenant.leaseStart);
}

/** Counts the months not yet billed, and the credit that will cover them. */
function firstUnpaidMonth(tenant: RemindedTenant, comingMonths: Month[]) {
  const lastMonth = finalMonth(tenant);
  const unbilled = comingMonths
    .filter((month) => month >= monthOf(tenant.leaseStart) && month <= (lastMonth ?? month))
    .filter((month) => !tenant.months.some(({ periodMonth }) => periodMonth === month))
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

const leaseReminderDays = ({ status, leaseEnd, leaseReminderDays: days }: RemindedTenant) =>
  status === 'former' || leaseEnd === null ? [] : [shiftDay(leaseEnd, -days)];
