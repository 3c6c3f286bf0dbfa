import { screen } from '@testing-library/react-native';

import { createMemoryFiles } from '@/dev/memory-files';
import { createBooks, givenProperty } from '@/test/support/books';
import { section, tap } from '@/test/support/landlord';
import { launch } from '@/test/support/launch';
import { launchLapsed, launchPro, paywall } from '@/test/support/plans';
import {
  givenApplicant,
  givenDocument,
  givenInspection,
  givenRequest,
} from '@/test/support/records';
import { sharedFile } from '@/test/support/reports';

let db, files, propertyId;
beforeEach(() => {
  db = createBooks();
  files = createMemoryFiles();
  propertyId = givenProperty(db);
});

const FEATURES = [
  {
    title: 'Documents',
    noun: 'document',
    row: 'Signed lease',
    given: () => givenDocument(db, files, { propertyId }),
  },
  {
    title: 'Inspections',
    noun: 'inspection',
    row: /Move-in/,
    given: () => givenInspection(db, { propertyId }),
  },
  {
    title: 'Maintenance',
    noun: 'request',
    row: 'Leaking tap',
    given: () => givenRequest(db, { propertyId }),
  },
  {
    title: 'Screening',
    noun: 'applicant',
    row: 'Gus Sample',
    given: () => givenApplicant(db, { propertyId }),
  },
];

describe.each(FEATURES)('$title', ({ title, noun, row, given }) => {
  const url = `/${title.toLowerCase()}`;

  test('on Free it shows a lock and opens the Paywall', async () => {
    await launch({ db, url: '/more' });
    expect(screen.getByRole('button', { name: title })).toHaveTextContent(/Pro/);

    await tap(title);

    expect(paywall()).toBeOnTheScreen();
  });

  test('on Pro its empty list leads to its form', async () => {
    await launchPro({ db, url });
    await tap(`Add ${noun}`);
    expect(screen.getByRole('heading', { name: `Add ${noun}` })).toBeOnTheScreen();
  });

  test('it has a section on the property', async () => {
    given();
    await launchPro({ db, files, url: `/properties/${propertyId}` });
    expect(section(title).getByText(row)).toBeOnTheScreen();
  });

  describe('after a lapse', () => {
    beforeEach(async () => {
      given();
      await launchLapsed({ db, files, url });
    });

    test('adding opens the Paywall', async () => {
      await tap(`Add ${noun}`);
      expect(paywall()).toBeOnTheScreen();
    });

    test('editing opens the Paywall', async () => {
      await tap(row);
      await tap(`Edit ${noun}`);
      expect(paywall()).toBeOnTheScreen();
    });

    test('a record can still be read and deleted', async () => {
      await tap(row);
      await tap('More actions');
      await tap(`Delete ${noun}`);
      await tap('Delete');

      expect(screen.queryByText(row)).toBeNull();
    });
  });
});

test.each(FEATURES.slice(1))(
  '$title still exports as CSV after a lapse',
  async ({ title, row, given }) => {
    given();
    const app = await launchLapsed({ db, files, url: `/${title.toLowerCase()}` });

    await tap('Export');
    await tap('Export CSV');

    expect(sharedFile(app).text.split('\r\n')[1]).toMatch(row);
  },
);
