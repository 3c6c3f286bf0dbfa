import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { NeedsProperty } from '@/components/properties/needs-property';
import { NewTenantForm } from '@/components/tenants/new-tenant-form';
import { useAddTenant } from '@/lib/hooks/use-tenants';

export default function NewTenantScreen() {
  const { t } = useTranslation();
  const { propertyId } = useLocalSearchParams<{ propertyId?: string }>();
  const addTenant = useAddTenant();
  return (
    <NeedsProperty title={t('tenants.add')}>
      <NewTenantForm prefill={{ propertyId }} save={addTenant.runAsync} />
    </NeedsProperty>
  );
}
