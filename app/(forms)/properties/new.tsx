import { FormGate } from '@/components/paywall/locks';
import { PropertyForm } from '@/components/properties/property-form';
import { useCanAddProperty } from '@/lib/hooks/use-properties';

export default function NewPropertyScreen() {
  return (
    <FormGate isAllowed={useCanAddProperty()}>
      <PropertyForm />
    </FormGate>
  );
}
