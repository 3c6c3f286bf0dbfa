import type { Region } from '@/lib/services/region';

/**
 * Numbers must read as they are typed. Where Intl would use the other decimal mark, as it does for
 * English in Brazil, a locale with the right one stands in.
 */
export function createNumberFormat(
  { language, code, decimalMark }: Region,
  options: Intl.NumberFormatOptions,
) {
  const locale = `${language}-${code}`;
  const sample = (1.5).toLocaleString(locale, {
    ...options,
    minimumFractionDigits: 1,
    maximumFractionDigits: 1,
  });
  const usesComma = decimalMark === ',';
  const standIn = usesComma ? 'de-DE' : 'en-US';
  return new Intl.NumberFormat(sample.includes(',') === usesComma ? locale : standIn, options);
}
