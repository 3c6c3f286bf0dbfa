import { screen } from '@testing-library/react-native';

import { openNodeDatabase } from '@/dev/node-database';
import { getSettings } from '@/lib/db/settings';
import { choose, fill, select, tap } from '@/test/support/landlord';
import { launch } from '@/test/support/launch';
import { GERMANY } from '@/test/support/regions';

test("the currency starts as the phone's own", async () => {
  await launch({ db: openNodeDatabase(), region: GERMANY });
  expect(screen.getByRole('button', { name: 'Currency' })).toHaveTextContent(/Euro/);
});

test('a currency found by search and a tax year start are saved', async () => {
  const { db } = await launch({ db: openNodeDatabase() });

  await tap('Currency');
  await fill({ Search: 'gbp' });
  await choose(/Pound Sterling/);
  await select('Tax year starts in', 'April');
  await tap('Get started');

  expect(getSettings(db)).toMatchObject({ currency: 'GBP', taxYearStartMonth: 4 });
});
