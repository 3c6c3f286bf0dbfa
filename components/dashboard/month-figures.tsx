import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { FigureCard, FigureGrid } from '@/components/ui/figure';
import { openTab } from '@/components/ui/navigation';
import type { Dashboard } from '@/lib/db/dashboard';
import { useFormats } from '@/lib/hooks/use-formats';

export function MonthFigures({
  dashboard: { month, cashFlow, properties },
}: {
  dashboard: Dashboard;
}) {
  const { t } = useTranslation();
  const { money } = useFormats();
  return (
    <FigureGrid>
      <FigureCard
        icon="cash"
        iconTone="success"
        label={t('dashboard.received')}
        value={money.format(cashFlow.income)}
        caption={t('dashboard.thisMonth')}
        onPress={() => router.push(`/cash-flow/${month}`)}
      />
      <FigureCard
        icon="receipt"
        iconTone="warning"
        label={t('dashboard.expenses')}
        value={money.format(cashFlow.expenses)}
        caption={t('dashboard.thisMonth')}
        onPress={() => openTab('/expenses')}
      />
      <FigureCard
        icon="trending-up"
        iconTone="accent"
        label={t('dashboard.netCashFlow')}
        value={money.format(cashFlow.net)}
        tone={cashFlow.net < 0 ? 'danger' : 'ink'}
        caption={t('dashboard.thisMonth')}
        onPress={() => router.push(`/cash-flow/${month}`)}
      />
      <FigureCard
        icon="business"
        iconTone="info"
        label={t('dashboard.occupied')}
        value={t('dashboard.occupiedOf', properties)}
        caption={t('dashboard.vacant', { count: properties.owned - properties.occupied })}
        onPress={() => openTab('/properties')}
      />
    </FigureGrid>
  );
}
