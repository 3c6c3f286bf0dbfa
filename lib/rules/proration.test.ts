import fc from 'fast-check';

import { anyDay } from '@/test/support/arbitraries';

import { monthOf, shiftDay } from './calendar';
import { proratedRent } from './proration';

const movingIn = (leaseStart, monthlyRent) => ({
  status: 'active',
  leaseStart,
  leaseEnd: null,
  monthlyRent,
});
const movingOut = (leaseEnd, monthlyRent) => ({
  status: 'former',
  leaseStart: '2020-01-01',
  leaseEnd,
  monthlyRent,
});

test('moving in on 14 March is 18 days of 31', () => {
  expect(proratedRent(movingIn('2027-03-14', 2590_00), '2027-03')).toEqual({
    days: 18,
    daysInMonth: 31,
    amount: 1503_87,
  });
});

test('moving out on 13 December is 13 days of 31', () => {
  expect(proratedRent(movingOut('2026-12-13', 900_00), '2026-12').amount).toBe(377_42);
});

test('a whole month is not prorated', () => {
  expect(proratedRent(movingOut('2028-02-29', 900_00), '2028-02')).toBeNull();
});

test("one tenant leaving and the next arriving share the month's rent, to within a minor unit", () => {
  fc.assert(
    fc.property(anyDay, fc.integer({ min: 1, max: 10_000_00 }), (day, rent) => {
      const nextDay = shiftDay(day, 1);
      fc.pre(monthOf(day) === monthOf(nextDay));
      const shares = [movingOut(day, rent), movingIn(nextDay, rent)].map(
        (tenancy) => proratedRent(tenancy, monthOf(day)).amount,
      );
      expect(Math.abs(shares[0] + shares[1] - rent)).toBeLessThanOrEqual(1);
    }),
  );
});
