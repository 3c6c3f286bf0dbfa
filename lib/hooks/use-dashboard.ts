import { getDashboard } from '@/lib/db/dashboard';

import { useRead } from './use-read';

export const useDashboardFigures = () => useRead(['dashboard'], getDashboard);
