import { screen } from '@testing-library/react-native';

import { openNodeDatabase } from '@/dev/node-database';
import { tap } from '@/test/support/landlord';
import { launch } from '@/test/support/launch';

test('Empty start', async () => {
  await launch({ db: openNodeDatabase() });

  await tap('Get started');

  expect(screen.getByRole('button', { name: 'Add property' })).toBeOnTheScreen();
  for (const figure of ['Rent due', 'Collected', 'Pending', 'Late', 'Expenses', 'Net cash flow']) {
    expect(screen.getByLabelText(`${figure}: $0.00`, { exact: false })).toBeOnTheScreen();
  }
});
