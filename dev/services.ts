import { Platform } from 'react-native';

import { useEntitlementStore } from '@/lib/stores/entitlement';

import { createBillingFake } from './billing-fake';

/** On a phone only billing is a stand-in. Each side is imported late, as the other cannot load it. */
export async function createDevServices() {
  const services =
    Platform.OS === 'web'
      ? await (await import('./browser/services')).createBrowserServices()
      : (await import('@/phone-services')).createPhoneServices();

  // The fake forgets on reload, which the app would take for a lapse.
  await useEntitlementStore.persist.rehydrate();
  return { ...services, billing: createBillingFake(useEntitlementStore.getState().source) };
}

export type DevServices = Awaited<ReturnType<typeof createDevServices>>;
