import { fireEvent, screen } from '@testing-library/react-native';

import { createBooks, givenProperty } from '@/test/support/books';
import { fill, tap } from '@/test/support/landlord';
import { launchLapsed, launchPro, paywall } from '@/test/support/plans';
import { givenApplicant } from '@/test/support/records';

let db, propertyId;
beforeEach(() => {
  db = createBooks();
  propertyId = givenProperty(db, { monthlyRent: 1000_00 });
});

test('an applicant is listed with their checks and their income as a multiple of the rent', async () => {
  await launchPro({ db, url: '/screening' });

  await tap('Add applicant');
  fireEvent.press(screen.getByRole('switch', { name: 'ID seen' }));
  await fill({ Name: 'Gus Sample', 'Monthly income': '2,960' });
  await tap('Save');

  expect(screen.getByRole('button', { name: 'Gus Sample' })).toHaveTextContent(
    /2\.9× the rent.*1 of 4 checks/,
  );
});

describe('"Convert to tenant"', () => {
  let url;
  beforeEach(() => {
    url = `/screening/${givenApplicant(db, { propertyId, email: 'gus@example.com' })}`;
  });

  test('prefills the Tenant form', async () => {
    await launchPro({ db, url });
    await tap('Convert to tenant');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Gus Sample');
    expect(screen.getByLabelText('Email')).toHaveDisplayValue('gus@example.com');
    expect(screen.getByLabelText('Monthly rent')).toHaveDisplayValue('1000.00');
  });

  test('approves the applicant, and is not offered twice', async () => {
    await launchPro({ db, url });
    for (const step of ['Convert to tenant', 'Save', 'Back']) await tap(step);

    expect(screen.getByText('Approved')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Convert to tenant' })).toBeNull();
  });

  test('needs Pro', async () => {
    await launchLapsed({ db, url });
    await tap('Convert to tenant');
    expect(paywall()).toBeOnTheScreen();
  });
});
