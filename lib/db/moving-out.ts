import { and, eq, gt } from 'drizzle-orm';

import { t } from '@/lib/i18n';
import { type Day, monthOf } from '@/lib/rules/calendar';
import type { MinorUnits } from '@/lib/rules/money';
import { amountsToSettle } from '@/lib/rules/settling-up';
import { finalMonth } from '@/lib/rules/tenancy';

import { type Database, mustExist } from './database';
import { getRentOfMonth } from './payment-suggestions';
import { recordPayment, setAmountDue } from './payment-writes';
import { findMonth } from './payments';
import { type Instalment, payments, tenants } from './schema';
import { requireTenant, updateTenant } from './tenant-writes';
import { getTenant, type TenantDetails } from './tenants';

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
    // An unchanged amount is left alone, so that a coming month is not billed early.
    if (lastMonthDue !== getRentOfMonth(tx, requireTenant(tx, id), periodMonth).amountDue) {
      setAmountDue(tx, { tenantId: id, periodMonth, amountDue: lastMonthDue });
    }
    return mustExist(getTenant(tx, id, today));
  });
}

type Settling = Pick<Instalment, 'paidOn' | 'method'> & {
  id: string;
  creditRefund: MinorUnits;
  keptForArrears: MinorUnits;
  keptForDamage: MinorUnits;
};

export function settleUp(db: Database, settling: Settling, today: Day) {
  db.transaction((tx) => {
    const tenant = mustExist(getTenant(tx, settling.id, today));
    refundCredit(tx, settling);
    if (amountsToSettle(tenant).depositHeld > 0) settleDeposit(tx, tenant, settling);
  });
}

/** Each refund is entered for the month that holds the credit. */
function refundCredit(tx: Database, { id, creditRefund, paidOn, method }: Settling) {
  const overpaid = tx
    .select()
    .from(payments)
    .where(and(eq(payments.tenantId, id), gt(payments.amountPaid, payments.amountDue)))
    .all();
  let left = creditRefund;
  for (const { tenantId, periodMonth, amountDue, amountPaid } of overpaid) {
    const refund = Math.min(left, amountPaid - amountDue);
    if (refund === 0) return;
    recordPayment(tx, {
      tenantId,
      periodMonth,
      amountDue,
      amount: -refund,
      paidOn,
      method,
      note: t('tenancy.creditRefundNote'),
    });
    left -= refund;
  }
}

/** Only what is kept becomes income. What goes back was never the landlord's, so it is no expense. */
function settleDeposit(
  tx: Database,
  tenant: TenantDetails,
  { keptForArrears, keptForDamage, paidOn }: Settling,
) {
  const kept = keptForArrears + keptForDamage;
  if (kept > 0) {
    const lastMonth = { tenantId: tenant.id, periodMonth: finalMonth(tenant) ?? monthOf(paidOn) };
    const before = findMonth(tx, lastMonth);
    const amountDue = (before?.amountDue ?? 0) + keptForDamage;
    if (keptForDamage > 0)
      setAmountDue(tx, { ...lastMonth, amountDue, note: t('tenancy.damageNote') });
    recordPayment(tx, {
      ...lastMonth,
      amountDue,
      amount: kept,
      paidOn,
      method: 'other',
      note: t('tenancy.depositNote'),
    });
  }
  tx.update(tenants)
    .set({ depositSettledOn: paidOn, depositRefunded: amountsToSettle(tenant).depositHeld - kept })
    .where(eq(tenants.id, tenant.id))
    .run();
}
