import { screen } from '@testing-library/react-native';

import { createMemoryFiles } from '@/dev/memory-files';
import { countRows } from '@/lib/db/database';
import { documents, instalments, payments, properties, tenants } from '@/lib/db/schema';
import { createBooks, givenInstalment, givenProperty, givenTenant } from '@/test/support/books';
import { tap } from '@/test/support/landlord';
import { launchPro } from '@/test/support/plans';
import { givenDocument, storedTexts } from '@/test/support/records';

test('Cascade delete', async () => {
  const db = createBooks();
  const files = createMemoryFiles();
  const propertyId = givenProperty(db);
  givenInstalment(db, givenTenant(db, { propertyId, enteredOn: '2027-02-01' }));
  givenDocument(db, files, { propertyId });
  await launchPro({ db, files, today: '2027-03-10', url: `/properties/${propertyId}` });

  await tap('More actions');
  await tap('Delete property');
  expect(screen.getByText(/1 tenant, 2 payments, 1 document\./)).toBeOnTheScreen();

  await tap('Delete');
  for (const table of [properties, tenants, payments, instalments, documents]) {
    expect(countRows(db, table)).toBe(0);
  }
  expect(storedTexts(files)).toEqual([]);
});
