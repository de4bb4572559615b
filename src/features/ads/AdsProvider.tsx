import type { PropsWithChildren } from 'react';
import { createRequiredContext } from '../../ui/createRequiredContext';
import { useAdNetwork } from './useAdNetwork';
import { useAdRemoval } from './useAdRemoval';

type Ads = ReturnType<typeof useAdRemoval> & ReturnType<typeof useAdNetwork>;

const [AdsContext, useAds] = createRequiredContext<Ads>('AdsContext');

export { useAds };

/** The single wrapper of the platform's `AdProvider`. It is not called until the user is known not to be ad-free. */
export function AdsProvider({ children }: PropsWithChildren) {
  const adRemoval = useAdRemoval();
  const { status } = adRemoval.entitlement;
  const adNetwork = useAdNetwork(status === 'notOwned' || status === 'pending');
  return <AdsContext value={{ ...adRemoval, ...adNetwork }}>{children}</AdsContext>;
}
