import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { nextSource, strongest } from '@/lib/rules/entitlement';
import type { Product } from '@/lib/rules/store-listing';
import type { Billing, BillingResult } from '@/lib/services/billing';
import { useServices } from '@/lib/services/services';
import { useEntitlementStore } from '@/lib/stores/entitlement';

import { useOnForeground } from './use-on-foreground';

export type BillingOutcome = BillingResult | 'restored' | 'nothingToRestore' | 'failed';

export const unlocksPro = (outcome: BillingOutcome) =>
  outcome === 'success' || outcome === 'restored';

const noClearAnswer = () => null;

async function refreshEntitlement(billing: Billing) {
  const { source: cached } = useEntitlementStore.getState();
  const [ownedProductIds, isLegacyBuyer] = await Promise.all([
    billing.getOwnedProductIds().catch(noClearAnswer),
    billing.getLegacyReceipt().then(Boolean, noClearAnswer),
  ]);
  // A purchase that ended while the store was being asked is newer than this answer.
  if (useEntitlementStore.getState().source !== cached) return;

  useEntitlementStore.setState({ source: nextSource(cached, { ownedProductIds, isLegacyBuyer }) });
  if (ownedProductIds) useEntitlementStore.setState({ lastCheckedAt: new Date().toISOString() });
}

/** Silently follows renewals, lapses, refunds and approved purchases. */
export function useFollowEntitlement() {
  const { billing } = useServices();
  useOnForeground(() => void refreshEntitlement(billing));
  useEffect(() => billing.onPurchasesChanged(() => void refreshEntitlement(billing)), [billing]);
}

export function useProducts() {
  const { billing } = useServices();
  return useQuery({ queryKey: ['products'], queryFn: billing.getProducts, throwOnError: false });
}

export function usePurchase(onOutcome: (outcome: BillingOutcome) => void) {
  const { billing } = useServices();
  return useStoreCall(async ({ id, plan }: Product) => {
    const result = await billing.purchase(id);
    if (result === 'success')
      useEntitlementStore.setState(({ source }) => ({ source: strongest(source, plan) }));
    return result;
  }, onOutcome);
}

export function useRestorePurchases(onOutcome: (outcome: BillingOutcome) => void) {
  const { billing } = useServices();
  return useStoreCall<void>(async () => {
    const result = await billing.restore();
    if (result !== 'success') return result;
    await refreshEntitlement(billing);
    return useEntitlementStore.getState().source === 'none' ? 'nothingToRestore' : 'restored';
  }, onOutcome);
}

function useStoreCall<Input>(
  call: (input: Input) => Promise<BillingOutcome>,
  onOutcome: (outcome: BillingOutcome) => void,
) {
  return useMutation({ mutationFn: call, onSettled: (outcome) => onOutcome(outcome ?? 'failed') });
}
