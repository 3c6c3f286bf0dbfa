import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { usePropertyChoice } from '@/components/properties/property-choice';
import { SharedRentHint } from '@/components/tenancy/shared-rent-hint';
import { FormScreen } from '@/components/ui/form/form-screen';
import type { TenantInput } from '@/lib/db/tenant-writes';
import { useFormats } from '@/lib/hooks/use-formats';
import { usePropertyNames } from '@/lib/hooks/use-properties';
import { useZodForm } from '@/lib/hooks/use-zod-form';
import { useToday } from '@/lib/stores/today';
import { tenantSchema, toTenantFields } from '@/lib/validations/tenant';

import { TenantFormFields } from './tenant-form-fields';

type Props = { prefill: Partial<TenantInput>; save: (tenant: TenantInput) => Promise<string> };

export function NewTenantForm({ prefill, save }: Props) {
  const { t } = useTranslation();
  const { money } = useFormats();
  const today = useToday();
  const properties = usePropertyNames();
  const { initial } = usePropertyChoice(prefill.propertyId);
  const form = useZodForm(
    tenantSchema(money),
    toTenantFields(
      { ...prefill, propertyId: initial?.id, monthlyRent: initial?.monthlyRent, leaseStart: today },
      money,
    ),
  );

  function takeRentOf(propertyId: string) {
    if (form.getFieldState('monthlyRent').isDirty) return;
    const property = properties.find(({ id }) => id === propertyId);
    form.resetField('monthlyRent', { defaultValue: money.toField(property?.monthlyRent) });
  }

  return (
    <FormScreen
      title={t('tenants.add')}
      form={form}
      save={save}
      onSaved={(id) => router.replace(`/tenants/${id}`)}
    >
      <TenantFormFields onPropertyChosen={takeRentOf} belowRent={<SharedRentHint />} />
    </FormScreen>
  );
}
