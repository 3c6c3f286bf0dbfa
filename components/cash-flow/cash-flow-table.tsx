import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RowsCard } from '@/components/ui/card';
import { Tappable } from '@/components/ui/tappable';
import { Numerals, Text } from '@/components/ui/text';
import type { MonthCashFlow } from '@/lib/db/cash-flow';
import { useFormats } from '@/lib/hooks/use-formats';
import type { Month } from '@/lib/rules/calendar';

import { describeMonth } from './wording';

const SERIES = ['income', 'expenses', 'net'] as const;
const ROW = 'min-h-11 flex-row flex-wrap content-center items-center justify-end px-3.5 py-1';
const CELL = 'min-w-[28%] pl-1 text-right';

export function CashFlowTable({
  months,
  onOpen,
}: {
  months: MonthCashFlow[];
  onOpen: (month: Month) => void;
}) {
  const { t } = useTranslation();
  const formats = useFormats();
  return (
    <RowsCard>
      <View aria-hidden className={ROW}>
        <Text variant="caption" tone="muted" className="grow">
          {t('figures.month')}
        </Text>
        {SERIES.map((series) => (
          <Text key={series} variant="caption" tone="muted" className={CELL}>
            {t(`figures.${series}`)}
          </Text>
        ))}
      </View>
      {months.map((row) => (
        <Tappable
          key={row.month}
          aria-label={describeMonth(row, formats)}
          onPress={() => onOpen(row.month)}
          className={ROW}
        >
          <Text variant="label" className="grow">
            {formats.dates.shortMonthName(row.month)}
          </Text>
          {SERIES.map((series) => (
            <Numerals
              key={series}
              variant={series === 'net' ? 'badge' : 'caption'}
              tone={toneOf(row[series])}
              className={CELL}
            >
              {formats.money.format(row[series])}
            </Numerals>
          ))}
        </Tappable>
      ))}
    </RowsCard>
  );
}

function toneOf(amount: number) {
  if (amount === 0) return 'muted';
  return amount < 0 ? 'danger' : 'ink';
}
