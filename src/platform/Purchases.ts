export type StoreTransaction =
  | { status: 'pending' }
  /** Google Play refunds a purchase unless `acknowledge` succeeds within three days. It is idempotent. */
  | { status: 'purchased'; acknowledge: () => Promise<void> };

export type PurchaseResult = StoreTransaction | { status: 'cancelled' } | { status: 'alreadyOwned' };

/** The Remove Ads product in the platform's store. Each promise rejects when the store is unreachable. */
export interface Purchases {
  /** Returns the price as the store formats it for the user's storefront. */
  fetchPrice: () => Promise<string>;
  requestPurchase: () => Promise<PurchaseResult>;
  /** Returns the transaction that the device knows of, without a prompt. */
  findTransaction: () => Promise<StoreTransaction | null>;
  /** Downloads the account's transactions to the device. The store can ask the user to sign in. */
  syncTransactions: () => Promise<'synced' | 'cancelled'>;
  /** Reports transactions that change while the app runs. Returns the function that removes `listener`. */
  subscribe: (listener: (transaction: StoreTransaction) => void) => () => void;
}
