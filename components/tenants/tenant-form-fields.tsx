import type { ReactNode } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ProField } from '@/components/paywall/locks';
import { usePropertyChoice } from '@/components/properties/property-choice';
import { TitledCard } from '@/components/ui/card';
import { ChipsField, SelectField } from '@/components/ui/form/choice-fields';
import { DateField } from '@/components/ui/form/date-field';
import { TextField } from '@/components/ui/form/text-field';
import { TENANT_STATUSES } from '@/lib/rules/tenancy';
import type { TenantFields } from '@/lib/validations/tenant';

import { ContactFields } from './contact-fields';

/** What adding and editing a tenant share. */
export function TenantFormFields({
  onPropertyChosen,
  belowRent,
}: {
  onPropertyChosen?: (propertyId: string) => void;
  belowRent: ReactNode;
}) {
  const { t } = useTranslation();
  const { options } = usePropertyChoice();
  return (
    <>
      <TitledCard title={t('tenants.contact')} icon="person-outline">
        <ContactFields />
      </TitledCard>
      <TitledCard title={t('tenants.lease')} icon="key-outline">
        <SelectField
          name="propertyId"
          label={t('properties.property')}
          options={options}
          onChosen={onPropertyChosen}
          required
        />
        <TextField name="monthlyRent" label={t('tenants.monthlyRent')} kind="amount" required />
        {belowRent}
        <TextField name="deposit" label={t('tenants.deposit')} kind="amount" />
        <LeaseTermFields />
        <LeaseReminderField />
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

function LeaseReminderField() {
  const { t } = useTranslation();
  const [leaseEnd, status] = useWatch<TenantFields>({ name: ['leaseEnd', 'status'] });
  // A mistake in it stays in view, or Save would be disabled with no reason shown.
  const hasMistake = 'leaseReminderDays' in useFormState({ name: 'leaseReminderDays' }).errors;
  if ((!leaseEnd || status === 'former') && !hasMistake) return null;
  return (
    <ProField label={t('tenants.leaseReminder')}>
      <TextField
        name="leaseReminderDays"
        label={t('tenants.leaseReminder')}
        hint={t('tenants.leaseReminderHint')}
        kind="number"
        required
      />
    </ProField>
  );
}
