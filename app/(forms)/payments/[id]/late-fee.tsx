import { LateFeeForm } from '@/components/rent/adjustment-forms';
import { PaymentRoute } from '@/components/rent/payment-route';

export default function LateFeeScreen() {
  return <PaymentRoute Form={LateFeeForm} />;
}
