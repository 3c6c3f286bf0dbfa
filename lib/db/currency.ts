import { sql } from 'drizzle-orm';

import { currencyDigits } from '@/lib/rules/currencies';
import { Refusal } from '@/lib/rules/refusal';

import { countRows, type Database, mustExist } from './database';
import {
  applicants,
  expenseRepeats,
  expenses,
  instalments,
  maintenanceRequests,
  payments,
  properties,
  settings,
  tenants,
} from './schema';
import { getSettings } from './settings';

export const AMOUNT_COLUMNS = [
  properties.monthlyRent,
  properties.purchasePrice,
  tenants.monthlyRent,
  tenants.deposit,
  tenants.depositRefunded,
  tenants.depositDamage,
  payments.monthlyRent,
  payments.dueBeforeMoveOut,
  payments.amountDue,
  payments.amountPaid,
  payments.cancelledDue,
  instalments.amount,
  expenses.amount,
  expenseRepeats.amount,
  maintenanceRequests.cost,
  applicants.monthlyIncome,
];

/** Keeps every face value and converts nothing: 1,200.00 dollars become 1,200 yen. */
export function changeCurrency(db: Database, currency: string) {
  db.transaction((tx) => {
    const oldUnit = 10 ** currencyDigits(mustExist(getSettings(tx)).currency);
    const newUnit = 10 ** currencyDigits(currency);

    for (const column of oldUnit === newUnit ? [] : AMOUNT_COLUMNS) {
      const wouldRound =
        newUnit < oldUnit &&
        countRows(tx, column.table, sql`${column} % ${oldUnit / newUnit} <> 0`) > 0;
      if (wouldRound) throw new Refusal('settings.wouldRound', { currency });
      const rescaled =
        newUnit < oldUnit
          ? sql`${column} / ${oldUnit / newUnit}`
          : sql`${column} * ${newUnit / oldUnit}`;
      tx.run(sql`update ${column.table} set ${sql.identifier(column.name)} = ${rescaled}`);
    }
    tx.update(settings).set({ currency }).run();
  });
}
