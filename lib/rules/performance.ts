import { compareDays, countDays, type DayRange, earlier, later } from './calendar';
import { type MinorUnits, sumOf } from './money';
import { lastDayOf, type Tenancy } from './tenancy';

/** The days of the window that any tenancy covers, each counted once. */
export function occupiedDays(tenancies: Tenancy[], window: DayRange) {
  const spans = tenancies
    .map((tenancy) => ({
      from: later(tenancy.leaseStart, window.from),
      to: earlier(lastDayOf(tenancy) ?? window.to, window.to),
    }))
    .filter(({ from, to }) => from <= to)
    .sort((a, b) => compareDays(a.from, b.from));

  const merged: DayRange[] = [];
  for (const span of spans) {
    const previous = merged.at(-1);
    if (previous && span.from <= previous.to) previous.to = later(previous.to, span.to);
    else merged.push(span);
  }
  return sumOf(merged, countDays);
}

/** A percentage to one decimal place, or null when there is nothing to divide by. */
export const percentOf = (part: number, whole: MinorUnits | null) =>
  whole ? Math.round((part * 1000) / whole) / 10 : null;
