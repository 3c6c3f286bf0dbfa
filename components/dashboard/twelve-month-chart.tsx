import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { CashFlowChart } from '@/components/cash-flow/cash-flow-chart';
import { IconButton } from '@/components/ui/button';
import { TitledCard } from '@/components/ui/card';
import { useCashFlow } from '@/lib/hooks/use-figures';
import { lastTwelveMonths } from '@/lib/rules/periods';
import { useToday } from '@/lib/stores/today';

export function TwelveMonthChart() {
  const { t } = useTranslation();
  const { months } = useCashFlow(lastTwelveMonths(useToday()));
  return (
    <TitledCard
      title={t('figures.lastTwelveMonths')}
      icon="bar-chart-outline"
      trailing={
        <IconButton
          label={t('figures.cashFlow')}
          icon="chevron-forward"
          look="quiet"
          onPress={() => router.push('/cash-flow')}
        />
      }
    >
      <CashFlowChart months={months} />
    </TitledCard>
  );
}
