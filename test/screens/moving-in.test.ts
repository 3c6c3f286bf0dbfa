import { screen } from '@testing-library/react-native';

import { selectInstalments } from '@/lib/db/instalments';
import { createBooks, givenProperty, givenTenant, monthsOf } from '@/test/support/books';
import { fill, select, tap } from '@/test/support/landlord';
import { launch } from '@/test/support/launch';

let db;
beforeEach(() => {
  db = createBooks();
});

describe('moving in on 14 March at 2,590.00', () => {
  let app;
  beforeEach(async () => {
    const id = givenTenant(db, { enteredOn: '2027-03-14', monthlyRent: 2590_00 });
    app = { db, today: '2027-03-14', url: `/tenants/${id}` };
    await launch(app);
  });

  test('offers 1,503.87 and does not impose it', async () => {
    expect(screen.getByLabelText('Balance: $2,590.00')).toBeOnTheScreen();
    await tap('Prorate first month');
    expect(screen.getByLabelText('Amount due')).toHaveDisplayValue('1503.87');
  });

  test("keeps the landlord's own amount after a restart and an edit of the tenant", async () => {
    await tap('Prorate first month');
    await fill({ 'Amount due': '1,532.71' });
    await tap('Save');

    screen.unmount();
    await launch(app);
    await tap('Edit tenant');
    await fill({ Name: 'Ava B. Sample' });
    await tap('Save');

    expect(screen.getByLabelText('Balance: $1,532.71')).toBeOnTheScreen();
  });
});

describe('a lease that began before the tenant was entered', () => {
  let id;
  beforeEach(async () => {
    const propertyId = givenProperty(db, { reminderDay: 5 });
    id = givenTenant(db, { propertyId, leaseStart: '2026-11-16', enteredOn: '2027-03-10' });
    await launch({ db, url: `/tenants/${id}` });
    await tap('Add earlier months');
  });

  test('gets the tax year so far, paid in full on each due date', async () => {
    await tap('Save');
    expect(selectInstalments(db, undefined)).toMatchObject([
      { paidOn: '2027-01-05', amount: 1000_00 },
      { paidOn: '2027-02-05', amount: 1000_00 },
    ]);
  });

  test('gets its arrears from a month that was paid in part', async () => {
    await fill({ 'Paid, Feb 2027': '250' });
    await select('From', 'December 2026');
    await tap('Save');

    expect(screen.getByLabelText('Balance: $1,750.00')).toBeOnTheScreen();
  });

  test('is offered its first month prorated', async () => {
    await select('From', 'November 2026');
    await tap('Use $500.00');
    await tap('Save');

    expect(monthsOf(db, id)[0]).toMatchObject({
      periodMonth: '2026-11',
      amountDue: 500_00,
      amountPaid: 500_00,
    });
  });
});

test("a second tenant gets a hint while their rents together exceed the property's", async () => {
  givenTenant(db, { propertyId: givenProperty(db, { monthlyRent: 1000_00 }), monthlyRent: 500_00 });
  await launch({ db, url: '/tenants/new' });
  expect(screen.getByText(/would pay \$1,500\.00/)).toBeOnTheScreen();

  await fill({ 'Monthly rent': '500' });

  expect(screen.queryByText(/would pay/)).toBeNull();
});
