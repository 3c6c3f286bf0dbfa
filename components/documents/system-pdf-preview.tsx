import { File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { WebView } from 'react-native-webview';

import { EmptyState } from '@/components/ui/empty-state';
import { PDF } from '@/lib/files/attachments';
import type { PdfPreviewProps } from '@/lib/services/pdf-preview';

import { PreviewFrame } from './preview-frame';

const GRANT_READ_PERMISSION = 1;
const ALREADY_OPEN = 'ERR_ACTIVITY_ALREADY_STARTED';

export function SystemPdfPreview(props: PdfPreviewProps) {
  if (Platform.OS === 'android') return <OpenInViewer {...props} />;
  return (
    <PreviewFrame>
      {/* With only files allowed, a link inside the PDF opens in the browser and not in the app. */}
      <WebView
        aria-label={props.title}
        source={{ uri: props.uri }}
        originWhitelist={['file://*']}
      />
    </PreviewFrame>
  );
}

/** Android's web view cannot show a PDF. */
function OpenInViewer({ uri, onShare }: PdfPreviewProps) {
  const { t } = useTranslation();
  const [hasViewer, setHasViewer] = useState(true);
  const open = () =>
    void startActivityAsync('android.intent.action.VIEW', {
      data: new File(uri).contentUri,
      type: PDF,
      flags: GRANT_READ_PERMISSION,
    }).catch(({ code }) => setHasViewer(code === ALREADY_OPEN));

  return (
    <EmptyState
      icon="document-text-outline"
      title={t('attachments.pdf')}
      message={t(hasViewer ? 'documents.opensInViewer' : 'documents.noViewer')}
      action={
        hasViewer
          ? { label: t('documents.openPdf'), onPress: open }
          : { label: t('documents.share'), onPress: onShare }
      }
    />
  );
}
