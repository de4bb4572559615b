import type { KeyValueStorage } from '../../src/platform/Platform';
import type { PurchaseResult, Purchases, StoreTransaction } from '../../src/platform/Purchases';

const ACCOUNT_KEY = 'fakeStoreAccount';

type AccountStorage = Pick<KeyValueStorage, 'getString' | 'setString'>;
type StoreBehavior = 'approve' | 'cancel' | 'defer' | 'unreachable';

export interface FakePurchases extends Purchases {
  setBehavior: (behavior: StoreBehavior) => void;
  /** Approves a deferred payment and reports it to the subscribers. */
  completePayment: () => void;
  isAcknowledged: () => boolean;
}

/**
 * `accountStorage` holds the store account, so it must outlive the app's own storage to simulate a reinstall.
 * A new instance finds an acknowledged purchase only after `syncTransactions`, which is a real store's worst case.
 */
export function createFakePurchases(accountStorage: AccountStorage): FakePurchases {
  const listeners = new Set<(transaction: StoreTransaction) => void>();
  let behavior: StoreBehavior = 'approve';
  let isSynced = false;

  const getAccountState = () => accountStorage.getString(ACCOUNT_KEY);
  const setAccountState = (state: 'pending' | 'purchased' | 'acknowledged') =>
    accountStorage.setString(ACCOUNT_KEY, state);

  const callStore = <Result>(operation: () => Result): Promise<Result> =>
    behavior === 'unreachable'
      ? Promise.reject(new Error("The fake store's behavior is 'unreachable'"))
      : Promise.resolve(operation());

  const purchasedTransaction: StoreTransaction = {
    status: 'purchased',
    acknowledge: () => callStore(() => setAccountState('acknowledged')),
  };

  function findTransaction(): StoreTransaction | null {
    const state = getAccountState();
    if (state === 'pending') return { status: 'pending' };
    return state === 'purchased' || (state === 'acknowledged' && isSynced) ? purchasedTransaction : null;
  }

  function requestPurchase(): PurchaseResult {
    if (getAccountState() !== undefined) return { status: 'alreadyOwned' };
    if (behavior === 'cancel') return { status: 'cancelled' };
    setAccountState(behavior === 'defer' ? 'pending' : 'purchased');
    return behavior === 'defer' ? { status: 'pending' } : purchasedTransaction;
  }

  return {
    fetchPrice: () => callStore(() => '$2.99'),
    requestPurchase: () => callStore(requestPurchase),
    findTransaction: () => callStore(findTransaction),
    syncTransactions: () =>
      callStore(() => {
        isSynced = true;
        return 'synced';
      }),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setBehavior(nextBehavior) {
      behavior = nextBehavior;
    },
    completePayment() {
      setAccountState('purchased');
      listeners.forEach((listener) => listener(purchasedTransaction));
    },
    isAcknowledged: () => getAccountState() === 'acknowledged',
  };
}
