import { data } from 'currency-codes';

/** ISO 4217 also lists metals, bond units, funds and test codes, in which nobody pays rent. */
const NOT_MONEY = /^(X(?!AF|CD|CG|OF|PF)..|BOV|CHE|CHW|CLF|COU|MXV|USN|UYI|UYW)$/;

export const currencies = data
  .filter(({ code }) => !NOT_MONEY.test(code))
  .map(({ code, currency, digits, countries }) => ({ code, name: currency, digits, countries }));

const findCurrency = (code: string | null) => currencies.find((each) => each.code === code);

export function currencyDigits(code: string) {
  const currency = findCurrency(code);
  if (!currency) throw new Error(`Unknown currency ${code}`);
  return currency.digits;
}

export const suggestedCurrency = (regionCurrency: string | null) =>
  findCurrency(regionCurrency)?.code ?? 'USD';
