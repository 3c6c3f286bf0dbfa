import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { checkName, checkOneOf, id, timestamp } from './columns';
import { propertyId } from './properties';
import { tenantId } from './tenants';

export const documents = sqliteTable(
  'documents',
  {
    id: id(),
    propertyId: propertyId(),
    tenantId: tenantId('set null'),
    title: text('title').notNull(),
    type: text('type', { enum: ['lease', 'receipt', 'id', 'insurance', 'other'] }).notNull(),
    /** Relative to the app's document folder, whose own path changes when iOS updates the app. */
    fileUri: text('file_uri').notNull(),
    mimeType: text('mime_type').notNull(),
    sizeBytes: integer('size_bytes').notNull(),
    addedAt: timestamp('added_at'),
  },
  (table) => [
    index('documents_by_time').on(table.addedAt),
    index('documents_by_property').on(table.propertyId, table.addedAt),
    index('documents_by_tenant').on(table.tenantId),
    index('documents_by_type').on(table.type, table.addedAt),
    checkName(table.title),
    checkOneOf(table.type),
  ],
);

export type StoredFile = Pick<typeof documents.$inferSelect, 'fileUri' | 'mimeType' | 'sizeBytes'>;
