import { act, screen } from '@testing-library/react-native';

import { selectInstalments } from '@/lib/db/instalments';
import { createBooks, givenInstalment, givenTenant } from '@/test/support/books';
import { section, tap } from '@/test/support/landlord';
import { launch } from '@/test/support/launch';

let db;
beforeEach(() => {
  db = createBooks();
  const tenantId = givenTenant(db, { enteredOn: '2027-02-01' });
  givenInstalment(db, tenantId, { amount: 300_00, paidOn: '2027-02-01', method: 'cash' });
});

const recorded = () => selectInstalments(db, undefined).slice(1);

test.each(['/', '/rent'])(
  "on %s one tap settles the oldest month, today, by the tenant's last method",
  async (url) => {
    await launch({ db, url });
    await tap('Mark paid · $700.00 for February');
    expect(recorded()).toMatchObject([
      { amount: 700_00, periodMonth: '2027-02', paidOn: '2027-03-10', method: 'cash' },
    ]);
  },
);

test('a double tap does not pay the next month too', async () => {
  await launch({ db });
  await tap(/^Mark paid/);
  await tap(/^Mark paid/);
  expect(recorded()).toHaveLength(1);
});

test('Undo takes it back, though the tenant has left the late list', async () => {
  await launch({ db });
  await tap(/^Mark paid/);
  await act(() => jest.advanceTimersByTimeAsync(1000));
  await tap(/^Mark paid/);
  expect(screen.getByText('Nobody is late.')).toBeOnTheScreen();

  await tap('Undo');

  expect(section('Late tenants').getByText('$1,000.00')).toBeOnTheScreen();
});
