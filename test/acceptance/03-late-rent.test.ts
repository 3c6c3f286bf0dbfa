import { createBooks, givenProperty, givenTenant } from '@/test/support/books';
import { section } from '@/test/support/landlord';
import { launch } from '@/test/support/launch';

test('Late rent', async () => {
  const db = createBooks();
  const propertyId = givenProperty(db, { reminderDay: 5 });
  givenTenant(db, { propertyId, monthlyRent: 1200_00, enteredOn: '2027-03-01' });

  await launch({ db, today: '2027-03-10' });

  const row = section('Late tenants').getByRole('button', { name: 'Ava Sample' });
  expect(row).toHaveTextContent(/\$1,200\.00.*Late/);
});
