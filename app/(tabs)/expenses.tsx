import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ExpenseLine } from '@/components/expenses/expense-line';
import { useExpenseFilters } from '@/components/expenses/use-expense-filters';
import { PropertyFilter } from '@/components/properties/property-choice';
import { IconButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { Figure } from '@/components/ui/figure';
import { ListScreen } from '@/components/ui/list-screen';
import { NoMatches } from '@/components/ui/search-box';
import { MonthStepper } from '@/components/ui/stepper';
import { useExpenseList } from '@/lib/hooks/use-expenses';
import { useFormats } from '@/lib/hooks/use-formats';
import { monthOf, monthRange } from '@/lib/rules/calendar';
import { sumOf } from '@/lib/rules/money';
import { useToday } from '@/lib/stores/today';
import { monthParam } from '@/lib/validations/params';

const GENERAL = 'general';

export default function ExpensesScreen() {
  const { t } = useTranslation();
  const { money, dates } = useFormats();
  const params = useLocalSearchParams<{ month?: string; property?: string }>();
  const thisMonth = monthOf(useToday());
  const month = monthParam.parse(params.month) ?? thisMonth;
  const propertyId = params.property === GENERAL ? null : params.property;
  const rows = useExpenseList({ ...monthRange(month), propertyId });
  const { shown, controls } = useExpenseFilters(rows);
  const add = {
    label: t('expenses.add'),
    icon: 'add',
    onPress: () =>
      router.push({ pathname: '/expenses/new', params: { propertyId: propertyId ?? undefined } }),
  } as const;

  return (
    <ListScreen
      isTab
      title={t('expenses.title')}
      subtitle={t('expenses.subtitle')}
      actions={
        <>
          <IconButton
            label={t('expenses.repeating')}
            icon="repeat"
            onPress={() => router.push('/repeating-expenses')}
          />
          {rows.length > 0 && <IconButton {...add} look="primary" />}
        </>
      }
      items={shown}
      renderItem={(expense) => (
        <Card>
          <ExpenseLine expense={expense} caption={expense.propertyName ?? t('expenses.general')} />
        </Card>
      )}
      empty={
        rows.length > 0 ? (
          <NoMatches />
        ) : (
          <EmptyState
            icon="receipt-outline"
            title={t('expenses.emptyTitle')}
            message={t('expenses.emptyMessage')}
            action={add}
          />
        )
      }
    >
      <MonthStepper month={month} onChange={(chosen) => router.setParams({ month: chosen })} />
      <PropertyFilter
        value={params.property}
        onChange={(property) => router.setParams({ property })}
        extraOptions={[
          { value: GENERAL, label: t('expenses.general'), caption: t('expenses.generalHint') },
        ]}
      />
      <Card className="p-4">
        <Figure
          headline
          label={t('expenses.total', { month: dates.monthName(month) })}
          value={money.format(sumOf(shown, ({ amount }) => amount))}
          caption={t('expenses.count', { count: shown.length })}
        />
      </Card>
      {controls}
    </ListScreen>
  );
}
