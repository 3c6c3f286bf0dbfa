import { useLocalSearchParams } from 'expo-router';

import { MaintenanceForm } from '@/components/maintenance/maintenance-form';
import { ProForm } from '@/components/paywall/locks';
import { NeedsProperty } from '@/components/properties/needs-property';

export default function NewMaintenanceScreen() {
  const { propertyId } = useLocalSearchParams<{ propertyId?: string }>();
  return (
    <ProForm>
      <NeedsProperty>
        <MaintenanceForm propertyId={propertyId} />
      </NeedsProperty>
    </ProForm>
  );
}
