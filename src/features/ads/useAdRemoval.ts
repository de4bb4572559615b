import { useEffect, useState } from 'react';
import { usePlatform } from '../../platform/PlatformContext';
import { useIsForeground } from '../../platform/useIsForeground';
import { useIsOnline } from '../../platform/useIsOnline';
import { createPurchaseController, type Entitlement } from './createPurchaseController';

/** Tracks the Remove Ads purchase. It is reread at launch, in the foreground and when connectivity changes. */
export function useAdRemoval() {
  const platform = usePlatform();
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();
  const [entitlement, setEntitlement] = useState<Entitlement>({ status: 'unknown' });
  const [{ applyTransaction, refreshEntitlement, buyAdRemoval, restorePurchases }] = useState(() =>
    createPurchaseController(platform, setEntitlement),
  );

  useEffect(
    () => platform.purchases.subscribe((transaction) => void applyTransaction(transaction)),
    [platform, applyTransaction],
  );
  useEffect(() => {
    if (isForeground) void refreshEntitlement();
  }, [refreshEntitlement, isForeground, isOnline]);

  return { entitlement, buyAdRemoval, restorePurchases };
}
