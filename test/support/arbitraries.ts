import fc from 'fast-check';

import { shiftDay } from '@/lib/rules/calendar';

/** A day from 2025 to 2028. */
export const anyDay = fc.nat(4 * 365).map((days) => shiftDay('2025-01-01', days));

export const anyRange = fc.tuple(anyDay, anyDay).map((days) => {
  const [from, to] = days.sort();
  return { from, to };
});
