import fc from 'fast-check';

import { addGeneratedPortfolio } from '@/dev/portfolios/generated';
import { sumOf } from '@/lib/rules/money';
import { amountOwed } from '@/lib/rules/rent-status';
import { anyDay } from '@/test/support/arbitraries';
import {
  createBooks,
  givenExpense,
  givenInstalment,
  givenProperty,
  givenTenant,
  TODAY,
} from '@/test/support/books';

import { getDashboard } from './dashboard';
import { selectPayments } from './payments';

let db;
beforeEach(() => {
  db = createBooks();
});

test("this month's rent splits into collected, pending and late", () => {
  givenInstalment(db, givenTenant(db), { amount: 300_00 });
  givenTenant(db, { propertyId: givenProperty(db, { reminderDay: 10 }), monthlyRent: 500_00 });

  expect(getDashboard(db, '2027-03-10').rent).toEqual({
    due: 1500_00,
    collected: 300_00,
    pending: 500_00,
    late: 700_00,
  });
});

test('an overpayment is cash flow, but no more is collected than was due', () => {
  givenInstalment(db, givenTenant(db), { amount: 1400_00 });
  expect(getDashboard(db, TODAY)).toMatchObject({
    rent: { collected: 1000_00 },
    cashFlow: { net: 1400_00 },
  });
});

test("an expense dated the 1st is in that month's totals", () => {
  givenExpense(db, { date: '2027-02-01', amount: 80_00 });
  expect(getDashboard(db, '2027-01-31').cashFlow.expenses).toBe(0);
  expect(getDashboard(db, '2027-02-01').cashFlow.expenses).toBe(80_00);
});

test('a tenant who moved out owing rent is listed as late until they pay', () => {
  const id = givenTenant(db, {
    monthlyRent: 800_00,
    enteredOn: '2027-05-01',
    status: 'former',
    leaseEnd: '2027-05-31',
  });
  expect(getDashboard(db, '2027-06-10').lateTenants).toMatchObject([{ id, amountLate: 800_00 }]);

  givenInstalment(db, id, { paidOn: '2027-06-10', month: '2027-05' });

  expect(getDashboard(db, '2027-06-10').lateTenants).toEqual([]);
});

test('lease ends are listed from today to 60 days ahead', () => {
  for (const leaseEnd of ['2027-03-09', '2027-03-10', '2027-05-09', '2027-05-10']) {
    givenTenant(db, { leaseStart: '2026-01-01', leaseEnd });
  }
  expect(getDashboard(db, '2027-03-10').leaseEnds.map((tenant) => tenant.leaseEnd)).toEqual([
    '2027-03-10',
    '2027-05-09',
  ]);
});

test.each([
  ['active', null, 1],
  ['active', '2027-03-10', 1],
  ['notice', '2027-04-01', 1],
  ['active', '2027-03-09', 0],
  ['former', '2027-04-01', 0],
])('a tenant who is %s with lease end %s occupies %d property', (status, leaseEnd, occupied) => {
  givenTenant(db, { leaseStart: '2026-01-01', status, leaseEnd });
  expect(getDashboard(db, '2027-03-10').properties.occupied).toBe(occupied);
});

test('the late list, summed in SQL, agrees with the status of each month', () => {
  fc.assert(
    fc.property(fc.nat(), anyDay, (seed, today) => {
      db = createBooks();
      addGeneratedPortfolio(db, { properties: 6, years: 1, seed }, today);
      const lateMonths = selectPayments(db, undefined, today).filter(
        (month) => month.status === 'late',
      );
      expect(sumOf(getDashboard(db, today).lateTenants, (tenant) => tenant.amountLate)).toBe(
        sumOf(lateMonths, amountOwed),
      );
    }),
    { numRuns: 15 },
  );
});
