import { useLocalSearchParams } from 'expo-router';

import { EditTenantForm } from '@/components/tenants/edit-tenant-form';
import { NotFound } from '@/components/ui/not-found';
import { useTenantDetails } from '@/lib/hooks/use-tenants';

export default function EditTenantScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const tenant = useTenantDetails(id);
  return tenant && !tenant.deletedOn ? <EditTenantForm tenant={tenant} /> : <NotFound />;
}
