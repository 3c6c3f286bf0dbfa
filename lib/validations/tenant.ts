import { z } from 'zod';

import type { Tenant } from '@/lib/db/schema';
import { t } from '@/lib/i18n';
import type { MoneyFormat } from '@/lib/i18n/money-format';
import {
  DEFAULT_LEASE_REMINDER_DAYS,
  MAX_LEASE_REMINDER_DAYS,
  RENT_STARTS,
  TENANT_STATUSES,
} from '@/lib/rules/tenancy';

import { amount, day, email, name, optional, phone, reference, rent, wholeNumber } from './fields';

// Apart from the other fields, so that its messages show while those are still unfilled.
const lease = z
  .object({ status: z.enum(TENANT_STATUSES), leaseStart: day, leaseEnd: optional(day) })
  .refine(({ status, leaseEnd }) => status === 'active' || leaseEnd !== null, {
    path: ['leaseEnd'],
    message: t('tenants.lastDayRequired'),
  })
  .refine(({ leaseStart, leaseEnd }) => leaseEnd === null || leaseEnd >= leaseStart, {
    path: ['leaseEnd'],
    message: t('tenants.leaseEndBeforeStart'),
  });

export const tenantSchema = (money: MoneyFormat) =>
  z
    .object({
      propertyId: reference,
      fullName: name,
      phone: optional(phone),
      email: optional(email),
      monthlyRent: rent(money),
      deposit: optional(amount(money)),
      leaseReminderDays: wholeNumber(
        0,
        MAX_LEASE_REMINDER_DAYS,
        t('tenants.leaseReminderRange', { max: MAX_LEASE_REMINDER_DAYS }),
      ),
    })
    .and(lease);

export const editedTenantSchema = (money: MoneyFormat) =>
  tenantSchema(money).and(z.object({ rentStarts: z.enum(RENT_STARTS) }));

export type TenantFields = z.input<ReturnType<typeof tenantSchema>>;

export const toTenantFields = (tenant: Partial<Tenant>, money: MoneyFormat): TenantFields => ({
  propertyId: tenant.propertyId ?? '',
  fullName: tenant.fullName ?? '',
  phone: tenant.phone ?? '',
  email: tenant.email ?? '',
  monthlyRent: money.toField(tenant.monthlyRent),
  deposit: money.toField(tenant.deposit),
  status: tenant.status ?? 'active',
  leaseStart: tenant.leaseStart ?? '',
  leaseEnd: tenant.leaseEnd ?? '',
  leaseReminderDays: String(tenant.leaseReminderDays ?? DEFAULT_LEASE_REMINDER_DAYS),
});
