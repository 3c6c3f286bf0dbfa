import { listExpenses } from '@/lib/db/expenses';
import type { RangeFilter } from '@/lib/db/instalments';
import { t } from '@/lib/i18n';

import { type Report, toTable } from './report';
import { readByMonth, type ReportContext, scopeOf } from './scope';

const categories = t('expenses.categories', { returnObjects: true });

export async function buildExpensesReport(
  { db, pace }: ReportContext,
  filter: RangeFilter,
): Promise<Report> {
  const expenses = await readByMonth(filter, pace, (month) => listExpenses(db, month).reverse());
  return {
    title: t('reports.types.expenses.title'),
    ...scopeOf(db, filter),
    ...toTable(expenses, [
      { name: 'date', kind: 'day', cell: (row) => row.date },
      { name: 'property', cell: (row) => row.propertyName ?? t('expenses.general') },
      { name: 'category', cell: (row) => categories[row.category] },
      { name: 'amount', kind: 'amount', cell: (row) => row.amount, hasTotal: true },
      { name: 'vendor', cell: (row) => row.vendor },
      { name: 'note', cell: (row) => row.note },
    ]),
  };
}
