import { desc, eq, getTableColumns } from 'drizzle-orm';

import type { Day } from '@/lib/rules/calendar';

import {
  alphabetical,
  countRows,
  type Database,
  eqIfSet,
  type PageFilter,
  saveRow,
} from './database';
import { applicants, properties } from './schema';
import { addTenant, type TenantInput } from './tenant-writes';

const selectApplicants = (db: Database) =>
  db
    .select({
      ...getTableColumns(applicants),
      propertyName: properties.name,
      monthlyRent: properties.monthlyRent,
    })
    .from(applicants)
    .innerJoin(properties, eq(properties.id, applicants.propertyId));

/** By property, and newest first within each. */
export function listApplicants(db: Database, { propertyId, limit }: PageFilter) {
  const where = eqIfSet(applicants.propertyId, propertyId);
  return {
    count: countRows(db, applicants, where),
    rows: selectApplicants(db)
      .where(where)
      .orderBy(alphabetical(properties.name), properties.id, desc(applicants.createdAt))
      .limit(limit)
      .all(),
  };
}

export const getApplicant = (db: Database, id: string) =>
  selectApplicants(db).where(eq(applicants.id, id)).get() ?? null;

export type ApplicantSummary = NonNullable<ReturnType<typeof getApplicant>>;

export const saveApplicant = (db: Database, input: typeof applicants.$inferInsert) =>
  saveRow(db, applicants, input);

export function convertApplicant(
  db: Database,
  { id, tenant }: { id: string; tenant: TenantInput },
  today: Day,
) {
  return db.transaction((tx) => {
    const tenantId = addTenant(tx, tenant, today);
    tx.update(applicants)
      .set({ tenantId, decision: 'approved' })
      .where(eq(applicants.id, id))
      .run();
    return tenantId;
  });
}

export function deleteApplicant(db: Database, id: string) {
  db.delete(applicants).where(eq(applicants.id, id)).run();
}
