import { and, eq, gt } from 'drizzle-orm';

import { t } from '@/lib/i18n';
import { type Day, monthOf } from '@/lib/rules/calendar';
import type { MinorUnits } from '@/lib/rules/money';
import { withoutRemark } from '@/lib/rules/month-notes';
import { amountsToSettle } from '@/lib/rules/settling-up';
import { lastMonthOf, type Tenancy } from '@/lib/rules/tenancy';

import { type Database, mustExist } from './database';
import { recordPayment, setAmountDue } from './payment-writes';
import { findMonth } from './payments';
import { type Instalment, instalments, payments, tenants } from './schema';
import { settleTenant } from './settlement';
import { requireTenant, UNSETTLED_DEPOSIT } from './tenant-writes';
import { getTenant, type TenantDetails } from './tenants';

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
  const lastMonth = monthOfDamage(tenant, paidOn);
  const amountDue = (findMonth(tx, lastMonth)?.amountDue ?? 0) + keptForDamage;
  if (keptForDamage > 0)
    setAmountDue(tx, { ...lastMonth, amountDue, note: t('tenancy.damageNote') });
  const instalment = {
    amount: kept,
    paidOn,
    method: 'other',
    note: t('tenancy.depositNote'),
  } as const;

  tx.update(tenants)
    .set({
      depositSettledOn: paidOn,
      depositRefunded: amountsToSettle(tenant).depositHeld - kept,
      depositDamage: keptForDamage,
      depositInstalmentId:
        kept > 0 ? recordPayment(tx, { ...lastMonth, amountDue, ...instalment }) : null,
    })
    .where(eq(tenants.id, tenant.id))
    .run();
}

/** The deposit is held again, and what was kept from it and charged for damage is taken back. */
export function undoDepositSettlement(db: Database, id: string, today: Day) {
  db.transaction((tx) => {
    const { depositInstalmentId, depositDamage, ...tenant } = requireTenant(tx, id);
    const lastMonth = findMonth(tx, monthOfDamage(tenant, today));
    if (depositInstalmentId)
      tx.delete(instalments).where(eq(instalments.id, depositInstalmentId)).run();
    if (depositDamage && lastMonth) {
      tx.update(payments)
        .set({
          amountDue: Math.max(lastMonth.amountDue - depositDamage, 0),
          note: withoutRemark(lastMonth.note, t('tenancy.damageNote')),
        })
        .where(eq(payments.id, lastMonth.id))
        .run();
    }
    tx.update(tenants).set(UNSETTLED_DEPOSIT).where(eq(tenants.id, id)).run();
    settleTenant(tx, id);
  });
}

const monthOfDamage = (tenant: Tenancy & { id: string }, day: Day) => ({
  tenantId: tenant.id,
  periodMonth: lastMonthOf(tenant) ?? monthOf(day),
});
