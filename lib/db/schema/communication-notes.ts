import { sql } from 'drizzle-orm';
import { check, index, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { checkOneOf, id } from './columns';
import { tenantId } from './tenants';

export const communicationNotes = sqliteTable(
  'communication_notes',
  {
    id: id(),
    tenantId: tenantId('cascade').notNull(),
    /** Local day and time, `2027-01-07T14:30:00`. */
    date: text('date').notNull(),
    channel: text('channel', { enum: ['call', 'text', 'email', 'inPerson', 'letter'] }).notNull(),
    summary: text('summary').notNull(),
  },
  (table) => [
    index('communication_notes_by_tenant').on(table.tenantId, table.date),
    check('date_valid', sql`${table.date} is strftime('%Y-%m-%dT%H:%M:%S', ${table.date})`),
    checkOneOf(table.channel),
  ],
);
