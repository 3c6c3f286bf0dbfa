import { and, count, eq, gt, isNull, lt } from 'drizzle-orm';

import { type Day, monthOf } from '@/lib/rules/calendar';
import type { MinorUnits } from '@/lib/rules/money';

import { type Database, eqIfSet, mustExist, total } from './database';
import { getRentOfMonth } from './payment-suggestions';
import { setAmountDue } from './payment-writes';
import { payments } from './schema';
import { requireTenant, updateTenant } from './tenant-writes';
import { getTenant } from './tenants';

type MoveOut = { id: string; lastDay: Day; lastMonthDue: MinorUnits };

/** A last day still to come puts the tenant on notice. Returns the tenant as they now stand. */
export function moveOut(db: Database, { id, lastDay, lastMonthDue }: MoveOut, today: Day) {
  return db.transaction((tx) => {
    updateTenant(
      tx,
      { id, status: lastDay > today ? 'notice' : 'former', leaseEnd: lastDay },
      today,
    );
    const periodMonth = monthOf(lastDay);
    const { amountDue } = getRentOfMonth(tx, requireTenant(tx, id), periodMonth);
    // An unchanged amount is left alone, so that a coming month is not billed early.
    if (lastMonthDue !== amountDue) {
      setAmountDue(tx, { tenantId: id, periodMonth, amountDue: lastMonthDue });
      tx.update(payments)
        .set({ dueBeforeMoveOut: amountDue })
        .where(
          and(
            eq(payments.tenantId, id),
            eq(payments.periodMonth, periodMonth),
            isNull(payments.dueBeforeMoveOut),
          ),
        )
        .run();
    }
    return mustExist(getTenant(tx, id, today));
  });
}

export type Ending = { tenantId?: string; propertyId?: string; lastDay: Day };

/** The rent of past months that such a last day would cancel. */
export const sumPastRentAfter = (
  db: Database,
  { tenantId, propertyId, lastDay }: Ending,
  today: Day,
) =>
  mustExist(
    db
      .select({ count: count(), amount: total(payments.amountDue) })
      .from(payments)
      .where(
        and(
          eqIfSet(payments.tenantId, tenantId),
          eqIfSet(payments.propertyId, propertyId),
          gt(payments.periodMonth, monthOf(lastDay)),
          lt(payments.periodMonth, monthOf(today)),
          gt(payments.amountDue, 0),
        ),
      )
      .get(),
  );
