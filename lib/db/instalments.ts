import { and, between, eq, type SQL } from 'drizzle-orm';

import type { DayRange } from '@/lib/rules/calendar';

import { alphabetical, type Database, eqIfSet, total } from './database';
import { instalments, payments, properties, tenants } from './schema';

export type RangeFilter = DayRange & { propertyId?: string };

export const receivedIn = ({ from, to, propertyId }: RangeFilter) =>
  and(between(instalments.paidOn, from, to), eqIfSet(instalments.propertyId, propertyId));

/** Oldest first. */
export const selectInstalments = (db: Database, where: SQL | undefined) =>
  db
    .select({
      id: instalments.id,
      paymentId: instalments.paymentId,
      propertyId: instalments.propertyId,
      amount: instalments.amount,
      paidOn: instalments.paidOn,
      method: instalments.method,
      note: instalments.note,
      periodMonth: payments.periodMonth,
      tenantName: tenants.fullName,
      propertyName: properties.name,
    })
    .from(instalments)
    .innerJoin(payments, eq(payments.id, instalments.paymentId))
    .innerJoin(tenants, eq(tenants.id, payments.tenantId))
    .innerJoin(properties, eq(properties.id, instalments.propertyId))
    .where(where)
    .orderBy(instalments.paidOn, alphabetical(tenants.fullName))
    .all();

export type InstalmentSummary = ReturnType<typeof selectInstalments>[number];

export const sumIncomeByProperty = (db: Database, filter: RangeFilter) =>
  db
    .select({ propertyId: instalments.propertyId, amount: total(instalments.amount) })
    .from(instalments)
    .where(receivedIn(filter))
    .groupBy(instalments.propertyId)
    .all();
