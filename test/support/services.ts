import { SystemDateInput } from '@/components/ui/form/system-date-input';
import { createBillingFake } from '@/dev/billing-fake';
import { createMemoryFiles } from '@/dev/memory-files';

import { US } from './regions';

const haptic = () => jest.fn(async () => {});

export function createTestServices(db, files = createMemoryFiles()) {
  return {
    openDatabase: () => db,
    region: US,
    haptics: { selection: haptic(), success: haptic(), warning: haptic(), error: haptic() },
    focusScreenReader: jest.fn(),
    billing: createBillingFake(),
    links: { open: jest.fn(async () => {}), openSystemSettings: jest.fn(async () => {}) },
    files,
    share: jest.fn(async () => {}),
    printToPdf: async (html) => {
      const uri = files.cacheUri('Print/printed.pdf');
      files.write(uri, Buffer.from(html));
      return uri;
    },
    DateInput: SystemDateInput,
  };
}
