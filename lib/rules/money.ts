/** An integer count of the currency's ISO 4217 minor unit: cents, pence, or whole yen. */
export type MinorUnits = number;

export const MAX_WHOLE_DIGITS = 12;

/** How amounts are typed: the currency's decimal places and the region's decimal mark. */
export type AmountNotation = { digits: number; decimalMark: '.' | ',' };

export const sumOf = <Row>(rows: readonly Row[], amountOf: (row: Row) => MinorUnits): MinorUnits =>
  rows.reduce((total, row) => total + amountOf(row), 0);

/** The amount with no symbol or grouping, as fields and spreadsheets take it: `-1200.50`. */
export function toPlainAmount(amount: MinorUnits, { digits, decimalMark }: AmountNotation) {
  if (digits === 0) return String(amount);
  const sign = amount < 0 ? '-' : '';
  const padded = String(Math.abs(amount)).padStart(digits + 1, '0');
  return `${sign}${padded.slice(0, -digits)}${decimalMark}${padded.slice(-digits)}`;
}
