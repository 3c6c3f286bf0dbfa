import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/row';
import type { PaymentSummary } from '@/lib/db/payments';
import { useFormats } from '@/lib/hooks/use-formats';
import { amountOwed } from '@/lib/rules/rent-status';
import { joinFacts } from '@/lib/rules/text';

import { RentStatusBadge, RentStatusTile } from './rent-status-badge';

type Props = { payment: PaymentSummary; title: string; caption?: string };

/** One tenant's month. Its figure is what is still owed or, once paid, what was paid. */
export function PaymentLine({ payment, title, caption }: Props) {
  const { t } = useTranslation();
  const { money, dates } = useFormats();
  const { id, status, tenantStatus, amountDue, amountPaid, dueOn } = payment;
  const isPaid = status === 'paid';
  return (
    <Row
      leading={<RentStatusTile status={status} />}
      title={title}
      captions={[
        caption && joinFacts(caption, tenantStatus === 'former' && t('tenants.statuses.former')),
        !isPaid && t('rent.dueOn', { date: dates.day(dueOn) }),
        amountDue === 0 && t('rent.nothingDue'),
        amountDue > 0 &&
          amountPaid > 0 &&
          amountPaid !== amountDue &&
          t('rent.paidOf', { paid: money.format(amountPaid), due: money.format(amountDue) }),
        payment.note,
      ]}
      value={money.format(isPaid ? amountPaid : amountOwed(payment))}
      trailing={<RentStatusBadge status={status} />}
      onPress={() => router.push(`/payments/${id}`)}
    />
  );
}
