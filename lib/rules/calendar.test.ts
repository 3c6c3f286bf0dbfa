import fc from 'fast-check';

import { anyDay } from '@/test/support/arbitraries';

import {
  daysBetween,
  listMonths,
  monthOf,
  monthRange,
  shiftDay,
  shiftMonth,
  toDay,
} from './calendar';

test.each(['00:10', '07:40', '23:50'])(
  '%s on 1 July is 1 July, whatever the day in UTC',
  (time) => {
    expect(toDay(new Date(`2027-07-01T${time}`))).toBe('2027-07-01');
  },
);

test('February has 29 days in a leap year', () => {
  expect(monthRange('2028-02')).toEqual({ from: '2028-02-01', to: '2028-02-29' });
});

test("months are listed across a year's end", () => {
  expect(listMonths('2026-11', '2027-01')).toEqual(['2026-11', '2026-12', '2027-01']);
});

test('no months are listed backwards', () => {
  expect(listMonths('2027-02', '2027-01')).toEqual([]);
});

test('shifting by some days and counting them agree, over clock changes too', () => {
  fc.assert(
    fc.property(anyDay, fc.integer({ min: -800, max: 800 }), (day, days) => {
      expect(daysBetween(day, shiftDay(day, days))).toBe(days);
    }),
  );
});

test('each month starts the day after the last one ends', () => {
  fc.assert(
    fc.property(anyDay.map(monthOf), (month) => {
      expect(monthRange(shiftMonth(month, 1)).from).toBe(shiftDay(monthRange(month).to, 1));
    }),
  );
});
