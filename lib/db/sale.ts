import { and, eq, gt, isNotNull, isNull, or } from 'drizzle-orm';

import type { Day } from '@/lib/rules/calendar';
import { Refusal } from '@/lib/rules/refusal';

import { countRows, type Database } from './database';
import { expenseRepeats, expenses, properties, tenants } from './schema';
import { endTenancy } from './tenant-writes';
import { isCurrent } from './tenants';

export type Sale = { id: string; soldOn: Day };

/** A sale entered late has had repeats entered since. One with a receipt really was paid. */
const repeatedAfter = ({ id, soldOn }: Sale) =>
  and(
    eq(expenses.propertyId, id),
    gt(expenses.date, soldOn),
    isNotNull(expenses.repeatId),
    isNull(expenses.documentId),
  );

export const countRepeatsAfter = (db: Database, sale: Sale) =>
  countRows(db, expenses, repeatedAfter(sale));

/** Ends the property's tenancies and repeats. Its history stays, for tax. */
export function markAsSold(db: Database, { id, soldOn }: Sale, today: Day) {
  db.transaction((tx) => {
    const previous = tx.select().from(properties).where(eq(properties.id, id)).get()?.soldOn;
    markAsNotSold(tx, id);
    // A former tenancy whose deposit is settled is closed.
    const tenancies = tx
      .select()
      .from(tenants)
      .where(and(eq(tenants.propertyId, id), or(isCurrent, isNull(tenants.depositSettledOn))))
      .all();
    for (const tenant of tenancies) {
      const hasLivedThere = tenant.leaseStart <= today && tenant.leaseEnd !== tenant.leaseStart;
      if (hasLivedThere && soldOn < tenant.leaseStart) {
        throw new Refusal('tenancy.soldBeforeLease', { name: tenant.fullName });
      }
      // When the date is corrected, the tenancies that it ended move with it.
      endTenancy(
        tx,
        previous && tenant.leaseEnd === previous ? { ...tenant, leaseEnd: soldOn } : tenant,
        soldOn,
        today,
      );
    }
    tx.delete(expenses).where(repeatedAfter({ id, soldOn })).run();
    tx.delete(expenseRepeats).where(eq(expenseRepeats.propertyId, id)).run();
    tx.update(properties).set({ soldOn }).where(eq(properties.id, id)).run();
  });
}

export function markAsNotSold(db: Database, id: string) {
  db.update(properties).set({ soldOn: null }).where(eq(properties.id, id)).run();
}
