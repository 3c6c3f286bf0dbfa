import { router } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChipsField } from '@/components/ui/form/choice-fields';
import { FormScreen } from '@/components/ui/form/form-screen';
import { goBack } from '@/components/ui/navigation';
import { useFormats } from '@/lib/hooks/use-formats';
import { useEndingWarnings } from '@/lib/hooks/use-tenancy';
import { useUpdateTenant } from '@/lib/hooks/use-tenants';
import { useZodForm } from '@/lib/hooks/use-zod-form';
import { monthOf } from '@/lib/rules/calendar';
import { proratedRent } from '@/lib/rules/proration';
import { lastDayOf, RENT_STARTS, type Tenancy } from '@/lib/rules/tenancy';
import { rent } from '@/lib/validations/fields';
import { editedTenantSchema, toTenantFields } from '@/lib/validations/tenant';

import { TenantFormFields } from './tenant-form-fields';
import type { TenantProps } from './tenant-route';

export function EditTenantForm({ tenant }: TenantProps) {
  const { t } = useTranslation();
  const { money } = useFormats();
  const updateTenant = useUpdateTenant();
  const warnings = useEndingWarnings();
  const form = useZodForm(editedTenantSchema(money), {
    ...toTenantFields(tenant, money),
    rentStarts: 'nextMonth',
  });

  const newLastDay = (edited: Tenancy) =>
    lastDayOf(edited) === lastDayOf(tenant) ? null : lastDayOf(edited);

  function warningOf(edited: Tenancy & { propertyId: string }) {
    const lastDay = newLastDay(edited);
    const ofLastDay = lastDay ? warnings.ofLastDay({ tenantId: tenant.id, lastDay }) : '';
    return edited.propertyId === tenant.propertyId
      ? ofLastDay
      : `${t('tenancy.movesHistory')} ${ofLastDay}`.trim();
  }

  function offerProrationOrLeave(edited: Tenancy & { monthlyRent: number }) {
    const lastDay = newLastDay(edited);
    if (lastDay && proratedRent(edited, monthOf(lastDay)))
      router.replace(`/tenants/${tenant.id}/move-out`);
    else goBack();
  }

  return (
    <FormScreen
      title={t('tenants.edit')}
      form={form}
      warningOf={warningOf}
      save={(changes) => updateTenant.runAsync({ ...changes, id: tenant.id })}
      onSaved={(_, edited) => offerProrationOrLeave(edited)}
    >
      <TenantFormFields belowRent={<RentStartField tenant={tenant} />} />
    </FormScreen>
  );
}

function RentStartField({ tenant }: TenantProps) {
  const { t } = useTranslation();
  const { money } = useFormats();
  const newRent = rent(money).safeParse(useWatch({ name: 'monthlyRent' })).data;
  if (newRent === tenant.monthlyRent) return null;
  return (
    <ChipsField
      name="rentStarts"
      label={t('tenancy.rentStarts')}
      hint={t('tenancy.rentStartsHint')}
      options={RENT_STARTS.map((value) => ({
        value,
        label: t(`tenancy.rentStartChoices.${value}`),
      }))}
      required
    />
  );
}
