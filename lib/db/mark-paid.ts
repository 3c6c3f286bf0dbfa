import { and, eq, sql } from 'drizzle-orm';

import type { Day, Month } from '@/lib/rules/calendar';

import { type Database, mustExist } from './database';
import { suggestPayment } from './payment-suggestions';
import { recordPayment } from './payment-writes';
import { isUnbalanced, isUnpaid } from './payments';
import { instalments, payments } from './schema';
import { settleTenant } from './settlement';

/** Each tenant's oldest unpaid month. SQLite takes the other columns from the row that `min` chose. */
export const listOldestUnpaid = (db: Database) =>
  db
    .select({
      tenantId: payments.tenantId,
      month: sql<Month>`min(${payments.periodMonth})`,
      amountDue: payments.amountDue,
      amountPaid: payments.amountPaid,
    })
    .from(payments)
    // The second condition follows from the first, and lets SQLite use the index by tenant.
    .where(and(isUnpaid, isUnbalanced))
    .groupBy(payments.tenantId)
    .all();

/** Records what the month still lacks, today, by the tenant's last method. Returns the instalment's id. */
export function markPaid(db: Database, month: { tenantId: string; month: Month }, today: Day) {
  return recordPayment(db, {
    ...mustExist(suggestPayment(db, month, today)),
    paidOn: today,
    note: null,
  });
}

export function undoMarkPaid(
  db: Database,
  { instalmentId, tenantId }: { instalmentId: string; tenantId: string },
) {
  db.transaction((tx) => {
    tx.delete(instalments).where(eq(instalments.id, instalmentId)).run();
    settleTenant(tx, tenantId);
  });
}
