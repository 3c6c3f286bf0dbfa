import { screen } from '@testing-library/react-native';

import { createBooks, givenInstalment, givenProperty, givenTenant } from '@/test/support/books';
import { choose, pickDate, select, tap } from '@/test/support/landlord';
import { launch } from '@/test/support/launch';
import { launchLapsed, launchPro, paywall } from '@/test/support/plans';

const url = '/reports';

let db, tenantId;
beforeEach(() => {
  db = createBooks({ taxYearStartMonth: 4 });
  tenantId = givenTenant(db);
  givenInstalment(db, tenantId, { amount: 400_00 });
});

test('on Free the Tax summary opens the Paywall', async () => {
  await launch({ db, url });
  await choose('Tax summary');
  expect(paywall()).toBeOnTheScreen();
});

test('the Tax summary starts on the tax year and shows its dates', async () => {
  await launchPro({ db, url });

  await choose('Tax summary');
  await tap('Preview');

  expect(screen.getByText('All properties · Apr 1, 2026 – Mar 31, 2027')).toBeOnTheScreen();
});

test('a report can be narrowed to one property', async () => {
  givenTenant(db, { propertyId: givenProperty(db, { name: 'Elm Studio' }), monthlyRent: 850_00 });
  await launch({ db, url });

  await select('Property', 'Elm Studio');
  await tap('Preview');

  expect(screen.getByLabelText('Total due: $850.00')).toBeOnTheScreen();
});

test('an empty range says so and exports nothing', async () => {
  await launch({ db, url });

  await choose('Last month');
  await tap('Preview');

  expect(screen.getByText('Nothing in this range')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Export CSV' })).toBeDisabled();
});

test('a custom range cannot end before it starts', async () => {
  await launch({ db, url });

  await choose('Custom');
  await pickDate('To', '2027-02-01');

  expect(screen.getByRole('alert')).toHaveTextContent("The end can't be before the start");
  expect(screen.getByRole('button', { name: 'Preview' })).toBeDisabled();
});

test('a slow export shows its progress', async () => {
  await launch({ db, url, printToPdf: () => new Promise(() => {}) });

  await tap('Preview');
  await tap('Export PDF');

  expect(screen.getByRole('progressbar', { name: 'Preparing your file' })).toBeOnTheScreen();
});

test('a failed export says why and shares nothing', async () => {
  const { share } = await launch({
    db,
    url,
    printToPdf: () => Promise.reject(new Error('ENOSPC')),
  });

  await tap('Preview');
  await tap('Export PDF');

  expect(screen.getByRole('alert')).toHaveTextContent(/out of storage/);
  expect(share).not.toHaveBeenCalled();
});

test("a tenant's statement ends on their balance", async () => {
  await launch({ db, url: `/tenants/${tenantId}` });

  await tap('More actions');
  await tap('Statement');

  expect(screen.getAllByLabelText(/^Date/).at(-1)).toHaveAccessibleName(/Balance: \$600\.00$/);
});

test('each instalment has a receipt', async () => {
  await launch({ db, url: `/tenants/${tenantId}` });

  await tap('March 2027');
  await tap('Rent receipt');

  expect(screen.getByLabelText('Total amount: $400.00')).toBeOnTheScreen();
});

test.each([
  '/cash-flow',
  '/cash-flow/2027-02',
  '/performance',
  '/reports/taxSummary?from=2027-01-01&to=2027-12-31',
])('after a lapse a link to %s shows the Paywall', async (link) => {
  await launchLapsed({ db, url: link });
  expect(paywall()).toBeOnTheScreen();
});
