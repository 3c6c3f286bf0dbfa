import { useLocalSearchParams } from 'expo-router';

import { ProView } from '@/components/paywall/locks';
import { ReportPreview } from '@/components/reports/report-preview';
import { NotFound } from '@/components/ui/not-found';
import { isProReport } from '@/lib/rules/limits';
import { reportRequestSchema } from '@/lib/validations/report';

export default function ReportScreen() {
  const request = reportRequestSchema.safeParse(useLocalSearchParams()).data;
  if (!request) return <NotFound />;

  const preview = <ReportPreview request={request} />;
  return isProReport(request.type) ? <ProView>{preview}</ProView> : preview;
}
