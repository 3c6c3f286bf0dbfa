import { getCashFlow, getCashFlowRows } from '@/lib/db/cash-flow';
import type { RangeFilter } from '@/lib/db/instalments';
import { getPerformance } from '@/lib/db/performance';

import { useRead } from './use-read';

export const useCashFlow = (filter: RangeFilter) =>
  useRead(['cashFlow', filter], (db) => getCashFlow(db, filter));

export const useCashFlowRows = (filter: RangeFilter) =>
  useRead(['cashFlowRows', filter], (db) => getCashFlowRows(db, filter));

export const usePerformance = () => useRead(['performance'], getPerformance);
