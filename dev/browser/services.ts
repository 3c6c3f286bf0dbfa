import './preview.css';

import { readPhoneRegion } from '@/lib/services/region';
import type { Services } from '@/lib/services/services';

import { createNotificationsFake } from '../notifications-fake';
import { loadBrowserDatabases } from './database';
import { BrowserDateInput } from './date-input';
import { browserExports } from './exports';
import { loadBrowserFiles } from './files';
import { BrowserPdfPreview } from './pdf-preview';
import { browserPickers } from './pickers';

const doNothing = () => Promise.resolve();

export async function createBrowserServices(): Promise<Omit<Services, 'billing'>> {
  const files = await loadBrowserFiles();
  const notifications = createNotificationsFake();
  await notifications.requestPermission();
  return {
    ...(await loadBrowserDatabases()),
    region: readPhoneRegion(),
    haptics: { selection: doNothing, success: doNothing, warning: doNothing, error: doNothing },
    focusScreenReader: (view) => {
      const isTyping = document.activeElement instanceof HTMLInputElement;
      if (isTyping || !(view instanceof HTMLElement)) return;
      view.tabIndex = -1;
      view.focus({ preventScroll: true });
    },
    links: { open: async (url) => window.open(url), openSystemSettings: doNothing },
    files,
    ...browserExports(files),
    pickers: browserPickers(files),
    notifications,
    PdfPreview: BrowserPdfPreview,
    DateInput: BrowserDateInput,
  };
}
