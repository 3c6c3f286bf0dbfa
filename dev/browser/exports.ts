import type { Services } from '@/lib/services/services';

import type { BrowserFiles } from './files';

export const browserExports = (files: BrowserFiles): Pick<Services, 'share' | 'printToPdf'> => ({
  async share(uri) {
    const link = document.createElement('a');
    link.href = files.showable(uri);
    link.download = uri.slice(uri.lastIndexOf('/') + 1);
    link.click();
  },

  async printToPdf(html, paper) {
    const response = await fetch('/print', {
      method: 'POST',
      body: JSON.stringify({ html, paper }),
    });
    if (!response.ok) throw new Error(`The preview prints with Chromium: ${await response.text()}`);
    return files.saveToCache(response, `Print/${files.uniqueName()}.pdf`);
  },
});
