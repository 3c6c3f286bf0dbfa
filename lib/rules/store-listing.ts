/** The products as both stores list them. */
export const PRODUCTS = [
  { plan: 'monthly', id: 'doorbook.pro.monthly', isSubscription: true },
  { plan: 'yearly', id: 'doorbook.pro.yearly', isSubscription: true },
  { plan: 'lifetime', id: 'doorbook.pro.lifetime', isSubscription: false },
] as const;

export type Product = (typeof PRODUCTS)[number];

/** Whoever got the app before this moment paid for it, and keeps Pro. See docs/releasing.md. */
export const LEGACY_CUTOFF = Date.parse('2027-01-01T00:00:00Z');
