import { SettleUpForm } from '@/components/tenancy/settle-up-form';
import { TenantRoute } from '@/components/tenants/tenant-route';

export default function SettleUpScreen() {
  return <TenantRoute Form={SettleUpForm} evenIfDeleted />;
}
