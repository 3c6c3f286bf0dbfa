import { YearView } from '@/components/cash-flow/year-view';
import { ProView } from '@/components/paywall/locks';

export default function CashFlowScreen() {
  return (
    <ProView>
      <YearView />
    </ProView>
  );
}
