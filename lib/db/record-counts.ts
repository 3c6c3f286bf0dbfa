import { and, isNull, type SQL } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import { countRows, type Database, eqIfSet } from './database';
import { isVisible } from './payments';
import {
  applicants,
  documents,
  expenses,
  inspections,
  maintenanceRequests,
  payments,
  properties,
  tenants,
} from './schema';

/** What one property holds or, without an id, the whole of the books. */
export function countRecords(db: Database, propertyId?: string) {
  const countIn = (table: SQLiteTable & { propertyId: SQLiteColumn }, condition?: SQL) =>
    countRows(db, table, and(eqIfSet(table.propertyId, propertyId), condition));

  return [
    { kind: 'properties', count: propertyId ? 0 : countRows(db, properties) },
    { kind: 'tenants', count: countIn(tenants, isNull(tenants.deletedOn)) },
    { kind: 'payments', count: countIn(payments, isVisible) },
    { kind: 'expenses', count: countIn(expenses) },
    { kind: 'documents', count: countIn(documents) },
    { kind: 'inspections', count: countIn(inspections) },
    { kind: 'maintenanceRequests', count: countIn(maintenanceRequests) },
    { kind: 'applicants', count: countIn(applicants) },
  ] as const;
}

export type RecordCounts = ReturnType<typeof countRecords>;
