import { startTransition, useEffect, useEffectEvent, useState } from 'react';
import { useDeviceStore } from '../store/hooks';

const PRELOAD_INTERVAL_MS = 200;

/** Loads stored rows after launch, in short tasks that leave room for input. Returns whether it has finished. */
function useStorePreload(): boolean {
  const { favorites, lookups } = useDeviceStore();
  const [isFinished, setIsFinished] = useState(false);
  useEffect(() => {
    const generators = [favorites.preload(), lookups.pruneRecords()];
    let timer = setTimeout(function runStep() {
      if (generators.every((generator) => generator.next().done)) startTransition(() => setIsFinished(true));
      else timer = setTimeout(runStep);
    }, PRELOAD_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [favorites, lookups]);
  return isFinished;
}

/**
 * Preloads the store, then counts up to `tabCount` while `isIdle` returns true. Each step is a transition, so that a
 * hidden tab renders interruptibly before its first visit.
 */
export function useBackgroundPreload(tabCount: number, isIdle: () => boolean): number {
  const isStoreLoaded = useStorePreload();
  const [preloadedTabCount, setPreloadedTabCount] = useState(0);
  const preloadNextTab = useEffectEvent(() => {
    if (isIdle()) startTransition(() => setPreloadedTabCount(preloadedTabCount + 1));
  });
  useEffect(() => {
    if (!isStoreLoaded || preloadedTabCount === tabCount) return;
    const timer = setInterval(preloadNextTab, PRELOAD_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isStoreLoaded, preloadedTabCount, tabCount]);
  return preloadedTabCount;
}
