import { screen } from '@testing-library/react-native';

import { getCashFlow } from '@/lib/db/cash-flow';
import { getTenant } from '@/lib/db/tenants';
import {
  createBooks,
  givenInstalment,
  givenProperty,
  givenTenant,
  monthsOf,
  TODAY,
} from '@/test/support/books';
import { choose, fill, pickDate, select, tap } from '@/test/support/landlord';
import { launch, returnToForeground } from '@/test/support/launch';

let db;
beforeEach(() => {
  db = createBooks();
});

test("a new tenant owes the property's rent for this month", async () => {
  await launch({ db, url: `/properties/${givenProperty(db, { monthlyRent: 1450_00 })}` });

  await tap('Add tenant');
  await fill({ Name: 'Ben Sample' });
  await tap('Save');

  expect(screen.getByLabelText('Balance: $1,450.00')).toBeOnTheScreen();
});

test('choosing a property fills in its rent', async () => {
  givenProperty(db);
  givenProperty(db, { name: 'Elm Studio', monthlyRent: 850_00 });
  await launch({ db, url: '/tenants/new' });
  await fill({ Name: 'Ben Sample' });

  await select('Property', 'Elm Studio');

  expect(screen.getByLabelText('Monthly rent')).toHaveDisplayValue('850.00');
  expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
});

test('a lease cannot end before it starts', async () => {
  givenProperty(db);
  await launch({ db, url: '/tenants/new', today: '2027-03-10' });

  await pickDate('Lease end', '2027-03-09');

  expect(screen.getByRole('alert')).toHaveTextContent("Lease end can't be before lease start");
});

test('with no property, adding a tenant offers to add one', async () => {
  await launch({ db, url: '/tenants/new' });
  expect(screen.getByRole('button', { name: 'Add property' })).toBeOnTheScreen();
});

test('choosing former asks for the last day and stores it as the lease end', async () => {
  const id = givenTenant(db, { leaseStart: '2026-01-01', leaseEnd: '2026-12-31' });
  await launch({ db, url: `/tenants/${id}/edit` });

  await choose('Former tenant');
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  await pickDate('Last day', '2027-03-08');
  await tap('Save');

  expect(getTenant(db, id, TODAY)).toMatchObject({ status: 'former', leaseEnd: '2027-03-08' });
});

test("the list shows each tenant's rent status", async () => {
  givenInstalment(db, givenTenant(db));
  givenTenant(db, { fullName: 'Ben Sample', enteredOn: '2027-03-01' });

  await launch({ db, url: '/tenants' });

  expect(screen.getByRole('button', { name: 'Ava Sample' })).toHaveTextContent(/Paid/);
  expect(screen.getByRole('button', { name: 'Ben Sample' })).toHaveTextContent(/\$1,000\.00.*Late/);
});

test('a tenant entered on the wrong property moves with their rent', async () => {
  const id = givenTenant(db);
  givenInstalment(db, id, { amount: 400_00 });
  const propertyId = givenProperty(db, { name: 'Elm Studio' });
  await launch({ db, url: `/tenants/${id}/edit` });

  await select('Property', 'Elm Studio');
  await tap('Save');
  await tap('Yes, save');

  expect(monthsOf(db, id)).toMatchObject([{ propertyName: 'Elm Studio' }]);
  expect(getCashFlow(db, { from: TODAY, to: TODAY, propertyId }).income).toBe(400_00);
});

describe('deleting a tenant', () => {
  let id;
  beforeEach(async () => {
    id = givenTenant(db, { phone: '202 555 0100', email: 'ava@example.com' });
    givenInstalment(db, id);
    await launch({ db, url: `/tenants/${id}` });
    await tap('More actions');
    await tap('Delete tenant');
    await tap('Delete');
  });

  test('keeps their payments under their name, marked "former tenant"', async () => {
    await tap(/^Collected/);
    expect(screen.getByRole('button', { name: 'Ava Sample' })).toHaveTextContent(
      /Former tenant.*\$1,000\.00/,
    );
  });

  test('erases their contact details', () => {
    expect(getTenant(db, id, TODAY)).toMatchObject({ phone: null, email: null });
  });

  test('stops their billing', async () => {
    await returnToForeground({ today: '2027-05-01' });
    expect(monthsOf(db, id)).toHaveLength(1);
  });
});
