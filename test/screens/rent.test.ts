import { screen } from '@testing-library/react-native';

import { countRows } from '@/lib/db/database';
import { instalments } from '@/lib/db/schema';
import { createBooks, givenInstalment, givenProperty, givenTenant } from '@/test/support/books';
import { choose, fill, pickDate, section, select, tap } from '@/test/support/landlord';
import { launch } from '@/test/support/launch';

let db, tenantId;
beforeEach(() => {
  db = createBooks();
  tenantId = givenTenant(db, { enteredOn: '2027-02-01' });
  givenInstalment(db, tenantId, { amount: 300_00, paidOn: '2027-02-01' });
});

describe('from a tenant', () => {
  beforeEach(() => launch({ db, url: `/tenants/${tenantId}` }));

  test('"Record payment" starts with the oldest unpaid month and what it lacks', async () => {
    await tap('Record payment');

    expect(screen.getByText('February 2027')).toBeOnTheScreen();
    expect(screen.getByLabelText('Amount paid')).toHaveDisplayValue('700.00');
  });

  test('another month brings its own amounts', async () => {
    await tap('Record payment');
    await tap('Next month');
    expect(screen.getByLabelText('Amount paid')).toHaveDisplayValue('1000.00');
  });

  test('an amount that was typed stays when the month changes', async () => {
    await tap('Record payment');
    await fill({ 'Amount paid': '55' });
    await tap('Next month');
    expect(screen.getByLabelText('Amount paid')).toHaveDisplayValue('55');
  });

  test('money cannot have arrived in the future', async () => {
    await tap('Record payment');
    await pickDate('Date paid', '2027-03-11');
    expect(screen.getByRole('alert')).toHaveTextContent("This can't be in the future");
  });

  test('a bounce is entered without a minus sign', async () => {
    await tap('Record payment');
    await fill({ 'Amount paid': '300' });
    await choose('Refund or bounce');
    await tap('Save');

    expect(screen.getByLabelText('Balance: $2,000.00')).toBeOnTheScreen();
  });

  test('a refund of more than was paid is refused with the reason', async () => {
    await tap('Record payment');
    await fill({ 'Amount paid': '-301' });
    await tap('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/can't be more than the money entered/);
  });

  test('opening a month edits its instalment and adds none', async () => {
    await tap('February 2027');
    await fill({ 'Amount paid': '350' });
    await tap('Save');

    expect(screen.getByLabelText('Balance: $1,650.00')).toBeOnTheScreen();
    expect(countRows(db, instalments)).toBe(1);
  });

  test('an instalment can be removed from its month', async () => {
    await tap('February 2027');
    await tap('Remove instalment 1');
    await tap('Save');

    expect(screen.getByLabelText('Balance: $2,000.00')).toBeOnTheScreen();
  });

  test('a past month can be deleted', async () => {
    await tap('February 2027');
    await tap('Delete payment');
    await tap('Delete');

    expect(section('Payment history').queryByText('February 2027')).toBeNull();
  });
});

describe('on the Rent screen', () => {
  beforeEach(async () => {
    givenTenant(db, {
      fullName: 'Ben Sample',
      monthlyRent: 640_00,
      propertyId: givenProperty(db, { reminderDay: 20 }),
    });
    await launch({ db, url: '/rent' });
  });

  test('a filter shows only the rent with its status', async () => {
    await choose('Pending, 1');

    expect(screen.getByText('Ben Sample')).toBeOnTheScreen();
    expect(screen.queryByText('Ava Sample')).toBeNull();
  });

  test('an earlier month has its own totals', async () => {
    await tap('Previous month');
    expect(screen.getByLabelText('Late: $700.00')).toBeOnTheScreen();
  });

  test('choosing who paid fills in what they owe', async () => {
    await tap('Record payment');
    await select('Tenant', 'Ben Sample');
    await tap('Save');

    expect(screen.getByLabelText('Collected: $640.00')).toBeOnTheScreen();
  });
});
