import { Notice } from '../../ui/Notice';
import type { Entitlement, PurchaseOutcome } from '../ads/createPurchaseController';

interface PurchaseNoticeProps {
  entitlement: Entitlement;
  /** The outcome of the latest purchase or restore request. */
  outcome: PurchaseOutcome | 'unavailable' | undefined;
}

export function PurchaseNotice({ entitlement, outcome }: PurchaseNoticeProps) {
  if (outcome === 'unavailable') return <Notice tone="error" title="Store unavailable, try later" />;
  if (entitlement.status === 'pending')
    return (
      <Notice
        title="Purchase pending"
        message="Ads will be removed as soon as the store approves the payment."
      />
    );
  if (entitlement.status === 'owned' && !entitlement.isSaved)
    return (
      <Notice
        tone="warning"
        title="Ads removed, but not saved on this phone"
        message="Your purchase is safe with the store. If ads come back, tap Restore Purchases."
      />
    );
  switch (outcome) {
    case 'purchased':
      return <Notice tone="positive" title="Ads removed" />;
    case 'restored':
      return <Notice tone="positive" title="Purchase restored" />;
    case 'notFound':
      return (
        <Notice
          title="No purchase to restore"
          message="Check that you are signed in to the store account you used."
        />
      );
    default:
      return null;
  }
}
