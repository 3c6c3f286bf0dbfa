import {
  type Day,
  earlier,
  later,
  listMonths,
  type Month,
  monthOf,
  shiftDay,
  shiftYear,
} from './calendar';

export const TENANT_STATUSES = ['active', 'notice', 'former'] as const;
export type TenantStatus = (typeof TENANT_STATUSES)[number];

export const RENT_STARTS = ['thisMonth', 'nextMonth'] as const;
export type RentStart = (typeof RENT_STARTS)[number];

export const DEFAULT_LEASE_REMINDER_DAYS = 30;
export const MAX_LEASE_REMINDER_DAYS = 365;

export type Tenancy = { status: TenantStatus; leaseStart: Day; leaseEnd: Day | null };

/** Null for an active tenant, who is billed past the lease's end until they move out. */
export const lastDay = ({ status, leaseEnd }: Tenancy) => (status === 'active' ? null : leaseEnd);

export function finalMonth(tenancy: Tenancy): Month | null {
  const day = lastDay(tenancy);
  return day && monthOf(day);
}

/** The months from `since` up to this one for which the tenancy owes rent. */
export function monthsOwed(tenancy: Tenancy, since: Month, today: Day): Month[] {
  if (tenancy.leaseStart > today) return [];
  const thisMonth = monthOf(today);
  return listMonths(
    later(since, monthOf(tenancy.leaseStart)),
    earlier(thisMonth, finalMonth(tenancy) ?? thisMonth),
  );
}

export const isMovingBackIn = (before: Tenancy, after: Tenancy) =>
  before.status === 'former' && after.status !== 'former';

/** The months that an edit of the lease dates or status starts and stops billing. */
export function monthsChanged(before: Tenancy, after: Tenancy, enteredOn: Day, today: Day) {
  const owedBefore = monthsOwed(before, monthOf(enteredOn), today);
  const owedAfter = monthsOwed(after, monthOf(enteredOn), today);
  const billable = isMovingBackIn(before, after)
    ? monthsOwed(after, monthOf(today), today)
    : owedAfter;
  return {
    added: billable.filter((month) => !owedBefore.includes(month)),
    dropped: owedBefore.filter((month) => !owedAfter.includes(month)),
  };
}

/** A whole number of years on, past today. A lease that ended with February still does in a leap year. */
export function renewedLeaseEnd(leaseEnd: Day, today: Day): Day {
  const renewed = shiftDay(shiftYear(shiftDay(leaseEnd, 1), 1), -1);
  return renewed > today ? renewed : renewedLeaseEnd(renewed, today);
}
