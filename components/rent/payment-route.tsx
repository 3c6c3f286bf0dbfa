import { useLocalSearchParams } from 'expo-router';
import type { ComponentType } from 'react';

import { NotFound } from '@/components/ui/not-found';
import type { PaymentDetails } from '@/lib/db/payments';
import { usePaymentDetails } from '@/lib/hooks/use-payments';

export type PaymentProps = { payment: PaymentDetails };

/** Gives a form the month that its route names. */
export function PaymentRoute({ Form }: { Form: ComponentType<PaymentProps> }) {
  const payment = usePaymentDetails(useLocalSearchParams<{ id: string }>().id);
  return payment ? <Form payment={payment} /> : <NotFound />;
}
