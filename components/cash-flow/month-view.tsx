import { useTranslation } from 'react-i18next';

import { ExpenseLine } from '@/components/expenses/expense-line';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { ListScreen } from '@/components/ui/list-screen';
import { useCashFlowRows } from '@/lib/hooks/use-figures';
import { useFormats } from '@/lib/hooks/use-formats';
import { usePropertyNames } from '@/lib/hooks/use-properties';
import { type Month, monthRange } from '@/lib/rules/calendar';
import { joinFacts } from '@/lib/rules/text';

import { CashFlowTotals } from './cash-flow-totals';
import { InstalmentLine } from './instalment-line';

export function MonthView({ month, propertyId }: { month: Month; propertyId?: string }) {
  const { t } = useTranslation();
  const { dates } = useFormats();
  const { cashFlow, rows } = useCashFlowRows({ ...monthRange(month), propertyId });
  const property = usePropertyNames().find(({ id }) => id === propertyId);

  return (
    <ListScreen
      title={dates.month(month)}
      subtitle={joinFacts(t('figures.cashFlow'), property?.name)}
      items={rows}
      renderItem={(row) => (
        <Card>
          {'category' in row ? (
            <ExpenseLine
              expense={{ ...row, amount: -row.amount }}
              caption={row.propertyName ?? t('expenses.general')}
            />
          ) : (
            <InstalmentLine instalment={row} />
          )}
        </Card>
      )}
      empty={
        <EmptyState
          icon="swap-vertical"
          title={t('figures.nothingMoved')}
          message={t('figures.nothingMovedMessage')}
        />
      }
    >
      <CashFlowTotals cashFlow={cashFlow} />
    </ListScreen>
  );
}
