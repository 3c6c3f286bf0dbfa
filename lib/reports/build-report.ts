import type { ReportRequest } from '@/lib/validations/report';

import { buildExpensesReport } from './expenses';
import { buildApplicantList, buildInspectionList, buildMaintenanceList } from './record-lists';
import { buildReceipt, buildRentReceived } from './rent-received';
import { buildRentRoll } from './rent-roll';
import type { Report } from './report';
import type { ReportContext } from './scope';
import { buildStatement } from './statement';
import { buildTaxSummary } from './tax-summary';

export async function buildReport(context: ReportContext, request: ReportRequest): Promise<Report> {
  switch (request.type) {
    case 'rentRoll':
      return buildRentRoll(context, request);
    case 'expenses':
      return buildExpensesReport(context, request);
    case 'rentReceived':
      return buildRentReceived(context, request);
    case 'taxSummary':
      return buildTaxSummary(context, request);
    case 'statement':
      return buildStatement(context, request);
    case 'inspections':
      return buildInspectionList(context, request.propertyId);
    case 'maintenance':
      return buildMaintenanceList(context, request.propertyId);
    case 'screening':
      return buildApplicantList(context, request.propertyId);
    case 'receipt':
      return buildReceipt(context, request.instalmentId);
  }
}
