import type { RangeFilter } from '@/lib/db/instalments';
import { listPaymentsByProperty } from '@/lib/db/payments';
import { t } from '@/lib/i18n';
import { monthOf } from '@/lib/rules/calendar';

import { type Report, toTable } from './report';
import { readByMonth, type ReportContext, scopeOf } from './scope';

const statuses = t('rent.statuses', { returnObjects: true });

/** A row for each tenant and month, for every month that the range touches. */
export async function buildRentRoll(
  { db, today, pace }: ReportContext,
  filter: RangeFilter,
): Promise<Report> {
  const payments = await readByMonth(filter, pace, ({ from, propertyId }) =>
    listPaymentsByProperty(db, { month: monthOf(from), propertyId }, today),
  );
  return {
    title: t('reports.types.rentRoll.title'),
    ...scopeOf(db, filter),
    ...toTable(payments, [
      { name: 'month', kind: 'month', cell: (row) => row.periodMonth },
      { name: 'property', cell: (row) => row.propertyName },
      { name: 'tenant', cell: (row) => row.tenantName },
      { name: 'dueDate', kind: 'day', cell: (row) => row.dueOn },
      { name: 'due', kind: 'amount', cell: (row) => row.amountDue, hasTotal: true },
      { name: 'paid', kind: 'amount', cell: (row) => row.amountPaid, hasTotal: true },
      {
        name: 'balance',
        kind: 'amount',
        cell: (row) => row.amountDue - row.amountPaid,
        hasTotal: true,
      },
      { name: 'status', cell: (row) => statuses[row.status] },
    ]),
  };
}
