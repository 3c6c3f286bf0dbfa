import { WaiverForm } from '@/components/rent/adjustment-forms';
import { PaymentRoute } from '@/components/rent/payment-route';

export default function WaiveMonthScreen() {
  return <PaymentRoute Form={WaiverForm} />;
}
