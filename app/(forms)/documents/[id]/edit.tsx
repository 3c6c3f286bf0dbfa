import { useLocalSearchParams } from 'expo-router';

import { DocumentForm } from '@/components/documents/document-form';
import { ProForm } from '@/components/paywall/locks';
import { NotFound } from '@/components/ui/not-found';
import { useDocumentDetails } from '@/lib/hooks/use-documents';

export default function EditDocumentScreen() {
  const document = useDocumentDetails(useLocalSearchParams<{ id: string }>().id);
  return <ProForm>{document ? <DocumentForm document={document} /> : <NotFound />}</ProForm>;
}
