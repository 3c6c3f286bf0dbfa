import { FirstMonthForm } from '@/components/tenancy/first-month-form';
import { TenantRoute } from '@/components/tenants/tenant-route';

export default function FirstMonthScreen() {
  return <TenantRoute Form={FirstMonthForm} />;
}
