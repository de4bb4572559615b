import { MINUTE_MS } from '@callsign-lookup/core';
import { useSyncExternalStore } from 'react';
import { usePlatform } from './PlatformContext';

const POLL_INTERVAL_MS = 5_000;

/** Every list row subscribes, so the subscribers share one timer. */
const listeners = new Set<() => void>();
let timer: ReturnType<typeof setInterval> | undefined;

function subscribeToTimer(listener: () => void): () => void {
  if (listeners.size === 0)
    timer = setInterval(() => listeners.forEach((notify) => notify()), POLL_INTERVAL_MS);
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) clearInterval(timer);
  };
}

/** Returns the start of the current minute in epoch milliseconds, and re-renders when it changes. */
export function useCurrentMinute(): number {
  const { clock } = usePlatform();
  return useSyncExternalStore(subscribeToTimer, () => Math.floor(clock.now() / MINUTE_MS) * MINUTE_MS);
}
