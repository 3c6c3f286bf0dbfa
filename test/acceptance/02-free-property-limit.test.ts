import { screen } from '@testing-library/react-native';

import { createBooks, givenProperty } from '@/test/support/books';
import { tap } from '@/test/support/landlord';
import { launch } from '@/test/support/launch';
import { paywall } from '@/test/support/plans';

test('Free property limit', async () => {
  const db = createBooks();
  givenProperty(db);
  givenProperty(db);
  await launch({ db, url: '/properties' });

  await tap('Add property');

  expect(paywall()).toBeOnTheScreen();
  expect(screen.queryByLabelText('Name')).toBeNull();
});
