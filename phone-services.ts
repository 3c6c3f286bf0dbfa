import { SystemDateInput } from '@/components/ui/form/system-date-input';
import { openPhoneDatabase } from '@/lib/services/database';
import { phoneHaptics } from '@/lib/services/haptics';
import { readPhoneRegion } from '@/lib/services/region';
import { focusPhoneScreenReader } from '@/lib/services/screen-reader';
import type { Services } from '@/lib/services/services';

export const createPhoneServices = (): Services => ({
  openDatabase: openPhoneDatabase,
  region: readPhoneRegion(),
  haptics: phoneHaptics,
  focusScreenReader: focusPhoneScreenReader,
  DateInput: SystemDateInput,
});
