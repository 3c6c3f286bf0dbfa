import { createContext, use } from 'react';

import type { DateFormat } from '@/lib/i18n/date-format';
import type { MoneyFormat } from '@/lib/i18n/money-format';

/** Shared, because Intl formatters are slow to construct on Android. */
export const FormatsContext = createContext<{ money: MoneyFormat; dates: DateFormat } | null>(null);

export function useFormats() {
  const formats = use(FormatsContext);
  if (!formats) throw new Error('useFormats needs FormatsProvider above it');
  return formats;
}
