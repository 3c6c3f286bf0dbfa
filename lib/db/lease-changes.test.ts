import fc from 'fast-check';

import { anyDay } from '@/test/support/arbitraries';
import {
  createBooks,
  givenInstalment,
  givenProperty,
  givenTenant,
  monthsOf,
  TODAY,
} from '@/test/support/books';

import { catchUp } from './catch-up';
import { moveOut } from './moving-out';
import { deletePayment, setAmountDue } from './payment-writes';
import { markAsSold } from './sale';
import { settleUp, undoDepositSettlement } from './settling-up';
import { updateTenant } from './tenant-writes';
import { getTenant } from './tenants';

let db;
beforeEach(() => {
  db = createBooks();
});

const dues = (id) => monthsOf(db, id).map((month) => month.amountDue);
const edit = (id, changes) => updateTenant(db, { id, ...changes }, TODAY);

test("a renewal's start typed over the old one is refused, and cancels nothing", () => {
  const id = givenTenant(db, { enteredOn: '2027-01-01' });
  catchUp(db, TODAY);

  expect(() => edit(id, { leaseStart: '2027-03-01' })).toThrow('tenancy.startAfterBilling');
  expect(dues(id)).toHaveLength(3);
});

test('correcting a wrong last day brings every month back as it was', () => {
  const id = givenTenant(db, { leaseStart: '2026-10-01', enteredOn: '2027-01-01' });
  setAmountDue(db, { tenantId: id, periodMonth: '2026-12', amountDue: 1000_00 });
  setAmountDue(db, { tenantId: id, periodMonth: '2027-01', amountDue: 0, note: 'Waived' });
  edit(id, { monthlyRent: 1200_00, rentStarts: 'thisMonth' });
  const before = monthsOf(db, id);

  edit(id, { status: 'former', leaseEnd: '2026-11-30' });
  edit(id, { leaseEnd: TODAY });
  edit(id, { status: 'active' });

  expect(monthsOf(db, id)).toEqual(before);
});

test('a prorated last month is whole again when the tenant stays longer', () => {
  const id = givenTenant(db, { enteredOn: '2027-03-01' });
  moveOut(db, { id, lastDay: '2027-03-13', lastMonthDue: 419_35 }, TODAY);

  edit(id, { leaseEnd: '2027-04-30' });

  expect(dues(id)).toEqual([1000_00]);
});

test.each([
  [900_00, 950_00],
  [1300_00, 1030_00],
])(
  'a change to %d from next month, then to %d from this one, bills the second',
  (first, second) => {
    const id = givenTenant(db);
    edit(id, { monthlyRent: first, rentStarts: 'nextMonth' });
    edit(id, { monthlyRent: second, rentStarts: 'thisMonth' });
    expect(dues(id)).toEqual([second]);
  },
);

test("this month, deleted, comes back at this month's rent and not next month's", () => {
  const id = givenTenant(db);
  edit(id, { monthlyRent: 1100_00, rentStarts: 'nextMonth' });
  deletePayment(db, monthsOf(db, id)[0].id, TODAY);
  expect(dues(id)).toEqual([1000_00]);
});

test('rent paid ahead follows a postponed lease start', () => {
  const id = givenTenant(db, { leaseStart: '2027-04-01' });
  givenInstalment(db, id, { month: '2027-04' });

  edit(id, { leaseStart: '2027-05-01' });
  catchUp(db, '2027-05-20');

  expect(getTenant(db, id, '2027-05-20')).toMatchObject({ balance: 0, rentStatus: 'paid' });
});

test('a tenancy that a sale ended before it began is never billed', () => {
  const propertyId = givenProperty(db);
  const id = givenTenant(db, { propertyId, leaseStart: '2027-04-01' });
  markAsSold(db, { id: propertyId, soldOn: TODAY }, TODAY);

  catchUp(db, '2027-05-01');

  expect(dues(id)).toEqual([]);
});

test("a returning tenant's months away stay cancelled through later edits", () => {
  const id = givenTenant(db, { enteredOn: '2027-01-01' });
  edit(id, { status: 'former', leaseEnd: '2027-01-31' });

  updateTenant(db, { id, status: 'active', leaseEnd: null }, '2027-06-01');
  updateTenant(db, { id, status: 'notice', leaseEnd: '2027-08-31' }, '2027-06-02');

  expect(monthsOf(db, id).map((month) => month.periodMonth)).toEqual(['2027-01', '2027-06']);
});

test('a returning tenant can have a new lease start', () => {
  const id = givenTenant(db, { enteredOn: '2027-01-01', status: 'former', leaseEnd: '2027-01-31' });
  edit(id, { status: 'active', leaseStart: '2027-03-01', leaseEnd: null });
  expect(dues(id)).toEqual([1000_00, 1000_00]);
});

test('a former tenant put back on notice owes the months since', () => {
  const id = givenTenant(db, { enteredOn: '2027-01-01', status: 'former', leaseEnd: '2027-01-31' });
  edit(id, { status: 'notice', leaseEnd: '2027-04-30' });
  expect(dues(id)).toHaveLength(3);
});

test('a month paid for after the last day is due once the lease is renewed', () => {
  const id = givenTenant(db, { status: 'notice', leaseEnd: '2027-03-31' });
  givenInstalment(db, id, { month: '2027-04', amount: 1000_00 });
  edit(id, { status: 'active', leaseEnd: null });
  expect(dues(id)).toEqual([1000_00, 1000_00]);
});

test('withdrawn notice leaves no bill for a coming month', () => {
  const id = givenTenant(db);
  moveOut(db, { id, lastDay: '2027-06-15', lastMonthDue: 500_00 }, TODAY);
  edit(id, { status: 'active', leaseEnd: null });
  expect(dues(id)).toEqual([1000_00]);
});

test('a last month that was waived stays waived when the tenant stays longer', () => {
  const id = givenTenant(db, { enteredOn: '2027-03-01' });
  moveOut(db, { id, lastDay: '2027-03-13', lastMonthDue: 419_35 }, TODAY);
  setAmountDue(db, { tenantId: id, periodMonth: '2027-03', amountDue: 0 });

  edit(id, { leaseEnd: '2027-04-30' });

  expect(dues(id)).toEqual([0]);
});

test('a prorated month keeps its amount through a mistyped rent', () => {
  const id = givenTenant(db);
  setAmountDue(db, { tenantId: id, periodMonth: '2027-03', amountDue: 709_68 });
  for (const monthlyRent of [110_00, 1100_00]) edit(id, { monthlyRent, rentStarts: 'thisMonth' });
  expect(dues(id)).toEqual([709_68]);
});

test('a start postponed within the month is billed when it comes', () => {
  const id = givenTenant(db);
  for (const leaseStart of ['2027-04-01', '2027-03-20']) edit(id, { leaseStart });
  expect(dues(id)).toEqual([]);

  catchUp(db, '2027-03-20');
  expect(dues(id)).toEqual([1000_00]);
});

test('correcting the date of a sale brings back the rent that it cancelled', () => {
  const propertyId = givenProperty(db);
  const id = givenTenant(db, { propertyId, enteredOn: '2027-01-01' });
  for (const soldOn of ['2027-01-10', '2027-03-10'])
    markAsSold(db, { id: propertyId, soldOn }, TODAY);
  expect(dues(id)).toHaveLength(3);
});

test.each(['active', 'former'])(
  'a sale dated before a tenant who is %s moved in is refused',
  (status) => {
    const propertyId = givenProperty(db);
    givenTenant(db, { propertyId, status, enteredOn: '2027-01-01', leaseEnd: '2027-02-28' });
    expect(() => markAsSold(db, { id: propertyId, soldOn: '2026-03-10' }, TODAY)).toThrow(
      'tenancy.soldBeforeLease',
    );
  },
);

test("a last day cannot be moved past the property's sale", () => {
  const propertyId = givenProperty(db);
  const id = givenTenant(db, { propertyId });
  markAsSold(db, { id: propertyId, soldOn: TODAY }, TODAY);
  expect(() => edit(id, { leaseEnd: '2027-05-31' })).toThrow('tenancy.propertyIsSold');
});

describe('a deposit settled with damage', () => {
  let id, unsettled;
  const standing = () => [getTenant(db, id, TODAY), monthsOf(db, id)];

  beforeEach(() => {
    id = givenTenant(db, { enteredOn: '2027-02-01', deposit: 1500_00 });
    moveOut(db, { id, lastDay: '2027-03-01', lastMonthDue: 32_26 }, TODAY);
    unsettled = standing();
    settleUp(
      db,
      { id, creditRefund: 0, keptForArrears: 1032_26, keptForDamage: 250_00, paidOn: TODAY },
      TODAY,
    );
  });

  test('can be undone', () => {
    undoDepositSettlement(db, id, TODAY);
    expect(standing()).toEqual(unsettled);
  });

  test('holds the last month in place', () => {
    expect(() => edit(id, { leaseEnd: '2027-02-28' })).toThrow('tenancy.undoDepositFirst');
  });

  test('is not held again when the tenant moves back in', () => {
    edit(id, { status: 'active' });
    expect(getTenant(db, id, TODAY).deposit).toBeNull();
  });
});

test('however many wrong last days came before it, the right one bills the same months', () => {
  fc.assert(
    fc.property(
      fc.array(anyDay, { minLength: 1 }),
      fc.array(anyDay, { minLength: 10 }),
      (lastDays, visits) => {
        db = createBooks();
        const lease = { enteredOn: '2025-01-01', status: 'notice', leaseEnd: lastDays.at(-1) };
        const corrected = givenTenant(db, { enteredOn: '2025-01-01' });
        const rightFirstTime = givenTenant(db, lease);

        visits.sort();
        lastDays.forEach((leaseEnd, index) =>
          updateTenant(db, { id: corrected, status: 'notice', leaseEnd }, visits[index]),
        );
        catchUp(db, visits.at(-1));

        expect(dues(corrected)).toEqual(dues(rightFirstTime));
      },
    ),
    { numRuns: 30 },
  );
});
