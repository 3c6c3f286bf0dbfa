import { createBooks, givenTenant } from '@/test/support/books';
import { choose, openTab, tap } from '@/test/support/landlord';
import { launch } from '@/test/support/launch';
import { sharedFile } from '@/test/support/reports';

test('PDF export', async () => {
  const db = createBooks();
  givenTenant(db, { monthlyRent: 1000_00 });
  givenTenant(db, { monthlyRent: 650_00, fullName: 'Ben Sample' });
  const app = await launch({ db, today: '2027-03-10' });

  await openTab('Reports');
  await choose('Rent roll');
  await tap('Preview');
  await tap('Export PDF');

  const { name, text } = sharedFile(app);
  expect(name).toBe('Doorbook-Rent-roll-All-properties-2027-03-01-to-2027-03-31.pdf');
  expect(text).toMatch(/<table>.*Ava Sample.*Ben Sample.*Total.*\$1,650\.00.*<\/table>/s);
  expect(text).toMatch(/<footer>.*Mar 1, 2027 – Mar 31, 2027.*Page 1 of 1.*<\/footer>/s);
});
