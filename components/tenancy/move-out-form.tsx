import { router } from 'expo-router';
import { useEffect } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { TenantProps } from '@/components/tenants/tenant-route';
import { TitledCard } from '@/components/ui/card';
import { Fact } from '@/components/ui/fact';
import { DateField } from '@/components/ui/form/date-field';
import { FormScreen } from '@/components/ui/form/form-screen';
import { TextField } from '@/components/ui/form/text-field';
import { goBack } from '@/components/ui/navigation';
import type { TenantDetails } from '@/lib/db/tenants';
import { useFormats } from '@/lib/hooks/use-formats';
import { useRentOfMonth } from '@/lib/hooks/use-payments';
import { useEndingWarnings, useMoveOut } from '@/lib/hooks/use-tenancy';
import { useZodForm } from '@/lib/hooks/use-zod-form';
import { type Day, later, monthOf } from '@/lib/rules/calendar';
import { proratedRent } from '@/lib/rules/proration';
import { amountsToSettle } from '@/lib/rules/settling-up';
import { lastDayOf } from '@/lib/rules/tenancy';
import { useToday } from '@/lib/stores/today';
import { day } from '@/lib/validations/fields';
import { moveOutSchema } from '@/lib/validations/tenancy';

import { ProrationNotice } from './proration-notice';

export function MoveOutForm({ tenant }: TenantProps) {
  const { t } = useTranslation();
  const { money, dates } = useFormats();
  const today = useToday();
  const moveOut = useMoveOut();
  const warnings = useEndingWarnings();
  const form = useZodForm(moveOutSchema(money, tenant.leaseStart), {
    lastDay: lastDayOf(tenant) ?? later(today, tenant.leaseStart),
    lastMonthDue: money.toField(tenant.monthlyRent),
  });
  const chosenDay = day.safeParse(useWatch({ control: form.control, name: 'lastDay' })).data;

  return (
    <FormScreen
      title={t('tenancy.moveOut')}
      subtitle={tenant.fullName}
      form={form}
      save={(values) => moveOut.runAsync({ ...values, id: tenant.id })}
      warningOf={(values) => warnings.ofLastDay({ ...values, tenantId: tenant.id })}
      onSaved={goOnToSettle}
    >
      <TitledCard title={t('tenants.lease')} icon="key-outline">
        <Fact label={t('tenants.leaseEnd')} value={tenant.leaseEnd && dates.day(tenant.leaseEnd)} />
        <DateField
          name="lastDay"
          label={t('tenants.lastDay')}
          hint={t('tenants.lastDayHint')}
          required
        />
        {chosenDay !== undefined && (
          <LastMonthField key={monthOf(chosenDay)} tenant={tenant} leaseEnd={chosenDay} />
        )}
      </TitledCard>
    </FormScreen>
  );
}

function goOnToSettle(tenant: TenantDetails) {
  if (tenant.status === 'former' && amountsToSettle(tenant).isOpen)
    router.replace(`/tenants/${tenant.id}/settle-up`);
  else goBack();
}

/** Starts as what the month already has due: the prorated rent is offered and never imposed. */
function LastMonthField({ tenant, leaseEnd }: TenantProps & { leaseEnd: Day }) {
  const { t } = useTranslation();
  const { money, dates } = useFormats();
  const { setValue } = useFormContext();
  const month = monthOf(leaseEnd);
  const rent = useRentOfMonth(tenant, month);
  const dueNow = money.toField(rent.amountDue);
  const proration = proratedRent(
    { ...tenant, monthlyRent: rent.monthlyRent, status: 'former', leaseEnd },
    month,
  );

  useEffect(() => setValue('lastMonthDue', dueNow, { shouldValidate: true }), [dueNow, setValue]);

  if (!rent.isInBooks) return null;
  return (
    <>
      <TextField
        name="lastMonthDue"
        label={t('rent.forMonth', { month: dates.monthName(month) })}
        kind="amount"
        required
      />
      {proration && (
        <ProrationNotice
          proration={proration}
          month={month}
          action={{
            label: t(rent.fees > 0 ? 'tenancy.useProratedWithFee' : 'tenancy.useProrated', {
              amount: money.format(proration.amount + rent.fees),
            }),
            onPress: () =>
              setValue('lastMonthDue', money.toField(proration.amount + rent.fees), {
                shouldValidate: true,
                shouldDirty: true,
              }),
          }}
        />
      )}
    </>
  );
}
