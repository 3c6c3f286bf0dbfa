import './preview.css';

import { readPhoneRegion } from '@/lib/services/region';
import type { Services } from '@/lib/services/services';

import { loadBrowserDatabase } from './database';
import { BrowserDateInput } from './date-input';

const noHaptic = () => Promise.resolve();

export async function createBrowserServices(): Promise<Services> {
  const db = await loadBrowserDatabase();
  return {
    openDatabase: () => db,
    region: readPhoneRegion(),
    haptics: { selection: noHaptic, success: noHaptic, warning: noHaptic, error: noHaptic },
    focusScreenReader: (view) => {
      if (!(view instanceof HTMLElement)) return;
      view.tabIndex = -1;
      view.focus({ preventScroll: true });
    },
    DateInput: BrowserDateInput,
  };
}
