export interface StoreProduct {
  id: string;
  /** Formatted by the store, in the user's currency. */
  price: string;
}

export type PurchaseResult = { status: 'completed'; receipt: string } | { status: 'cancelled' | 'rejected' };

/** The device's app store. A receipt is what POST /purchases accepts; see docs/billing.md. */
export interface Billing {
  /** Returns those of productIds that are for sale. None means that purchases are unavailable. */
  getProducts(productIds: string[]): Promise<StoreProduct[]>;
  purchase(productId: string): Promise<PurchaseResult>;
  /** Returns the receipts of unfinished transactions and of the active subscription. */
  restore(): Promise<string[]>;
  /**
   * Calls listener with the receipt of every unfinished transaction, and later with each one that
   * happens outside purchase(), such as a renewal. Returns the function that unsubscribes.
   */
  onEntitlementChange(listener: (receipt: string) => void): () => void;
  /** Marks the transaction as delivered. Until then the store offers it again. */
  finishTransaction(receipt: string): Promise<void>;
  /** Opens the store's page for changing or cancelling the subscription. */
  manageSubscription(): Promise<void>;
}

/** The Billing of a build that is connected to no store. */
export const unavailableBilling: Billing = {
  getProducts: async () => [],
  purchase: async () => ({ status: 'rejected' }),
  restore: async () => [],
  onEntitlementChange: () => () => undefined,
  finishTransaction: async () => undefined,
  manageSubscription: async () => undefined,
};
