import type { Product } from '@/lib/rules/store-listing';

export type BillingResult = 'success' | 'cancelled' | 'pending' | 'network' | 'notAllowed';

/** `price` is the store's own wording, in the buyer's currency. */
export type PricedProduct = Product & { price: string };

/** A call rejects when the store gives no clear answer, or fails in a way that has no result. */
export type Billing = {
  getProducts(): Promise<PricedProduct[]>;
  purchase(productId: Product['id']): Promise<BillingResult>;
  /** Brings the store's record of purchases up to date, for `getOwnedProductIds` to read. */
  restore(): Promise<BillingResult>;
  /** Null for anyone who did not buy the paid app. */
  getLegacyReceipt(): Promise<{ purchasedAt: number } | null>;
  /** Silent: it never prompts. */
  getOwnedProductIds(): Promise<string[]>;
  /** Fires when the store learns something, such as a pending purchase's approval. */
  onPurchasesChanged(listener: () => void): () => void;
};
