import { EditPaymentForm } from '@/components/rent/edit-payment-form';
import { PaymentRoute } from '@/components/rent/payment-route';

export default function EditPaymentScreen() {
  return <PaymentRoute Form={EditPaymentForm} />;
}
