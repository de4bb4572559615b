import { addEventListener, configure, NetInfoStateType } from '@react-native-community/netinfo';
import type { NetworkStatus } from '../Platform';

export function createNativeNetworkStatus(): NetworkStatus {
  // NetInfo otherwise polls clients3.google.com to compute `isInternetReachable`.
  configure({ reachabilityShouldRun: () => false });

  // NetInfo calls listeners in registration order, so `isOnline` is current when a subscriber runs.
  let isOnline = true;
  addEventListener(({ type }) => {
    // `isConnected` is also false while the type is unknown, when a request can still succeed.
    isOnline = type !== NetInfoStateType.none;
  });
  return { isOnline: () => isOnline, subscribe: addEventListener };
}
