import { useSyncExternalStore } from 'react';
import { usePlatform } from './PlatformContext';

export function useIsOnline(): boolean {
  const { network } = usePlatform();
  return useSyncExternalStore(network.subscribe, network.isOnline);
}
