import {
  type Day,
  type DayRange,
  earlier,
  later,
  listMonths,
  type Month,
  monthOf,
  monthRange,
  shiftMonth,
} from './calendar';

const twelveMonthsFrom = (first: Month): DayRange => ({
  from: monthRange(first).from,
  to: monthRange(shiftMonth(first, 11)).to,
});

export const yearOf = (day: Day) => Number(day.slice(0, 4));

export const calendarYear = (year: number) => twelveMonthsFrom(`${year}-01`);

/** The tax year that holds the day. */
export function taxYear(day: Day, startMonth: number) {
  const startThisYear = shiftMonth(`${yearOf(day)}-01`, startMonth - 1);
  return twelveMonthsFrom(
    startThisYear <= monthOf(day) ? startThisYear : shiftMonth(startThisYear, -12),
  );
}

/** This month, up to today, and the eleven before it. */
export const lastTwelveMonths = (today: Day): DayRange => ({
  from: monthRange(shiftMonth(monthOf(today), -11)).from,
  to: today,
});

export const splitByMonth = ({ from, to }: DayRange): DayRange[] =>
  listMonths(monthOf(from), monthOf(to))
    .map(monthRange)
    .map((month) => ({ from: later(month.from, from), to: earlier(month.to, to) }));

export const PRESETS = [
  'thisMonth',
  'lastMonth',
  'thisTaxYear',
  'lastTaxYear',
  'lastTwelveMonths',
] as const;

export type Preset = (typeof PRESETS)[number];

export function presetRanges(today: Day, taxYearStartMonth: number): Record<Preset, DayRange> {
  const thisTaxYear = taxYear(today, taxYearStartMonth);
  return {
    thisMonth: monthRange(monthOf(today)),
    lastMonth: monthRange(shiftMonth(monthOf(today), -1)),
    thisTaxYear,
    lastTaxYear: twelveMonthsFrom(shiftMonth(monthOf(thisTaxYear.from), -12)),
    lastTwelveMonths: lastTwelveMonths(today),
  };
}
