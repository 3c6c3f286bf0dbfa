import { useEffect } from 'react';

import { clearCachedFiles } from '@/lib/files/folders';
import { sweepIfInterrupted } from '@/lib/files/stray-files';
import { useServices } from '@/lib/services/services';

import { useDatabase } from './use-database';

/** Sweeps up what was shared last time, and what a killed save or restore left behind. */
export function useLaunchCleanup() {
  const db = useDatabase();
  const { files } = useServices();
  useEffect(() => {
    clearCachedFiles(files);
    sweepIfInterrupted(db, files);
  }, [db, files]);
}
