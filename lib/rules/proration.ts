import { countDays, earlier, later, type Month, monthRange } from './calendar';
import type { MinorUnits } from './money';
import { lastDayOf, type Tenancy } from './tenancy';

/** The rent for the days of the month that the tenancy covers, or null when it covers them all. */
export function proratedRent(tenancy: Tenancy & { monthlyRent: MinorUnits }, month: Month) {
  const whole = monthRange(month);
  const daysInMonth = countDays(whole);
  const days = countDays({
    from: later(tenancy.leaseStart, whole.from),
    to: earlier(lastDayOf(tenancy) ?? whole.to, whole.to),
  });
  if (days <= 0 || days === daysInMonth) return null;
  return { days, daysInMonth, amount: Math.round((tenancy.monthlyRent * days) / daysInMonth) };
}

export type Proration = NonNullable<ReturnType<typeof proratedRent>>;
