import { TenantPanes } from '@/components/tenants/tenant-panes';

export default function TenantScreen() {
  return <TenantPanes route="detail" />;
}
