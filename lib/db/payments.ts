import { and, asc, desc, eq, isNull, lt, ne, or, type SQL, sql } from 'drizzle-orm';

import { type Day, type Month } from '@/lib/rules/calendar';
import { dueDate, rentStatus, worstFirst } from '@/lib/rules/rent-status';

import { alphabetical, countRows, type Database, eqIfSet, NO_LIMIT } from './database';
import { instalments, type Payment, payments, properties, tenants } from './schema';

export const isUnpaid = lt(payments.amountPaid, payments.amountDue);

/** Months that are exactly paid add nothing to a balance, and an index leaves them out. */
export const isUnbalanced = ne(payments.amountPaid, payments.amountDue);

export const hasInstalments = sql`exists (select 1 from ${instalments} where ${eq(instalments.paymentId, payments.id)})`;

/** All but the empty cancelled months, which are kept only in case the lease covers them again. */
export const isVisible = or(isNull(payments.cancelledDue), hasInstalments);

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
    .where(and(where, isVisible))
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
    count: countRows(db, payments, and(where, isVisible)),
    rows: selectPayments(db, where, today, {
      orderBy: [desc(isUnpaid), desc(payments.periodMonth)],
      limit,
    }),
  };
}

export const orderEntered = sql`${instalments}.rowid`;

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

export const findMonth = (
  db: Database,
  { tenantId, periodMonth }: Pick<Payment, 'tenantId' | 'periodMonth'>,
) =>
  db
    .select()
    .from(payments)
    .where(and(eq(payments.tenantId, tenantId), eq(payments.periodMonth, periodMonth)))
    .get();

export const listLateMonths = (db: Database, tenantId: string, today: Day) =>
  selectPayments(db, and(eq(payments.tenantId, tenantId), isUnpaid), today, {
    orderBy: [asc(payments.periodMonth)],
  }).filter(({ status }) => status === 'late');
