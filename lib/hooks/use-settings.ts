import { createSettings, getSettings } from '@/lib/db/settings';

import { useRead } from './use-read';
import { useWrite } from './use-write';

export const useSettings = () => useRead(['settings'], getSettings);

export const useCreateSettings = () => useWrite(createSettings);
