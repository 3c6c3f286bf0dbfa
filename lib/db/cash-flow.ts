import { and, between } from 'drizzle-orm';

import type { DayRange } from '@/lib/rules/calendar';

import { type Database, eqIfSet, total } from './database';
import { sumExpenses } from './expenses';
import { instalments } from './schema';

type CashFlowFilter = DayRange & { propertyId?: string };

/** Money counts on the day it moved, whichever month's rent it was. */
export function getCashFlow(db: Database, filter: CashFlowFilter) {
  const income =
    db
      .select({ amount: total(instalments.amount) })
      .from(instalments)
      .where(
        and(
          between(instalments.paidOn, filter.from, filter.to),
          eqIfSet(instalments.propertyId, filter.propertyId),
        ),
      )
      .get()?.amount ?? 0;
  const expenses = sumExpenses(db, filter);
  return { income, expenses, net: income - expenses };
}
