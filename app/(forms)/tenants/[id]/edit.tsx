import { EditTenantForm } from '@/components/tenants/edit-tenant-form';
import { TenantRoute } from '@/components/tenants/tenant-route';

export default function EditTenantScreen() {
  return <TenantRoute Form={EditTenantForm} />;
}
