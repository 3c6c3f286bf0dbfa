import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/ui/section';
import { useFormats } from '@/lib/hooks/use-formats';
import { usePaymentHistory } from '@/lib/hooks/use-payments';
import { useRowLimit } from '@/lib/hooks/use-row-limit';

import { PaymentLine } from './payment-line';

export function PropertyPayments({ propertyId }: { propertyId: string }) {
  const { t } = useTranslation();
  const { dates } = useFormats();
  const rowLimit = useRowLimit(3);
  const { count, rows } = usePaymentHistory({ propertyId, limit: rowLimit.limit });
  return (
    <Section
      title={t('rent.payments')}
      count={count}
      emptyText={t('rent.noPayments')}
      add={{
        label: t('rent.record'),
        onPress: () => router.push({ pathname: '/payments/new', params: { propertyId } }),
      }}
      rowLimit={rowLimit}
    >
      {rows.map((payment) => (
        <PaymentLine
          key={payment.id}
          payment={payment}
          title={dates.month(payment.periodMonth)}
          caption={payment.tenantName}
        />
      ))}
    </Section>
  );
}
