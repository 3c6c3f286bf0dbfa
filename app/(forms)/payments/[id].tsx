import { useLocalSearchParams } from 'expo-router';

import { EditPaymentForm } from '@/components/rent/edit-payment-form';
import { NotFound } from '@/components/ui/not-found';
import { usePaymentDetails } from '@/lib/hooks/use-payments';

export default function EditPaymentScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const payment = usePaymentDetails(id);
  return payment ? <EditPaymentForm payment={payment} /> : <NotFound />;
}
