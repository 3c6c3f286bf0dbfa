import { useLocalSearchParams } from 'expo-router';

import { ExpenseForm } from '@/components/expenses/expense-form';
import { NotFound } from '@/components/ui/not-found';
import { useExpenseDetails } from '@/lib/hooks/use-expenses';

export default function EditExpenseScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const expense = useExpenseDetails(id);
  return expense ? <ExpenseForm expense={expense} /> : <NotFound />;
}
