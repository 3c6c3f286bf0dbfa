import { useTranslation } from 'react-i18next';

import type { TenantProps } from '@/components/tenants/tenant-route';
import { TitledCard } from '@/components/ui/card';
import { FormScreen } from '@/components/ui/form/form-screen';
import { TextField } from '@/components/ui/form/text-field';
import { useFormats } from '@/lib/hooks/use-formats';
import { useSetAmountDue } from '@/lib/hooks/use-payments';
import { useZodForm } from '@/lib/hooks/use-zod-form';
import { monthOf } from '@/lib/rules/calendar';
import { proratedRent } from '@/lib/rules/proration';
import { firstMonthSchema } from '@/lib/validations/tenancy';

import { ProrationNotice } from './proration-notice';

export function FirstMonthForm({ tenant }: TenantProps) {
  const { t } = useTranslation();
  const { money, dates } = useFormats();
  const setAmountDue = useSetAmountDue();
  const periodMonth = monthOf(tenant.leaseStart);
  const proration = proratedRent(tenant, periodMonth);
  const form = useZodForm(firstMonthSchema(money), {
    amountDue: money.toField(proration?.amount ?? tenant.monthlyRent),
  });

  return (
    <FormScreen
      title={t('tenancy.prorate')}
      subtitle={tenant.fullName}
      form={form}
      save={({ amountDue }) =>
        setAmountDue.runAsync({ tenantId: tenant.id, periodMonth, amountDue })
      }
    >
      {proration && <ProrationNotice proration={proration} month={periodMonth} />}
      <TitledCard title={dates.month(periodMonth)} icon="calendar-outline">
        <TextField name="amountDue" label={t('rent.amountDue')} kind="amount" required />
      </TitledCard>
    </FormScreen>
  );
}
