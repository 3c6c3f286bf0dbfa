import { act, screen } from '@testing-library/react-native';

import { createNotificationsFake } from '@/dev/notifications-fake';
import { createBooks, givenProperty, givenTenant } from '@/test/support/books';
import { fill, tap } from '@/test/support/landlord';
import { emitForeground, flush, launch, returnToForeground } from '@/test/support/launch';
import { launchPro, paywall } from '@/test/support/plans';

let db, tenantId, notifications;
beforeEach(() => {
  db = createBooks();
  notifications = createNotificationsFake();
  tenantId = givenTenant(db, {
    propertyId: givenProperty(db, { reminderDay: 15 }),
    leaseEnd: '2027-06-30',
  });
});

const scheduled = () => notifications.phone.scheduled;

test('unpaid rent is reminded at 9:00 on its day', async () => {
  await launchPro({ db, notifications });
  expect(scheduled()[0]).toMatchObject({
    at: new Date('2027-03-15T09:00'),
    title: 'Rent reminder',
    body: 'Rent due: Ava Sample',
  });
});

test("recording the rent takes away this month's reminder", async () => {
  await launchPro({ db, notifications, url: `/tenants/${tenantId}` });
  await tap('Record payment');
  await tap('Save');

  expect(scheduled()[0].at).toEqual(new Date('2027-04-15T09:00'));
});

test("a tenant's own number of days moves their lease reminder", async () => {
  await launchPro({ db, notifications, url: `/tenants/${tenantId}/edit` });
  await fill({ 'Lease reminder': '60' });
  await tap('Save');

  expect(scheduled().filter(({ title }) => title === 'Lease reminder')).toMatchObject([
    { at: new Date('2027-05-01T09:00') },
  ]);
});

test('rescheduling twice in a moment leaves no duplicates', async () => {
  await launchPro({ db, notifications });

  emitForeground();
  await returnToForeground();

  expect(scheduled()).toHaveLength(14);
});

test('on Free nothing is asked or scheduled, until Pro starts', async () => {
  await launch({ db, notifications, url: '/reminders' });
  expect(notifications.phone).toMatchObject({ timesAsked: 0, scheduled: [] });

  await tap('Yearly');

  expect(scheduled()).toHaveLength(14);
});

test('a lapse cancels every reminder and locks the screen', async () => {
  const { billing } = await launchPro({ db, notifications, url: '/reminders' });

  billing.lapse();
  await returnToForeground();

  expect(scheduled()).toEqual([]);
  expect(paywall()).toBeOnTheScreen();
});

test('"Delete all data" cancels every reminder', async () => {
  await launchPro({ db, notifications, url: '/settings' });

  await tap('Delete all data');
  await fill({ 'Type DELETE to confirm': 'DELETE' });
  await tap('Delete everything');

  expect(scheduled()).toEqual([]);
});

test('permission is not asked before a reminder is enabled', async () => {
  await launchPro({ notifications });
  expect(notifications.phone.timesAsked).toBe(0);
});

describe('when permission is refused', () => {
  beforeEach(async () => {
    notifications = createNotificationsFake({ allows: false });
    await launchPro({ db, notifications, url: '/reminders' });
  });

  test('it is not asked again', async () => {
    await returnToForeground();
    expect(notifications.phone.timesAsked).toBe(1);
  });

  test('the banner clears once it is granted in system settings', async () => {
    expect(screen.getByText(/Notifications are off/)).toBeOnTheScreen();

    notifications.phone.permission = { granted: true };
    await returnToForeground();

    expect(screen.queryByText(/Notifications are off/)).toBeNull();
  });
});

test('the Reminders screen lists what is coming', async () => {
  await launchPro({ db, url: '/reminders' });
  expect(screen.getByRole('button', { name: 'May 31, 2027' })).toHaveTextContent(
    /Lease ending: Ava Sample/,
  );
});

test('tapping a reminder opens its tenant', async () => {
  await launchPro({ db, notifications });

  await act(async () => notifications.tap(scheduled()[0]));
  await flush();

  expect(screen.getByRole('heading', { name: 'Ava Sample' })).toBeOnTheScreen();
});

test('a tap that launches the app opens its tenant too', async () => {
  await launchPro({ db, notifications: createNotificationsFake({ launchedBy: { tenantId } }) });
  expect(screen.getByRole('heading', { name: 'Ava Sample' })).toBeOnTheScreen();
});
