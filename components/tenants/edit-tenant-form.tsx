import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChipsField } from '@/components/ui/form/choice-fields';
import { FormScreen } from '@/components/ui/form/form-screen';
import { useFormats } from '@/lib/hooks/use-formats';
import { useEndingWarnings } from '@/lib/hooks/use-tenancy';
import { useUpdateTenant } from '@/lib/hooks/use-tenants';
import { useZodForm } from '@/lib/hooks/use-zod-form';
import { lastDayOf, RENT_STARTS } from '@/lib/rules/tenancy';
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

  return (
    <FormScreen
      title={t('tenants.edit')}
      subtitle={tenant.propertyName}
      form={form}
      warningOf={(values) => {
        const day = lastDayOf(values);
        return day === lastDayOf(tenant)
          ? null
          : day && warnings.ofLastDay({ tenantId: tenant.id, lastDay: day });
      }}
      save={({ propertyId, ...changes }) => updateTenant.runAsync({ ...changes, id: tenant.id })}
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
