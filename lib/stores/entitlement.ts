import type { EntitlementSource } from '@/lib/rules/entitlement';
import { canUsePro, type Entitlement } from '@/lib/rules/limits';

import { createSavedStore } from './saved-store';

type CachedEntitlement = { source: EntitlementSource; lastCheckedAt: string | null };

/** What the store last said, which stands while it cannot be reached. */
export const useEntitlementStore = createSavedStore<CachedEntitlement>('entitlement', {
  source: 'none',
  lastCheckedAt: null,
});

export const useEntitlement = () =>
  useEntitlementStore(({ source }): Entitlement => (source === 'none' ? 'free' : 'pro'));

export const useCanUsePro = () => canUsePro(useEntitlement());
