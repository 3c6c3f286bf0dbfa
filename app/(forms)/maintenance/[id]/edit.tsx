import { useLocalSearchParams } from 'expo-router';

import { MaintenanceForm } from '@/components/maintenance/maintenance-form';
import { ProForm } from '@/components/paywall/locks';
import { NotFound } from '@/components/ui/not-found';
import { useMaintenanceDetails } from '@/lib/hooks/use-maintenance';

export default function EditMaintenanceScreen() {
  const request = useMaintenanceDetails(useLocalSearchParams<{ id: string }>().id);
  return <ProForm>{request ? <MaintenanceForm request={request} /> : <NotFound />}</ProForm>;
}
