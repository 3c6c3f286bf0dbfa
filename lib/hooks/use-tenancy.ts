import { addEarlierMonths, listMissingMonths } from '@/lib/db/earlier-months';
import { moveOut, settleUp } from '@/lib/db/moving-out';
import type { Tenant } from '@/lib/db/schema';

import { useRead } from './use-read';
import { useWrite } from './use-write';

export const useMissingMonths = (tenant: Tenant) =>
  useRead(['missingMonths', tenant], (db) => listMissingMonths(db, tenant));

export const useAddEarlierMonths = () => useWrite(addEarlierMonths);

export const useMoveOut = () => useWrite(moveOut);

export const useSettleUp = () => useWrite(settleUp);
