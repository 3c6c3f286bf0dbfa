import type { PickerOption } from '@/components/ui/picker-sheet';
import type { DateFormat } from '@/lib/i18n/date-format';
import { listMonths } from '@/lib/rules/calendar';
import { currencies } from '@/lib/rules/currencies';

export const CURRENCY_OPTIONS: PickerOption[] = currencies.map(({ code, name, countries }) => ({
  value: code,
  keywords: countries.join(' '),
  label: `${name} (${code})`,
}));

const MONTHS_OF_ANY_YEAR = listMonths('2001-01', '2001-12');

export const monthOptions = (dates: DateFormat): PickerOption[] =>
  MONTHS_OF_ANY_YEAR.map((month, index) => ({
    value: String(index + 1),
    label: dates.monthName(month),
  }));
