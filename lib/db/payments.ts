import { and, desc, eq, gte, lt, ne, type SQL, sql } from 'drizzle-orm';

import { type Day, later, type Month, monthOf, shiftMonth } from '@/lib/rules/calendar';
import { amountOwed, dueDate, rentStatus, worstFirst } from '@/lib/rules/rent-status';
import { finalMonth } from '@/lib/rules/tenancy';

import { alphabetical, countRows, type Database, eqIfSet, NO_LIMIT } from './database';
import { instalments, payments, properties, type Tenant, tenants } from './schema';

export const isUnpaid = lt(payments.amountPaid, payments.amountDue);

/** Months that are exactly paid add nothing to a balance, and an index leaves them out. */
export const isUnbalanced = ne(payments.amountPaid, payments.amountDue);

/** The one way to read payments: each with its names, due date and today's status. */
export function selectPayments(
  db: Database,
  where: SQL | undefined,
  today: Day,
  { orderBy = [], limit = NO_LIMIT }: { orderBy?: SQL[]; limit?: number } = {},
) {
  return db
    .select({
      id: payments.id,
      tenantId: payments.tenantId,
      propertyId: payments.propertyId,
      periodMonth: payments.periodMonth,
      amountDue: payments.amountDue,
      amountPaid: payments.amountPaid,
      note: payments.note,
      tenantName: tenants.fullName,
      tenantStatus: tenants.status,
      propertyName: properties.name,
      reminderDay: properties.reminderDay,
    })
    .from(payments)
    .innerJoin(tenants, eq(tenants.id, payments.tenantId))
    .innerJoin(properties, eq(properties.id, payments.propertyId))
    .where(where)
    .orderBy(...orderBy)
    .limit(limit)
    .all()
    .map((row) => {
      const payment = Object.assign(row, { dueOn: dueDate(row.periodMonth, row.reminderDay) });
      return Object.assign(payment, { status: rentStatus(payment, today) });
    });
}

export type PaymentSummary = ReturnType<typeof selectPayments>[number];

export type MonthFilter = { month: Month; propertyId?: string };

export const inMonth = ({ month, propertyId }: MonthFilter) =>
  and(eq(payments.periodMonth, month), eqIfSet(payments.propertyId, propertyId));

export const listMonthPayments = (db: Database, filter: MonthFilter, today: Day) =>
  selectPayments(db, inMonth(filter), today, { orderBy: [alphabetical(tenants.fullName)] }).sort(
    worstFirst,
  );

export const listPaymentsByProperty = (db: Database, filter: MonthFilter, today: Day) =>
  selectPayments(db, inMonth(filter), today, {
    orderBy: [alphabetical(properties.name), alphabetical(tenants.fullName)],
  });

export type HistoryFilter = { tenantId?: string; propertyId?: string; limit: number };

/** Unpaid months first, then the newest. */
export function getPaymentHistory(
  db: Database,
  { tenantId, propertyId, limit }: HistoryFilter,
  today: Day,
) {
  const where = and(eqIfSet(payments.tenantId, tenantId), eqIfSet(payments.propertyId, propertyId));
  return {
    count: countRows(db, payments, where),
    rows: selectPayments(db, where, today, {
      orderBy: [desc(isUnpaid), desc(payments.periodMonth)],
      limit,
    }),
  };
}

const orderEntered = sql`${instalments}.rowid`;

export function getPayment(db: Database, id: string, today: Day) {
  const [payment] = selectPayments(db, eq(payments.id, id), today);
  if (!payment) return null;
  return {
    ...payment,
    instalments: db
      .select()
      .from(instalments)
      .where(eq(instalments.paymentId, id))
      .orderBy(instalments.paidOn, orderEntered)
      .all(),
  };
}

export type PaymentDetails = NonNullable<ReturnType<typeof getPayment>>;

export type SuggestionRequest = { tenantId: string; month?: Month };

/** What "Record payment" starts with: by default the oldest unpaid month and what it still lacks. */
export function suggestPayment(db: Database, { tenantId, month }: SuggestionRequest, today: Day) {
  const tenant = db.select().from(tenants).where(eq(tenants.id, tenantId)).get();
  if (!tenant) return null;

  const periodMonth = month ?? nextMonthToPay(db, tenant, today);
  const isAfterTenancy = periodMonth > (finalMonth(tenant) ?? periodMonth);
  const payment = db
    .select()
    .from(payments)
    .where(and(eq(payments.tenantId, tenantId), eq(payments.periodMonth, periodMonth)))
    .get() ?? { amountDue: isAfterTenancy ? 0 : tenant.monthlyRent, amountPaid: 0 };

  return {
    tenantId,
    periodMonth,
    amountDue: payment.amountDue,
    amount: amountOwed(payment),
    method: lastMethod(db, tenantId),
  };
}

export type PaymentSuggestion = NonNullable<ReturnType<typeof suggestPayment>>;

function nextMonthToPay(db: Database, tenant: Tenant, today: Day): Month {
  const monthsWhere = (condition: SQL) =>
    db
      .select({ month: payments.periodMonth })
      .from(payments)
      .where(and(eq(payments.tenantId, tenant.id), condition))
      .orderBy(payments.periodMonth)
      .all()
      .map((row) => row.month);

  const [oldestUnpaid] = monthsWhere(isUnpaid);
  if (oldestUnpaid) return oldestUnpaid;

  let month = monthOf(later(today, tenant.leaseStart));
  const paidAhead = monthsWhere(gte(payments.periodMonth, month));
  while (paidAhead.includes(month)) month = shiftMonth(month, 1);
  const lastMonth = finalMonth(tenant);
  return lastMonth && lastMonth < month ? lastMonth : month;
}

function lastMethod(db: Database, tenantId: string) {
  const latest = db
    .select({ method: instalments.method })
    .from(payments)
    .innerJoin(instalments, eq(instalments.paymentId, payments.id))
    .where(eq(payments.tenantId, tenantId))
    .orderBy(desc(instalments.paidOn), desc(orderEntered))
    .limit(1)
    .get();
  return latest?.method ?? 'transfer';
}
