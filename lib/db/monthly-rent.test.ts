import fc from 'fast-check';

import { anyDay, anyRange } from '@/test/support/arbitraries';
import { createBooks, givenInstalment, givenTenant, monthsOf } from '@/test/support/books';

import { catchUp } from './catch-up';
import { deletePayment } from './payment-writes';
import { updateTenant } from './tenant-writes';
import { getTenant } from './tenants';

let db;
beforeEach(() => {
  db = createBooks();
});

const dueByMonth = (id) =>
  Object.fromEntries(monthsOf(db, id).map((month) => [month.periodMonth, month.amountDue]));
const billedMonths = (id) => Object.keys(dueByMonth(id));

test('every month that passed while the app was closed is owed', () => {
  const id = givenTenant(db, { monthlyRent: 950_00, enteredOn: '2027-06-01' });
  givenInstalment(db, id, { paidOn: '2027-06-25' });

  catchUp(db, '2027-09-03');

  expect(getTenant(db, id, '2027-09-03').balance).toBe(2850_00);
});

test('nothing is billed before the month in which the tenant was entered', () => {
  const id = givenTenant(db, { leaseStart: '2027-01-01', enteredOn: '2027-06-05' });
  expect(billedMonths(id)).toEqual(['2027-06']);
});

test('billing begins on the day that the lease does', () => {
  const id = givenTenant(db, { leaseStart: '2027-07-15', enteredOn: '2027-06-05' });

  catchUp(db, '2027-07-14');
  expect(billedMonths(id)).toEqual([]);

  catchUp(db, '2027-07-15');
  expect(billedMonths(id)).toEqual(['2027-07']);
});

test("an active tenant is billed past the lease's end", () => {
  const id = givenTenant(db, { enteredOn: '2027-01-01', leaseEnd: '2027-01-31' });
  catchUp(db, '2027-03-01');
  expect(billedMonths(id)).toEqual(['2027-01', '2027-02', '2027-03']);
});

test('a tenant on notice is billed through the month their lease ends', () => {
  const id = givenTenant(db, { enteredOn: '2027-01-01', status: 'notice', leaseEnd: '2027-02-10' });
  catchUp(db, '2027-05-01');
  expect(billedMonths(id)).toEqual(['2027-01', '2027-02']);
});

test('a deleted past month stays deleted, also when a wrong last day is corrected', () => {
  const id = givenTenant(db, { enteredOn: '2027-01-01' });
  catchUp(db, '2027-02-01');

  deletePayment(db, monthsOf(db, id)[1].id, '2027-03-01');
  for (const leaseEnd of ['2027-01-31', '2027-03-01']) {
    updateTenant(db, { id, status: 'former', leaseEnd }, '2027-03-01');
  }

  expect(billedMonths(id)).toEqual(['2027-01', '2027-03']);
});

test('deleting this month leaves its rent due afresh', () => {
  const id = givenTenant(db, { enteredOn: '2027-01-01' });
  givenInstalment(db, id, { paidOn: '2027-01-01' });

  deletePayment(db, monthsOf(db, id)[0].id, '2027-01-02');

  expect(monthsOf(db, id)).toMatchObject([{ amountDue: 1000_00, amountPaid: 0 }]);
});

test('a former tenant made active again is billed from this month', () => {
  const id = givenTenant(db, { enteredOn: '2027-01-01', status: 'former', leaseEnd: '2027-01-31' });
  updateTenant(db, { id, status: 'active', leaseEnd: null }, '2027-05-09');
  expect(billedMonths(id)).toEqual(['2027-01', '2027-05']);
});

test('a move-out recorded late leaves nothing due for the months after it', () => {
  const id = givenTenant(db, { monthlyRent: 1500_00, enteredOn: '2026-10-01' });
  givenInstalment(db, id, { amount: 4500_00, paidOn: '2026-10-01' });

  updateTenant(db, { id, status: 'former', leaseEnd: '2026-10-31' }, '2026-11-03');

  expect(getTenant(db, id, '2026-11-03').balance).toBe(-3000_00);
});

test('correcting a mistaken last day brings back the rent that it cancelled', () => {
  const id = givenTenant(db, { enteredOn: '2027-01-01' });
  givenInstalment(db, id, { paidOn: '2027-02-01', amountDue: 900_00, amount: 900_00 });

  updateTenant(db, { id, status: 'former', leaseEnd: '2027-01-31' }, '2027-03-31');
  updateTenant(db, { id, leaseEnd: '2027-03-31' }, '2027-03-31');

  expect(dueByMonth(id)).toEqual({ '2027-01': 1000_00, '2027-02': 900_00, '2027-03': 1000_00 });
});

test("moving the lease start to next month takes back this month's rent", () => {
  const id = givenTenant(db, { enteredOn: '2027-01-20' });

  updateTenant(db, { id, leaseStart: '2027-02-01' }, '2027-01-20');
  catchUp(db, '2027-02-01');

  expect(billedMonths(id)).toEqual(['2027-02']);
});

test('a rent rise leaves earlier months as they were', () => {
  const id = givenTenant(db, { enteredOn: '2026-12-01' });

  updateTenant(db, { id, monthlyRent: 1030_00 }, '2026-12-20');
  catchUp(db, '2027-01-02');

  expect(dueByMonth(id)).toEqual({ '2026-12': 1000_00, '2027-01': 1030_00 });
});

test('a rent rise reaches a month that was paid ahead', () => {
  const id = givenTenant(db, { enteredOn: '2026-12-01' });
  givenInstalment(db, id, { paidOn: '2026-12-01', month: '2027-01' });

  updateTenant(db, { id, monthlyRent: 1030_00 }, '2026-12-20');

  expect(dueByMonth(id)['2027-01']).toBe(1030_00);
});

const anyTenancy = fc
  .tuple(anyRange, fc.constantFrom('active', 'notice', 'former'))
  .map(([{ from, to }, status]) => ({
    enteredOn: '2025-01-01',
    leaseStart: from,
    leaseEnd: to,
    status,
  }));

test('catching up twice changes nothing', () => {
  fc.assert(
    fc.property(anyTenancy, anyDay, (tenancy, today) => {
      db = createBooks();
      const id = givenTenant(db, tenancy);
      catchUp(db, today);
      const once = monthsOf(db, id);
      catchUp(db, today);
      expect(monthsOf(db, id)).toEqual(once);
    }),
    { numRuns: 30 },
  );
});

test('the months owed do not depend on how often the app is opened', () => {
  fc.assert(
    fc.property(anyTenancy, fc.array(anyDay, { minLength: 1 }), (tenancy, visits) => {
      db = createBooks();
      const often = givenTenant(db, tenancy);
      for (const day of visits.sort()) catchUp(db, day);
      const once = givenTenant(db, tenancy);
      catchUp(db, visits.at(-1));
      expect(dueByMonth(often)).toEqual(dueByMonth(once));
    }),
    { numRuns: 30 },
  );
});
