import { screen } from '@testing-library/react-native';

import { createBooks, givenProperty, givenTenant } from '@/test/support/books';
import { fill, section, tap } from '@/test/support/landlord';
import { launch } from '@/test/support/launch';

test('Partial payment', async () => {
  const db = createBooks();
  const propertyId = givenProperty(db, { reminderDay: 15 });
  const tenantId = givenTenant(db, { propertyId, monthlyRent: 1000_00 });
  await launch({ db, today: '2027-03-10', url: `/tenants/${tenantId}` });

  await tap('Record payment');
  await fill({ 'Amount paid': '400.00' });
  await tap('Save');

  expect(section('Payment history').getByText('Partial')).toBeOnTheScreen();
  expect(screen.getByLabelText('Balance: $600.00')).toBeOnTheScreen();
});
