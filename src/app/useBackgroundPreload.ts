import { startTransition, useEffect, useEffectEvent, useState } from 'react';
import { useDeviceStore } from '../store/hooks';

const IDLE_CHECK_INTERVAL_MS = 200;

/**
 * While `isIdle` returns true, loads stored rows in short tasks and then counts up to `tabCount`. Each increment is
 * a transition, so that a hidden tab renders interruptibly before its first visit.
 */
export function useBackgroundPreload(tabCount: number, isIdle: () => boolean): number {
  const { favorites, lookups } = useDeviceStore();
  const [storeSteps] = useState(() => [lookups.pruneRecords(), favorites.preload()]);
  const [preloadedTabCount, setPreloadedTabCount] = useState(0);
  const checkIsIdle = useEffectEvent(isIdle);

  useEffect(() => {
    if (preloadedTabCount === tabCount) return;
    let timer = setTimeout(function runStep() {
      if (!checkIsIdle()) timer = setTimeout(runStep, IDLE_CHECK_INTERVAL_MS);
      else if (storeSteps.some((steps) => !steps.next().done)) timer = setTimeout(runStep);
      else startTransition(() => setPreloadedTabCount(preloadedTabCount + 1));
    }, IDLE_CHECK_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [storeSteps, preloadedTabCount, tabCount]);

  return preloadedTabCount;
}
