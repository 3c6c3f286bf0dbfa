import { type ComponentType, createContext, use } from 'react';

import type { Database } from '@/lib/db/database';

import type { Billing } from './billing';
import type { ScratchDatabase } from './database';
import type { DateInputProps } from './date-input';
import type { Files } from './files';
import type { Haptics } from './haptics';
import type { Links } from './links';
import type { Notifications } from './notifications';
import type { PdfPreviewProps } from './pdf-preview';
import type { Pickers } from './pickers';
import type { PrintToPdf } from './printing';
import type { Region } from './region';
import type { FocusScreenReader } from './screen-reader';
import type { Share } from './sharing';

/** All that the app needs from the phone. An entry point hands these to `Root`. */
export type Services = {
  openDatabase: () => Database;
  openScratchDatabase: () => ScratchDatabase;
  region: Region;
  haptics: Haptics;
  focusScreenReader: FocusScreenReader;
  billing: Billing;
  links: Links;
  files: Files;
  share: Share;
  printToPdf: PrintToPdf;
  pickers: Pickers;
  notifications: Notifications;
  PdfPreview: ComponentType<PdfPreviewProps>;
  DateInput: ComponentType<DateInputProps>;
};

export const ServicesContext = createContext<Services | null>(null);

export function useServices() {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices needs Root above it');
  return services;
}
