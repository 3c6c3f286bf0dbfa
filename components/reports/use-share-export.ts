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

  async function prepare(makeFile: (tools: ExportTools) => Promise<ExportedFile>) {
    isPreparing.current = true;
    try {
      return await withProgress(t('reports.preparing'), (pace) =>
        makeFile({ ...services, formats, pace }),
      );
    } finally {
      isPreparing.current = false;
    }
  }

  return (makeFile: Parameters<typeof prepare>[0]) => {
    if (isPreparing.current) return;
    prepare(makeFile)
      .then(({ uri, mimeType }) => services.share(uri, mimeType))
      .catch(showFailure);
  };
}
