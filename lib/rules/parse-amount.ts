import { type AmountNotation, MAX_WHOLE_DIGITS, type MinorUnits } from './money';
import { toWesternDigits } from './text';

type ParsedAmount =
  { amount: MinorUnits } | { problem: 'notAnAmount' | 'tooManyDecimals' | 'tooLarge' };

// Any other letters are refused, so that "1.2k" is never read as 1.20.
const LETTER_SIGNS = 'kr|zł|kč|ft|lei|лв|руб|грн|rs|rm|rp|r|fr|ksh|s/|円|元|원';
const GROUPED_DIGITS = /^(\d*|[1-9]\d{0,2}([., ]\d{2,3})*[., ]\d{3})$/;
/** `1,200` is twelve hundred in one region and one point two in another. */
const READS_BOTH_WAYS = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** Reads an amount as people type or paste it, without passing through a float. */
export function parseAmount(
  text: string,
  { currency, digits, decimalMark }: AmountNotation & { currency: string },
): ParsedAmount {
  const signed = stripCurrency(toWesternNotation(text), currency);
  const number = signed.replace(/^-(.*)$|^\((.*)\)$/, '$1$2').trim();
  const { whole, fraction } = splitAtDecimalMark(number, decimalMark);
  if (!/\d/.test(number) || !GROUPED_DIGITS.test(whole) || !/^\d*$/.test(fraction)) {
    return { problem: 'notAnAmount' };
  }

  const decimals = READS_BOTH_WAYS.test(number) ? fraction : fraction.replace(/0+$/, '');
  if (decimals.length > digits) return { problem: 'tooManyDecimals' };
  const wholeDigits = whole.replace(/\D/g, '').replace(/^0+/, '');
  if (wholeDigits.length > MAX_WHOLE_DIGITS) return { problem: 'tooLarge' };

  const size = Number(wholeDigits + decimals.padEnd(digits, '0'));
  const isNegative = number !== signed && size > 0;
  return { amount: isNegative ? -size : size };
}

function toWesternNotation(text: string) {
  return toWesternDigits(text)
    .replace(/٫/g, '.')
    .replace(/[\s'’٬]+/g, ' ')
    .replace(/ ?([.,]) ?/g, '$1');
}

function stripCurrency(text: string, currency: string) {
  const sign = `(?:${currency} ?¤?|[a-z]{0,3}¤|(?:${LETTER_SIGNS})\\.?)`;
  return text
    .replace(/\p{Sc}/gu, '¤')
    .replace(new RegExp(`^([-( ]*)${sign}|${sign}([) ]*)$`, 'gi'), '$1$2')
    .trim()
    .replace(/[.,/]-$/, '');
}

function splitAtDecimalMark(number: string, regionMark: string) {
  const [, whole = '', mark = '', fraction = ''] = /^(.*)([.,])(.*)$/.exec(number) ?? [];
  const isDecimalMark = READS_BOTH_WAYS.test(number)
    ? mark === regionMark
    : mark !== '' && !whole.includes(mark);
  return isDecimalMark ? { whole, fraction } : { whole: number, fraction: '' };
}
