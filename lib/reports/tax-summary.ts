import { sumExpensesByCategory } from '@/lib/db/expenses';
import { type RangeFilter, sumIncomeByProperty } from '@/lib/db/instalments';
import { listPropertyNames } from '@/lib/db/properties';
import { type Expense, EXPENSE_CATEGORIES } from '@/lib/db/schema';
import { t } from '@/lib/i18n';
import { groupBy } from '@/lib/rules/lists';
import { type MinorUnits, sumOf } from '@/lib/rules/money';

import { type Report, toTable } from './report';
import { type ReportContext, scopeOf } from './scope';

type Block = {
  name: string;
  income: { amount: MinorUnits }[];
  spent: Pick<Expense, 'category' | 'amount'>[];
};

const labels = t('reports.tax', { returnObjects: true });
const categories = t('expenses.categories', { returnObjects: true });

/** The portfolio's block first, then one for each property with money in the range, then General. */
export function buildTaxSummary({ db }: ReportContext, filter: RangeFilter): Report {
  const income = sumIncomeByProperty(db, filter);
  const spent = sumExpensesByCategory(db, filter);
  const incomeOf = groupBy(income, (row): string | null => row.propertyId);
  const spentOf = groupBy(spent, (row) => row.propertyId);

  const portfolio = filter.propertyId ? [] : [{ name: t('properties.all'), income, spent }];
  const parts = [...listPropertyNames(db), { id: null, name: t('expenses.general') }].map(
    ({ id, name }) => ({
      name,
      income: incomeOf.get(id) ?? [],
      spent: spentOf.get(id) ?? [],
    }),
  );
  const lines = [...portfolio, ...parts]
    .filter((block) => block.income.length + block.spent.length > 0)
    .flatMap(linesOf);

  return {
    title: t('reports.types.taxSummary.title'),
    ...scopeOf(db, filter),
    ...toTable(
      lines,
      [
        { name: 'property', cell: (line) => line.name },
        { name: 'category', cell: (line) => line.label },
        { name: 'amount', kind: 'amount', cell: (line) => line.amount },
      ],
      (line) => line.isTotal,
    ),
  };
}

function linesOf({ name, income, spent }: Block) {
  const sum = (rows: { amount: MinorUnits }[]) => sumOf(rows, (row) => row.amount);
  const spentOn = (category: string) => sum(spent.filter((row) => row.category === category));
  const line = (label: string, amount: MinorUnits, isTotal = false) => ({
    name,
    label,
    amount,
    isTotal,
  });
  const net = sum(income) - sum(spent);

  return [
    line(labels.income, sum(income)),
    ...EXPENSE_CATEGORIES.map((category) => line(categories[category], spentOn(category))).filter(
      ({ amount }) => amount !== 0,
    ),
    line(labels.expenses, sum(spent), true),
    line(labels.netBeforeInterest, net + spentOn('mortgageInterest'), true),
    line(labels.netAfterInterest, net, true),
  ];
}
