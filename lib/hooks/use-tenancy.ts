import { addEarlierMonths, listMissingMonths } from '@/lib/db/earlier-months';
import { type Ending, moveOut, sumPastRentAfter } from '@/lib/db/moving-out';
import { countRepeatsAfter, type Sale } from '@/lib/db/sale';
import type { Tenant } from '@/lib/db/schema';
import { settleUp, undoDepositSettlement } from '@/lib/db/settling-up';
import { t } from '@/lib/i18n';
import { useToday } from '@/lib/stores/today';

import { useDatabase } from './use-database';
import { useFormats } from './use-formats';
import { useRead } from './use-read';
import { useWrite } from './use-write';

export const useMissingMonths = (tenant: Tenant) =>
  useRead(['missingMonths', tenant], (db) => listMissingMonths(db, tenant));

export const useAddEarlierMonths = () => useWrite(addEarlierMonths);

export const useMoveOut = () => useWrite(moveOut);

export const useSettleUp = () => useWrite(settleUp);

export const useUndoDepositSettlement = () => useWrite(undoDepositSettlement);

/** A mistyped year can cancel much. Each of these says what a day would, or is empty. */
export function useEndingWarnings() {
  const db = useDatabase();
  const today = useToday();
  const { money } = useFormats();

  function ofLastDay(ending: Ending) {
    const { count, amount } = sumPastRentAfter(db, ending, today);
    return count > 0 ? t('tenancy.cancelsRent', { count, amount: money.format(amount) }) : '';
  }

  function ofSale(sale: Sale) {
    const count = countRepeatsAfter(db, sale);
    const rent = ofLastDay({ propertyId: sale.id, lastDay: sale.soldOn });
    return count > 0 ? `${rent} ${t('tenancy.deletesRepeats', { count })}`.trim() : rent;
  }

  return { ofLastDay, ofSale };
}
