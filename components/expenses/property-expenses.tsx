import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/ui/section';
import { useExpenseHistory } from '@/lib/hooks/use-expenses';
import { useRowLimit } from '@/lib/hooks/use-row-limit';

import { ExpenseLine } from './expense-line';

export function PropertyExpenses({ propertyId }: { propertyId: string }) {
  const { t } = useTranslation();
  const rowLimit = useRowLimit(3);
  const { count, rows } = useExpenseHistory(propertyId, rowLimit.limit);
  return (
    <Section
      title={t('expenses.title')}
      count={count}
      emptyText={t('expenses.noneInProperty')}
      add={{
        label: t('expenses.add'),
        onPress: () => router.push({ pathname: '/expenses/new', params: { propertyId } }),
      }}
      rowLimit={rowLimit}
    >
      {rows.map((expense) => (
        <ExpenseLine key={expense.id} expense={expense} />
      ))}
    </Section>
  );
}
