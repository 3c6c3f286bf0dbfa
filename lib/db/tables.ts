import type { Database } from './database';
import {
  applicants,
  communicationNotes,
  documents,
  expenseRepeats,
  expenses,
  inspections,
  instalments,
  maintenanceRequests,
  payments,
  properties,
  settings,
  tenants,
} from './schema';

/** Every table, each before those that refer to it. */
export const TABLES = [
  settings,
  properties,
  tenants,
  payments,
  instalments,
  documents,
  expenseRepeats,
  expenses,
  inspections,
  maintenanceRequests,
  communicationNotes,
  applicants,
];

export function emptyTables(tx: Database) {
  for (const table of [...TABLES].reverse()) tx.delete(table).run();
}
