import { screen } from '@testing-library/react-native';

import { getCashFlow } from '@/lib/db/cash-flow';
import { calendarYear } from '@/lib/rules/periods';
import {
  createBooks,
  givenExpense,
  givenInstalment,
  givenProperty,
  givenTenant,
  monthsOf,
} from '@/test/support/books';
import { choose, openTab, pickDate, section, tap } from '@/test/support/landlord';
import { returnToForeground } from '@/test/support/launch';
import { launchPro, paywall } from '@/test/support/plans';

let db, tenantId, app;
beforeEach(async () => {
  db = createBooks();
  givenProperty(db, { name: 'Elm Studio' });
  const propertyId = givenProperty(db, { reminderDay: 15 });
  tenantId = givenTenant(db, { propertyId, enteredOn: '2027-02-01' });
  givenInstalment(db, tenantId, { amount: 900_00, paidOn: '2027-02-01' });
  givenExpense(db, { propertyId, date: '2027-02-01', amount: 50_00, repeats: 'monthly' });
  app = await launchPro({ db, url: `/properties/${propertyId}` });

  for (const step of ['More actions', 'Delete property', 'Mark as sold']) await tap(step);
  await pickDate('Date sold', '2027-02-28');
  await tap('Save');
  await tap('Yes, save');
  await returnToForeground({ today: '2027-06-01' });
});

test('a sold property bills no more rent', () => {
  expect(monthsOf(db, tenantId).map((month) => month.periodMonth)).toEqual(['2027-02']);
});

test('a sold property keeps its history, and its repeats end with the sale', () => {
  expect(getCashFlow(db, calendarYear(2027))).toMatchObject({ income: 900_00, expenses: 50_00 });
});

test('a sold property has no reminders', () => {
  expect(app.notifications.phone.scheduled).toEqual([]);
});

test('a sold property still counts towards the Free limit', async () => {
  app.billing.lapse();
  await returnToForeground();

  await openTab('Properties');
  await tap('Add property');

  expect(paywall()).toBeOnTheScreen();
});

test("a sold property's tenant cannot be made active again", async () => {
  await tap('Ava Sample', section('Tenants'));
  await tap('Edit tenant');
  await choose('Active');
  await tap('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(/marked as sold/);
});

test('a property marked as sold by mistake can be marked as not sold', async () => {
  await tap('More actions');
  await tap('Mark as not sold');
  expect(screen.getByText('Vacant')).toBeOnTheScreen();
});
