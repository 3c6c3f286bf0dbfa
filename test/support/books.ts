import { openNodeDatabase } from '@/dev/node-database';
import { saveExpense } from '@/lib/db/expense-writes';
import { suggestPayment } from '@/lib/db/payment-suggestions';
import { recordPayment } from '@/lib/db/payment-writes';
import { getPaymentHistory } from '@/lib/db/payments';
import { prepareDatabase } from '@/lib/db/prepare';
import { saveProperty } from '@/lib/db/properties';
import { createSettings } from '@/lib/db/settings';
import { addTenant } from '@/lib/db/tenant-writes';

export const TODAY = '2027-03-10';

/** A database just after onboarding. */
export function createBooks(settings = {}) {
  const db = openNodeDatabase();
  prepareDatabase(db);
  createSettings(db, { currency: 'USD', taxYearStartMonth: 1, ...settings });
  return db;
}

export const givenProperty = (db, property = {}) =>
  saveProperty(db, {
    name: 'Alder Cottage',
    address1: '14 Alder Lane',
    city: 'Sampleton',
    monthlyRent: 1000_00,
    ...property,
  });

/** Entered on `enteredOn`, which is also when the lease starts unless that is given. */
export function givenTenant(
  db,
  { enteredOn = TODAY, propertyId = givenProperty(db), ...tenant } = {},
) {
  return addTenant(
    db,
    {
      propertyId,
      fullName: 'Ava Sample',
      leaseStart: enteredOn,
      monthlyRent: 1000_00,
      status: 'active',
      ...tenant,
    },
    enteredOn,
  );
}

/** Entered for the month of `paidOn` unless another is given. */
export function givenInstalment(
  db,
  tenantId,
  { paidOn = TODAY, month = paidOn.slice(0, 7), ...rest } = {},
) {
  return recordPayment(db, {
    ...suggestPayment(db, { tenantId, month }, paidOn),
    paidOn,
    note: null,
    ...rest,
  });
}

export const givenExpense = (db, expense = {}) =>
  saveExpense(db, { date: TODAY, category: 'repairs', amount: 100_00, ...expense }, TODAY);

/** The tenant's months, oldest first. */
export const monthsOf = (db, tenantId, today = TODAY) =>
  getPaymentHistory(db, { tenantId, limit: 1000 }, today).rows.sort((a, b) =>
    a.periodMonth.localeCompare(b.periodMonth),
  );

/** Makes one kind of write, such as `insert on expenses`, fail as on a full disk until undone. */
export function failOn(db, write) {
  db.$client.exec(
    `create temp trigger failure before ${write} begin select raise(abort, 'database or disk is full'); end`,
  );
  return () => db.$client.exec('drop trigger failure');
}
