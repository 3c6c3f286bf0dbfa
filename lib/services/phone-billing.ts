import { getInstallationTimeAsync } from 'expo-application';
import { getNetworkStateAsync } from 'expo-network';
import { Platform } from 'react-native';

import { LEGACY_CUTOFF, PRODUCTS } from '@/lib/rules/store-listing';
import type { StoreBilling, StorePurchase } from '@/modules/store-billing';

import type { Billing, BillingResult } from './billing';

const RESULTS_BY_CODE: Record<string, BillingResult> = {
  offline: 'network',
  noStore: 'notAllowed',

  userCancelled: 'cancelled',
  networkError: 'network',
  purchaseNotAllowed: 'notAllowed',
  productUnavailable: 'notAllowed',
  notAvailableInStorefront: 'notAllowed',

  'play:1': 'cancelled', // USER_CANCELED
  'play:12': 'network', // NETWORK_ERROR
  'play:2': 'network', // SERVICE_UNAVAILABLE
  'play:-1': 'network', // SERVICE_DISCONNECTED
  'play:3': 'notAllowed', // BILLING_UNAVAILABLE
  'play:4': 'notAllowed', // ITEM_UNAVAILABLE
  'play:-2': 'notAllowed', // FEATURE_NOT_SUPPORTED
};

const PLAY_ITEM_ALREADY_OWNED = 'play:7';

export function createPhoneBilling(storeModule: StoreBilling | null): Billing {
  // Read once a launch, and again by Restore: in the sandbox, reading it can ask to sign in.
  let firstDownload: Promise<number | null> | undefined;

  function installedStore() {
    if (!storeModule) throw errorWithCode('noStore');
    return storeModule;
  }

  /** Offline, a store answers from a cache that may have run out. */
  async function onlineStore() {
    const store = installedStore();
    const { isConnected, isInternetReachable } = await getNetworkStateAsync();
    if (isConnected === false || isInternetReachable === false) throw errorWithCode('offline');
    return store;
  }

  async function getOwnedProductIds() {
    const store = await onlineStore();
    const purchases = await store.getPurchases();
    await Promise.all(purchases.map((purchase) => finish(store, purchase)));
    const owned = purchases.filter(({ state }) => state === 'owned');
    if (owned.length === 0 && purchases.some(({ state }) => state === 'unverified')) {
      throw errorWithCode('unverified');
    }
    return owned.map(({ productId }) => productId);
  }

  return {
    getOwnedProductIds,

    async getProducts() {
      const store = installedStore();
      return Promise.all(
        PRODUCTS.map(async (product) => ({
          ...product,
          price: await store.getPrice(product.id, product.isSubscription),
        })),
      );
    },

    async purchase(productId) {
      const isSubscription = PRODUCTS.some(
        (product) => product.id === productId && product.isSubscription,
      );
      try {
        const store = await onlineStore();
        const purchase = await store.purchase(productId, isSubscription);
        if (purchase.state === 'unverified') throw errorWithCode('unverified');
        await finish(store, purchase);
        return purchase.state === 'owned' && purchase.productId === productId
          ? 'success'
          : 'pending';
      } catch (error) {
        if (codeOf(error) !== PLAY_ITEM_ALREADY_OWNED) return resultOf(error);
        return (await getOwnedProductIds()).includes(productId) ? 'success' : 'pending';
      }
    },

    async restore() {
      try {
        const store = await onlineStore();
        if (Platform.OS === 'ios') await store.sync();
        firstDownload = undefined;
        await getOwnedProductIds();
        return 'success';
      } catch (error) {
        return resultOf(error);
      }
    },

    async getLegacyReceipt() {
      firstDownload ??= readFirstDownloadTime(installedStore());
      const purchasedAt = await firstDownload;
      return purchasedAt !== null && purchasedAt < LEGACY_CUTOFF ? { purchasedAt } : null;
    },

    onPurchasesChanged(listener) {
      const subscription = storeModule?.addListener('onPurchasesChanged', listener);
      return () => subscription?.remove();
    },
  };
}

/** Play refunds a purchase left unfinished. If this fails, the next read of purchases tries again. */
async function finish(store: StoreBilling, { state, finishToken }: StorePurchase) {
  const isPaid = state === 'owned' || state === 'unfinished';
  if (isPaid && finishToken) await Promise.allSettled([store.finish(finishToken)]);
}

async function readFirstDownloadTime(store: StoreBilling) {
  // Play keeps no receipt for a paid app.
  if (Platform.OS === 'android') return (await getInstallationTimeAsync()).getTime();

  const { isVerified, isProduction, purchasedAt } = await store.getAppTransaction();
  if (!isVerified) throw errorWithCode('unverified');
  // The sandbox dates every download 2013, which would make each reviewer a legacy buyer.
  return isProduction ? purchasedAt : null;
}

const errorWithCode = (code: string) => Object.assign(new Error(code), { code });

const codeOf = (error: unknown) =>
  error instanceof Error && 'code' in error ? String(error.code) : '';

function resultOf(error: unknown) {
  const result = RESULTS_BY_CODE[codeOf(error)];
  if (!result) throw error;
  return result;
}
