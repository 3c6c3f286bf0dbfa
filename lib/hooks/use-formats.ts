import { createContext, use } from 'react';

import type { Formats } from '@/lib/i18n/formats';

/** Shared, because Intl formatters are slow to construct on Android. */
export const FormatsContext = createContext<Formats | null>(null);

export function useFormats() {
  const formats = use(FormatsContext);
  if (!formats) throw new Error('useFormats needs BooksProvider above it');
  return formats;
}
