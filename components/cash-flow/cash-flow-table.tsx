import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { RowsCard } from '@/components/ui/card';
import { Fact } from '@/components/ui/fact';
import { Tappable } from '@/components/ui/tappable';
import { Numerals, Text } from '@/components/ui/text';
import type { MonthCashFlow } from '@/lib/db/cash-flow';
import { useFormats } from '@/lib/hooks/use-formats';
import type { Month } from '@/lib/rules/calendar';

import { describeMonth } from './wording';

const SERIES = ['income', 'expenses', 'net'] as const;
const ROW = 'min-h-11 flex-row items-center px-3.5';
const AMOUNT_CELL = 'flex-[2] text-right';

/** The table's width, in points, that each character of the longest amount needs. */
const WIDTH_PER_CHARACTER = 28;

/** In three columns where the amounts fit, and otherwise as labelled lines under each month. */
export function CashFlowTable({
  months,
  onOpen,
}: {
  months: MonthCashFlow[];
  onOpen: (month: Month) => void;
}) {
  const { t } = useTranslation();
  const formats = useFormats();
  const window = useWindowDimensions();
  const [width, setWidth] = useState(window.width);
  const lengths = months.flatMap((row) =>
    SERIES.map((series) => formats.money.format(row[series]).length),
  );
  const fits =
    Math.max(t('figures.expenses').length, ...lengths) * WIDTH_PER_CHARACTER * window.fontScale <=
    width;

  function cell(row: MonthCashFlow, series: (typeof SERIES)[number]) {
    const amount = formats.money.format(row[series]);
    const tone = toneOf(row[series]);
    if (!fits)
      return <Fact key={series} label={t(`figures.${series}`)} value={amount} tone={tone} />;
    return (
      <Numerals
        key={series}
        variant={series === 'net' ? 'badge' : 'caption'}
        tone={tone}
        className={AMOUNT_CELL}
      >
        {amount}
      </Numerals>
    );
  }

  return (
    <View onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      <RowsCard>
        {fits && (
          <View aria-hidden className={ROW}>
            <Text variant="caption" tone="muted" className="flex-1">
              {t('figures.month')}
            </Text>
            {SERIES.map((series) => (
              <Text key={series} variant="caption" tone="muted" className={AMOUNT_CELL}>
                {t(`figures.${series}`)}
              </Text>
            ))}
          </View>
        )}
        {months.map((row) => (
          <Tappable
            key={row.month}
            aria-label={describeMonth(row, formats)}
            onPress={() => onOpen(row.month)}
            className={fits ? ROW : 'gap-1 p-3.5'}
          >
            <Text variant="label" className={fits ? 'flex-1' : undefined}>
              {formats.dates.shortMonthName(row.month)}
            </Text>
            {SERIES.map((series) => cell(row, series))}
          </Tappable>
        ))}
      </RowsCard>
    </View>
  );
}

function toneOf(amount: number) {
  if (amount === 0) return 'muted';
  return amount < 0 ? 'danger' : 'ink';
}
