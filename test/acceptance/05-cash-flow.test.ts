import { screen } from '@testing-library/react-native';

import { createBooks, givenExpense, givenInstalment, givenTenant } from '@/test/support/books';
import { openTab, tap } from '@/test/support/landlord';
import { launchPro } from '@/test/support/plans';

test('Cash flow', async () => {
  const db = createBooks();
  givenInstalment(db, givenTenant(db, { monthlyRent: 2000_00 }), {
    amount: 2000_00,
    paidOn: '2027-03-10',
  });
  givenExpense(db, { amount: 350_00, date: '2027-03-20' });
  await launchPro({ db, today: '2027-04-02' });

  await openTab('More');
  await tap('Cash flow');
  await tap(/^March 2027/);

  expect(screen.getByLabelText('Net cash flow: $1,650.00')).toBeOnTheScreen();
});
