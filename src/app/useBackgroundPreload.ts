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
  const [favoriteSteps] = useState(() => favorites.preload());
  const [pruneSteps] = useState(() => lookups.pruneRecords());
  const [preloadedTabCount, setPreloadedTabCount] = useState(0);
  const pauseCount = useRef(0);
  const checkIsIdle = useEffectEvent(() => pauseCount.current === 0 && isScreenFocused());

  const nextTabName = tabNames[preloadedTabCount];
  useEffect(() => {
    const storeSteps =
      nextTabName === undefined ? pruneSteps : nextTabName === 'Favorites' ? favoriteSteps : null;
    let timer = setTimeout(function runStep() {
      if (!checkIsIdle()) timer = setTimeout(runStep, IDLE_CHECK_INTERVAL_MS);
      else if (storeSteps && !storeSteps.next().done) timer = setTimeout(runStep);
      else if (nextTabName) startTransition(() => setPreloadedTabCount(preloadedTabCount + 1));
    }, IDLE_CHECK_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [favoriteSteps, pruneSteps, preloadedTabCount, nextTabName]);

  const pausePreload = useCallback(() => {
    pauseCount.current++;
    return () => {
      pauseCount.current--;
    };
  }, []);

  return { preloadedTabCount, pausePreload };
}
