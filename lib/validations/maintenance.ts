import { z } from 'zod';

import { maintenanceRequests } from '@/lib/db/schema';
import { t } from '@/lib/i18n';
import type { MoneyFormat } from '@/lib/i18n/money-format';

import { amount, day, name, optional, paragraph, reference } from './fields';

export const MAINTENANCE_PRIORITIES = maintenanceRequests.priority.enumValues;
export const MAINTENANCE_STATUSES = maintenanceRequests.status.enumValues;

const progress = z
  .object({ status: z.enum(MAINTENANCE_STATUSES), openedOn: day, closedOn: optional(day) })
  .refine(
    ({ status, openedOn, closedOn }) => status !== 'done' || !closedOn || closedOn >= openedOn,
    {
      path: ['closedOn'],
      message: t('maintenance.closedBeforeOpened'),
    },
  );

export const maintenanceSchema = (money: MoneyFormat) =>
  z
    .object({
      title: name,
      propertyId: reference,
      tenantId: optional(reference),
      priority: z.enum(MAINTENANCE_PRIORITIES),
      description: optional(paragraph),
      cost: optional(amount(money)),
    })
    .and(progress);
