import { useTranslation } from 'react-i18next';

import { FormScreen } from '@/components/ui/form/form-screen';
import type { TenantDetails } from '@/lib/db/tenants';
import { useFormats } from '@/lib/hooks/use-formats';
import { useEditTenant } from '@/lib/hooks/use-tenants';
import { useZodForm } from '@/lib/hooks/use-zod-form';
import { tenantSchema, toTenantFields } from '@/lib/validations/tenant';

import { TenantFormFields } from './tenant-form-fields';

export function EditTenantForm({ tenant }: { tenant: TenantDetails }) {
  const { t } = useTranslation();
  const { money } = useFormats();
  const editTenant = useEditTenant();
  const form = useZodForm(tenantSchema(money), toTenantFields(tenant, money));

  return (
    <FormScreen
      title={t('tenants.edit')}
      subtitle={tenant.propertyName}
      form={form}
      save={({ propertyId, ...changes }) => editTenant.runAsync({ ...changes, id: tenant.id })}
    >
      <TenantFormFields />
    </FormScreen>
  );
}
