import { useLocalSearchParams } from 'expo-router';

import { InspectionForm } from '@/components/inspections/inspection-form';
import { ProForm } from '@/components/paywall/locks';
import { NeedsProperty } from '@/components/properties/needs-property';

export default function NewInspectionScreen() {
  const { propertyId } = useLocalSearchParams<{ propertyId?: string }>();
  return (
    <ProForm>
      <NeedsProperty>
        <InspectionForm propertyId={propertyId} />
      </NeedsProperty>
    </ProForm>
  );
}
