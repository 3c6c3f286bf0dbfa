import { PRODUCTS } from './store-listing';

/** Strongest first: what cannot lapse outranks a subscription. */
const SOURCES = ['lifetime', 'legacy', 'yearly', 'monthly', 'none'] as const;

export type EntitlementSource = (typeof SOURCES)[number];

export const strongest = (...sources: EntitlementSource[]): EntitlementSource =>
  SOURCES.find((source) => sources.includes(source)) ?? 'none';

export const isSubscription = (source: EntitlementSource) =>
  PRODUCTS.some((product) => product.plan === source && product.isSubscription);

/** A subscriber changes plan in the store, since buying the other here would run both at once. */
export function productsOnOffer(source: EntitlementSource) {
  if (source === 'none') return PRODUCTS;
  return isSubscription(source) ? PRODUCTS.filter((product) => !product.isSubscription) : [];
}

/** Each part is null where the store gave no clear answer. */
type StoreAnswer = { ownedProductIds: string[] | null; isLegacyBuyer: boolean | null };

/** Only a clear answer about the cached source can lower it. */
export function nextSource(
  cached: EntitlementSource,
  { ownedProductIds, isLegacyBuyer }: StoreAnswer,
) {
  const plans = PRODUCTS.filter(({ id, plan }) => ownedProductIds?.includes(id) ?? plan === cached);
  const hasLegacy = isLegacyBuyer ?? cached === 'legacy';
  return strongest(...plans.map(({ plan }) => plan), hasLegacy ? 'legacy' : 'none');
}
