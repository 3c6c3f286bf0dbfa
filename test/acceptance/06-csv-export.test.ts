import { createBooks, givenExpense, givenProperty } from '@/test/support/books';
import { choose, openTab, tap } from '@/test/support/landlord';
import { launch } from '@/test/support/launch';
import { sharedFile } from '@/test/support/reports';

test('CSV export', async () => {
  const db = createBooks();
  const propertyId = givenProperty(db);
  givenExpense(db, { date: '2027-02-28' });
  givenExpense(db, { date: '2027-03-01', propertyId, category: 'repairs', amount: 1200_00 });
  givenExpense(db, { date: '2027-03-02', propertyId, category: 'insurance', amount: 80_50 });
  givenExpense(db, { date: '2027-03-31', category: 'supplies', amount: 9_99 });
  const app = await launch({ db, today: '2027-03-10' });

  await openTab('Reports');
  await choose('Expenses');
  await tap('Preview');
  await tap('Export CSV');

  expect(sharedFile(app).text.trim().split('\r\n')).toEqual([
    'Date,Property,Category,Amount,Vendor,Note',
    '2027-03-01,Alder Cottage,Repairs,1200.00,,',
    '2027-03-02,Alder Cottage,Insurance,80.50,,',
    '2027-03-31,General,Supplies,9.99,,',
  ]);
});
