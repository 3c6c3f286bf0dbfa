import fc from 'fast-check';

import { anyRange } from '@/test/support/arbitraries';

import { shiftDay } from './calendar';
import { occupiedDays, percentOf } from './performance';

const YEAR = { from: '2026-01-01', to: '2026-12-31' };
const former = ({ from, to }) => ({ status: 'former', leaseStart: from, leaseEnd: to });

test('two room-mates, both there all year, occupy it once', () => {
  expect(occupiedDays([former(YEAR), former(YEAR)], YEAR)).toBe(365);
});

test("an active tenant who stayed past the lease's end still occupies", () => {
  expect(
    occupiedDays([{ status: 'active', leaseStart: '2025-07-01', leaseEnd: '2026-06-30' }], YEAR),
  ).toBe(365);
});

test('a percentage has one decimal place', () => {
  expect(percentOf(11_500_00, 174_000_00)).toBe(6.6);
});

test('occupied days match a count made day by day', () => {
  const days = Array.from({ length: 365 }, (_, index) => shiftDay(YEAR.from, index));
  fc.assert(
    fc.property(fc.array(anyRange, { maxLength: 4 }), (leases) => {
      const covered = days.filter((day) => leases.some(({ from, to }) => from <= day && day <= to));
      expect(occupiedDays(leases.map(former), YEAR)).toBe(covered.length);
    }),
  );
});
