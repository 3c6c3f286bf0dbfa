import { screen } from '@testing-library/react-native';

import { getCashFlow } from '@/lib/db/cash-flow';
import { selectInstalments } from '@/lib/db/instalments';
import { setAmountDue } from '@/lib/db/payment-writes';
import { createBooks, givenInstalment, givenTenant, monthsOf, TODAY } from '@/test/support/books';
import { fill, pickDate, tap } from '@/test/support/landlord';
import { launch } from '@/test/support/launch';

let db;
beforeEach(() => {
  db = createBooks();
});

async function startMoveOut(id, { today, lastDay }) {
  await launch({ db, today, url: `/tenants/${id}` });
  await tap('More actions');
  await tap('Move out');
  await pickDate('Last day', lastDay);
}

const dues = (id) => monthsOf(db, id).map((month) => [month.periodMonth, month.amountDue]);

describe('leaving on 13 December at 900.00', () => {
  let id;
  beforeEach(async () => {
    id = givenTenant(db, { enteredOn: '2026-12-01', monthlyRent: 900_00 });
    await startMoveOut(id, { today: '2027-01-04', lastDay: '2026-12-13' });
  });

  test('offers 377.42 for December and leaves nothing for January', async () => {
    await tap('Use $377.42');
    await tap('Save');
    expect(dues(id)).toEqual([['2026-12', 377_42]]);
  });

  test('keeps the whole month due unless the offer is taken', async () => {
    await tap('Save');
    expect(dues(id)).toEqual([['2026-12', 900_00]]);
  });
});

test('a last day still to come puts the tenant on notice, and bills nothing early', async () => {
  const id = givenTenant(db, { enteredOn: '2027-03-01' });
  await startMoveOut(id, { lastDay: '2027-05-31' });

  await tap('Save');

  expect(screen.getByText('On notice')).toBeOnTheScreen();
  expect(dues(id)).toEqual([['2027-03', 1000_00]]);
});

test('a tenant on notice who stayed on is billed for the extra month', async () => {
  const id = givenTenant(db, { enteredOn: '2027-02-01', status: 'notice', leaseEnd: '2027-02-28' });
  await startMoveOut(id, { lastDay: '2027-03-10' });

  await tap('Save');

  expect(dues(id)).toEqual([
    ['2027-02', 1000_00],
    ['2027-03', 1000_00],
  ]);
});

test('rent paid ahead is offered as a refund, which counts against the day it is made', async () => {
  const id = givenTenant(db, { enteredOn: '2026-10-01', monthlyRent: 1500_00 });
  givenInstalment(db, id, { amount: 4500_00, paidOn: '2026-10-01' });
  await startMoveOut(id, { today: '2026-11-03', lastDay: '2026-10-31' });

  await tap('Save');
  expect(screen.getByLabelText('Credit to refund')).toHaveDisplayValue('3000.00');
  await tap('Save');

  expect(screen.getByLabelText('Balance: $0.00')).toBeOnTheScreen();
  expect(getCashFlow(db, { from: '2026-11-03', to: '2026-11-03' }).income).toBe(-3000_00);
});

describe('a deposit of 1,500.00 with 400.00 of arrears', () => {
  beforeEach(async () => {
    const id = givenTenant(db, { enteredOn: '2027-01-01', deposit: 1500_00 });
    givenInstalment(db, id, { amount: 600_00, paidOn: '2027-01-01' });
    givenInstalment(db, id, { amount: 1000_00, paidOn: '2027-02-01' });
    await startMoveOut(id, { lastDay: '2027-02-28' });
    await tap('Save');
  });

  test('less 250.00 for damage refunds 850.00 and clears the balance', async () => {
    await fill({ 'Kept for damage': '250' });
    await tap('Save');

    expect(screen.getByLabelText('Deposit refunded: $850.00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Balance: $0.00')).toBeOnTheScreen();
  });

  test('makes what is kept one instalment of income, and the refund no expense', async () => {
    await fill({ 'Kept for damage': '250' });
    await tap('Save');

    expect(selectInstalments(db, undefined).slice(2)).toMatchObject([
      { amount: 650_00, note: 'From deposit' },
    ]);
    expect(getCashFlow(db, { from: TODAY, to: TODAY })).toMatchObject({
      income: 650_00,
      expenses: 0,
    });
  });

  test('cannot have more kept from it than it holds', async () => {
    await fill({ 'Kept for damage': '1100.01' });
    expect(screen.getByRole('alert')).toHaveTextContent("You can't keep more than the deposit");
  });

  test("can be settled later from the tenant's page", async () => {
    for (const step of ['Back', 'Settle up', 'Save']) await tap(step);
    expect(screen.getByLabelText('Deposit refunded: $1,100.00')).toBeOnTheScreen();
  });
});

test('a last day that would cancel past months asks first', async () => {
  const id = givenTenant(db, { enteredOn: '2026-12-01' });
  await startMoveOut(id, { lastDay: '2026-12-31' });

  await tap('Save');

  expect(screen.getByText(/\$2,000\.00 of rent for 2 past months/)).toBeOnTheScreen();
  expect(dues(id)).toHaveLength(4);
});

test('a late fee stays on top of the prorated rent', async () => {
  const tenantId = givenTenant(db, { enteredOn: '2027-03-01', monthlyRent: 1300_00 });
  setAmountDue(db, { tenantId, periodMonth: '2027-03', amountDue: 1350_00 });
  await startMoveOut(tenantId, { lastDay: '2027-03-10' });
  expect(screen.getByRole('button', { name: 'Use $469.35 with the fee' })).toBeOnTheScreen();
});

test('editing the last day offers its month prorated afresh', async () => {
  const id = givenTenant(db, { enteredOn: '2027-04-01', monthlyRent: 1100_00 });
  await startMoveOut(id, { today: '2027-05-10', lastDay: '2027-04-10' });
  for (const step of ['Use $366.67', 'Save', 'Edit tenant']) await tap(step);

  await pickDate('Last day', '2027-04-20');
  await tap('Save');

  expect(screen.getByRole('button', { name: 'Use $733.33' })).toBeOnTheScreen();
});
