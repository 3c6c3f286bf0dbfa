import { desc, eq, getTableColumns } from 'drizzle-orm';

import { type Day, later } from '@/lib/rules/calendar';
import { unrecordedCost } from '@/lib/rules/maintenance';
import { Refusal } from '@/lib/rules/refusal';

import { countRows, type Database, eqIfSet, mustExist, type PageFilter, saveRow } from './database';
import { saveExpense } from './expense-writes';
import { getExpense } from './expenses';
import {
  expenses,
  type MaintenanceRequest,
  maintenanceRequests as requests,
  properties,
  tenants,
} from './schema';

const selectRequests = (db: Database) =>
  db
    .select({
      ...getTableColumns(requests),
      propertyName: properties.name,
      tenantName: tenants.fullName,
    })
    .from(requests)
    .innerJoin(properties, eq(properties.id, requests.propertyId))
    .leftJoin(tenants, eq(tenants.id, requests.tenantId));

const byStatusThenUrgency = [
  ...requests.status.enumValues.map((status) => desc(eq(requests.status, status))),
  desc(eq(requests.priority, 'urgent')),
  eq(requests.priority, 'low'),
  desc(requests.openedOn),
];

export function listMaintenance(db: Database, { propertyId, limit }: PageFilter) {
  const where = eqIfSet(requests.propertyId, propertyId);
  return {
    count: countRows(db, requests, where),
    rows: selectRequests(db)
      .where(where)
      .orderBy(...byStatusThenUrgency)
      .limit(limit)
      .all(),
  };
}

export const getMaintenance = (db: Database, id: string) =>
  selectRequests(db).where(eq(requests.id, id)).get() ?? null;

export type MaintenanceSummary = NonNullable<ReturnType<typeof getMaintenance>>;

/** Only a finished job has a closed date. */
export function saveMaintenance(db: Database, input: typeof requests.$inferInsert, today: Day) {
  return db.transaction((tx) => {
    const before = input.id ? getMaintenance(tx, input.id) : null;
    const closedOn =
      input.status === 'done' ? (input.closedOn ?? later(input.openedOn, today)) : null;
    const after = mustExist(getMaintenance(tx, saveRow(tx, requests, { ...input, closedOn })));
    if (before?.expenseId) updateLinkedExpense(tx, before.expenseId, { before, after }, today);
    return after;
  });
}

/** Passes on only what changed, so that an edit made to the expense itself stands. */
function updateLinkedExpense(
  tx: Database,
  id: string,
  { before, after }: Record<'before' | 'after', MaintenanceRequest>,
  today: Day,
) {
  if (!after.cost) throw new Refusal('maintenance.costIsRecorded');
  const { receipt, ...expense } = mustExist(getExpense(tx, id));
  if (after.cost !== before.cost) expense.amount = after.cost;
  if (after.propertyId !== before.propertyId) expense.propertyId = after.propertyId;
  if (before.closedOn && after.closedOn && after.closedOn !== before.closedOn)
    expense.date = after.closedOn;
  saveExpense(tx, { ...expense, receipt: receipt ?? undefined }, today);
}

export function setMaintenanceStatus(
  db: Database,
  { id, status }: Pick<MaintenanceRequest, 'id' | 'status'>,
  today: Day,
) {
  const request = mustExist(db.select().from(requests).where(eq(requests.id, id)).get());
  return saveMaintenance(db, { ...request, status }, today);
}

/** Does nothing for a cost already recorded, so that it reaches the tax summary once. */
export function recordMaintenanceCost(db: Database, id: string, today: Day) {
  db.transaction((tx) => {
    const request = mustExist(getMaintenance(tx, id));
    const cost = unrecordedCost(request);
    if (cost === null) return;
    const { propertyId, title, closedOn } = request;
    const expense = {
      propertyId,
      amount: cost,
      category: 'repairs',
      date: closedOn ?? today,
      note: title,
    } as const;
    tx.update(requests)
      .set({ expenseId: saveRow(tx, expenses, expense) })
      .where(eq(requests.id, id))
      .run();
  });
}

export function deleteMaintenance(db: Database, id: string) {
  db.delete(requests).where(eq(requests.id, id)).run();
}
