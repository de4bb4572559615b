import { startTransition, useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import type { TabParams } from '../features/routes';
import { useDeviceStore } from '../store/hooks';

const IDLE_CHECK_INTERVAL_MS = 200;

/**
 * While `isScreenFocused` returns true, increments `preloadedTabCount` for each of `tabNames` and then prunes the lookup
 * cache. Each increment is a transition, so that a hidden tab renders interruptibly before its first visit. Stored rows
 * load in short tasks. `pausePreload` returns the function that ends its pause.
 */
export function useBackgroundPreload(tabNames: readonly (keyof TabParams)[], isScreenFocused: () => boolean) {
  const { favorites, lookups } = useDeviceStore();
  const [storeStepsByTabCount] = useState(() => [
    ...tabNames.map((tabName) => (tabName === 'Favorites' ? favorites.preload() : null)),
    lookups.pruneRecords(),
  ]);
  const [preloadedTabCount, setPreloadedTabCount] = useState(0);
  const pauseCount = useRef(0);
  const checkIsIdle = useEffectEvent(() => pauseCount.current === 0 && isScreenFocused());

  const storeSteps = storeStepsByTabCount[preloadedTabCount];
  const hasNextTab = preloadedTabCount < tabNames.length;
  useEffect(() => {
    let timer = setTimeout(function runStep() {
      if (!checkIsIdle()) timer = setTimeout(runStep, IDLE_CHECK_INTERVAL_MS);
      else if (storeSteps && !storeSteps.next().done) timer = setTimeout(runStep);
      else if (hasNextTab) startTransition(() => setPreloadedTabCount(preloadedTabCount + 1));
    }, IDLE_CHECK_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [storeSteps, preloadedTabCount, hasNextTab]);

  const pausePreload = useCallback(() => {
    pauseCount.current++;
    return () => {
      pauseCount.current--;
    };
  }, []);

  return { preloadedTabCount, pausePreload };
}
