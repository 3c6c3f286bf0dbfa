import { fireEvent, screen } from '@testing-library/react-native';
import { StatusBar } from 'expo-status-bar';

import { getSettings } from '@/lib/db/settings';
import { createBooks, givenExpense, givenTenant } from '@/test/support/books';
import { choose, fill, openTab, select, tap } from '@/test/support/landlord';
import { launchPro } from '@/test/support/plans';

let db, services;
beforeEach(async () => {
  db = createBooks();
  givenTenant(db, { monthlyRent: 1200_00 });
  services = await launchPro({ db, url: '/settings' });
});

async function chooseYen() {
  await tap('Currency');
  await fill({ Search: 'jpy' });
  await choose(/Yen/);
}

test('a currency change shows an example first, then keeps face values', async () => {
  await chooseYen();
  expect(screen.getByText(/\$1,200\.00 becomes ¥1,200\./)).toBeOnTheScreen();

  await tap('Change currency');
  await openTab('Dashboard');

  expect(screen.getByLabelText('Rent due: ¥1,200')).toBeOnTheScreen();
});

test('a currency change that would round is refused with the reason', async () => {
  givenExpense(db, { amount: 12_50 });

  await chooseYen();
  await tap('Change currency');

  expect(screen.getByRole('alert')).toHaveTextContent(/would have to be rounded/);
});

test('the tax year start can be changed', async () => {
  await select('Tax year starts in', 'July');
  expect(getSettings(db).taxYearStartMonth).toBe(7);
});

test('the dark theme gives the status bar light text', async () => {
  await choose('Dark');
  expect(screen.UNSAFE_getByType(StatusBar).props.style).toBe('light');
});

test('a choice gives a tick and a save gives success', async () => {
  await select('Tax year starts in', 'July');

  expect(services.haptics.selection).toHaveBeenCalledTimes(1);
  expect(services.haptics.success).toHaveBeenCalledTimes(1);
});

test('with haptics off there are none', async () => {
  fireEvent.press(screen.getByRole('switch', { name: 'Haptics' }));

  await select('Tax year starts in', 'July');
  await tap('Delete all data');

  for (const haptic of Object.values(services.haptics)) expect(haptic).not.toHaveBeenCalled();
});

test('a subscription is managed in the store', async () => {
  await tap('Manage subscription');
  expect(services.links.open).toHaveBeenCalledWith('https://apps.apple.com/account/subscriptions');
});

test('"Delete all data" needs the word typed', async () => {
  await tap('Delete all data');
  await fill({ 'Type DELETE to confirm': 'DELET' });
  expect(screen.getByRole('button', { name: 'Delete everything' })).toBeDisabled();
});

describe('after "Delete all data"', () => {
  beforeEach(async () => {
    const { files } = services;
    files.write(files.documentUri('attachments/lease.pdf'), new Uint8Array(1));
    files.write(files.cacheUri('exports/report.csv'), new Uint8Array(1));
    await tap('Delete all data');
    await fill({ 'Type DELETE to confirm': 'DELETE' });
    await tap('Delete everything');
  });

  test('onboarding leads to an empty Dashboard', async () => {
    await tap('Get started');
    expect(screen.getByText('Start with a property')).toBeOnTheScreen();
  });

  test('no file or cached export is left', () => {
    expect([...services.files.contents.keys()]).toEqual([]);
  });

  test('Pro is kept', async () => {
    await tap('Get started');
    await openTab('More');
    await tap('Settings');
    expect(screen.getByText('Yearly subscription')).toBeOnTheScreen();
  });
});
