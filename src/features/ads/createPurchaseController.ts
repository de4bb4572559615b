import type { Platform } from '../../platform/Platform';
import type { StoreTransaction } from '../../platform/Purchases';

const AD_FREE_KEY = 'adFree';
const STORE_QUERY_TIMEOUT_MS = 5_000;

export type Entitlement =
  | { status: 'unknown' | 'notOwned' | 'pending' }
  /** `isSaved` is false after a failed keychain write. */
  | { status: 'owned'; isSaved: boolean };

export type PurchaseOutcome = 'purchased' | 'restored' | 'pending' | 'cancelled' | 'notFound';

export interface PurchaseController {
  /** Reads the keychain, then applies a purchase that completed outside the app. Never rejects. */
  refreshEntitlement: () => Promise<void>;
  /** Never rejects. */
  applyTransaction: (transaction: StoreTransaction | null) => Promise<void>;
  /** Rejects, with the entitlement unchanged, when the store is unreachable. So does `restorePurchases`. */
  buyAdRemoval: () => Promise<PurchaseOutcome>;
  restorePurchases: () => Promise<PurchaseOutcome>;
}

/** The Remove Ads purchase is permanent: no store response revokes an entitlement that is `owned`. */
export function createPurchaseController(
  { purchases, secureStorage }: Pick<Platform, 'purchases' | 'secureStorage'>,
  onEntitlementChange: (entitlement: Entitlement) => void,
): PurchaseController {
  let entitlement: Entitlement = { status: 'unknown' };

  function setEntitlement(nextEntitlement: Entitlement): void {
    entitlement = nextEntitlement;
    onEntitlementChange(entitlement);
  }

  async function grantEntitlement(): Promise<void> {
    if (entitlement.status === 'owned' && entitlement.isSaved) return;
    setEntitlement({ status: 'owned', isSaved: true });
    await secureStorage
      .setItem(AD_FREE_KEY, 'true')
      .catch(() => setEntitlement({ status: 'owned', isSaved: false }));
  }

  async function applyTransaction(transaction: StoreTransaction | null): Promise<void> {
    if (transaction?.status === 'purchased') {
      await grantEntitlement();
      // The store keeps listing the purchase, so `refreshEntitlement` retries a failed write or acknowledgement.
      await transaction.acknowledge().catch(() => undefined);
    } else if (entitlement.status !== 'owned') {
      setEntitlement({ status: transaction ? 'pending' : 'notOwned' });
    }
  }

  async function refreshEntitlement(): Promise<void> {
    const storedFlag = await secureStorage.getItem(AD_FREE_KEY).catch(() => undefined);
    if (storedFlag === 'true') setEntitlement({ status: 'owned', isSaved: true });

    // If neither the keychain nor the store answers, the status stays 'unknown', which shows no ads.
    const applyStoredFlag = () => {
      if (entitlement.status === 'unknown' && storedFlag !== undefined)
        setEntitlement({ status: 'notOwned' });
    };
    const timer = setTimeout(applyStoredFlag, STORE_QUERY_TIMEOUT_MS);
    const entitlementBeforeQuery = entitlement;
    await purchases.findTransaction().then(async (transaction) => {
      // Closing Google Play's payment sheet starts a refresh, whose empty result can predate the pending payment.
      if (transaction || entitlement === entitlementBeforeQuery) await applyTransaction(transaction);
    }, applyStoredFlag);
    clearTimeout(timer);
  }

  async function restorePurchases(): Promise<PurchaseOutcome> {
    if ((await purchases.syncTransactions()) === 'cancelled') return 'cancelled';
    const transaction = await purchases.findTransaction();
    await applyTransaction(transaction);
    if (!transaction) return 'notFound';
    return transaction.status === 'purchased' ? 'restored' : 'pending';
  }

  async function buyAdRemoval(): Promise<PurchaseOutcome> {
    const result = await purchases.requestPurchase();
    if (result.status === 'alreadyOwned') return restorePurchases();
    if (result.status !== 'cancelled') await applyTransaction(result);
    return result.status;
  }

  return { refreshEntitlement, applyTransaction, buyAdRemoval, restorePurchases };
}
