import { screen } from '@testing-library/react-native';

import { getTenant } from '@/lib/db/tenants';
import { createBooks, givenTenant, monthsOf, TODAY } from '@/test/support/books';
import { choose, fill, section, tap } from '@/test/support/landlord';
import { launch, returnToForeground } from '@/test/support/launch';

let db, id;
beforeEach(() => {
  db = createBooks();
  id = givenTenant(db, { enteredOn: '2026-12-01', leaseEnd: '2027-02-28' });
});

describe('with December and January unpaid', () => {
  beforeEach(() => launch({ db, today: '2027-01-07', url: `/tenants/${id}` }));

  async function raiseRent(start) {
    await tap('Edit tenant');
    await fill({ 'Monthly rent': '1030' });
    await choose(start);
    await tap('Save');
  }

  test('a rise from this month leaves December as it was', async () => {
    await raiseRent('This month');
    expect(screen.getByLabelText('Balance: $2,030.00')).toBeOnTheScreen();
  });

  test('a rise from next month starts in February', async () => {
    await raiseRent('Next month');
    await returnToForeground({ today: '2027-02-01' });
    expect(monthsOf(db, id).map((month) => month.amountDue)).toEqual([1000_00, 1000_00, 1030_00]);
  });

  test('a month can be waived, with a note', async () => {
    for (const step of ['December 2026', 'More actions', 'Waive month']) await tap(step);
    await fill({ Note: 'No heating' });
    await tap('Save');

    expect(screen.getByRole('button', { name: 'December 2026' })).toHaveTextContent(
      /Nothing due.*No heating/,
    );
    expect(screen.getByLabelText('Balance: $1,000.00')).toBeOnTheScreen();
  });

  test('a late fee raises its month, and survives a rent rise', async () => {
    for (const step of ['January 2027', 'More actions', 'Add late fee']) await tap(step);
    await fill({ 'Late fee': '25' });
    await tap('Save');
    await raiseRent('This month');

    expect(screen.getByRole('button', { name: 'January 2027' })).toHaveTextContent(
      /Late fee.*\$1,055\.00/,
    );
  });
});

describe('when the lease has run out, the Dashboard', () => {
  beforeEach(() => launch({ db }));

  test('renews it for a year', async () => {
    await tap('Renew', section('Leases that have ended'));
    await tap('Save');
    expect(getTenant(db, id, TODAY).leaseEnd).toBe('2028-02-29');
  });

  test('makes it month to month, and stops asking', async () => {
    await tap('Month to month');
    expect(screen.queryByText('Leases that have ended')).toBeNull();
    expect(screen.getByLabelText(/^Occupied: 1 of 1/)).toBeOnTheScreen();
  });

  test('moves the tenant out', async () => {
    await tap('Moved out');
    await tap('Save');
    expect(getTenant(db, id, TODAY)).toMatchObject({ status: 'former', leaseEnd: '2027-03-10' });
  });
});
