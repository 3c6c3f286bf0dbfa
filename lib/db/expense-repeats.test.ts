import { createBooks } from '@/test/support/books';

import { catchUp } from './catch-up';
import { stopRepeat } from './expense-repeats';
import { deleteExpense, saveExpense } from './expense-writes';
import { listExpenses } from './expenses';

let db;
beforeEach(() => {
  db = createBooks();
});

const start = (date, repeats, today = date) =>
  saveExpense(db, { date, category: 'insurance', amount: 50_00, repeats }, today);
const occurrences = () => listExpenses(db, { from: '2020-01-01', to: '2040-01-01' }).reverse();
const dates = () => occurrences().map(({ date }) => date);

test('a monthly expense from 31 January returns to the 31st after February', () => {
  start('2027-01-31', 'monthly');
  for (const today of ['2027-02-28', '2027-04-30', '2027-04-30']) catchUp(db, today);
  expect(dates()).toEqual(['2027-01-31', '2027-02-28', '2027-03-31', '2027-04-30']);
});

test('a yearly expense from a leap day keeps to the end of February', () => {
  start('2028-02-29', 'yearly');
  catchUp(db, '2032-03-01');
  expect(dates()).toEqual(['2028-02-29', '2029-02-28', '2030-02-28', '2031-02-28', '2032-02-29']);
});

test('one that starts in the past catches up as it is saved', () => {
  start('2027-01-05', 'monthly', '2027-03-04');
  expect(dates()).toEqual(['2027-01-05', '2027-02-05']);
});

test('editing or deleting one occurrence leaves the others alone', () => {
  start('2027-01-05', 'monthly', '2027-03-05');
  const [january, february] = occurrences();

  saveExpense(db, { ...january, amount: 70_00 }, '2027-03-05');
  deleteExpense(db, february.id);
  catchUp(db, '2027-04-05');

  expect(occurrences().map(({ date, amount }) => [date, amount])).toEqual([
    ['2027-01-05', 70_00],
    ['2027-03-05', 50_00],
    ['2027-04-05', 50_00],
  ]);
});

test('restarting a repeat from an old occurrence enters no month twice', () => {
  start('2027-01-05', 'monthly', '2027-03-10');
  stopRepeat(db, occurrences()[0].repeatId);

  saveExpense(db, { ...occurrences()[0], repeats: 'monthly' }, '2027-03-10');
  catchUp(db, '2027-04-05');

  expect(dates()).toEqual(['2027-01-05', '2027-02-05', '2027-03-05', '2027-04-05']);
});
