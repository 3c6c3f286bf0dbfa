import fc from 'fast-check';

import { anyDay } from '@/test/support/arbitraries';

import { planReminders } from './reminders';

const tenant = (changes = {}) => ({
  status: 'active',
  leaseStart: '2025-01-01',
  leaseEnd: null,
  monthlyRent: 1000,
  leaseReminderDays: 30,
  reminderDay: 15,
  months: [],
  ...changes,
});
const march = (amountPaid) => [{ periodMonth: '2027-03', amountDue: 1000, amountPaid }];
const daysFor = (...tenants) => planReminders(tenants, '2027-03-10').map(({ day }) => day);

test('unpaid rent is reminded this month and in months that have no row yet', () => {
  expect(daysFor(tenant({ months: march(400) })).slice(0, 3)).toEqual([
    '2027-03-15',
    '2027-04-15',
    '2027-05-15',
  ]);
});

test('a paid month has no reminder', () => {
  expect(daysFor(tenant({ months: march(1000) }))[0]).toBe('2027-04-15');
});

test('months that credit will cover have no reminder', () => {
  expect(daysFor(tenant({ months: march(3500) }))[0]).toBe('2027-06-15');
});

test('a property with no reminder day has no rent reminder', () => {
  expect(daysFor(tenant({ reminderDay: null, months: march(0) }))).toEqual([]);
});

test('a tenant who left paid up has no reminder', () => {
  expect(daysFor(tenant({ status: 'former', leaseEnd: '2027-02-28' }))).toEqual([]);
});

test('rent is not reminded before the lease begins', () => {
  expect(daysFor(tenant({ leaseStart: '2027-06-01' }))[0]).toBe('2027-06-15');
});

test("a lease is reminded the tenant's own number of days before its end", () => {
  expect(
    daysFor(tenant({ reminderDay: null, leaseEnd: '2027-06-30', leaseReminderDays: 45 })),
  ).toEqual(['2027-05-16']);
});

test('reminders on one day are merged', () => {
  const [first] = planReminders([tenant(), tenant({ leaseEnd: '2027-04-14' })], '2027-03-10');
  expect([first.day, first.unpaid.length, first.leaseEnding.length]).toEqual(['2027-03-15', 2, 1]);
});

test('only the nearest sixty are kept', () => {
  const days = daysFor(
    ...Array.from({ length: 28 }, (_, index) => tenant({ reminderDay: index + 1 })),
  );
  expect([days.length, days[0], days.at(-1)]).toEqual([60, '2027-03-10', '2027-05-13']);
});

test('the plan is in order, with no day twice and none in the past', () => {
  const anyTenant = fc
    .record({ reminderDay: fc.integer({ min: 1, max: 28 }), leaseEnd: anyDay })
    .map(tenant);
  fc.assert(
    fc.property(fc.array(anyTenant), anyDay, (tenants, today) => {
      const days = planReminders(tenants, today).map(({ day }) => day);
      expect(days).toEqual([...new Set(days)].filter((day) => day >= today).sort());
    }),
  );
});
