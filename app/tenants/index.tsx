import { TenantPanes } from '@/components/tenants/tenant-panes';

export default function TenantsScreen() {
  return <TenantPanes route="list" />;
}
