import type { Preferences } from '@/lib/validations/preferences';

import { createSavedStore } from './saved-store';

export const usePreferences = createSavedStore<Preferences>('preferences', {
  appearance: 'system',
  hapticsOn: true,
});
