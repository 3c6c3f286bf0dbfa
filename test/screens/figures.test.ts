import { screen } from '@testing-library/react-native';

import {
  createBooks,
  givenExpense,
  givenInstalment,
  givenProperty,
  givenTenant,
} from '@/test/support/books';
import { choose, section, select, tap } from '@/test/support/landlord';
import { launch } from '@/test/support/launch';
import { launchPro } from '@/test/support/plans';

let db;
beforeEach(() => {
  db = createBooks();
  const propertyId = givenProperty(db, { purchasePrice: 100_000_00 });
  givenInstalment(db, givenTenant(db, { propertyId, leaseStart: '2025-01-01' }), {
    amount: 7000_00,
  });
  givenExpense(db, { propertyId, amount: 450_00 });
  givenExpense(db, { amount: 50_00 });
});

test("the Dashboard's chart reads each month to a screen reader", async () => {
  await launchPro({ db });
  expect(
    screen.getByRole('img', {
      name: /March 2027: income \$7,000\.00, expenses \$500\.00, net \$6,500\.00/,
    }),
  ).toBeOnTheScreen();
});

test('on Free the Dashboard has no chart', async () => {
  await launch({ db });
  expect(screen.queryByRole('img', { name: /Chart/ })).toBeNull();
});

test("on Free the Dashboard's net cash flow still opens its rows", async () => {
  await launch({ db });
  await tap(/^Net cash flow/);
  expect(screen.getByRole('button', { name: 'Ava Sample' })).toHaveTextContent(/\$7,000\.00/);
});

test("general expenses are left out of one property's cash flow", async () => {
  await launchPro({ db, url: '/cash-flow' });
  await select('Property', 'Alder Cottage');
  expect(screen.getByLabelText('Net cash flow: $6,550.00')).toBeOnTheScreen();
});

test('a year with no money says so', async () => {
  await launchPro({ db, url: '/cash-flow' });
  await tap('Previous year');
  expect(screen.getByText('No money in or out')).toBeOnTheScreen();
});

test("Performance shows each property's figures and the window's dates", async () => {
  await launchPro({ db, url: '/performance' });

  expect(screen.getByText('Apr 1, 2026 – Mar 10, 2027')).toBeOnTheScreen();
  for (const figure of ['Occupancy: 100.0%', 'Net income: $6,550.00', 'Yield: 6.6%']) {
    expect(section('Alder Cottage').getByLabelText(figure)).toBeOnTheScreen();
  }
});

test("the portfolio's totals count vacant properties and general expenses", async () => {
  givenProperty(db, { name: 'Elm Studio' });
  await launchPro({ db, url: '/performance' });

  expect(section('Whole portfolio').getByLabelText('Occupancy: 50.0%')).toBeOnTheScreen();
  expect(section('Whole portfolio').getByLabelText('Net income: $6,500.00')).toBeOnTheScreen();
});

test('Performance can be sorted', async () => {
  givenInstalment(db, givenTenant(db, { propertyId: givenProperty(db, { name: 'Elm Studio' }) }), {
    amount: 9000_00,
  });
  const order = () =>
    screen.UNSAFE_getByProps({ keyboardDismissMode: 'on-drag' }).props.data.map((row) => row.name);
  await launchPro({ db, url: '/performance' });
  expect(order()).toEqual(['Elm Studio', 'Alder Cottage']);

  await choose('Occupancy');

  expect(order()).toEqual(['Alder Cottage', 'Elm Studio']);
});

test('a property with no purchase price offers to add one', async () => {
  givenProperty(db, { name: 'Elm Studio' });
  await launchPro({ db, url: '/performance' });

  await tap('Add purchase price');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Elm Studio');
});
