import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { withProgress } from '@/components/ui/progress-dialog';
import { useFormats } from '@/lib/hooks/use-formats';
import { useShowFailure } from '@/lib/hooks/use-show-failure';
import type { ExportedFile, ExportTools } from '@/lib/reports/export';
import { useServices } from '@/lib/services/services';

/** Makes a file, with progress shown, and opens the share sheet on it. */
export function useShareExport() {
  const { t } = useTranslation();
  const services = useServices();
  const formats = useFormats();
  const showFailure = useShowFailure();
  const isPreparing = useRef(false);

  return <File extends ExportedFile>(
    makeFile: (tools: ExportTools) => Promise<File>,
    onShared?: (file: File) => void,
  ) => {
    if (isPreparing.current) return;
    isPreparing.current = true;
    withProgress(t('reports.preparing'), (pace) => makeFile({ ...services, formats, pace }))
      .finally(() => (isPreparing.current = false))
      .then(async (file) => {
        await services.share(file.uri, file.mimeType);
        onShared?.(file);
      })
      .catch(showFailure);
  };
}
