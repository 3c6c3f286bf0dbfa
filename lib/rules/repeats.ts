import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';

import { type Day, toDate, toDay } from './calendar';

const MONTHS_APART = { monthly: 1, yearly: 12 };

type Repeat = { firstOn: Day; frequency: keyof typeof MONTHS_APART };

/** Counted from the first occurrence, so that the 31st comes back after a short month. */
export function occurrenceAfter(occurrence: Day, { firstOn, frequency }: Repeat): Day {
  const monthsSoFar = differenceInCalendarMonths(toDate(occurrence), toDate(firstOn));
  return toDay(addMonths(toDate(firstOn), monthsSoFar + MONTHS_APART[frequency]));
}

/** The occurrences from `next` up to today, and the one after them. */
export function occurrencesDue(next: Day, repeat: Repeat, today: Day) {
  const due: Day[] = [];
  let nextOn = next;
  while (nextOn <= today) {
    due.push(nextOn);
    nextOn = occurrenceAfter(nextOn, repeat);
  }
  return { due, nextOn };
}
