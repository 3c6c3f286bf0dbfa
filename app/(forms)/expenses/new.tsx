import { useLocalSearchParams } from 'expo-router';

import { ExpenseForm } from '@/components/expenses/expense-form';

export default function NewExpenseScreen() {
  const { propertyId } = useLocalSearchParams<{ propertyId?: string }>();
  return <ExpenseForm propertyId={propertyId} />;
}
