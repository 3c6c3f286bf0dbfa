import { listApplicants } from '@/lib/db/applicants';
import { NO_LIMIT } from '@/lib/db/database';
import { listInspections } from '@/lib/db/inspections';
import { listMaintenance } from '@/lib/db/maintenance';
import { t } from '@/lib/i18n';
import { CHECKLIST } from '@/lib/validations/applicant';

import { type Report, toTable } from './report';
import { type ReportContext, scopeOf } from './scope';

// Looked up once, since a lookup for each cell would be most of a long list's time.
const inspections = t('inspections', { returnObjects: true });
const maintenance = t('maintenance', { returnObjects: true });
const screening = t('screening', { returnObjects: true });

/** A list holds every record, so its date is the day that it was made. */
const asOfToday = ({ db, today }: ReportContext, propertyId?: string) =>
  scopeOf(db, { from: today, to: today, propertyId });

export const buildInspectionList = (context: ReportContext, propertyId?: string): Report => ({
  title: t('inspections.title'),
  ...asOfToday(context, propertyId),
  ...toTable(listInspections(context.db, { propertyId, limit: NO_LIMIT }).rows, [
    { name: 'date', kind: 'day', cell: (row) => row.date },
    { name: 'property', cell: (row) => row.propertyName },
    { name: 'type', cell: (row) => inspections.types[row.type] },
    { name: 'status', cell: (row) => inspections.statuses[row.status] },
    { name: 'score', kind: 'count', cell: (row) => row.score },
    { name: 'photos', kind: 'count', cell: (row) => row.photoUris.length },
    { name: 'notes', cell: (row) => row.notes },
  ]),
});

export const buildMaintenanceList = (context: ReportContext, propertyId?: string): Report => ({
  title: t('maintenance.title'),
  ...asOfToday(context, propertyId),
  ...toTable(listMaintenance(context.db, { propertyId, limit: NO_LIMIT }).rows, [
    { name: 'opened', kind: 'day', cell: (row) => row.openedOn },
    { name: 'property', cell: (row) => row.propertyName },
    { name: 'title', cell: (row) => row.title },
    { name: 'priority', cell: (row) => maintenance.priorities[row.priority] },
    { name: 'status', cell: (row) => maintenance.statuses[row.status] },
    { name: 'cost', kind: 'amount', cell: (row) => row.cost, hasTotal: true },
    { name: 'closed', kind: 'day', cell: (row) => row.closedOn },
    { name: 'tenant', cell: (row) => row.tenantName },
    { name: 'description', cell: (row) => row.description },
  ]),
});

export const buildApplicantList = (context: ReportContext, propertyId?: string): Report => ({
  title: t('screening.applicants'),
  ...asOfToday(context, propertyId),
  ...toTable(listApplicants(context.db, { propertyId, limit: NO_LIMIT }).rows, [
    { name: 'property', cell: (row) => row.propertyName },
    { name: 'name', cell: (row) => row.fullName },
    { name: 'phone', cell: (row) => row.phone },
    { name: 'email', cell: (row) => row.email },
    { name: 'income', kind: 'amount', cell: (row) => row.monthlyIncome },
    {
      name: 'checks',
      cell: (row) =>
        CHECKLIST.filter((check) => row[check])
          .map((check) => screening.checks[check])
          .join(', '),
    },
    { name: 'score', kind: 'count', cell: (row) => row.score },
    { name: 'decision', cell: (row) => screening.decisions[row.decision] },
    { name: 'notes', cell: (row) => row.notes },
  ]),
});
