import { useLocalSearchParams } from 'expo-router';

import { MonthView } from '@/components/cash-flow/month-view';
import { ProView } from '@/components/paywall/locks';
import { NotFound } from '@/components/ui/not-found';
import { isOnDashboard } from '@/lib/rules/limits';
import { useToday } from '@/lib/stores/today';
import { monthParam } from '@/lib/validations/params';

export default function CashFlowMonthScreen() {
  const { propertyId, ...params } = useLocalSearchParams<{ month: string; propertyId?: string }>();
  const today = useToday();
  const month = monthParam.parse(params.month);
  if (!month) return <NotFound />;

  const view = <MonthView month={month} propertyId={propertyId} />;
  return isOnDashboard({ month, propertyId }, today) ? view : <ProView>{view}</ProView>;
}
