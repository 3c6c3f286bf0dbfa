import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

import { checkAmount, checkDay, checkMonth, checkOneOf, id } from './columns';
import { propertyId } from './properties';
import { tenantId } from './tenants';

export const INSTALMENT_METHODS = ['cash', 'transfer', 'cheque', 'card', 'other'] as const;

/** One tenant's month. Its status depends on today, so it is worked out when read. */
export const payments = sqliteTable(
  'payments',
  {
    id: id(),
    tenantId: tenantId('cascade').notNull(),
    propertyId: propertyId().notNull(),
    periodMonth: text('period_month').notNull(),
    /** The rent in force for this month, before any fee, waiver or proration. */
    monthlyRent: integer('monthly_rent').notNull(),
    amountDue: integer('amount_due').notNull(),
    /** Written by settlement alone. */
    amountPaid: integer('amount_paid').notNull().default(0),
    /** What was due before the lease stopped covering this month, in case it does again. */
    cancelledDue: integer('cancelled_due'),
    /** What was due before this became the last month, in case it stops being that. */
    dueBeforeMoveOut: integer('due_before_move_out'),
    note: text('note'),
  },
  (table) => [
    uniqueIndex('payments_by_tenant').on(table.tenantId, table.periodMonth),
    index('payments_by_month').on(table.periodMonth),
    index('payments_by_property').on(table.propertyId, table.periodMonth),
    index('payments_unpaid')
      .on(table.periodMonth)
      .where(sql`${table.amountPaid} < ${table.amountDue}`),
    index('payments_unbalanced')
      .on(table.tenantId, table.periodMonth)
      .where(sql`${table.amountPaid} <> ${table.amountDue}`),
    checkMonth(table.periodMonth),
    checkAmount(table.monthlyRent, '> 0'),
    checkAmount(table.amountDue, '>= 0'),
    checkAmount(table.amountPaid, '>= 0'),
    checkAmount(table.cancelledDue, '>= 0'),
    checkAmount(table.dueBeforeMoveOut, '>= 0'),
  ],
);

/** Money received on one day for one month. A bounce or refund is negative. */
export const instalments = sqliteTable(
  'instalments',
  {
    id: id(),
    paymentId: text('payment_id')
      .notNull()
      .references(() => payments.id, { onDelete: 'cascade' }),
    /** Repeats the payment's, so that income is summed from one index with no join. */
    propertyId: propertyId().notNull(),
    amount: integer('amount').notNull(),
    paidOn: text('paid_on').notNull(),
    method: text('method', { enum: INSTALMENT_METHODS }).notNull(),
    note: text('note'),
  },
  (table) => [
    index('instalments_by_payment').on(table.paymentId, table.amount),
    index('instalments_by_day').on(table.paidOn, table.propertyId, table.amount),
    index('instalments_by_property').on(table.propertyId, table.paidOn, table.amount),
    checkAmount(table.amount, '<> 0'),
    checkDay(table.paidOn),
    checkOneOf(table.method),
  ],
);

export type Payment = typeof payments.$inferSelect;
export type Instalment = typeof instalments.$inferSelect;
