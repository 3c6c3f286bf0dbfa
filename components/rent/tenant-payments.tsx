import { useTranslation } from 'react-i18next';

import { Section } from '@/components/ui/section';
import { useFormats } from '@/lib/hooks/use-formats';
import { usePaymentHistory } from '@/lib/hooks/use-payments';
import { useRowLimit } from '@/lib/hooks/use-row-limit';

import { PaymentLine } from './payment-line';

export function TenantPayments({ tenantId }: { tenantId: string }) {
  const { t } = useTranslation();
  const { dates } = useFormats();
  const rowLimit = useRowLimit(4);
  const { count, rows } = usePaymentHistory({ tenantId, limit: rowLimit.limit });
  return (
    <Section
      title={t('rent.history')}
      count={count}
      emptyText={t('rent.noPayments')}
      rowLimit={rowLimit}
    >
      {rows.map((payment) => (
        <PaymentLine key={payment.id} payment={payment} title={dates.month(payment.periodMonth)} />
      ))}
    </Section>
  );
}
