import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/ui/icon-tile';
import { Row } from '@/components/ui/row';
import type { Expense } from '@/lib/db/schema';
import { useFormats } from '@/lib/hooks/use-formats';
import { joinFacts } from '@/lib/rules/text';

import { CATEGORY_ICONS } from './category-icons';

export function ExpenseLine({ expense, caption }: { expense: Expense; caption?: string }) {
  const { t } = useTranslation();
  const { money, dates } = useFormats();
  return (
    <Row
      leading={<IconTile icon={CATEGORY_ICONS[expense.category]} />}
      title={t(`expenses.categories.${expense.category}`)}
      captions={[
        joinFacts(dates.day(expense.date), caption),
        joinFacts(expense.vendor, expense.note),
      ]}
      value={money.format(expense.amount)}
      onPress={() => router.push(`/expenses/${expense.id}`)}
    />
  );
}
