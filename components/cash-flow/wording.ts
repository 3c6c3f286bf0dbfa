import type { MonthCashFlow } from '@/lib/db/cash-flow';
import { t } from '@/lib/i18n';
import type { Formats } from '@/lib/i18n/formats';
import type { MinorUnits } from '@/lib/rules/money';

export const describeMonth = (
  { month, income, expenses, net }: MonthCashFlow,
  { money, dates }: Formats,
) =>
  t('figures.monthSummary', {
    month: dates.month(month),
    income: money.format(income),
    expenses: money.format(expenses),
    net: money.format(net),
  });

// Intl's compact notation is ignored on iOS.
const SCALES = [
  { name: 'billion', size: 1e9 },
  { name: 'million', size: 1e6 },
  { name: 'thousand', size: 1e3 },
] as const;

export function abbreviateAmount(amount: MinorUnits, { money, number }: Formats) {
  const whole = amount / 10 ** money.digits;
  const scale = SCALES.find(({ size }) => Math.abs(whole) >= size);
  return scale
    ? t(`figures.abbreviations.${scale.name}`, { value: number(whole / scale.size) })
    : number(whole);
}
