import { eq } from 'drizzle-orm';

import { Refusal } from '@/lib/rules/refusal';
import { settle } from '@/lib/rules/settlement';

import { type Database, total } from './database';
import { instalments, payments } from './schema';

/** Ends every transaction that changes a tenant's months or instalments. */
export function settleTenant(tx: Database, tenantId: string) {
  const months = tx
    .select({
      id: payments.id,
      amountDue: payments.amountDue,
      paidBefore: payments.amountPaid,
      amountEntered: total(instalments.amount),
    })
    .from(payments)
    .leftJoin(instalments, eq(instalments.paymentId, payments.id))
    .where(eq(payments.tenantId, tenantId))
    .groupBy(payments.periodMonth)
    .orderBy(payments.periodMonth)
    .all();
  if (months.some((month) => month.amountEntered < 0)) throw new Refusal('rent.refundTooLarge');

  for (const { id, amountPaid, paidBefore } of settle(months)) {
    if (amountPaid !== paidBefore) {
      tx.update(payments).set({ amountPaid }).where(eq(payments.id, id)).run();
    }
  }
}
