import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import { useFormats } from '@/lib/hooks/use-formats';
import { sumOf } from '@/lib/rules/money';
import { amountOwed } from '@/lib/rules/rent-status';

import type { PaymentProps } from './payment-route';

/** Says how a month stands, which its own instalments alone do not show. */
export function SettlementNotice({ payment }: PaymentProps) {
  const { t } = useTranslation();
  const { money } = useFormats();
  const owed = amountOwed(payment);
  const fromOtherMonths = payment.amountPaid - sumOf(payment.instalments, ({ amount }) => amount);
  // Replaced, not pushed: coming back, this form would not list the new instalment.
  const recordPayment = () =>
    router.replace({
      pathname: '/payments/new',
      params: { tenantId: payment.tenantId, month: payment.periodMonth },
    });

  return (
    <>
      {owed > 0 && (
        <Notice
          tone="warning"
          message={t('rent.stillOwed', { amount: money.format(owed) })}
          actions={[{ label: t('rent.record'), onPress: recordPayment }]}
        />
      )}
      {fromOtherMonths > 0 && (
        <Notice
          message={t('rent.coveredFromOtherMonths', { amount: money.format(fromOtherMonths) })}
        />
      )}
      {fromOtherMonths < 0 && (
        <Notice message={t('rent.coversOtherMonths', { amount: money.format(-fromOtherMonths) })} />
      )}
    </>
  );
}
