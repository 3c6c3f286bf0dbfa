import { and, count, eq, exists, getTableColumns, isNotNull } from 'drizzle-orm';

import { type Day, monthOf } from '@/lib/rules/calendar';
import { Refusal } from '@/lib/rules/refusal';

import { alphabetical, type Database, saveRow, total } from './database';
import { rentCollected, rentDue } from './rent-totals';
import { payments, properties, tenants } from './schema';
import { isOccupying } from './tenants';

const isOccupied = (db: Database, today: Day) =>
  exists(
    db
      .select({ id: tenants.id })
      .from(tenants)
      .where(and(eq(tenants.propertyId, properties.id), isOccupying(today))),
  );

/** Each property with its occupancy and this month's rent. */
const selectProperties = (db: Database, today: Day) =>
  db
    .select({
      ...getTableColumns(properties),
      isOccupied: isOccupied(db, today).mapWith(Boolean),
      rentDue,
      rentCollected,
    })
    .from(properties)
    .leftJoin(
      payments,
      and(eq(payments.propertyId, properties.id), eq(payments.periodMonth, monthOf(today))),
    )
    .groupBy(properties.id);

const soldLastThenByName = [isNotNull(properties.soldOn), alphabetical(properties.name)];

export const listProperties = (db: Database, today: Day) =>
  selectProperties(db, today)
    .orderBy(...soldLastThenByName)
    .all();

export type PropertySummary = ReturnType<typeof listProperties>[number];

export const getProperty = (db: Database, id: string, today: Day): PropertySummary | null =>
  selectProperties(db, today).where(eq(properties.id, id)).get() ?? null;

export const listPropertyNames = (db: Database) =>
  db
    .select({
      id: properties.id,
      name: properties.name,
      unitLabel: properties.unitLabel,
      address1: properties.address1,
      monthlyRent: properties.monthlyRent,
      soldOn: properties.soldOn,
    })
    .from(properties)
    .orderBy(...soldLastThenByName)
    .all();

export const getPropertyName = (db: Database, id: string) =>
  db.select({ name: properties.name }).from(properties).where(eq(properties.id, id)).get()?.name;

export const getFirstPropertyId = (db: Database) =>
  db
    .select({ id: properties.id })
    .from(properties)
    .orderBy(...soldLastThenByName)
    .limit(1)
    .get()?.id ?? null;

export function countProperties(db: Database, today: Day) {
  const {
    all = 0,
    sold = 0,
    occupied = 0,
  } = db
    .select({
      all: count(),
      sold: count(properties.soldOn),
      occupied: total(isOccupied(db, today)),
    })
    .from(properties)
    .get() ?? {};
  return { all, owned: all - sold, occupied };
}

/** Refuses what would run past the property's sale. With no last day, it would. */
export function refuseIfSold(db: Database, id: string, lastDay: Day | null = null) {
  const soldOn = db.select().from(properties).where(eq(properties.id, id)).get()?.soldOn;
  if (soldOn && (lastDay === null || lastDay > soldOn)) throw new Refusal('tenancy.propertyIsSold');
}

export type PropertyInput = typeof properties.$inferInsert;

export const saveProperty = (db: Database, input: PropertyInput) => saveRow(db, properties, input);

export function deleteProperty(db: Database, id: string) {
  db.delete(properties).where(eq(properties.id, id)).run();
}
