import { screen } from '@testing-library/react-native';

import { createNotificationsFake } from '@/dev/notifications-fake';
import { createBooks, givenProperty } from '@/test/support/books';
import { fill, tap } from '@/test/support/landlord';
import { launchPro } from '@/test/support/plans';

test('Notifications denied', async () => {
  const db = createBooks();
  const notifications = createNotificationsFake({ allows: false });
  const { links } = await launchPro({ db, notifications, url: `/properties/${givenProperty(db)}` });

  await tap('Edit property');
  await fill({ 'Rent reminder day': '5' });
  await tap('Save');
  await tap('Open settings');

  expect(screen.getByLabelText('Rent due: 5th of the month')).toBeOnTheScreen();
  expect(screen.getByText(/Notifications are off/)).toBeOnTheScreen();
  expect(links.openSystemSettings).toHaveBeenCalled();
});
