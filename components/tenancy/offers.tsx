import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { TenantProps } from '@/components/tenants/tenant-route';
import { Notice } from '@/components/ui/notice';
import { useFormats } from '@/lib/hooks/use-formats';
import { useRentOfMonth } from '@/lib/hooks/use-payments';
import { useMissingMonths } from '@/lib/hooks/use-tenancy';
import { daysBetween, monthOf } from '@/lib/rules/calendar';
import { proratedRent } from '@/lib/rules/proration';
import { amountOwed } from '@/lib/rules/rent-status';
import { amountsToSettle } from '@/lib/rules/settling-up';
import { useToday } from '@/lib/stores/today';

import { ProrationNotice } from './proration-notice';

/** After this, "Add earlier months" is only in the tenant's action sheet. */
const EARLIER_MONTHS_OFFER_DAYS = 30;

/** What the start or end of a tenancy leaves for the landlord to decide. */
export function TenancyOffers({ tenant }: TenantProps) {
  return (
    <>
      {tenant.status === 'former' ? (
        <SettleUpOffer tenant={tenant} />
      ) : (
        <ProrationOffer tenant={tenant} />
      )}
      {!tenant.deletedOn && <EarlierMonthsOffer tenant={tenant} />}
    </>
  );
}

function ProrationOffer({ tenant }: TenantProps) {
  const { t } = useTranslation();
  const month = monthOf(tenant.leaseStart);
  const proration = proratedRent(tenant, month);
  const rent = useRentOfMonth(tenant, month);
  const isUndecided =
    rent.isInBooks && rent.amountDue === tenant.monthlyRent && amountOwed(rent) > 0;
  if (!proration || !isUndecided) return null;

  return (
    <ProrationNotice
      proration={proration}
      month={month}
      action={{
        label: t('tenancy.prorate'),
        onPress: () => router.push(`/tenants/${tenant.id}/first-month`),
      }}
    />
  );
}

function EarlierMonthsOffer({ tenant }: TenantProps) {
  const { t } = useTranslation();
  const { months, hasAddedSome } = useMissingMonths(tenant);
  const isRecent = daysBetween(tenant.enteredOn, useToday()) <= EARLIER_MONTHS_OFFER_DAYS;
  if (months.length === 0 || hasAddedSome || !isRecent) return null;

  return (
    <Notice
      icon="time"
      message={t('tenancy.earlierMonthsOffer')}
      actions={[
        {
          label: t('tenancy.addEarlierMonths'),
          onPress: () => router.push(`/tenants/${tenant.id}/earlier-months`),
        },
      ]}
    />
  );
}

function SettleUpOffer({ tenant }: TenantProps) {
  const { t } = useTranslation();
  const { money } = useFormats();
  const { isOpen, credit, depositHeld } = amountsToSettle(tenant);
  if (!isOpen) return null;

  return (
    <Notice
      tone="warning"
      icon="wallet"
      message={t('tenancy.settleUpOffer', {
        name: tenant.fullName,
        amount: money.format(credit + depositHeld),
      })}
      actions={[
        {
          label: t('tenancy.settleUp'),
          onPress: () => router.push(`/tenants/${tenant.id}/settle-up`),
        },
      ]}
    />
  );
}
