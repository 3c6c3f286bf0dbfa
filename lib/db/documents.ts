import { and, count, desc, eq, getTableColumns } from 'drizzle-orm';

import { countRows, type Database, eqIfSet, type PageFilter, saveRow } from './database';
import { documents, properties, tenants } from './schema';

const selectDocuments = (db: Database) =>
  db
    .select({
      ...getTableColumns(documents),
      propertyName: properties.name,
      tenantName: tenants.fullName,
    })
    .from(documents)
    .leftJoin(properties, eq(properties.id, documents.propertyId))
    .leftJoin(tenants, eq(tenants.id, documents.tenantId));

export type DocumentFilter = PageFilter & { type?: string };

/** Newest first. */
export function listDocuments(db: Database, { propertyId, type, limit }: DocumentFilter) {
  const where = and(eqIfSet(documents.propertyId, propertyId), eqIfSet(documents.type, type));
  return {
    count: countRows(db, documents, where),
    rows: selectDocuments(db).where(where).orderBy(desc(documents.addedAt)).limit(limit).all(),
  };
}

export const countDocumentsByType = (db: Database, propertyId: string | undefined) =>
  db
    .select({ type: documents.type, count: count() })
    .from(documents)
    .where(eqIfSet(documents.propertyId, propertyId))
    .groupBy(documents.type)
    .all();

export const getDocument = (db: Database, id: string) =>
  selectDocuments(db).where(eq(documents.id, id)).get() ?? null;

export type DocumentSummary = NonNullable<ReturnType<typeof getDocument>>;

export const saveDocument = (db: Database, input: typeof documents.$inferInsert) =>
  saveRow(db, documents, input);

export function deleteDocument(db: Database, id: string) {
  db.delete(documents).where(eq(documents.id, id)).run();
}
