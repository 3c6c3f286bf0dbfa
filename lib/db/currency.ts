import { type SQL, sql } from 'drizzle-orm';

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
    const extraDigits =
      currencyDigits(currency) - currencyDigits(mustExist(getSettings(tx)).currency);
    const factor = 10 ** Math.abs(extraDigits);

    if (extraDigits > 0) rescaleAmounts(tx, sql`* ${factor}`);
    if (extraDigits < 0) {
      const wouldRound = AMOUNT_COLUMNS.some(
        (column) => countRows(tx, column.table, sql`${column} % ${factor} <> 0`) > 0,
      );
      if (wouldRound) throw new Refusal('settings.wouldRound', { currency });
      rescaleAmounts(tx, sql`/ ${factor}`);
    }
    tx.update(settings).set({ currency }).run();
  });
}

function rescaleAmounts(tx: Database, operation: SQL) {
  for (const column of AMOUNT_COLUMNS) {
    tx.run(sql`update ${column.table} set ${sql.identifier(column.name)} = ${column} ${operation}`);
  }
}
