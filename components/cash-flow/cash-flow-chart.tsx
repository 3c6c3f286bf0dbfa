import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';

import { Text } from '@/components/ui/text';
import type { MonthCashFlow } from '@/lib/db/cash-flow';
import { useFormats } from '@/lib/hooks/use-formats';
import { usePalette } from '@/lib/hooks/use-palette';
import { axisTicks } from '@/lib/rules/chart-scale';

import { abbreviateAmount, describeMonth } from './wording';

const HEIGHT = 150;
const LABEL_HEIGHT = 14;

/** Where each bar starts, and how wide it is, as parts of its month's width. */
const BARS = [
  { series: 'income', color: 'accent', start: 0.16 },
  { series: 'expenses', color: 'lavender', start: 0.52 },
] as const;
const BAR_WIDTH = 0.32;

export function CashFlowChart({ months }: { months: MonthCashFlow[] }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const palette = usePalette();
  const active = months.filter(({ income, expenses }) => income !== 0 || expenses !== 0);
  const ticks = axisTicks(
    months.flatMap(({ income, expenses }) => [income, expenses]),
    10 ** formats.money.digits,
  );

  if (active.length === 0) {
    return (
      <Text tone="muted" className="py-10 text-center">
        {t('figures.nothingMoved')}
      </Text>
    );
  }
  return (
    <View
      accessible
      role="img"
      aria-label={t('figures.chart', {
        months: active.map((month) => describeMonth(month, formats)).join('. '),
      })}
      className="gap-3"
    >
      <View className="flex-row gap-1.5">
        <View className="items-end justify-between" style={{ height: HEIGHT }}>
          {ticks.map((tick) => (
            <AxisLabel key={tick} text={abbreviateAmount(tick, formats)} />
          ))}
        </View>
        <View className="flex-1">
          <Plot months={months} ticks={ticks} />
          <View className="flex-row">
            {months.map(({ month }) => (
              <View key={month} className="flex-1 items-center">
                <AxisLabel text={formats.dates.monthName(month).charAt(0)} />
              </View>
            ))}
          </View>
        </View>
      </View>
      <View className="flex-row flex-wrap justify-center gap-x-4">
        {BARS.map(({ series, color }) => (
          <View key={series} className="flex-row items-center gap-1.5">
            <View className="h-2 w-2 rounded-full" style={{ backgroundColor: palette[color] }} />
            <Text variant="caption" tone="muted">
              {t(`figures.${series}`)}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

function Plot({ months, ticks }: { months: MonthCashFlow[]; ticks: number[] }) {
  const palette = usePalette();
  const top = Math.max(...ticks);
  const span = top - Math.min(...ticks);
  // Half a label is spare at each end, so that each line meets the middle of its label.
  const yOf = (amount: number) =>
    LABEL_HEIGHT / 2 + ((top - amount) / span) * (HEIGHT - LABEL_HEIGHT);
  const across = (monthWidths: number) => `${(monthWidths / months.length) * 100}%`;

  return (
    <Svg width="100%" height={HEIGHT}>
      {ticks.map((tick) => (
        <Line
          key={tick}
          x1="0"
          x2="100%"
          y1={yOf(tick)}
          y2={yOf(tick)}
          stroke={tick === 0 ? palette.muted : palette.outline}
        />
      ))}
      {months.map((month, index) => (
        <Fragment key={month.month}>
          {BARS.map(({ series, color, start }) => (
            <Rect
              key={series}
              x={across(index + start)}
              width={across(BAR_WIDTH)}
              y={Math.min(yOf(month[series]), yOf(0))}
              height={Math.abs(yOf(month[series]) - yOf(0))}
              rx={2}
              fill={palette[color]}
            />
          ))}
        </Fragment>
      ))}
    </Svg>
  );
}

function AxisLabel({ text }: { text: string }) {
  return (
    <Text variant="tiny" tone="muted" allowFontScaling={false} style={{ lineHeight: LABEL_HEIGHT }}>
      {text}
    </Text>
  );
}
