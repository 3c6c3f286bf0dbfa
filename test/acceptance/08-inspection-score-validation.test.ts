import { screen } from '@testing-library/react-native';

import { createBooks, givenProperty } from '@/test/support/books';
import { fill, tap } from '@/test/support/landlord';
import { launchPro } from '@/test/support/plans';

test('Inspection score validation', async () => {
  const db = createBooks();
  await launchPro({ db, url: `/properties/${givenProperty(db)}` });

  await tap('Add inspection');
  await fill({ Score: '120' });

  expect(screen.getByRole('alert')).toHaveTextContent('Score must be 0–100');
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});
