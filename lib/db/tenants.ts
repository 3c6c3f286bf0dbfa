import { and, between, eq, getTableColumns, gte, inArray, isNull, lt, or } from 'drizzle-orm';

import type { Day, DayRange } from '@/lib/rules/calendar';
import { groupBy } from '@/lib/rules/lists';
import { sumOf } from '@/lib/rules/money';
import { worstStatus } from '@/lib/rules/rent-status';

import { alphabetical, type Database, eqIfSet } from './database';
import { isUnbalanced, type PaymentSummary, selectPayments } from './payments';
import { payments, properties, tenants } from './schema';

export const isCurrent = inArray(tenants.status, ['active', 'notice']);

export const isOccupying = (today: Day) =>
  and(isCurrent, or(isNull(tenants.leaseEnd), gte(tenants.leaseEnd, today)));

const standingOf = (unbalanced: PaymentSummary[]) => ({
  balance: sumOf(unbalanced, (payment) => payment.amountDue - payment.amountPaid),
  rentStatus: worstStatus(unbalanced),
});

const selectTenantNames = (db: Database) =>
  db
    .select({
      id: tenants.id,
      fullName: tenants.fullName,
      status: tenants.status,
      leaseStart: tenants.leaseStart,
      leaseEnd: tenants.leaseEnd,
      monthlyRent: tenants.monthlyRent,
      propertyId: tenants.propertyId,
      propertyName: properties.name,
    })
    .from(tenants)
    .innerJoin(properties, eq(properties.id, tenants.propertyId));

export type TenantFilter = { propertyId?: string; group?: 'current' | 'former' };

/** Current tenants first, each group by name. */
function listTenantNames(db: Database, { propertyId, group }: TenantFilter) {
  const isFormer = eq(tenants.status, 'former');
  const groups = { current: isCurrent, former: isFormer };
  return selectTenantNames(db)
    .where(
      and(
        isNull(tenants.deletedOn),
        eqIfSet(tenants.propertyId, propertyId),
        group && groups[group],
      ),
    )
    .orderBy(isFormer, alphabetical(tenants.fullName))
    .all();
}

export type PayerFilter = { tenantId?: string; propertyId?: string };

/** Who a payment could be from. A deleted tenant is offered only when asked for by id. */
export const listPayers = (db: Database, { tenantId, propertyId }: PayerFilter) =>
  tenantId
    ? selectTenantNames(db).where(eq(tenants.id, tenantId)).all()
    : listTenantNames(db, { propertyId });

export type Payer = ReturnType<typeof listPayers>[number];

export function listTenants(db: Database, filter: TenantFilter, today: Day) {
  const where = and(isUnbalanced, eqIfSet(payments.propertyId, filter.propertyId));
  const unbalanced = groupBy(selectPayments(db, where, today), (payment) => payment.tenantId);
  return listTenantNames(db, filter).map((tenant) => ({
    ...tenant,
    ...standingOf(unbalanced.get(tenant.id) ?? []),
  }));
}

export type TenantSummary = ReturnType<typeof listTenants>[number];

export const getFirstTenantId = (db: Database) =>
  db
    .select({ id: tenants.id })
    .from(tenants)
    .where(isCurrent)
    .orderBy(alphabetical(tenants.fullName))
    .limit(1)
    .get()?.id ?? null;

export function getTenant(db: Database, id: string, today: Day) {
  const tenant = db
    .select({
      ...getTableColumns(tenants),
      propertyName: properties.name,
      reminderDay: properties.reminderDay,
    })
    .from(tenants)
    .innerJoin(properties, eq(properties.id, tenants.propertyId))
    .where(eq(tenants.id, id))
    .get();
  if (!tenant) return null;
  const unbalanced = selectPayments(db, and(isUnbalanced, eq(payments.tenantId, id)), today);
  return { ...tenant, ...standingOf(unbalanced) };
}

export type TenantDetails = NonNullable<ReturnType<typeof getTenant>>;

export const listLeaseEnds = (db: Database, { from, to }: DayRange) =>
  selectTenantNames(db)
    .where(and(isCurrent, between(tenants.leaseEnd, from, to)))
    .orderBy(tenants.leaseEnd)
    .all();

export const listEndedLeases = (db: Database, today: Day) =>
  selectTenantNames(db)
    .where(and(isCurrent, lt(tenants.leaseEnd, today)))
    .orderBy(tenants.leaseEnd)
    .all();
