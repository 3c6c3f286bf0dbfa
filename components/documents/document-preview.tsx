import { useTranslation } from 'react-i18next';

import { Photo } from '@/components/attachments/photo';
import { openPhoto } from '@/components/attachments/photo-viewer';
import { useDeleteRecordAction } from '@/components/pro-records/record-menu';
import { useShareExport } from '@/components/reports/use-share-export';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Tappable } from '@/components/ui/tappable';
import type { DocumentSummary } from '@/lib/db/documents';
import { exportDocument, PDF } from '@/lib/files/attachments';
import { useDeleteDocument } from '@/lib/hooks/use-documents';
import { useServices } from '@/lib/services/services';

import { PreviewFrame } from './preview-frame';

export function DocumentPreview({ document }: { document: DocumentSummary }) {
  const { t } = useTranslation();
  const { files, PdfPreview } = useServices();
  const shareExport = useShareExport();
  const deleteDocument = useDeleteRecordAction({
    feature: 'documents',
    id: document.id,
    remove: useDeleteDocument(),
  });
  const uri = files.documentUri(document.fileUri);
  const photo = { uri, label: document.title };
  const share = () => shareExport(() => exportDocument(document, files));

  if (files.sizeOf(uri) === null) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        title={t('attachments.missing')}
        message={t('documents.missingMessage')}
        action={deleteDocument}
      />
    );
  }
  return (
    <>
      {document.mimeType === PDF ? (
        <PdfPreview uri={uri} title={document.title} onShare={share} />
      ) : (
        <Tappable aria-label={t('documents.enlarge')} onPress={() => openPhoto(photo)}>
          <PreviewFrame>
            <Photo {...photo} />
          </PreviewFrame>
        </Tappable>
      )}
      <Button label={t('documents.share')} icon="share-outline" onPress={share} />
    </>
  );
}
