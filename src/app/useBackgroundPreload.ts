import { startTransition, useEffect, useState } from 'react';
import { useDeviceStore } from '../store/hooks';

const START_DELAY_MS = 100;

/**
 * After launch, loads stored rows in short tasks that leave room for input. Then returns `true` in a transition,
 * so that the hidden tabs can render interruptibly before their first visit.
 */
export function useBackgroundPreload(): boolean {
  const { favorites, lookups } = useDeviceStore();
  const [isPreloaded, setIsPreloaded] = useState(false);

  useEffect(() => {
    const generators = [favorites.preload(), lookups.pruneRecords()];
    let timer = setTimeout(function runStep() {
      if (generators.every((generator) => generator.next().done)) startTransition(() => setIsPreloaded(true));
      else timer = setTimeout(runStep);
    }, START_DELAY_MS);
    return () => clearTimeout(timer);
  }, [favorites, lookups]);

  return isPreloaded;
}
