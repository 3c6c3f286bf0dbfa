import { monthRange } from '@/lib/rules/calendar';
import { createBooks, givenInstalment, givenTenant, monthsOf, TODAY } from '@/test/support/books';

import { getCashFlow } from './cash-flow';
import { catchUp } from './catch-up';
import { suggestPayment } from './payment-suggestions';
import { updatePayment } from './payment-writes';
import { getPayment, getPaymentHistory } from './payments';
import { getTenant } from './tenants';

let db;
beforeEach(() => {
  db = createBooks();
});

const incomeIn = (...months) => months.map((month) => getCashFlow(db, monthRange(month)).income);
const statuses = (id, today) => monthsOf(db, id, today).map((month) => month.status);

test('rent paid in two parts counts in the month each part arrived', () => {
  const id = givenTenant(db, { enteredOn: '2026-12-01' });

  givenInstalment(db, id, { amount: 400_00, paidOn: '2026-12-03' });
  givenInstalment(db, id, { amount: 600_00, paidOn: '2027-01-06', month: '2026-12' });

  expect(statuses(id, '2027-01-06')).toEqual(['paid']);
  expect(incomeIn('2026-12', '2027-01')).toEqual([400_00, 600_00]);
});

test('credit from overpaying covers a later short month', () => {
  const id = givenTenant(db, { monthlyRent: 985_00, enteredOn: '2027-01-01' });
  givenInstalment(db, id, { amount: 1000_00, paidOn: '2027-01-01' });
  givenInstalment(db, id, { amount: 1000_00, paidOn: '2027-02-01' });
  expect(getTenant(db, id, '2027-02-28').balance).toBe(-30_00);

  givenInstalment(db, id, { amount: 955_00, paidOn: '2027-03-01' });

  expect(getTenant(db, id, '2027-03-31')).toMatchObject({ balance: 0, rentStatus: 'paid' });
  expect(incomeIn('2027-01', '2027-02', '2027-03')).toEqual([1000_00, 1000_00, 955_00]);
});

test("three months paid at once are all that month's income, and each is paid as it arrives", () => {
  const id = givenTenant(db, { monthlyRent: 1500_00, enteredOn: '2026-10-01' });
  givenInstalment(db, id, { amount: 4500_00, paidOn: '2026-10-01' });

  catchUp(db, '2026-12-15');

  expect(statuses(id, '2026-12-15')).toEqual(['paid', 'paid', 'paid']);
  expect(incomeIn('2026-10', '2026-11')).toEqual([4500_00, 0]);
});

test('a bounce counts against the month it happened in and makes its rent late', () => {
  const id = givenTenant(db, { monthlyRent: 1300_00, enteredOn: '2026-09-01' });
  givenInstalment(db, id, { amount: 1300_00, paidOn: '2026-09-29' });

  givenInstalment(db, id, { amount: -1300_00, paidOn: '2026-10-03', month: '2026-09' });

  expect(incomeIn('2026-09', '2026-10')).toEqual([1300_00, -1300_00]);
  expect(statuses(id, '2026-10-03')).toEqual(['late']);
});

test('rent from before the tenant was entered counts when it was paid', () => {
  const id = givenTenant(db, { leaseStart: '2027-01-01', enteredOn: '2027-06-05' });
  givenInstalment(db, id, { paidOn: '2027-01-03' });
  expect(incomeIn('2027-01', '2027-06')).toEqual([1000_00, 0]);
});

test('a refund larger than the money entered for its month is refused', () => {
  const id = givenTenant(db);
  givenInstalment(db, id, { amount: 400_00 });

  expect(() => givenInstalment(db, id, { amount: -400_01 })).toThrow('rent.refundTooLarge');
  expect(incomeIn('2027-03')).toEqual([400_00]);
});

test('an instalment cannot be deleted from under its refund', () => {
  const id = givenTenant(db);
  givenInstalment(db, id, { amount: 400_00 });
  givenInstalment(db, id, { amount: -100_00 });
  const payment = getPayment(db, monthsOf(db, id)[0].id, TODAY);

  expect(() =>
    updatePayment(db, { ...payment, instalments: [], removedIds: [payment.instalments[0].id] }),
  ).toThrow('rent.refundTooLarge');
  expect(getPayment(db, payment.id, TODAY)).toEqual(payment);
});

test('history lists unpaid months first, then the newest', () => {
  const tenantId = givenTenant(db, { enteredOn: '2027-01-01' });
  givenInstalment(db, tenantId, { paidOn: '2027-02-01' });
  givenInstalment(db, tenantId, { paidOn: '2027-03-01' });

  const { rows } = getPaymentHistory(db, { tenantId, limit: 3 }, TODAY);

  expect(rows.map((row) => row.periodMonth)).toEqual(['2027-01', '2027-03', '2027-02']);
});

test('a new payment is suggested for what the oldest unpaid month lacks, by the last method', () => {
  const tenantId = givenTenant(db, { enteredOn: '2027-01-01' });
  givenInstalment(db, tenantId, { amount: 300_00, paidOn: '2027-01-01', method: 'cash' });
  catchUp(db, TODAY);

  expect(suggestPayment(db, { tenantId }, TODAY)).toMatchObject({
    periodMonth: '2027-01',
    amount: 700_00,
    method: 'cash',
  });
});

test('a tenant who is paid up is suggested next month', () => {
  const tenantId = givenTenant(db);
  givenInstalment(db, tenantId);
  expect(suggestPayment(db, { tenantId }, TODAY)).toMatchObject({
    periodMonth: '2027-04',
    amount: 1000_00,
  });
});

test('saving a month keeps an instalment that was recorded after its form opened', () => {
  const id = givenTenant(db);
  const opened = getPayment(db, monthsOf(db, id)[0].id, TODAY);
  givenInstalment(db, id, { amount: 400_00 });

  updatePayment(db, { ...opened, removedIds: [] });

  expect(incomeIn('2027-03')).toEqual([400_00]);
});
