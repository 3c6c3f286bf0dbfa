import { useLocalSearchParams } from 'expo-router';

import { NeedsProperty } from '@/components/properties/needs-property';
import { NewTenantForm } from '@/components/tenants/new-tenant-form';
import { useAddTenant } from '@/lib/hooks/use-tenants';

export default function NewTenantScreen() {
  const { propertyId } = useLocalSearchParams<{ propertyId?: string }>();
  const addTenant = useAddTenant();
  return (
    <NeedsProperty>
      <NewTenantForm prefill={{ propertyId }} save={addTenant.runAsync} />
    </NeedsProperty>
  );
}
