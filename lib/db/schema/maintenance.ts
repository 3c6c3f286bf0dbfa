import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { checkAmount, checkDay, checkName, checkOneOf, id } from './columns';
import { expenses } from './expenses';
import { propertyId } from './properties';
import { tenantId } from './tenants';

export const maintenanceRequests = sqliteTable(
  'maintenance_requests',
  {
    id: id(),
    propertyId: propertyId().notNull(),
    tenantId: tenantId('set null'),
    title: text('title').notNull(),
    description: text('description'),
    priority: text('priority', { enum: ['low', 'normal', 'urgent'] }).notNull(),
    status: text('status', { enum: ['open', 'inProgress', 'waiting', 'done'] }).notNull(),
    cost: integer('cost'),
    openedOn: text('opened_on').notNull(),
    closedOn: text('closed_on'),
    /** The one expense that the cost was recorded as. */
    expenseId: text('expense_id')
      .unique()
      .references(() => expenses.id, { onDelete: 'set null' }),
  },
  (table) => [
    index('maintenance_by_status').on(table.status, table.openedOn),
    index('maintenance_by_property').on(table.propertyId),
    index('maintenance_by_tenant').on(table.tenantId),
    checkName(table.title),
    checkOneOf(table.priority),
    checkOneOf(table.status),
    checkAmount(table.cost, '>= 0'),
    checkDay(table.openedOn),
    checkDay(table.closedOn),
  ],
);

export type MaintenanceRequest = typeof maintenanceRequests.$inferSelect;
