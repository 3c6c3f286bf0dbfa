import { useLocalSearchParams } from 'expo-router';

import { ProForm } from '@/components/paywall/locks';
import { NeedsProperty } from '@/components/properties/needs-property';
import { ApplicantForm } from '@/components/screening/applicant-form';

export default function NewApplicantScreen() {
  const { propertyId } = useLocalSearchParams<{ propertyId?: string }>();
  return (
    <ProForm>
      <NeedsProperty>
        <ApplicantForm propertyId={propertyId} />
      </NeedsProperty>
    </ProForm>
  );
}
