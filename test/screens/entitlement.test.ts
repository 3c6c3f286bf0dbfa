import { act, screen } from '@testing-library/react-native';

import { createBillingFake } from '@/dev/billing-fake';
import { createBooks, givenProperty, givenTenant } from '@/test/support/books';
import { fill, tap } from '@/test/support/landlord';
import { flush, launch, returnToForeground } from '@/test/support/launch';
import { launchLapsed, launchPro } from '@/test/support/plans';

const url = '/settings';

function offlineStore(source) {
  const billing = createBillingFake(source);
  billing.setConditions({ isOffline: true });
  return billing;
}

test('a legacy buyer has Pro at launch with no tap', async () => {
  await launch({ url, billing: createBillingFake('legacy') });
  expect(screen.getByText(/Included with your earlier purchase/)).toBeOnTheScreen();
});

test('a lapse arrives on return to the foreground', async () => {
  const { billing } = await launchPro({ url });

  billing.lapse();
  await returnToForeground();

  expect(screen.getByText('Doorbook Free')).toBeOnTheScreen();
});

test('being offline keeps the cached entitlement', async () => {
  await launchPro({ url, billing: offlineStore('none') });
  expect(screen.getByText('Yearly subscription')).toBeOnTheScreen();
});

test('a pending purchase unlocks Pro when the store announces its approval', async () => {
  const { billing } = await launch({ url });
  billing.setConditions({ nextResult: 'pending' });
  await tap('Doorbook Free');
  await tap('Monthly');
  await tap('Back');

  billing.approvePending();
  act(billing.announce);
  await flush();

  expect(screen.getByText('Monthly subscription')).toBeOnTheScreen();
});

test('Restore brings back an earlier purchase', async () => {
  const { billing } = await launch({ url, billing: offlineStore('lifetime') });

  billing.setConditions({ isOffline: false });
  await tap('Restore purchases');

  expect(screen.getByText('Lifetime purchase')).toBeOnTheScreen();
});

test('Restore says when there is nothing to restore', async () => {
  await launch({ url });
  await tap('Restore purchases');
  expect(screen.getByRole('alert')).toHaveTextContent(/no Doorbook purchase/);
});

test('after a lapse any property can be edited, and its reminder day still sets the due date', async () => {
  const db = createBooks();
  givenProperty(db);
  givenProperty(db);
  const propertyId = givenProperty(db, { reminderDay: 20 });
  givenTenant(db, { propertyId });
  await launchLapsed({ db, url: `/properties/${propertyId}` });

  await tap('Edit property');
  await fill({ Name: 'Third Flat' });
  await tap('Save');

  expect(screen.getByRole('heading', { name: 'Third Flat' })).toBeOnTheScreen();
  expect(screen.getByText('Due Mar 20, 2027')).toBeOnTheScreen();
});

test('a form opened below the Free limit cannot save past it', async () => {
  const { db } = await launch({ url: '/properties/new' });
  await fill({ Name: 'Third', Address: '3 Lane', City: 'Sampleton', 'Monthly rent': '900' });
  givenProperty(db);
  givenProperty(db);

  await tap('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(/Free covers 2 properties/);
});
