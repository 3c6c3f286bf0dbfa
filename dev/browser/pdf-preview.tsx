import { PreviewFrame } from '@/components/documents/preview-frame';
import type { PdfPreviewProps } from '@/lib/services/pdf-preview';

export function BrowserPdfPreview({ uri, title }: PdfPreviewProps) {
  return (
    <PreviewFrame>
      <iframe
        title={title}
        src={uri.replace(/#.*/, '#toolbar=0&view=FitH')}
        className="h-full w-full"
      />
    </PreviewFrame>
  );
}
