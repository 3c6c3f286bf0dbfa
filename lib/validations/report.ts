import { z } from 'zod';

import { t } from '@/lib/i18n';

import { day, reference } from './fields';

export const RANGE_REPORTS = ['rentRoll', 'expenses', 'rentReceived', 'taxSummary'] as const;

export const rangeSchema = z
  .object({ from: day, to: day })
  .refine(({ from, to }) => from <= to, { path: ['to'], message: t('reports.endBeforeStart') });

/** A report as its link names it. */
export const reportRequestSchema = z.union([
  z.object({ type: z.enum(RANGE_REPORTS), propertyId: reference.optional() }).and(rangeSchema),
  z.object({ type: z.literal('statement'), tenantId: reference }).and(rangeSchema),
  z.object({
    type: z.enum(['inspections', 'maintenance', 'screening']),
    propertyId: reference.optional(),
  }),
  z.object({ type: z.literal('receipt'), instalmentId: reference }),
]);

export type ReportRequest = z.infer<typeof reportRequestSchema>;
