import type { Day, DayRange, Month } from '@/lib/rules/calendar';
import type { Region } from '@/lib/services/region';

/** The app's own language for month names, in the region's order. */
export function createDateFormat(region: Region) {
  // A formatter keeps the time zone it was made in. Fixing both sides to UTC survives travel.
  const formatWith = (options: Intl.DateTimeFormatOptions) => {
    const formatter = new Intl.DateTimeFormat(`en-${region.code}-u-ca-gregory`, {
      ...options,
      timeZone: 'UTC',
    });
    return (day: Day) => formatter.format(new Date(`${day}T12:00:00Z`));
  };
  const day = formatWith({ day: 'numeric', month: 'short', year: 'numeric' });
  const month = formatWith({ month: 'long', year: 'numeric' });
  const shortMonth = formatWith({ month: 'short', year: 'numeric' });
  const monthName = formatWith({ month: 'long' });
  const shortMonthName = formatWith({ month: 'short' });

  return {
    day,
    range: ({ from, to }: DayRange) => (from === to ? day(from) : `${day(from)} – ${day(to)}`),
    month: (value: Month) => month(`${value}-01`),
    shortMonth: (value: Month) => shortMonth(`${value}-01`),
    monthName: (value: Month) => monthName(`${value}-01`),
    shortMonthName: (value: Month) => shortMonthName(`${value}-01`),
  };
}

export type DateFormat = ReturnType<typeof createDateFormat>;
