import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler, Platform } from 'react-native';
import { ReducedMotionConfig } from 'react-native-reanimated';

import { createBooks, givenTenant } from '@/test/support/books';
import { fill, openTab, tap } from '@/test/support/landlord';
import { launch } from '@/test/support/launch';

let db;
beforeEach(() => {
  db = createBooks();
  givenTenant(db);
});

test("Android's back button closes a sheet and stays on the screen", async () => {
  await launch({ db });
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await tap('Add to your books');

  const [, pressBack] = listen.mock.lastCall;
  await act(async () => expect(pressBack()).toBe(true));
  platform.restore();

  expect(screen.queryByRole('button', { name: 'Add tenant' })).toBeNull();
});

test('an open sheet takes the screen reader and hides what is behind it', async () => {
  const { focusScreenReader } = await launch({ db });
  await tap('Add to your books');

  await act(() => jest.advanceTimersByTimeAsync(300));

  expect(focusScreenReader).toHaveBeenCalled();
  expect(screen.queryByRole('heading', { name: 'Dashboard' })).toBeNull();
});

test("a field's error is announced", async () => {
  await launch({ url: '/expenses/new' });
  await fill({ Amount: '0' });
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Amount must be greater than 0',
  );
});

test('a result is announced', async () => {
  await launch({ db });
  await tap(/^Mark paid/);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Ava Sample paid $1,000.00 for March.',
  );
});

test('a deletion is preceded by a warning haptic', async () => {
  const { haptics } = await launch({ db });
  for (const step of ['Ava Sample', 'More actions', 'Delete tenant']) await tap(step);
  expect(haptics.warning).toHaveBeenCalledTimes(1);
});

test('reduce motion stills animations and transitions while the app runs', async () => {
  await launch({ db });
  const [, onChange] = AccessibilityInfo.addEventListener.mock.calls.findLast(
    ([event]) => event === 'reduceMotionChanged',
  );

  await act(async () => onChange(true));
  await tap('Ava Sample');

  expect(screen.UNSAFE_getByType(ReducedMotionConfig).props.mode).toBe('always');
  expect(screen.UNSAFE_getAllByType('RNSScreen').at(-1).props.stackAnimation).toBe('none');
});

test('typing in a field leaves the rest of its form unrendered', async () => {
  await launch({ url: '/properties/new' });
  const city = screen.getByLabelText('City').props;

  await fill({ Name: 'B' });

  expect(screen.getByLabelText('City').props).toBe(city);
});

test('a write reads again only what is on screen', async () => {
  await launch({ db });
  await openTab('Expenses');
  await openTab('Dashboard');
  await tap('Add to your books');
  await tap('Record payment');
  const prepare = jest.spyOn(db.$client, 'prepare');

  await tap('Save');

  const queries = prepare.mock.calls.join('\n');
  expect(queries).toContain('"payments"');
  expect(queries).not.toContain('"expenses"."vendor"');
});
