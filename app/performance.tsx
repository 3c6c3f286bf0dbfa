import { ProView } from '@/components/paywall/locks';
import { PerformanceList } from '@/components/performance/performance-list';

export default function PerformanceScreen() {
  return (
    <ProView>
      <PerformanceList />
    </ProView>
  );
}
