import { Paywall } from '@/components/paywall/paywall';
import { goBack } from '@/components/ui/navigation';

export default function PaywallScreen() {
  return <Paywall onUnlocked={goBack} />;
}
