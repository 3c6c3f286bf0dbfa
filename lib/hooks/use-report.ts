import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { createPace } from '@/lib/files/pace';
import { buildReport } from '@/lib/reports/build-report';
import { Refusal } from '@/lib/rules/refusal';
import { useToday } from '@/lib/stores/today';
import type { ReportRequest } from '@/lib/validations/report';

import { BOOKS_KEY } from './query-client';
import { useDatabase } from './use-database';

/** Unlike other reads, a report can be long, so it loads in the background. */
export function useReport(request: ReportRequest) {
  const db = useDatabase();
  const today = useToday();
  return useQuery({
    queryKey: [BOOKS_KEY, 'report', request, today],
    queryFn: () => buildReport({ db, today, pace: createPace() }, request),
    subscribed: useIsFocused(),
    throwOnError: (error) => !(error instanceof Refusal),
    structuralSharing: false,
  });
}
