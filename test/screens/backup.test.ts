import { screen } from '@testing-library/react-native';
import { strFromU8, unzipSync } from 'fflate';

import { useEntitlementStore } from '@/lib/stores/entitlement';
import { backUp, createPhone, everythingOn } from '@/test/support/backups';
import { failOn, givenProperty, givenTenant } from '@/test/support/books';
import { fill, openTab, tap } from '@/test/support/landlord';
import { launch, returnToForeground } from '@/test/support/launch';
import { launchPro } from '@/test/support/plans';
import { givenDocument, pickedFile } from '@/test/support/records';
import { sharedFile } from '@/test/support/reports';

const url = '/settings';

let phone;
beforeEach(() => {
  phone = createPhone();
  const propertyId = givenProperty(phone.db, { reminderDay: 5 });
  givenTenant(phone.db, { propertyId });
  givenDocument(phone.db, phone.files, { propertyId });
});

async function pickBackup({ pickers, files }, bytes) {
  pickers.pickFile.mockResolvedValue([pickedFile(files, 'renamed (1).txt', 'text/plain', bytes)]);
  await tap('Restore from backup');
}

test('backing up, deleting all data and restoring from onboarding loses nothing', async () => {
  const app = await launch({ ...phone, url });
  const before = everythingOn(phone);
  await tap('Back up now');
  const { bytes } = sharedFile(app);

  await tap('Delete all data');
  await fill({ 'Type DELETE to confirm': 'DELETE' });
  await tap('Delete everything');
  await pickBackup(app, bytes);
  await tap('Restore');

  expect(screen.getByLabelText('Late: $1,000.00')).toBeOnTheScreen();
  expect(everythingOn(phone)).toEqual(before);
});

test("a restore shows the backup's date and counts, and waits to be confirmed", async () => {
  const app = await launch({ url });
  await pickBackup(app, await backUp(phone));
  expect(screen.getByText('Restore the backup of Mar 10, 2027?')).toBeOnTheScreen();
  expect(screen.getByText(/1 property, 1 tenant, 1 payment, 1 document\./)).toBeOnTheScreen();

  await tap('Cancel');
  await openTab('Dashboard');

  expect(screen.getByText('Start with a property')).toBeOnTheScreen();
});

test('a restore brings back the settings and schedules the reminders', async () => {
  const app = await launchPro({ url });

  await pickBackup(app, await backUp(phone));
  await tap('Restore');

  expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
  expect(app.notifications.phone.scheduled[0].at).toEqual(new Date('2027-04-05T09:00'));
});

test('an old backup is caught up as it is restored', async () => {
  const app = await launch({ url, today: '2027-06-15' });
  await pickBackup(app, await backUp(phone));
  await tap('Restore');

  await openTab('Dashboard');

  expect(screen.getByRole('button', { name: 'Ava Sample' })).toHaveTextContent(/\$4,000\.00/);
});

test('a cancelled restore leaves none of the backup behind', async () => {
  const app = await launch({ url });
  await pickBackup(app, await backUp(phone));
  await tap('Cancel');
  expect(app.files.contents.size).toBe(0);
});

test('a backup made on Pro holds nothing of the entitlement', async () => {
  const app = await launchPro({ ...phone, url });
  await tap('Back up now');

  const text = Object.values(unzipSync(sharedFile(app).bytes))
    .map((bytes) => strFromU8(bytes))
    .join();
  expect(text).not.toMatch(/yearly|entitlement/);
});

test('Pro records restored on Free can be read, and grant nothing', async () => {
  const app = await launch({ url });
  await pickBackup(app, await backUp(phone));
  await tap('Restore');

  await openTab('More');
  await tap('Documents');

  expect(screen.getByText('Signed lease')).toBeOnTheScreen();
  expect(useEntitlementStore.getState().source).toBe('none');
});

test('a refused file gets a message that names the cause', async () => {
  const app = await launch({ url });
  await pickBackup(app, (await backUp(phone)).slice(0, 500));
  expect(screen.getByRole('alert')).toHaveTextContent(/cut off.*Nothing was changed/);
});

test('a restore that fails tells the landlord', async () => {
  const app = await launch({ url });
  failOn(app.db, 'insert on tenants');

  await pickBackup(app, await backUp(phone));
  await tap('Restore');

  expect(screen.getByRole('alert')).toHaveTextContent(/out of storage/);
});

test('a missing attachment is reported and does not stop a backup', async () => {
  const app = await launch({ db: phone.db, url });
  await tap('Back up now');

  expect(sharedFile(app).name).toBe('Doorbook-backup-2027-03-10.zip');
  expect(screen.getByRole('alert')).toHaveTextContent(/without 1 attachment/);
});

test("Settings shows the last backup's date", async () => {
  await launch({ ...phone, url });
  await tap('Back up now');
  expect(screen.getByText('Last backup made Mar 10, 2027')).toBeOnTheScreen();
});

describe('the nudge', () => {
  const nudge = () => screen.queryByText(/a month without a backup/);

  beforeEach(async () => {
    await launch({ ...phone, today: '2027-03-10' });
    await tap('Add to your books');
    await tap('Record payment');
    await tap('Save');
  });

  test('comes once a change has gone a month without a backup', async () => {
    await returnToForeground({ today: '2027-04-08' });
    expect(nudge()).toBeNull();

    await returnToForeground({ today: '2027-04-09' });
    expect(nudge()).toBeOnTheScreen();
  });

  test.each(['Not now', 'Back up now'])('goes after "%s"', async (answer) => {
    await returnToForeground({ today: '2027-04-09' });
    await tap(answer);
    expect(nudge()).toBeNull();
  });
});
