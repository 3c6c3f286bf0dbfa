import { RenewalForm } from '@/components/tenancy/renewal-form';
import { TenantRoute } from '@/components/tenants/tenant-route';

export default function RenewLeaseScreen() {
  return <TenantRoute Form={RenewalForm} />;
}
