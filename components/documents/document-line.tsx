import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';
import { IconTile } from '@/components/ui/icon-tile';
import { Row } from '@/components/ui/row';
import type { DocumentSummary } from '@/lib/db/documents';
import { PDF } from '@/lib/files/attachments';
import { joinFacts } from '@/lib/rules/text';
import { useServices } from '@/lib/services/services';

export function DocumentLine({ document }: { document: DocumentSummary }) {
  const { t } = useTranslation();
  const { files } = useServices();
  const isMissing = files.sizeOf(files.documentUri(document.fileUri)) === null;
  return (
    <Row
      leading={
        <IconTile icon={document.mimeType === PDF ? 'document-text' : 'image'} tone="info" />
      }
      title={document.title}
      captions={[joinFacts(document.propertyName ?? t('expenses.general'), document.tenantName)]}
      trailing={
        isMissing ? (
          <Badge label={t('attachments.missing')} tone="danger" />
        ) : (
          <Badge label={t(`documents.types.${document.type}`)} />
        )
      }
      onPress={() => router.push(`/documents/${document.id}`)}
    />
  );
}
