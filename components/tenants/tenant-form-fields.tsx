import type { PropsWithChildren } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TitledCard } from '@/components/ui/card';
import { ChipsField } from '@/components/ui/form/choice-fields';
import { DateField } from '@/components/ui/form/date-field';
import { TextField } from '@/components/ui/form/text-field';
import { TENANT_STATUSES } from '@/lib/rules/tenancy';
import type { TenantFields } from '@/lib/validations/tenant';

/** What adding and editing a tenant share. Children go at the top of the lease card. */
export function TenantFormFields({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  return (
    <>
      <TitledCard title={t('tenants.contact')} icon="person-outline">
        <TextField name="fullName" label={t('tenants.name')} kind="name" required />
        <TextField name="phone" label={t('tenants.phone')} kind="phone" />
        <TextField name="email" label={t('tenants.email')} kind="email" />
      </TitledCard>
      <TitledCard title={t('tenants.lease')} icon="key-outline">
        {children}
        <TextField name="monthlyRent" label={t('tenants.monthlyRent')} kind="amount" required />
        <TextField name="deposit" label={t('tenants.deposit')} kind="amount" />
        <LeaseTermFields />
      </TitledCard>
    </>
  );
}

function LeaseTermFields() {
  const { t } = useTranslation();
  const {
    setValue,
    formState: { defaultValues: saved },
  } = useFormContext<TenantFields>();
  const isStaying = useWatch<TenantFields>({ name: 'status' }) === 'active';

  // A lease end long past is no last day: taken as one, it would cancel all the rent since.
  function askForLastDay(status: string, previous: string) {
    if (status !== 'active' && previous !== 'active') return;
    const isAsSaved = (status === 'active') === (saved?.status === 'active');
    setValue('leaseEnd', isAsSaved ? (saved?.leaseEnd ?? '') : '', {
      shouldValidate: true,
      shouldDirty: true,
    });
  }

  return (
    <>
      <ChipsField
        name="status"
        label={t('tenants.status')}
        options={TENANT_STATUSES.map((value) => ({ value, label: t(`tenants.statuses.${value}`) }))}
        onChosen={askForLastDay}
      />
      <DateField
        name="leaseStart"
        label={t('tenants.leaseStart')}
        revalidates="leaseEnd"
        required
      />
      <DateField
        name="leaseEnd"
        label={t(isStaying ? 'tenants.leaseEnd' : 'tenants.lastDay')}
        hint={t(isStaying ? 'tenants.leaseEndHint' : 'tenants.lastDayHint')}
        required={!isStaying}
      />
    </>
  );
}
