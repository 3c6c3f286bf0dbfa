import { currencyDigits } from '@/lib/rules/currencies';
import { type MinorUnits, toPlainAmount } from '@/lib/rules/money';
import { parseAmount } from '@/lib/rules/parse-amount';
import type { Region } from '@/lib/services/region';

import { createNumberFormat } from './number-format';

export function createMoneyFormat(region: Region, currency: string) {
  const digits = currencyDigits(currency);
  const notation = { currency, digits, decimalMark: region.decimalMark };
  // Platforms disagree on a currency's decimals, so both limits are given.
  const formatter = createNumberFormat(region, {
    style: 'currency',
    currency,
    minimumFractionDigits: digits,
    maximumFractionDigits: digits,
  });

  return {
    ...notation,
    symbol: formatter
      .format(0)
      .replace(/\p{Nd}([.,٫]\p{Nd}+)?/u, '')
      .trim(),
    /** A typical rent, for messages that show one. */
    example: 1200 * 10 ** digits,
    // Adding zero turns -0, which would show its sign, into 0.
    format: (amount: MinorUnits) => formatter.format(amount / 10 ** digits + 0),
    /** The text that an amount field starts with. */
    toField: (amount: MinorUnits | null = null) =>
      amount === null ? '' : toPlainAmount(amount, notation),
    parse: (text: string) => parseAmount(text, notation),
  };
}

export type MoneyFormat = ReturnType<typeof createMoneyFormat>;
