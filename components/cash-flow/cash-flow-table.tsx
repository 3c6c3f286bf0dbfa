import type { PropsWithChildren } from 'react';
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
      <View aria-hidden>
        <Cells>
          <Text variant="caption" tone="muted" className="grow">
            {t('figures.month')}
          </Text>
          {SERIES.map((series) => (
            <Text key={series} variant="caption" tone="muted" className={CELL}>
              {t(`figures.${series}`)}
            </Text>
          ))}
        </Cells>
      </View>
      {months.map((row) => (
        <Tappable
          key={row.month}
          aria-label={describeMonth(row, formats)}
          onPress={() => onOpen(row.month)}
        >
          <Cells>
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
          </Cells>
        </Tappable>
      ))}
    </RowsCard>
  );
}

/** The padding is on a view of its own, since Yoga would leave it out of the cells' percentages. */
function Cells({ children }: PropsWithChildren) {
  return (
    <View className="px-3.5">
      <View className="min-h-11 flex-row flex-wrap content-center items-center justify-end py-1">
        {children}
      </View>
    </View>
  );
}

function toneOf(amount: number) {
  if (amount === 0) return 'muted';
  return amount < 0 ? 'danger' : 'ink';
}
