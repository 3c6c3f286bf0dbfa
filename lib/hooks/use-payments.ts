import {
  getRentOfMonth,
  type SuggestionRequest,
  suggestPayment,
} from '@/lib/db/payment-suggestions';
import { deletePayment, recordPayment, setAmountDue, updatePayment } from '@/lib/db/payment-writes';
import {
  getPayment,
  getPaymentHistory,
  type HistoryFilter,
  listLateMonths,
  listMonthPayments,
  type MonthFilter,
} from '@/lib/db/payments';
import { getRentTotals } from '@/lib/db/rent-totals';
import type { Tenant } from '@/lib/db/schema';
import type { Month } from '@/lib/rules/calendar';
import { useToday } from '@/lib/stores/today';

import { useDatabase } from './use-database';
import { useRead } from './use-read';
import { useWrite } from './use-write';

export const useMonthRent = (filter: MonthFilter) =>
  useRead(['monthRent', filter], (db, today) => ({
    totals: getRentTotals(db, filter, today),
    payments: listMonthPayments(db, filter, today),
  }));

export const usePaymentHistory = (filter: HistoryFilter) =>
  useRead(['paymentHistory', filter], (db, today) => getPaymentHistory(db, filter, today));

export const usePaymentDetails = (id: string) =>
  useRead(['payment', id], (db, today) => getPayment(db, id, today));

export const useLateMonths = (tenantId: string) =>
  useRead(['lateMonths', tenantId], (db, today) => listLateMonths(db, tenantId, today));

export const useRentOfMonth = (tenant: Tenant, month: Month) =>
  useRead(['rentOfMonth', tenant, month], (db) => getRentOfMonth(db, tenant, month));

/** Asked each time the payment form's tenant or month changes. */
export function useSuggestPayment() {
  const db = useDatabase();
  const today = useToday();
  return (request: SuggestionRequest) => suggestPayment(db, request, today);
}

export const useRecordPayment = () => useWrite(recordPayment);

export const useUpdatePayment = () => useWrite(updatePayment);

export const useDeletePayment = () => useWrite(deletePayment);

export const useSetAmountDue = () => useWrite(setAmountDue);
