import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RowsCard } from '@/components/ui/card';
import { FigureButton } from '@/components/ui/figure';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import type { RentTotals } from '@/lib/db/rent-totals';
import { useFormats } from '@/lib/hooks/use-formats';
import type { Month } from '@/lib/rules/calendar';

import type { RentFilter } from './rent-filter';

type Props = { month: Month; totals: RentTotals; onShow: (filter: RentFilter) => void };

export function RentTotalsCard({
  month,
  totals: { due, collected, pending, late },
  onShow,
}: Props) {
  const { t } = useTranslation();
  const { money, dates } = useFormats();
  return (
    <RowsCard>
      <View className="gap-3 p-4">
        <Text role="heading" variant="heading">
          {t('rent.forMonth', { month: dates.monthName(month) })}
        </Text>
        <View className="flex-row flex-wrap items-end justify-between gap-x-4 gap-y-2">
          <FigureButton
            headline
            label={t('rent.filters.collected')}
            value={money.format(collected)}
            onPress={() => onShow('collected')}
          />
          <FigureButton
            label={t('rent.due')}
            value={money.format(due)}
            tone="muted"
            onPress={() => onShow('all')}
            className="min-w-[45%]"
          />
        </View>
        <ProgressBar part={collected} whole={due} />
      </View>
      <View className="px-4 py-3">
        <View className="flex-row flex-wrap justify-between gap-x-4 gap-y-2">
          <FigureButton
            label={t('rent.filters.pending')}
            value={money.format(pending)}
            tone={pending > 0 ? 'warning' : 'ink'}
            onPress={() => onShow('notYetLate')}
          />
          <FigureButton
            label={t('rent.filters.late')}
            value={money.format(late)}
            tone={late > 0 ? 'danger' : 'ink'}
            onPress={() => onShow('late')}
            className="min-w-[45%]"
          />
        </View>
      </View>
    </RowsCard>
  );
}
