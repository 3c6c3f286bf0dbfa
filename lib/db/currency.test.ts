import { getTableName } from 'drizzle-orm';

import {
  createBooks,
  givenExpense,
  givenInstalment,
  givenTenant,
  TODAY,
} from '@/test/support/books';

import { AMOUNT_COLUMNS, changeCurrency } from './currency';
import { getDashboard } from './dashboard';
import { getSettings } from './settings';

let db;
beforeEach(() => {
  db = createBooks({ currency: 'USD' });
  givenInstalment(db, givenTenant(db, { monthlyRent: 1200_00 }), { amount: 400_00 });
});

test.each([
  ['JPY', 1200, 400],
  ['EUR', 1200_00, 400_00],
  ['KWD', 1200_000, 400_000],
])('changing to %s keeps face values', (currency, due, income) => {
  changeCurrency(db, currency);
  expect(getDashboard(db, TODAY)).toMatchObject({
    rent: { due, collected: income },
    cashFlow: { income },
  });
});

test('a change that would round any amount changes nothing', () => {
  givenExpense(db, { amount: 12_50 });

  expect(() => changeCurrency(db, 'JPY')).toThrow('settings.wouldRound');

  expect(getSettings(db).currency).toBe('USD');
  expect(getDashboard(db, TODAY).rent.due).toBe(1200_00);
});

test('every column that the schema checks as an amount is rescaled', () => {
  const schema = db.$client.prepare('select group_concat(sql) from sqlite_master').pluck().get();
  const checked = [...schema.matchAll(/cast\("(\w+)"\."(\w+)" as integer\)/g)];

  expect(
    AMOUNT_COLUMNS.map((column) => `${getTableName(column.table)}.${column.name}`).sort(),
  ).toEqual(checked.map(([, table, column]) => `${table}.${column}`).sort());
});
