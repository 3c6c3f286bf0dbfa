import { screen } from '@testing-library/react-native';

import { createBooks, givenProperty, givenTenant } from '@/test/support/books';
import { fill, tap } from '@/test/support/landlord';
import { launch, PHONE, resizeTo, TABLET } from '@/test/support/launch';

let db;
beforeEach(() => {
  db = createBooks();
  givenTenant(db, { propertyId: givenProperty(db) });
  givenProperty(db, { name: 'Elm Studio' });
});

test('a property opens beside the list', async () => {
  await launch({ db, url: '/properties', size: TABLET });

  await tap('Elm Studio');

  expect(screen.getByRole('heading', { name: 'Properties' })).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Elm Studio' })).toBeOnTheScreen();
});

test('the first tenant stands beside the list until another is chosen', async () => {
  await launch({ db, url: '/tenants', size: TABLET });
  expect(screen.getByRole('heading', { name: 'Ava Sample' })).toBeOnTheScreen();
});

test('resizing keeps the selection, both ways', async () => {
  await launch({ db, url: '/properties', size: TABLET });
  await tap('Elm Studio');

  await resizeTo(PHONE);
  expect(screen.getByRole('heading', { name: 'Elm Studio' })).toBeOnTheScreen();

  await resizeTo(TABLET);
  expect(screen.getByRole('button', { name: 'Elm Studio' })).toBeSelected();
});

test('resizing keeps a half-filled form', async () => {
  await launch({ db, url: '/tenants/new', size: TABLET });
  await fill({ Name: 'Ben' });

  await resizeTo(PHONE);

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ben');
});
