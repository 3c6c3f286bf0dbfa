import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { addYears } from 'date-fns/addYears';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { eachMonthOfInterval } from 'date-fns/eachMonthOfInterval';
import { lastDayOfMonth } from 'date-fns/lastDayOfMonth';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** A local calendar day, `2027-01-07`. As text it sorts in order and ignores time zones. */
export type Day = string;

/** A calendar month, `2027-01`. */
export type Month = string;

/** Both ends are included. */
export type DayRange = { from: Day; to: Day };

export const toDay = (date: Date): Day => lightFormat(date, 'yyyy-MM-dd');

/** Local midnight at the start of the day or month. */
export const toDate = (dayOrMonth: Day | Month) => parseISO(dayOrMonth);

/** A local day and time, `2027-01-07T14:30:00`. */
export const withTimeOf = (day: Day, time: Date) => `${day}T${lightFormat(time, 'HH:mm:ss')}`;

export const dayOf = (dayAndTime: string): Day => dayAndTime.slice(0, 10);

export const monthOf = (day: Day): Month => day.slice(0, 7);

export const shiftDay = (day: Day, days: number) => toDay(addDays(toDate(day), days));

export const shiftMonth = (month: Month, months: number) =>
  monthOf(toDay(addMonths(toDate(month), months)));

export const shiftYear = (day: Day, years: number) => toDay(addYears(toDate(day), years));

export const daysBetween = (from: Day, to: Day) =>
  differenceInCalendarDays(toDate(to), toDate(from));

export const countDays = ({ from, to }: DayRange) => daysBetween(from, to) + 1;

export const monthRange = (month: Month): DayRange => ({
  from: `${month}-01`,
  to: toDay(lastDayOfMonth(toDate(month))),
});

/** Both ends are included; empty when `last` is before `first`. */
export function listMonths(first: Month, last: Month): Month[] {
  if (last < first) return [];
  return eachMonthOfInterval({ start: toDate(first), end: toDate(last) }).map((date) =>
    monthOf(toDay(date)),
  );
}

export const earlier = (a: Day | Month, b: Day | Month) => (a < b ? a : b);

export const later = (a: Day | Month, b: Day | Month) => (a > b ? a : b);

export const compareDays = (a: Day, b: Day) => Number(a > b) - Number(a < b);
