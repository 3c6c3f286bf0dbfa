import fc from 'fast-check';

import { anyDay, anyRange } from '@/test/support/arbitraries';

import { countDays } from './calendar';
import { sumOf } from './money';
import { lastTwelveMonths, presetRanges, splitByMonth, taxYear } from './periods';

test.each([
  ['2027-03-31', 4, '2026-04-01', '2027-03-31'],
  ['2027-04-01', 4, '2027-04-01', '2028-03-31'],
  ['2027-12-31', 1, '2027-01-01', '2027-12-31'],
])('%s, with tax years from month %d, is in %s to %s', (day, startMonth, from, to) => {
  expect(taxYear(day, startMonth)).toEqual({ from, to });
});

test('last tax year can end on a leap day', () => {
  expect(presetRanges('2028-06-01', 3).lastTaxYear).toEqual({
    from: '2027-03-01',
    to: '2028-02-29',
  });
});

test('"12 months" is this month so far and the eleven before it', () => {
  expect(lastTwelveMonths('2027-03-10')).toEqual({ from: '2026-04-01', to: '2027-03-10' });
});

test('every day is inside its own tax year', () => {
  fc.assert(
    fc.property(anyDay, fc.integer({ min: 1, max: 12 }), (day, startMonth) => {
      const { from, to } = taxYear(day, startMonth);
      expect([to, day, from].sort()).toEqual([from, day, to]);
    }),
  );
});

test('splitting a range by month loses no day and repeats none', () => {
  fc.assert(
    fc.property(anyRange, (range) => {
      expect(sumOf(splitByMonth(range), countDays)).toBe(countDays(range));
    }),
  );
});
