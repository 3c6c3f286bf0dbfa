import { act, screen } from '@testing-library/react-native';

import { createBillingFake } from '@/dev/billing-fake';
import { createBooks, givenProperty } from '@/test/support/books';
import { fill, tap } from '@/test/support/landlord';
import { launch, returnToForeground } from '@/test/support/launch';
import { launchPro, paywall } from '@/test/support/plans';

const plan = (name) => screen.queryByRole('button', { name });

let billing;
beforeEach(() => {
  billing = createBillingFake();
});

test("each plan shows the store's price and its renewal terms", async () => {
  await launch({ billing, url: '/paywall' });

  expect(plan('Monthly')).toHaveTextContent(/each month.*\$4\.99/);
  expect(plan('Yearly')).toHaveTextContent(/each year.*\$39\.99/);
  expect(plan('Lifetime')).toHaveTextContent(/One payment.*\$99\.99/);
});

test('prices show as loading while the store is slow', async () => {
  billing.setConditions({ delayMs: 5000 });
  await launch({ billing, url: '/paywall' });
  expect(screen.getAllByLabelText('Loading')).toHaveLength(3);
});

test('prices that could not be loaded can be tried again', async () => {
  billing.setConditions({ isOffline: true });
  await launch({ billing, url: '/paywall' });

  billing.setConditions({ isOffline: false });
  await tap('Retry');

  expect(plan('Monthly')).toHaveTextContent(/\$4\.99/);
});

test('no second purchase starts while one is in progress', async () => {
  await launch({ billing, url: '/paywall' });
  billing.setConditions({ delayMs: 5000 });

  await tap('Yearly');

  expect(plan('Yearly')).toHaveTextContent(/Waiting for the store/);
  expect(plan('Monthly')).toBeDisabled();
});

test.each([
  ['cancelled', /haven't been charged/],
  ['pending', /pending/],
  ['network', /You're offline, try again/],
  ['notAllowed', /not allowed on this device/],
])('the result %s has its own message and unlocks nothing', async (nextResult, message) => {
  billing.setConditions({ nextResult });
  await launch({ billing, url: '/paywall' });

  await tap('Monthly');

  expect(screen.getByRole('alert')).toHaveTextContent(message);
  expect(plan('Monthly')).toBeEnabled();
});

test('any other failure has a message too', async () => {
  await launch({
    billing: { ...billing, purchase: () => Promise.reject(new Error()) },
    url: '/paywall',
  });
  await tap('Monthly');
  expect(screen.getByRole('alert')).toHaveTextContent(/store couldn't complete that/);
});

test('after a purchase the landlord lands where they were going', async () => {
  const db = createBooks();
  givenProperty(db);
  givenProperty(db);
  await launch({ db, billing, url: '/properties/new' });
  expect(paywall()).toBeOnTheScreen();

  await tap('Lifetime');

  expect(screen.getByRole('alert')).toHaveTextContent('Welcome to Doorbook Pro.');
  expect(screen.getByRole('heading', { name: 'Add property' })).toBeOnTheScreen();
});

test('buying from a locked field returns to the form as it was typed', async () => {
  await launch({ billing, url: '/properties/new' });
  await fill({ Name: 'Birch Flat' });

  await tap('Rent reminder day');
  await tap('Yearly');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Birch Flat');
  expect(screen.getByLabelText('Rent reminder day')).toHaveDisplayValue('');
});

test('a slow answer from before a purchase does not undo it', async () => {
  await launch({ billing, url: '/settings' });
  await tap('Doorbook Free');
  billing.setConditions({ delayMs: 5000 });
  await returnToForeground();

  billing.setConditions({ delayMs: 0 });
  await tap('Yearly');
  await act(() => jest.advanceTimersByTimeAsync(5000));

  expect(screen.getByText('Yearly subscription')).toBeOnTheScreen();
});

test('a subscriber is offered only Lifetime, with a warning that it cancels nothing', async () => {
  await launchPro({ url: '/paywall' });

  expect(plan('Monthly')).toBeNull();
  expect(screen.getByText(/doesn't cancel your subscription/)).toBeOnTheScreen();
});

test.each(['Terms', 'Privacy'])('%s opens inside the app', async (name) => {
  await launch({ billing, url: '/paywall' });
  await tap(name);
  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
});
