import { desc, eq, getTableColumns } from 'drizzle-orm';

import { countRows, type Database, eqIfSet, type PageFilter, saveRow } from './database';
import { inspections, properties, type StoredFile } from './schema';

const selectInspections = (db: Database) =>
  db
    .select({ ...getTableColumns(inspections), propertyName: properties.name })
    .from(inspections)
    .innerJoin(properties, eq(properties.id, inspections.propertyId));

/** Newest first. */
export function listInspections(db: Database, { propertyId, limit }: PageFilter) {
  const where = eqIfSet(inspections.propertyId, propertyId);
  return {
    count: countRows(db, inspections, where),
    rows: selectInspections(db).where(where).orderBy(desc(inspections.date)).limit(limit).all(),
  };
}

export const getInspection = (db: Database, id: string) =>
  selectInspections(db).where(eq(inspections.id, id)).get() ?? null;

export type InspectionSummary = NonNullable<ReturnType<typeof getInspection>>;

type InspectionInput = Omit<typeof inspections.$inferInsert, 'photoUris'> & {
  photos: StoredFile[];
};

export const saveInspection = (db: Database, { photos, ...input }: InspectionInput) =>
  saveRow(db, inspections, { ...input, photoUris: photos.map((photo) => photo.fileUri) });

export function deleteInspection(db: Database, id: string) {
  db.delete(inspections).where(eq(inspections.id, id)).run();
}
