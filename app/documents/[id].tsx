import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { DocumentPreview } from '@/components/documents/document-preview';
import { RecordMenu } from '@/components/pro-records/record-menu';
import { TitledCard } from '@/components/ui/card';
import { Fact } from '@/components/ui/fact';
import { NotFound } from '@/components/ui/not-found';
import { Screen } from '@/components/ui/screen';
import { useDeleteDocument, useDocumentDetails } from '@/lib/hooks/use-documents';
import { useFormats } from '@/lib/hooks/use-formats';
import { toDay } from '@/lib/rules/calendar';

export default function DocumentScreen() {
  const { t } = useTranslation();
  const { dates, number } = useFormats();
  const { id } = useLocalSearchParams<{ id: string }>();
  const document = useDocumentDetails(id);
  const remove = useDeleteDocument();
  if (!document) return <NotFound />;
  const megabytes = Math.max(document.sizeBytes / 1024 / 1024, 0.1);

  return (
    <Screen
      title={document.title}
      actions={<RecordMenu feature="documents" id={id} title={document.title} remove={remove} />}
    >
      <DocumentPreview document={document} />
      <TitledCard title={t('documents.details')} icon="folder-outline">
        <Fact label={t('documents.type')} value={t(`documents.types.${document.type}`)} />
        <Fact label={t('properties.property')} value={document.propertyName} />
        <Fact label={t('tenants.tenant')} value={document.tenantName} />
        <Fact label={t('documents.added')} value={dates.day(toDay(new Date(document.addedAt)))} />
        <Fact
          label={t('documents.size')}
          value={t('documents.megabytes', { size: number(megabytes) })}
        />
      </TitledCard>
    </Screen>
  );
}
