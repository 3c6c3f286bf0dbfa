import { useLocalSearchParams } from 'expo-router';

import { InspectionForm } from '@/components/inspections/inspection-form';
import { ProForm } from '@/components/paywall/locks';
import { NotFound } from '@/components/ui/not-found';
import { useInspectionDetails } from '@/lib/hooks/use-inspections';

export default function EditInspectionScreen() {
  const inspection = useInspectionDetails(useLocalSearchParams<{ id: string }>().id);
  return (
    <ProForm>{inspection ? <InspectionForm inspection={inspection} /> : <NotFound />}</ProForm>
  );
}
