import { router } from 'expo-router';

import type { ReportRequest } from '@/lib/validations/report';

export const openReport = (request: ReportRequest) =>
  router.push({ pathname: '/reports/[type]', params: request });
