import { SystemPdfPreview } from '@/components/documents/system-pdf-preview';
import { SystemDateInput } from '@/components/ui/form/system-date-input';
import { createBillingFake } from '@/dev/billing-fake';
import { createMemoryFiles } from '@/dev/memory-files';
import { openNodeScratchDatabase } from '@/dev/node-database';
import { createNotificationsFake } from '@/dev/notifications-fake';

import { US } from './regions';

const haptic = () => jest.fn(async () => {});

export function createTestServices(db, files = createMemoryFiles()) {
  function toCache(folder, text) {
    const uri = files.cacheUri(`${folder}/${files.uniqueName()}`);
    files.write(uri, Buffer.from(text));
    return uri;
  }

  return {
    openDatabase: () => db,
    openScratchDatabase: openNodeScratchDatabase,
    region: US,
    haptics: { selection: haptic(), success: haptic(), warning: haptic(), error: haptic() },
    focusScreenReader: jest.fn(),
    billing: createBillingFake(),
    links: { open: jest.fn(async () => {}), openSystemSettings: jest.fn(async () => {}) },
    files,
    share: jest.fn(async () => {}),
    printToPdf: async (html) => toCache('Print', html),
    pickers: {
      pickFile: jest.fn(async () => []),
      pickPhotos: jest.fn(async () => []),
      reencodePhoto: async (uri) =>
        toCache('ImageManipulator', `re-encoded ${uri.split('/').at(-1)}`),
    },
    notifications: createNotificationsFake(),
    PdfPreview: SystemPdfPreview,
    DateInput: SystemDateInput,
  };
}
