import { screen } from '@testing-library/react-native';

import { createBooks, givenProperty } from '@/test/support/books';
import { openTab, tap } from '@/test/support/landlord';
import { launchLapsed, paywall } from '@/test/support/plans';

test('Lapsed Pro', async () => {
  const db = createBooks();
  for (const number of [1, 2, 3, 4]) givenProperty(db, { name: `Flat ${number}` });
  await launchLapsed({ db });

  await openTab('Properties');
  expect(screen.getAllByText(/^Flat \d$/)).toHaveLength(4);

  await tap('Add property');
  expect(paywall()).toBeOnTheScreen();
});
