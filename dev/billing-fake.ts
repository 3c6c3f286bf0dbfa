import type { EntitlementSource } from '@/lib/rules/entitlement';
import { LEGACY_CUTOFF, PRODUCTS } from '@/lib/rules/store-listing';
import type { Billing, BillingResult } from '@/lib/services/billing';

const PRICES = { monthly: '$4.99', yearly: '$39.99', lifetime: '$99.99' };

/** A store in memory, which starts out owning `source`. Tests and the dev menu steer it. */
export function createBillingFake(source: EntitlementSource = 'none') {
  const listeners = new Set<() => void>();
  let owned: string[] = PRODUCTS.filter(({ plan }) => plan === source).map(({ id }) => id);
  let pending: string[] = [];
  let isLegacyBuyer = source === 'legacy';
  const conditions: Conditions = { nextResult: 'success', delayMs: 0, isOffline: false };

  const announce = () => listeners.forEach((listener) => listener());
  const delay = () => new Promise((resolve) => setTimeout(resolve, conditions.delayMs));

  async function answer<Value>(value: Value) {
    await delay();
    if (conditions.isOffline) throw new Error('The fake store is offline');
    return value;
  }

  async function takeResult() {
    await delay();
    if (conditions.isOffline) return 'network';
    const result = conditions.nextResult;
    conditions.nextResult = 'success';
    return result;
  }

  const billing: Billing = {
    getProducts: () =>
      answer(PRODUCTS.map((product) => ({ ...product, price: PRICES[product.plan] }))),
    getOwnedProductIds: () => answer(owned),
    getLegacyReceipt: () => answer(isLegacyBuyer ? { purchasedAt: LEGACY_CUTOFF - 1 } : null),
    restore: takeResult,
    async purchase(productId) {
      const result = await takeResult();
      if (result === 'success') owned = [...owned, productId];
      if (result === 'pending') pending = [...pending, productId];
      return result;
    },
    onPurchasesChanged(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };

  return {
    ...billing,
    conditions,
    setConditions: (changes: Partial<Conditions>) => Object.assign(conditions, changes),
    announce,
    approvePending() {
      owned = [...owned, ...pending];
      pending = [];
    },
    lapse() {
      owned = [];
      isLegacyBuyer = false;
    },
    addLegacyReceipt() {
      isLegacyBuyer = true;
    },
  };
}

export type Conditions = { nextResult: BillingResult; delayMs: number; isOffline: boolean };

export type BillingFake = ReturnType<typeof createBillingFake>;
