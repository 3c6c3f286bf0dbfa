import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Figure } from '@/components/ui/figure';
import { ProgressBar } from '@/components/ui/progress-bar';
import type { PerformanceFigures } from '@/lib/db/performance';
import { useFormats } from '@/lib/hooks/use-formats';

export const MEASURES = ['net', 'occupancy', 'yield'] as const;

export type Measure = (typeof MEASURES)[number];

export function Measures({ name, figures }: { name: string; figures: PerformanceFigures }) {
  const { t } = useTranslation();
  const { money, percent } = useFormats();
  const percentOrDash = (value: number | null) =>
    value === null ? t('figures.noFigure') : percent(value);
  return (
    <View role="region" aria-label={name} className="gap-3 p-3.5">
      <View className="flex-row flex-wrap justify-between gap-x-4 gap-y-2">
        <Figure label={t('figures.measures.occupancy')} value={percentOrDash(figures.occupancy)} />
        <Figure
          label={t('figures.measures.net')}
          value={money.format(figures.net)}
          tone={figures.net < 0 ? 'danger' : 'ink'}
        />
        <Figure label={t('figures.measures.yield')} value={percentOrDash(figures.yield)} />
      </View>
      <ProgressBar part={figures.occupancy ?? 0} whole={100} />
    </View>
  );
}
