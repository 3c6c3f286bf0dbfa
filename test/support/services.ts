import { SystemDateInput } from '@/components/ui/form/system-date-input';

import { US } from './regions';

const haptic = () => jest.fn(async () => {});

export const createTestServices = (db) => ({
  openDatabase: () => db,
  region: US,
  haptics: { selection: haptic(), success: haptic(), warning: haptic(), error: haptic() },
  focusScreenReader: jest.fn(),
  DateInput: SystemDateInput,
});
