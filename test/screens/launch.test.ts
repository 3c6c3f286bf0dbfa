import { act, screen } from '@testing-library/react-native';

import { createBooks, givenTenant } from '@/test/support/books';
import { section, tap } from '@/test/support/landlord';
import { flush, launch, returnToForeground } from '@/test/support/launch';

let db;
beforeEach(() => {
  db = createBooks();
  givenTenant(db, { enteredOn: '2027-03-01' });
});

test('rent that fell due while the app was closed is there at launch', async () => {
  await launch({ db, today: '2027-05-02' });
  expect(section('Late tenants').getByText('$3,000.00')).toBeOnTheScreen();
});

test('returning to the app in a new month adds its rent', async () => {
  await launch({ db, today: '2027-03-10' });
  await returnToForeground({ today: '2027-04-02' });
  expect(section('Late tenants').getByText('$2,000.00')).toBeOnTheScreen();
});

test('the new month arrives at midnight while the app is open', async () => {
  await launch({ db, today: '2027-03-31' });

  await act(() => jest.advanceTimersByTimeAsync(12.1 * 60 * 60 * 1000));
  await flush();

  expect(screen.getByText('Rent for April')).toBeOnTheScreen();
  expect(screen.getByLabelText('Pending: $1,000.00')).toBeOnTheScreen();
});

test('a database that will not open offers Retry and is left as it was', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  let isLocked = true;
  const openDatabase = () => {
    if (isLocked) throw new Error('database is locked');
    return db;
  };
  await launch({ openDatabase });
  expect(screen.getByText(/database is locked/)).toBeOnTheScreen();
  logged.mockRestore();

  isLocked = false;
  await tap('Retry');

  expect(screen.getByText('Ava Sample')).toBeOnTheScreen();
});

test.each([
  '/properties/gone',
  '/properties/gone/edit',
  '/tenants/gone',
  '/tenants/gone/edit',
  '/payments/gone',
  '/payments/new?tenantId=gone',
  '/expenses/gone',
  '/nowhere',
])('a link to %s shows the not-found screen, with a way home', async (url) => {
  await launch({ db, url });
  expect(screen.getByText("That isn't here")).toBeOnTheScreen();

  await tap('Go to Dashboard');

  expect(screen.getByRole('heading', { name: 'Dashboard' })).toBeOnTheScreen();
});
