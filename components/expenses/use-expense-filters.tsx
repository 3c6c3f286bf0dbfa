import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chips } from '@/components/ui/chips';
import { LONG_LIST, SearchBox } from '@/components/ui/search-box';
import { type Expense, EXPENSE_CATEGORIES } from '@/lib/db/schema';
import { joinFacts, matchesSearch } from '@/lib/rules/text';

/** Narrows a month's expenses by a search and by category. `controls` is what sets them. */
export function useExpenseFilters<Row extends Expense>(rows: Row[]) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const [category, setCategory] = useState('');
  const found = rows.filter(({ vendor, note }) => matchesSearch(joinFacts(vendor, note), search));
  const inCategory = (value: string) =>
    found.filter((row) => value === '' || row.category === value);
  const categories = EXPENSE_CATEGORIES.map((value) => ({
    value,
    label: t(`expenses.categories.${value}`),
    count: inCategory(value).length,
  })).filter(({ value, count }) => count > 0 || value === category);

  return {
    shown: inCategory(category),
    controls: (
      <>
        {(rows.length > LONG_LIST || search !== '') && (
          <SearchBox placeholder={t('expenses.search')} value={search} onChange={setSearch} />
        )}
        {(categories.length > 1 || category !== '') && (
          <Chips
            label={t('expenses.category')}
            options={[{ value: '', label: t('common.all'), count: found.length }, ...categories]}
            value={category}
            onChange={setCategory}
          />
        )}
      </>
    ),
  };
}
