import {
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  initConnection,
  isUserCancelledError,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
  type Purchase,
} from 'react-native-iap';
import type { PurchaseResult, Purchases, StoreTransaction } from '../Purchases';

const RESULT_BY_ERROR_CODE = new Map<ErrorCode, PurchaseResult>([
  [ErrorCode.UserCancelled, { status: 'cancelled' }],
  [ErrorCode.AlreadyOwned, { status: 'alreadyOwned' }],
  [ErrorCode.DuplicatePurchase, { status: 'alreadyOwned' }],
  [ErrorCode.DeferredPayment, { status: 'pending' }],
  [ErrorCode.Pending, { status: 'pending' }],
]);

/** Precedes every operation, because Google Play can drop the connection. It reuses an open connection. */
async function connectToStore(): Promise<void> {
  if (!(await initConnection())) throw new Error('initConnection returned false');
}

function convertPurchase(purchase: Purchase): StoreTransaction {
  if (purchase.purchaseState !== 'purchased') return { status: 'pending' };
  return {
    status: 'purchased',
    async acknowledge() {
      if ('isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid) return;
      await finishTransaction({ purchase, isConsumable: false });
    },
  };
}

export function createNativePurchases(productId: string): Purchases {
  const listeners = new Set<(transaction: StoreTransaction) => void>();
  let activeRequest: { resolve: (result: PurchaseResult) => void; reject: (error: Error) => void } | null =
    null;

  // The library reports a request's outcome only through these events. They are registered once, because it
  // replays earlier errors to the first listener, which would settle a later request.
  purchaseUpdatedListener((purchase) => {
    if (purchase.productId !== productId) return;
    if (activeRequest) activeRequest.resolve(convertPurchase(purchase));
    else listeners.forEach((listener) => listener(convertPurchase(purchase)));
    activeRequest = null;
  });
  purchaseErrorListener(({ code, message }) => {
    const result = RESULT_BY_ERROR_CODE.get(code);
    if (result) activeRequest?.resolve(result);
    else activeRequest?.reject(new Error(`requestPurchase failed with code '${code}': ${message}`));
    activeRequest = null;
  });

  return {
    async fetchPrice() {
      await connectToStore();
      const [product] = (await fetchProducts({ skus: [productId], type: 'in-app' })) ?? [];
      if (!product) throw new Error(`fetchProducts returned no product for productId '${productId}'`);
      return product.displayPrice;
    },
    async requestPurchase() {
      await connectToStore();
      return new Promise<PurchaseResult>((resolve, reject) => {
        activeRequest = { resolve, reject };
        const request = { apple: { sku: productId }, google: { skus: [productId] } };
        requestPurchase({ type: 'in-app', request }).catch(reject);
      }).finally(() => {
        activeRequest = null;
      });
    },
    async findTransaction() {
      await connectToStore();
      const purchase = (await getAvailablePurchases()).find((candidate) => candidate.productId === productId);
      return purchase ? convertPurchase(purchase) : null;
    },
    async syncTransactions() {
      await connectToStore();
      try {
        await restorePurchases();
        return 'synced';
      } catch (error) {
        if (isUserCancelledError(error)) return 'cancelled';
        throw error;
      }
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
