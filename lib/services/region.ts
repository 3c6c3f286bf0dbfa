import { getLocales } from 'expo-localization';

/** The phone's region, which can differ from its language. */
export type Region = {
  /** ISO 3166 country code. */
  code: string;
  language: string;
  currency: string | null;
  decimalMark: '.' | ',';
};

export function readPhoneRegion(): Region {
  const [locale] = getLocales();
  const decimalMark = locale.decimalSeparator ?? (1.5).toLocaleString(locale.languageTag)[1];
  return {
    code: locale.regionCode ?? 'US',
    language: locale.languageCode ?? 'en',
    currency: locale.currencyCode,
    decimalMark: decimalMark === ',' ? ',' : '.',
  };
}
