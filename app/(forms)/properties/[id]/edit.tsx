import { useLocalSearchParams } from 'expo-router';

import { PropertyForm } from '@/components/properties/property-form';
import { NotFound } from '@/components/ui/not-found';
import { usePropertyDetails } from '@/lib/hooks/use-properties';

export default function EditPropertyScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const property = usePropertyDetails(id);
  return property ? <PropertyForm property={property} /> : <NotFound />;
}
