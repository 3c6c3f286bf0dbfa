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
export const lastDayOf = ({ status, leaseEnd }: Tenancy) => (status === 'active' ? null : leaseEnd);

export function lastMonthOf(tenancy: Tenancy): Month | null {
  const day = lastDayOf(tenancy);
  return day && monthOf(day);
}

export const isAfterTenancy = (tenancy: Tenancy, month: Month) =>
  month > (lastMonthOf(tenancy) ?? month);

/** The months from `since` up to this one for which the tenancy owes rent. */
export function monthsOwed(tenancy: Tenancy, since: Month, today: Day): Month[] {
  if (tenancy.leaseStart > today) return [];
  const thisMonth = monthOf(today);
  return listMonths(
    later(since, monthOf(tenancy.leaseStart)),
    earlier(thisMonth, lastMonthOf(tenancy) ?? thisMonth),
  );
}

/** Going back to notice is not this: it corrects the last day. */
export const isMovingBackIn = (before: Tenancy, after: Tenancy) =>
  before.status === 'former' && after.status === 'active';

/** Deleting this month's row does not stop a current tenant owing it. */
export const isOwedAfresh = (tenancy: Tenancy, month: Month, today: Day) =>
  tenancy.status !== 'former' && monthsOwed(tenancy, monthOf(today), today).includes(month);

/** A whole number of years on, past today. A lease that ended with February still does in a leap year. */
export function renewedLeaseEnd(leaseEnd: Day, today: Day): Day {
  const renewed = shiftDay(shiftYear(shiftDay(leaseEnd, 1), 1), -1);
  return renewed > today ? renewed : renewedLeaseEnd(renewed, today);
}
