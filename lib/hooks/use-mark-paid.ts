import { listOldestUnpaid, markPaid, undoMarkPaid } from '@/lib/db/mark-paid';

import { useRead } from './use-read';
import { useWrite } from './use-write';

/** One read serves every row on the screen. */
export const useOldestUnpaid = (tenantId: string) =>
  useRead(['oldestUnpaid'], listOldestUnpaid).find((month) => month.tenantId === tenantId);

export const useMarkPaid = () => useWrite(markPaid);

export const useUndoMarkPaid = () => useWrite(undoMarkPaid);
