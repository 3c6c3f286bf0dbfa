import type { RecordCounts } from '@/lib/db/record-counts';

import { t } from '.';

/** "1 tenant, 2 payments". Empty when there are none. */
export const describeCounts = (counts: RecordCounts) =>
  counts
    .filter(({ count }) => count > 0)
    .map(({ kind, count }) => t(`common.records.${kind}`, { count }))
    .join(', ');
