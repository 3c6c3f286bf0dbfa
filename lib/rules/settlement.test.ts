import fc from 'fast-check';

import { sumOf } from './money';
import { rentStatus } from './rent-status';
import { settle } from './settlement';

const paid = (...months) =>
  settle(months.map(([amountDue, amountEntered]) => ({ amountDue, amountEntered }))).map(
    (month) => month.amountPaid,
  );

test('money covers the month it was entered for before an older one', () => {
  expect(paid([1000, 0], [1000, 1000])).toEqual([0, 1000]);
});

test('a surplus covers the oldest short month first', () => {
  expect(paid([1000, 0], [1000, 0], [1000, 2500])).toEqual([1000, 500, 1000]);
});

test('what no month needs stays on its month as credit', () => {
  expect(paid([1000, 1500], [1000, 800])).toEqual([1300, 1000]);
});

const anyMonths = fc.array(fc.record({ amountDue: fc.nat(2000), amountEntered: fc.nat(3000) }));

test('settlement neither makes nor loses money', () => {
  fc.assert(
    fc.property(anyMonths, (months) => {
      expect(sumOf(settle(months), (month) => month.amountPaid)).toBe(
        sumOf(months, (month) => month.amountEntered),
      );
    }),
  );
});

test('a tenant whose balance is zero or less is never late', () => {
  fc.assert(
    fc.property(anyMonths, (months) => {
      fc.pre(sumOf(months, (month) => month.amountDue - month.amountEntered) <= 0);
      const statuses = settle(months).map((month) =>
        rentStatus({ ...month, dueOn: '2020-01-01' }, '2027-01-01'),
      );
      expect(statuses).not.toContain('late');
    }),
  );
});
