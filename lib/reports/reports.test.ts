import fc from 'fast-check';

import { addGeneratedPortfolio } from '@/dev/portfolios/generated';
import { getCashFlow } from '@/lib/db/cash-flow';
import { catchUp } from '@/lib/db/catch-up';
import { listPropertyNames } from '@/lib/db/properties';
import { anyRange } from '@/test/support/arbitraries';
import {
  createBooks,
  givenExpense,
  givenInstalment,
  givenProperty,
  givenTenant,
  TODAY,
} from '@/test/support/books';
import { report } from '@/test/support/reports';

let db, propertyId, tenantId;
beforeEach(() => {
  db = createBooks();
  propertyId = givenProperty(db, { reminderDay: 5 });
  tenantId = givenTenant(db, { propertyId, enteredOn: '2027-02-01' });
  catchUp(db, TODAY);
});

const cellsOf = async (request) => (await report(db, request)).rows.map((row) => row.cells);

test('the rent roll has a row for each tenant and month', async () => {
  givenInstalment(db, tenantId, { amount: 1400_00, paidOn: '2027-02-03' });

  expect(await cellsOf({ type: 'rentRoll' })).toEqual([
    ['2027-02', 'Alder Cottage', 'Ava Sample', '2027-02-05', 1000_00, 1000_00, 0, 'Paid'],
    ['2027-03', 'Alder Cottage', 'Ava Sample', '2027-03-05', 1000_00, 400_00, 600_00, 'Late'],
  ]);
});

test('the tax summary shows the net before and after mortgage interest', async () => {
  givenInstalment(db, tenantId, { amount: 1000_00 });
  givenExpense(db, { propertyId, category: 'repairs', amount: 100_00 });
  givenExpense(db, { propertyId, category: 'mortgageInterest', amount: 300_00 });

  expect(await cellsOf({ type: 'taxSummary', propertyId })).toEqual([
    ['Alder Cottage', 'Rent received', 1000_00],
    ['Alder Cottage', 'Repairs', 100_00],
    ['Alder Cottage', 'Mortgage interest', 300_00],
    ['Alder Cottage', 'Total expenses', 400_00],
    ['Alder Cottage', 'Net before mortgage interest', 900_00],
    ['Alder Cottage', 'Net after mortgage interest', 600_00],
  ]);
});

test('general expenses count in the tax total and for no property', async () => {
  givenExpense(db, { propertyId, amount: 100_00 });
  givenExpense(db, { amount: 7_00 });

  expect(
    (await cellsOf({ type: 'taxSummary' })).filter(([, label]) => label === 'Total expenses'),
  ).toEqual([
    ['All properties', 'Total expenses', 107_00],
    ['Alder Cottage', 'Total expenses', 100_00],
    ['General', 'Total expenses', 7_00],
  ]);
});

test('a statement brings the earlier balance forward and keeps it running', async () => {
  givenInstalment(db, tenantId, { amount: 1500_00, paidOn: '2027-03-08' });

  expect(await cellsOf({ type: 'statement', tenantId, from: '2027-03-01' })).toEqual([
    ['2027-03-01', 'Brought forward', null, null, null, 1000_00],
    ['2027-03-05', 'Rent due', '2027-03', 1000_00, null, 2000_00],
    ['2027-03-08', 'Received · Transfer', '2027-03', null, 1500_00, 500_00],
  ]);
});

test("a receipt shows one instalment without the landlord's note", async () => {
  const instalmentId = givenInstalment(db, tenantId, { amount: 400_00, note: 'Chased twice' });

  expect(await cellsOf({ type: 'receipt', instalmentId })).toEqual([
    ['Ava Sample', '2027-03-10', 'Alder Cottage', 400_00, '2027-03', 'Transfer'],
  ]);
});

test('Cash flow, Tax summary, Rent received and Expenses agree over any range', async () => {
  addGeneratedPortfolio(db, { properties: 3, years: 3, seed: 7 }, '2028-06-15');
  givenExpense(db, { date: '2026-12-31' });
  givenInstalment(db, tenantId, { amount: 900_00, paidOn: '2027-02-28' });
  givenInstalment(db, tenantId, { amount: -900_00, paidOn: '2027-03-01', month: '2027-02' });
  const anyProperty = fc.constantFrom(undefined, ...listPropertyNames(db).map(({ id }) => id));

  await fc.assert(
    fc.asyncProperty(anyRange, anyProperty, async (range, propertyId) => {
      const filter = { ...range, propertyId };
      const totalOf = async (type) => (await report(db, { type, ...filter })).totals.cells[3];
      const tax = await cellsOf({ type: 'taxSummary', ...filter });
      const taxLine = (name) => tax.find(([, label]) => label === name)?.[2] ?? 0;
      const { income, expenses, net } = getCashFlow(db, filter);

      expect([await totalOf('rentReceived'), await totalOf('expenses')]).toEqual([
        income,
        expenses,
      ]);
      expect(
        ['Rent received', 'Total expenses', 'Net after mortgage interest'].map(taxLine),
      ).toEqual([income, expenses, net]);
    }),
    { numRuns: 50 },
  );
});
