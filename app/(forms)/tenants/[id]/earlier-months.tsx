import { EarlierMonthsForm } from '@/components/tenancy/earlier-months-form';
import { TenantRoute } from '@/components/tenants/tenant-route';

export default function EarlierMonthsScreen() {
  return <TenantRoute Form={EarlierMonthsForm} />;
}
