import { screen } from '@testing-library/react-native';

import { createBooks, givenExpense, givenProperty } from '@/test/support/books';
import { choose, fill, pickDate, select, tap } from '@/test/support/landlord';
import { launch, returnToForeground } from '@/test/support/launch';
import { GERMANY } from '@/test/support/regions';

let db;
beforeEach(() => {
  db = createBooks();
});

const total = () => screen.getByLabelText(/^Total for/);

test('a new expense is listed and counted', async () => {
  await launch({ db, url: '/expenses' });

  await tap('Add expense');
  await fill({ Amount: '84.50' });
  await choose('Insurance');
  await tap('Save');

  expect(screen.getByRole('button', { name: 'Insurance' })).toHaveTextContent(
    /Mar 10, 2027 · General/,
  );
  expect(total()).toHaveTextContent(/\$84\.50/);
});

test('a decimal comma is read as one in Germany', async () => {
  await launch({ db: createBooks({ currency: 'EUR' }), region: GERMANY, url: '/expenses' });

  await tap('Add expense');
  await fill({ Amount: '12,50' });
  await tap('Save');

  expect(total()).toHaveTextContent(/12,50/);
});

test('an expense for another month says where it went', async () => {
  await launch({ db, url: '/expenses/new' });

  await fill({ Amount: '10' });
  await pickDate('Date', '2027-02-01');
  await tap('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Saved under February 2027');
});

test.each([
  ['Alder Cottage', /\$70\.00/],
  ['General', /\$5\.00/],
])('the filter %p narrows the total', async (filter, amount) => {
  givenExpense(db, { propertyId: givenProperty(db), amount: 70_00 });
  givenExpense(db, { amount: 5_00 });
  await launch({ db, url: '/expenses' });

  await select('Property', filter);

  expect(total()).toHaveTextContent(amount);
});

test('each month has its own list', async () => {
  givenExpense(db, { date: '2027-02-28', amount: 70_00 });
  await launch({ db, url: '/expenses' });

  await tap('Previous month');

  expect(total()).toHaveTextContent(/February.*\$70\.00/);
});

test('editing a general expense keeps it general', async () => {
  givenProperty(db);
  givenExpense(db);
  await launch({ db, url: '/expenses' });

  await tap('Repairs');
  await fill({ Amount: '120' });
  await tap('Save');

  expect(screen.getByRole('button', { name: 'Repairs' })).toHaveTextContent(/General.*\$120\.00/);
});

test('an expense can be deleted', async () => {
  givenExpense(db);
  await launch({ db, url: '/expenses' });

  await tap('Repairs');
  await tap('Delete expense');
  await tap('Delete');

  expect(screen.getByText('No expenses here')).toBeOnTheScreen();
});

describe('a monthly expense', () => {
  beforeEach(async () => {
    await launch({ db, url: '/expenses' });
    await tap('Add expense');
    await fill({ Amount: '50' });
    await choose('Monthly');
    await tap('Save');
  });

  test('is entered again next month', async () => {
    await returnToForeground({ today: '2027-04-10' });
    expect(total()).toHaveTextContent(/April.*\$50\.00/);
  });

  test('is not once it has been stopped', async () => {
    for (const step of ['Repeating expenses', 'Stop repeating', 'Stop', 'Back']) await tap(step);
    await returnToForeground({ today: '2027-04-10' });
    expect(total()).toHaveTextContent(/April.*\$0\.00/);
  });
});

test('a repeat that starts long ago says how many it enters', async () => {
  await launch({ db, url: '/expenses/new' });
  await fill({ Amount: '50' });
  await pickDate('Date', '2017-03-01');
  await choose('Monthly');

  await tap('Save');

  expect(screen.getByText(/This enters 121 expenses/)).toBeOnTheScreen();
});

test("a category's chip narrows the list and its total", async () => {
  givenExpense(db, { category: 'tax', amount: 70_00 });
  givenExpense(db);
  await launch({ db, url: '/expenses' });

  await choose('Tax, 1');

  expect(total()).toHaveTextContent(/\$70\.00/);
});
