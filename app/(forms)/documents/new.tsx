import { useLocalSearchParams } from 'expo-router';

import { DocumentForm } from '@/components/documents/document-form';
import { ProForm } from '@/components/paywall/locks';

export default function NewDocumentScreen() {
  const { propertyId } = useLocalSearchParams<{ propertyId?: string }>();
  return (
    <ProForm>
      <DocumentForm propertyId={propertyId} />
    </ProForm>
  );
}
