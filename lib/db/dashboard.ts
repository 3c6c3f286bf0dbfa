import { type Day, monthOf, monthRange, shiftDay } from '@/lib/rules/calendar';

import { getCashFlow } from './cash-flow';
import type { Database } from './database';
import { countProperties } from './properties';
import { getRentTotals, listLateTenants } from './rent-totals';
import { listEndedLeases, listLeaseEnds } from './tenants';

export const LEASE_END_LOOKAHEAD_DAYS = 60;

export function getDashboard(db: Database, today: Day) {
  const month = monthOf(today);
  return {
    month,
    properties: countProperties(db, today),
    rent: getRentTotals(db, { month }, today),
    cashFlow: getCashFlow(db, monthRange(month)),
    lateTenants: listLateTenants(db, today),
    endedLeases: listEndedLeases(db, today),
    leaseEnds: listLeaseEnds(db, { from: today, to: shiftDay(today, LEASE_END_LOOKAHEAD_DAYS) }),
  };
}

export type Dashboard = ReturnType<typeof getDashboard>;
