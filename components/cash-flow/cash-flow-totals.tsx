import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RowsCard } from '@/components/ui/card';
import { Fact } from '@/components/ui/fact';
import { Figure } from '@/components/ui/figure';
import type { CashFlow } from '@/lib/db/cash-flow';
import { useFormats } from '@/lib/hooks/use-formats';

export function CashFlowTotals({ cashFlow: { income, expenses, net } }: { cashFlow: CashFlow }) {
  const { t } = useTranslation();
  const { money } = useFormats();
  return (
    <RowsCard>
      <View className="p-4">
        <Figure
          headline
          label={t('dashboard.netCashFlow')}
          value={money.format(net)}
          tone={net < 0 ? 'danger' : 'ink'}
        />
      </View>
      <View className="gap-2.5 p-4">
        <Fact label={t('figures.income')} value={money.format(income)} />
        <Fact label={t('figures.expenses')} value={money.format(expenses)} />
      </View>
    </RowsCard>
  );
}
