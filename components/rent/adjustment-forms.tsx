import { useTranslation } from 'react-i18next';

import { TitledCard } from '@/components/ui/card';
import { Fact } from '@/components/ui/fact';
import { FormScreen } from '@/components/ui/form/form-screen';
import { TextField } from '@/components/ui/form/text-field';
import { useFormats } from '@/lib/hooks/use-formats';
import { useSetAmountDue } from '@/lib/hooks/use-payments';
import { useZodForm } from '@/lib/hooks/use-zod-form';
import { lateFeeSchema, waiverSchema } from '@/lib/validations/tenancy';

import type { PaymentProps } from './payment-route';

export function WaiverForm({
  payment: { tenantId, tenantName, periodMonth, amountDue },
}: PaymentProps) {
  const { t } = useTranslation();
  const { money, dates } = useFormats();
  const setAmountDue = useSetAmountDue();
  const form = useZodForm(waiverSchema, { note: t('rent.waived') });
  return (
    <FormScreen
      title={t('rent.waive')}
      subtitle={tenantName}
      form={form}
      save={({ note }) => setAmountDue.runAsync({ tenantId, periodMonth, amountDue: 0, note })}
    >
      <TitledCard title={dates.month(periodMonth)} icon="calendar-outline">
        <Fact label={t('rent.amountWaived')} value={money.format(amountDue)} />
        <TextField name="note" label={t('common.note')} hint={t('rent.waiveHint')} />
      </TitledCard>
    </FormScreen>
  );
}

export function LateFeeForm({
  payment: { tenantId, tenantName, periodMonth, amountDue },
}: PaymentProps) {
  const { t } = useTranslation();
  const { money, dates } = useFormats();
  const setAmountDue = useSetAmountDue();
  const form = useZodForm(lateFeeSchema(money), { fee: '', note: t('rent.lateFee') });
  return (
    <FormScreen
      title={t('rent.addLateFee')}
      subtitle={tenantName}
      form={form}
      save={({ fee, note }) =>
        setAmountDue.runAsync({ tenantId, periodMonth, amountDue: amountDue + fee, note })
      }
    >
      <TitledCard title={dates.month(periodMonth)} icon="calendar-outline">
        <TextField
          name="fee"
          label={t('rent.lateFee')}
          hint={t('rent.lateFeeHint', { amount: money.format(amountDue) })}
          kind="amount"
          required
          autoFocus
        />
        <TextField name="note" label={t('common.note')} />
      </TitledCard>
    </FormScreen>
  );
}
