import { sql } from 'drizzle-orm';
import { check, index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import {
  DEFAULT_LEASE_REMINDER_DAYS,
  MAX_LEASE_REMINDER_DAYS,
  TENANT_STATUSES,
} from '@/lib/rules/tenancy';

import {
  checkAmount,
  checkBetween,
  checkDay,
  checkMonth,
  checkName,
  checkOneOf,
  id,
  timestamp,
} from './columns';
import { propertyId } from './properties';

export const tenants = sqliteTable(
  'tenants',
  {
    id: id(),
    propertyId: propertyId().notNull(),
    fullName: text('full_name').notNull(),
    phone: text('phone'),
    email: text('email'),
    leaseStart: text('lease_start').notNull(),
    leaseEnd: text('lease_end'),
    monthlyRent: integer('monthly_rent').notNull(),
    deposit: integer('deposit'),
    depositSettledOn: text('deposit_settled_on'),
    depositRefunded: integer('deposit_refunded'),
    /** These two are what undoing the deposit's settlement takes back. */
    depositDamage: integer('deposit_damage'),
    depositInstalmentId: text('deposit_instalment_id'),
    status: text('status', { enum: TENANT_STATUSES }).notNull(),
    leaseReminderDays: integer('lease_reminder_days')
      .notNull()
      .default(DEFAULT_LEASE_REMINDER_DAYS),
    /** The local day of `createdAt`. No month before it is billed unasked. */
    enteredOn: text('entered_on').notNull(),
    /** The first month never billed. Catching up starts here, so that a deleted past month stays deleted. */
    nextBillingMonth: text('next_billing_month').notNull(),
    /** A deleted tenant's row stays only to put a name on their payments. */
    deletedOn: text('deleted_on'),
    createdAt: timestamp('created_at'),
  },
  (table) => [
    index('tenants_by_property').on(table.propertyId, table.status),
    index('tenants_by_status').on(table.status, table.leaseEnd),
    checkName(table.fullName),
    checkDay(table.leaseStart),
    checkDay(table.leaseEnd),
    check('lease_in_order', sql`${table.leaseEnd} >= ${table.leaseStart}`),
    check('last_day_known', sql`${table.status} = 'active' or ${table.leaseEnd} is not null`),
    checkAmount(table.monthlyRent, '> 0'),
    checkAmount(table.deposit, '>= 0'),
    checkDay(table.depositSettledOn),
    checkAmount(table.depositRefunded, '>= 0'),
    checkAmount(table.depositDamage, '>= 0'),
    checkOneOf(table.status),
    checkBetween(table.leaseReminderDays, 0, MAX_LEASE_REMINDER_DAYS),
    checkDay(table.enteredOn),
    checkMonth(table.nextBillingMonth),
    checkDay(table.deletedOn),
  ],
);

export type Tenant = typeof tenants.$inferSelect;

export const tenantId = (onDelete: 'cascade' | 'set null') =>
  text('tenant_id').references(() => tenants.id, { onDelete });
