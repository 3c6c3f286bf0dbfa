import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormats } from '@/lib/hooks/use-formats';
import { useHaptic } from '@/lib/hooks/use-haptic';
import { type Month, monthOf, shiftMonth } from '@/lib/rules/calendar';
import { useToday } from '@/lib/stores/today';

import { Badge } from './badge';
import { IconButton } from './button';
import { Card } from './card';
import { Text } from './text';

type Props = PropsWithChildren<{
  previousLabel: string;
  nextLabel: string;
  onStep: (step: -1 | 1) => void;
}>;

export function Stepper({ previousLabel, nextLabel, onStep, children }: Props) {
  const haptic = useHaptic();
  function step(direction: -1 | 1) {
    haptic('selection');
    onStep(direction);
  }
  return (
    <Card className="flex-row items-center p-0.5">
      <IconButton label={previousLabel} icon="chevron-back" look="quiet" onPress={() => step(-1)} />
      <View className="flex-1 flex-row flex-wrap items-center justify-center gap-2">
        {children}
      </View>
      <IconButton label={nextLabel} icon="chevron-forward" look="quiet" onPress={() => step(1)} />
    </Card>
  );
}

export function MonthStepper({
  month,
  onChange,
}: {
  month: Month;
  onChange: (month: Month) => void;
}) {
  const { t } = useTranslation();
  const { dates } = useFormats();
  const today = useToday();
  return (
    <Stepper
      previousLabel={t('common.previousMonth')}
      nextLabel={t('common.nextMonth')}
      onStep={(step) => onChange(shiftMonth(month, step))}
    >
      <Text variant="heading" className="text-center">
        {dates.month(month)}
      </Text>
      {month === monthOf(today) && <Badge label={t('common.now')} tone="accent" />}
    </Stepper>
  );
}
