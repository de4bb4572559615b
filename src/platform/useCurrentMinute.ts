import { MINUTE_MS } from '@callsign-lookup/core';
import { useSyncExternalStore } from 'react';
import { usePlatform } from './PlatformContext';

const POLL_INTERVAL_MS = 5_000;

function subscribeToTimer(listener: () => void): () => void {
  const timer = setInterval(listener, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Returns the start of the current minute in epoch milliseconds, and re-renders when it changes. */
export function useCurrentMinute(): number {
  const { clock } = usePlatform();
  return useSyncExternalStore(subscribeToTimer, () => Math.floor(clock.now() / MINUTE_MS) * MINUTE_MS);
}
