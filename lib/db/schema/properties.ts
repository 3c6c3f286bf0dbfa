import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { MAX_REMINDER_DAY } from '@/lib/rules/rent-status';

import { checkAmount, checkBetween, checkDay, checkName, id, timestamp } from './columns';

export const properties = sqliteTable(
  'properties',
  {
    id: id(),
    name: text('name').notNull(),
    address1: text('address1').notNull(),
    address2: text('address2'),
    city: text('city').notNull(),
    postcode: text('postcode'),
    unitLabel: text('unit_label'),
    monthlyRent: integer('monthly_rent').notNull(),
    reminderDay: integer('reminder_day'),
    purchasePrice: integer('purchase_price'),
    notes: text('notes'),
    soldOn: text('sold_on'),
    createdAt: timestamp('created_at'),
    updatedAt: timestamp('updated_at').$onUpdateFn(() => new Date().toISOString()),
  },
  (table) => [
    checkName(table.name),
    checkAmount(table.monthlyRent, '> 0'),
    checkBetween(table.reminderDay, 1, MAX_REMINDER_DAY),
    checkAmount(table.purchasePrice, '> 0'),
    checkDay(table.soldOn),
  ],
);

export type Property = typeof properties.$inferSelect;

export const propertyId = () =>
  text('property_id').references(() => properties.id, { onDelete: 'cascade' });
