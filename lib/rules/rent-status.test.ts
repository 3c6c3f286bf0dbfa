import { dueDate, rentStatus, worstStatus } from './rent-status';

test.each([
  [1000, '2027-03-20', 'paid'],
  [1200, '2027-03-20', 'paid'],
  [400, '2027-03-05', 'partial'],
  [0, '2027-03-05', 'pending'],
  [400, '2027-03-06', 'late'],
  [0, '2027-03-06', 'late'],
])('%d paid of 1000 due on the 5th is, on %s, %s', (amountPaid, today, status) => {
  expect(rentStatus({ amountDue: 1000, amountPaid, dueOn: '2027-03-05' }, today)).toBe(status);
});

test('a waived month is paid', () => {
  expect(rentStatus({ amountDue: 0, amountPaid: 0, dueOn: '2027-03-05' }, '2027-04-01')).toBe(
    'paid',
  );
});

test('rent is due on the 1st when no reminder day is set', () => {
  expect(dueDate('2027-03', null)).toBe('2027-03-01');
});

test("a tenant's rent status is the worst among their months", () => {
  expect(worstStatus([{ status: 'partial' }, { status: 'late' }, { status: 'paid' }])).toBe('late');
});
