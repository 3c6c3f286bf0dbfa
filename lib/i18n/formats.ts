import type { Region } from '@/lib/services/region';

import { createDateFormat } from './date-format';
import { createMoneyFormat } from './money-format';
import { createNumberFormat } from './number-format';

export function createFormats(region: Region, currency: string) {
  const number = createNumberFormat(region, { maximumFractionDigits: 1 });
  const percent = createNumberFormat(region, {
    style: 'percent',
    minimumFractionDigits: 1,
    maximumFractionDigits: 1,
  });
  return {
    money: createMoneyFormat(region, currency),
    dates: createDateFormat(region),
    /** To at most one decimal place. */
    number: (value: number) => number.format(value),
    percent: (value: number) => percent.format(value / 100 + 0),
  };
}

export type Formats = ReturnType<typeof createFormats>;
