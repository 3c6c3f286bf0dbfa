import { SystemPdfPreview } from '@/components/documents/system-pdf-preview';
import { SystemDateInput } from '@/components/ui/form/system-date-input';
import { openPhoneDatabase, openPhoneScratchDatabase } from '@/lib/services/database';
import { phoneFiles } from '@/lib/services/files';
import { phoneHaptics } from '@/lib/services/haptics';
import { phoneLinks } from '@/lib/services/links';
import { createPhoneNotifications } from '@/lib/services/notifications';
import { createPhoneBilling } from '@/lib/services/phone-billing';
import { phonePickers } from '@/lib/services/pickers';
import { printOnPhone } from '@/lib/services/printing';
import { readPhoneRegion } from '@/lib/services/region';
import { focusPhoneScreenReader } from '@/lib/services/screen-reader';
import type { Services } from '@/lib/services/services';
import { shareFromPhone } from '@/lib/services/sharing';
import { storeBilling } from '@/modules/store-billing';

export const createPhoneServices = (): Services => ({
  openDatabase: openPhoneDatabase,
  openScratchDatabase: openPhoneScratchDatabase,
  region: readPhoneRegion(),
  haptics: phoneHaptics,
  focusScreenReader: focusPhoneScreenReader,
  billing: createPhoneBilling(storeBilling),
  links: phoneLinks,
  files: phoneFiles,
  share: shareFromPhone,
  printToPdf: printOnPhone,
  pickers: phonePickers,
  notifications: createPhoneNotifications(),
  PdfPreview: SystemPdfPreview,
  DateInput: SystemDateInput,
});
