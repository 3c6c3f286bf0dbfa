import { useTranslation } from 'react-i18next';

import { usePropertyChoice } from '@/components/properties/property-choice';
import { TitledCard } from '@/components/ui/card';
import { ChipsField, SelectField } from '@/components/ui/form/choice-fields';
import { DateField } from '@/components/ui/form/date-field';
import { FormScreen } from '@/components/ui/form/form-screen';
import { TextField } from '@/components/ui/form/text-field';
import { goBack } from '@/components/ui/navigation';
import type { ExpenseInput } from '@/lib/db/expense-writes';
import type { ExpenseDetails } from '@/lib/db/expenses';
import { EXPENSE_CATEGORIES } from '@/lib/db/schema';
import { useDeleteExpense, useSaveExpense } from '@/lib/hooks/use-expenses';
import { useFormats } from '@/lib/hooks/use-formats';
import { useZodForm } from '@/lib/hooks/use-zod-form';
import { type Day, monthOf } from '@/lib/rules/calendar';
import { occurrencesDue } from '@/lib/rules/repeats';
import { showToast } from '@/lib/stores/toast';
import { useToday } from '@/lib/stores/today';
import { expenseSchema } from '@/lib/validations/expense';

import { CATEGORY_ICONS } from './category-icons';
import { ReceiptField } from './receipt-field';
import { RepeatField } from './repeat-field';

export function ExpenseForm({
  expense,
  propertyId,
}: {
  expense?: ExpenseDetails;
  propertyId?: string;
}) {
  const { t } = useTranslation();
  const { money, dates } = useFormats();
  const today = useToday();
  const saveExpense = useSaveExpense();
  const { initial, optionsOrGeneral } = usePropertyChoice(propertyId);
  const form = useZodForm(expenseSchema(money), {
    amount: money.toField(expense?.amount),
    category: expense?.category ?? 'repairs',
    propertyId: (expense ? expense.propertyId : initial?.id) ?? '',
    date: expense?.date ?? today,
    vendor: expense?.vendor ?? '',
    note: expense?.note ?? '',
    repeats: 'never',
    receipts: expense?.receipt ? [expense.receipt] : [],
  });

  function warnOfCatchingUp({ date, repeats: frequency }: ExpenseInput) {
    if (expense || !frequency) return null;
    const count = occurrencesDue(date, { firstOn: date, frequency }, today).due.length;
    return count > 1 ? t('expenses.catchesUp', { count, date: dates.day(date) }) : null;
  }

  function leave(date: Day) {
    // The list behind is probably on this month, where the expense would seem to be missing.
    if (monthOf(date) !== monthOf(today)) {
      showToast({
        kind: 'success',
        message: t('expenses.savedIn', { month: dates.month(monthOf(date)) }),
      });
    }
    goBack();
  }

  return (
    <FormScreen
      title={t(expense ? 'expenses.edit' : 'expenses.add')}
      form={form}
      warningOf={warnOfCatchingUp}
      save={(values) => saveExpense({ ...values, id: expense?.id })}
      onSaved={(_, { date }) => leave(date)}
      deletion={useExpenseDeletion(expense)}
    >
      <TitledCard title={t('expenses.details')} icon="receipt-outline">
        <TextField
          name="amount"
          label={t('expenses.amount')}
          kind="amount"
          required
          autoFocus={!expense}
        />
        <ChipsField
          name="category"
          label={t('expenses.category')}
          options={EXPENSE_CATEGORIES.map((value) => ({
            value,
            label: t(`expenses.categories.${value}`),
            icon: CATEGORY_ICONS[value],
          }))}
          required
        />
        <SelectField
          name="propertyId"
          label={t('properties.property')}
          options={optionsOrGeneral}
        />
        <DateField name="date" label={t('expenses.date')} required />
        <TextField name="vendor" label={t('expenses.vendor')} kind="name" />
        <TextField name="note" label={t('common.note')} kind="paragraph" />
        <RepeatField repeatId={expense?.repeatId} />
        <ReceiptField savedId={expense?.documentId} />
      </TitledCard>
    </FormScreen>
  );
}

function useExpenseDeletion(expense: ExpenseDetails | undefined) {
  const { t } = useTranslation();
  const { money } = useFormats();
  const deleteExpense = useDeleteExpense();
  return (
    expense && {
      label: t('expenses.delete'),
      title: t('expenses.deleteTitle'),
      message: t('expenses.deleteMessage', { amount: money.format(expense.amount) }),
      run: () => deleteExpense.runAsync(expense.id),
    }
  );
}
