import { useTranslation } from 'react-i18next';

import type { TenantProps } from '@/components/tenants/tenant-route';
import { TitledCard } from '@/components/ui/card';
import { DateField } from '@/components/ui/form/date-field';
import { FormScreen } from '@/components/ui/form/form-screen';
import { useUpdateTenant } from '@/lib/hooks/use-tenants';
import { useZodForm } from '@/lib/hooks/use-zod-form';
import { later } from '@/lib/rules/calendar';
import { renewedLeaseEnd } from '@/lib/rules/tenancy';
import { useToday } from '@/lib/stores/today';
import { renewalSchema } from '@/lib/validations/tenancy';

export function RenewalForm({ tenant }: TenantProps) {
  const { t } = useTranslation();
  const earliest = later(useToday(), tenant.leaseStart);
  const updateTenant = useUpdateTenant();
  const form = useZodForm(renewalSchema(earliest), {
    leaseEnd: renewedLeaseEnd(tenant.leaseEnd ?? earliest, earliest),
  });
  return (
    <FormScreen
      title={t('tenancy.renewLease')}
      subtitle={tenant.fullName}
      form={form}
      save={({ leaseEnd }) => updateTenant.runAsync({ id: tenant.id, status: 'active', leaseEnd })}
    >
      <TitledCard title={t('tenants.lease')} icon="key-outline">
        <DateField
          name="leaseEnd"
          label={t('tenants.leaseEnd')}
          hint={t('tenancy.renewHint')}
          required
        />
      </TitledCard>
    </FormScreen>
  );
}
