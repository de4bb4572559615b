import { startTransition, useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useDeviceStore } from '../store/hooks';

const IDLE_CHECK_INTERVAL_MS = 200;

/**
 * While `isScreenFocused` returns true, loads stored rows in short tasks and then counts up to `tabCount`. Each increment is
 * a transition, so that a hidden tab renders interruptibly before its first visit. `pausePreload` returns the function
 * that ends its pause.
 */
export function useBackgroundPreload(tabCount: number, isScreenFocused: () => boolean) {
  const { favorites, lookups } = useDeviceStore();
  const [storeSteps] = useState(() => [lookups.pruneRecords(), favorites.preload()]);
  const [preloadedTabCount, setPreloadedTabCount] = useState(0);
  const pauseCount = useRef(0);
  const checkIsIdle = useEffectEvent(() => pauseCount.current === 0 && isScreenFocused());

  useEffect(() => {
    if (preloadedTabCount === tabCount) return;
    let timer = setTimeout(function runStep() {
      if (!checkIsIdle()) timer = setTimeout(runStep, IDLE_CHECK_INTERVAL_MS);
      else if (storeSteps.some((steps) => !steps.next().done)) timer = setTimeout(runStep);
      else startTransition(() => setPreloadedTabCount(preloadedTabCount + 1));
    }, IDLE_CHECK_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [storeSteps, preloadedTabCount, tabCount]);

  const pausePreload = useCallback(() => {
    pauseCount.current++;
    return () => {
      pauseCount.current--;
    };
  }, []);

  return { preloadedTabCount, pausePreload };
}
