import { eq } from 'drizzle-orm';

import { mustExist } from '@/lib/db/database';
import { selectInstalments } from '@/lib/db/instalments';
import { selectPayments } from '@/lib/db/payments';
import { payments } from '@/lib/db/schema';
import { getTenant } from '@/lib/db/tenants';
import { t } from '@/lib/i18n';
import { compareDays, type Day, type DayRange, type Month } from '@/lib/rules/calendar';
import { type MinorUnits, sumOf } from '@/lib/rules/money';
import { joinFacts } from '@/lib/rules/text';

import { type Report, toTable } from './report';
import type { ReportContext } from './scope';

type Entry = { date: Day; details: string; month?: Month; due?: MinorUnits; paid?: MinorUnits };

const changeOf = ({ due = 0, paid = 0 }: Entry) => due - paid;

/** It goes to the tenant, so the landlord's own notes are left out. */
export function buildStatement(
  context: ReportContext,
  { tenantId, from, to }: DayRange & { tenantId: string },
): Report {
  const tenant = mustExist(getTenant(context.db, tenantId, context.today));
  const entries = listEntries(context, tenantId);

  let balance = sumOf(
    entries.filter(({ date }) => date < from),
    changeOf,
  );
  const broughtForward: Entry[] =
    balance === 0 ? [] : [{ date: from, details: t('reports.broughtForward') }];
  const lines = [
    ...broughtForward,
    ...entries.filter(({ date }) => from <= date && date <= to),
  ].map((entry) => {
    balance += changeOf(entry);
    return { ...entry, balance };
  });

  return {
    title: t('reports.types.statement.title'),
    subject: joinFacts(tenant.fullName, tenant.propertyName),
    range: { from, to },
    ...toTable(lines, [
      { name: 'date', kind: 'day', cell: (line) => line.date },
      { name: 'details', cell: (line) => line.details },
      { name: 'month', kind: 'month', cell: (line) => line.month ?? null },
      { name: 'due', kind: 'amount', cell: (line) => line.due ?? null, hasTotal: true },
      { name: 'paid', kind: 'amount', cell: (line) => line.paid ?? null, hasTotal: true },
      { name: 'balance', kind: 'amount', cell: (line) => line.balance, closing: balance },
    ]),
  };
}

function listEntries({ db, today }: ReportContext, tenantId: string): Entry[] {
  const ofTenant = eq(payments.tenantId, tenantId);
  const charges = selectPayments(db, ofTenant, today).map(({ dueOn, periodMonth, amountDue }) => ({
    date: dueOn,
    details: t('rent.due'),
    month: periodMonth,
    due: amountDue,
  }));
  const receipts = selectInstalments(db, ofTenant).map(
    ({ paidOn, periodMonth, amount, method }) => ({
      date: paidOn,
      details: joinFacts(
        t(amount < 0 ? 'rent.directions.returned' : 'rent.directions.received'),
        t(`rent.methods.${method}`),
      ),
      month: periodMonth,
      paid: amount,
    }),
  );
  return [...charges, ...receipts].sort((a, b) => compareDays(a.date, b.date));
}
