import { sql } from 'drizzle-orm';
import { check, index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { checkBetween, checkDay, checkOneOf, id } from './columns';
import { propertyId } from './properties';

export const inspections = sqliteTable(
  'inspections',
  {
    id: id(),
    propertyId: propertyId().notNull(),
    date: text('date').notNull(),
    type: text('type', { enum: ['moveIn', 'moveOut', 'routine'] }).notNull(),
    status: text('status', { enum: ['scheduled', 'inProgress', 'completed'] }).notNull(),
    score: integer('score'),
    notes: text('notes'),
    /** Relative, as a document's `fileUri` is. */
    photoUris: text('photo_uris', { mode: 'json' }).$type<string[]>().notNull(),
  },
  (table) => [
    index('inspections_by_day').on(table.date),
    index('inspections_by_property').on(table.propertyId, table.date),
    checkDay(table.date),
    checkOneOf(table.type),
    checkOneOf(table.status),
    checkBetween(table.score, 0, 100),
    check('photo_uris_valid', sql`json_type(${table.photoUris}) = 'array'`),
  ],
);
