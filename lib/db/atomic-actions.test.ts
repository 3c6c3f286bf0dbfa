import { createPhone, everythingOn } from '@/test/support/backups';
import {
  failOn,
  givenExpense,
  givenInstalment,
  givenProperty,
  givenTenant,
  monthsOf,
  TODAY,
} from '@/test/support/books';
import { givenApplicant, givenRequest, givenStoredFile } from '@/test/support/records';

import { convertApplicant } from './applicants';
import { catchUp } from './catch-up';
import { saveNote } from './communication-notes';
import { changeCurrency } from './currency';
import { addEarlierMonths } from './earlier-months';
import { deleteAllRecords } from './erase';
import { deleteExpense } from './expense-writes';
import { recordMaintenanceCost } from './maintenance';
import { markPaid, undoMarkPaid } from './mark-paid';
import { moveOut } from './moving-out';
import { deletePayment, updatePayment } from './payment-writes';
import { deleteProperty } from './properties';
import { markAsSold } from './sale';
import { settleUp } from './settling-up';
import { deleteTenant, updateTenant } from './tenant-writes';

let phone, db, propertyId, id, instalmentId, expenseId, requestId, applicantId;
beforeEach(() => {
  phone = createPhone();
  db = phone.db;
  propertyId = givenProperty(db);
  id = givenTenant(db, { propertyId, leaseStart: '2026-01-01', deposit: 900_00 });
  instalmentId = givenInstalment(db, id, { amount: 400_00 });
  expenseId = givenExpense(db, {
    propertyId,
    repeats: 'monthly',
    receipt: { ...givenStoredFile(phone.files, 'till.jpg'), title: 'Till' },
  });
  requestId = givenRequest(db, { propertyId, status: 'done', cost: 80_00 });
  applicantId = givenApplicant(db, { propertyId });
  saveNote(db, { tenantId: id, date: `${TODAY}T09:00:00`, channel: 'call', summary: 'Hello' });
});

const thisMonth = () => monthsOf(db, id)[0];
const SETTLEMENT = 'update of amount_paid on payments';

test.each([
  ['adding a tenant', 'insert on payments', () => givenTenant(db, { propertyId })],
  [
    'changing the rent',
    'update on payments',
    () => updateTenant(db, { id, monthlyRent: 5, rentStarts: 'thisMonth' }, TODAY),
  ],
  ['deleting a tenant', 'delete on communication_notes', () => deleteTenant(db, id, TODAY)],
  ['recording a payment', SETTLEMENT, () => givenInstalment(db, id)],
  ['marking as paid', SETTLEMENT, () => markPaid(db, { tenantId: id, month: '2027-03' }, TODAY)],
  ['undoing that', SETTLEMENT, () => undoMarkPaid(db, { tenantId: id, instalmentId })],
  [
    'editing a month',
    SETTLEMENT,
    () =>
      updatePayment(db, {
        ...thisMonth(),
        amountDue: 5,
        instalments: [],
        removedIds: [instalmentId],
      }),
  ],
  ['deleting a month', 'insert on payments', () => deletePayment(db, thisMonth().id, TODAY)],
  ['catching up', 'insert on expenses', () => catchUp(db, '2027-06-01')],
  [
    'adding earlier months',
    'insert on instalments',
    () =>
      addEarlierMonths(
        db,
        {
          tenantId: id,
          months: [
            { periodMonth: '2027-01', amountDue: 5, amount: 0 },
            { periodMonth: '2027-02', amountDue: 5, amount: 5 },
          ],
        },
        TODAY,
      ),
  ],
  [
    'moving out',
    'update on payments',
    () => moveOut(db, { id, lastDay: TODAY, lastMonthDue: 5 }, TODAY),
  ],
  [
    'settling a deposit',
    'update on tenants',
    () =>
      settleUp(
        db,
        { id, creditRefund: 0, keptForArrears: 600_00, keptForDamage: 5, paidOn: TODAY },
        TODAY,
      ),
  ],
  [
    'marking as sold',
    'update on properties',
    () => markAsSold(db, { id: propertyId, soldOn: TODAY }, TODAY),
  ],
  ['starting a repeat', 'insert on expenses', () => givenExpense(db, { repeats: 'yearly' })],
  [
    'deleting an expense and its receipt',
    'delete on documents',
    () => deleteExpense(db, expenseId),
  ],
  [
    "recording a repair's cost",
    'update on maintenance_requests',
    () => recordMaintenanceCost(db, requestId, TODAY),
  ],
  [
    'converting an applicant',
    'update on applicants',
    () =>
      convertApplicant(
        db,
        {
          id: applicantId,
          tenant: {
            propertyId,
            fullName: 'Gus Sample',
            leaseStart: TODAY,
            monthlyRent: 5,
            status: 'active',
          },
        },
        TODAY,
      ),
  ],
  ['changing the currency', 'update on settings', () => changeCurrency(db, 'JPY')],
  ['deleting a property', 'delete on instalments', () => deleteProperty(db, propertyId)],
  ['deleting all data', 'delete on settings', () => deleteAllRecords(db)],
])('%s leaves the books as they were when its %s fails', (_, lastStep, action) => {
  const before = everythingOn(phone);
  failOn(db, lastStep);

  expect(action).toThrow('disk is full');

  expect(everythingOn(phone)).toEqual(before);
});
