import { MoveOutForm } from '@/components/tenancy/move-out-form';
import { TenantRoute } from '@/components/tenants/tenant-route';

export default function MoveOutScreen() {
  return <TenantRoute Form={MoveOutForm} />;
}
