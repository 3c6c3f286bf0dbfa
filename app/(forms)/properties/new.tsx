import { PropertyForm } from '@/components/properties/property-form';

export default function NewPropertyScreen() {
  return <PropertyForm />;
}
