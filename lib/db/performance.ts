import { and, eq, gte, or, sql } from 'drizzle-orm';

import { countDays, type Day, type DayRange, earlier } from '@/lib/rules/calendar';
import { groupBy } from '@/lib/rules/lists';
import { type MinorUnits, sumOf } from '@/lib/rules/money';
import { occupiedDays, percentOf } from '@/lib/rules/performance';
import { lastTwelveMonths } from '@/lib/rules/periods';

import { alphabetical, type Database, total } from './database';
import { spentIn, sumExpenses } from './expenses';
import { receivedIn } from './instalments';
import { expenses, instalments, properties, tenants } from './schema';

export function getPerformance(db: Database, today: Day) {
  const window = lastTwelveMonths(today);
  const tenancies = groupBy(listTenanciesSince(db, window.from), (tenancy) => tenancy.propertyId);

  const rows = listNetIncomes(db, window)
    .map(({ soldOn, ...property }) => {
      const owned = { from: window.from, to: earlier(soldOn ?? today, today) };
      const days = Math.max(countDays(owned), 0);
      const occupied = occupiedDays(tenancies.get(property.id) ?? [], owned);
      return {
        ...property,
        days,
        occupied,
        occupancy: percentOf(occupied, days),
        yield: percentOf(property.net, property.purchasePrice),
      };
    })
    .filter(({ days, net }) => days > 0 || net !== 0);

  const priced = rows.filter((row) => row.purchasePrice !== null);
  const generalExpenses = sumExpenses(db, { ...window, propertyId: null });
  return {
    window,
    rows,
    generalExpenses,
    portfolio: {
      occupancy: percentOf(
        sumOf(rows, (row) => row.occupied),
        sumOf(rows, (row) => row.days),
      ),
      net: sumOf(rows, (row) => row.net) - generalExpenses,
      yield: percentOf(
        sumOf(priced, (row) => row.net),
        sumOf(priced, (row) => row.purchasePrice ?? 0),
      ),
    },
  };
}

export type PerformanceFigures = ReturnType<typeof getPerformance>['portfolio'];

function listNetIncomes(db: Database, window: DayRange) {
  const income = db
    .select({ amount: total(instalments.amount) })
    .from(instalments)
    .where(and(eq(instalments.propertyId, properties.id), receivedIn(window)));
  const spent = db
    .select({ amount: total(expenses.amount) })
    .from(expenses)
    .where(and(eq(expenses.propertyId, properties.id), spentIn(window)));

  return db
    .select({
      id: properties.id,
      name: properties.name,
      purchasePrice: properties.purchasePrice,
      soldOn: properties.soldOn,
      net: sql<MinorUnits>`${income} - ${spent}`,
    })
    .from(properties)
    .orderBy(alphabetical(properties.name))
    .all();
}

const listTenanciesSince = (db: Database, day: Day) =>
  db
    .select({
      propertyId: tenants.propertyId,
      status: tenants.status,
      leaseStart: tenants.leaseStart,
      leaseEnd: tenants.leaseEnd,
    })
    .from(tenants)
    .where(or(eq(tenants.status, 'active'), gte(tenants.leaseEnd, day)))
    .all();
