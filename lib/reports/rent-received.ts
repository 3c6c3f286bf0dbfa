import { eq } from 'drizzle-orm';

import { mustExist } from '@/lib/db/database';
import {
  type InstalmentSummary,
  type RangeFilter,
  receivedIn,
  selectInstalments,
} from '@/lib/db/instalments';
import { getProperty } from '@/lib/db/properties';
import { instalments } from '@/lib/db/schema';
import { t } from '@/lib/i18n';
import { fullAddress } from '@/lib/rules/address';
import { joinFacts } from '@/lib/rules/text';

import { type ColumnSource, type Report, toTable } from './report';
import { readByMonth, type ReportContext, scopeOf } from './scope';

const methods = t('rent.methods', { returnObjects: true });

const COLUMNS: ColumnSource<InstalmentSummary>[] = [
  { name: 'date', kind: 'day', cell: (row) => row.paidOn },
  { name: 'property', cell: (row) => row.propertyName },
  { name: 'tenant', cell: (row) => row.tenantName },
  { name: 'amount', kind: 'amount', cell: (row) => row.amount, hasTotal: true },
  { name: 'month', kind: 'month', cell: (row) => row.periodMonth },
  { name: 'method', cell: (row) => methods[row.method] },
];

export async function buildRentReceived(
  { db, pace }: ReportContext,
  filter: RangeFilter,
): Promise<Report> {
  const received = await readByMonth(filter, pace, (month) =>
    selectInstalments(db, receivedIn(month)),
  );
  return {
    title: t('reports.types.rentReceived.title'),
    ...scopeOf(db, filter),
    ...toTable(received, [...COLUMNS, { name: 'note', cell: (row) => row.note }]),
  };
}

/** It goes to the tenant, so the landlord's own note is left out. */
export function buildReceipt({ db, today }: ReportContext, instalmentId: string): Report {
  const instalment = mustExist(selectInstalments(db, eq(instalments.id, instalmentId))[0]);
  return {
    title: t(instalment.amount < 0 ? 'reports.refundReceipt' : 'reports.receipt'),
    subject: joinFacts(
      instalment.tenantName,
      fullAddress(mustExist(getProperty(db, instalment.propertyId, today))),
    ),
    range: { from: instalment.paidOn, to: instalment.paidOn },
    ...toTable(
      [instalment],
      [
        { name: instalment.amount < 0 ? 'tenant' : 'receivedFrom', cell: (row) => row.tenantName },
        ...COLUMNS.filter(({ name }) => name !== 'tenant'),
      ],
    ),
  };
}
