import { screen } from '@testing-library/react-native';

import { createBooks, givenExpense, givenProperty, givenTenant } from '@/test/support/books';
import { fill, openTab, tap } from '@/test/support/landlord';
import { launch } from '@/test/support/launch';

let db;
beforeEach(() => {
  db = createBooks();
});

test('saving a new property opens its detail', async () => {
  await launch({ db });

  await tap('Add property');
  await fill({
    Name: ' Birch Flat ',
    Address: '80 Birch Street',
    City: 'Sampleton',
    'Monthly rent': '1,200',
  });
  await tap('Save');

  expect(screen.getByRole('heading', { name: 'Birch Flat' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Monthly rent: $1,200.00')).toBeOnTheScreen();
});

test.each([
  [{ 'Monthly rent': '0' }, 'Rent must be greater than 0'],
  [{ Name: 'x'.repeat(81) }, 'Must be 1–80 characters'],
])('the property form refuses %p', async (fields, message) => {
  await launch({ db, url: '/properties/new' });
  await fill(fields);
  expect(screen.getByRole('alert')).toHaveTextContent(message);
});

test('the list shows address, rent and occupancy', async () => {
  givenTenant(db, { propertyId: givenProperty(db) });
  givenProperty(db, { name: 'Elm Studio' });

  await launch({ db, url: '/properties' });

  expect(screen.getByRole('button', { name: 'Alder Cottage' })).toHaveTextContent(
    /14 Alder Lane, Sampleton.*Occupied.*\$1,000\.00/,
  );
  expect(screen.getByRole('button', { name: 'Elm Studio' })).toHaveTextContent(/Vacant/);
});

test('a long list can be searched by address', async () => {
  for (const number of [1, 2, 3, 4, 5, 6]) givenProperty(db, { name: `Flat ${number}` });
  givenProperty(db, { name: 'Loft', address1: '2 Dock Parade' });
  await launch({ db, url: '/properties' });

  await fill({ Search: 'dock' });

  expect(screen.getByText('Loft')).toBeOnTheScreen();
  expect(screen.queryByText('Flat 1')).toBeNull();
});

test('the list shows an edit after going back to it', async () => {
  givenProperty(db);
  await launch({ db, url: '/properties' });

  await tap('Alder Cottage');
  await tap('Edit property');
  await fill({ Name: 'Alder House' });
  await tap('Save');
  await tap('Back');

  expect(screen.getByRole('button', { name: 'Alder House' })).toBeOnTheScreen();
});

test('a tab opens from a screen stacked above another tab', async () => {
  givenProperty(db);
  await launch({ db, url: '/properties' });
  await tap('Alder Cottage');

  await openTab('Expenses');

  expect(screen.getByText('No expenses here')).toBeOnTheScreen();
});

test("deleting a property takes its expenses and leaves the portfolio's general ones", async () => {
  const propertyId = givenProperty(db);
  givenExpense(db, { propertyId, amount: 70_00 });
  givenExpense(db, { amount: 5_00 });
  await launch({ db, url: `/properties/${propertyId}` });

  await tap('More actions');
  await tap('Delete property');
  await tap('Delete');

  expect(screen.getByLabelText(/Expenses: \$5\.00/)).toBeOnTheScreen();
});
