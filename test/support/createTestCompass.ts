import type { Compass, CompassState } from '../../src/platform/Compass';

interface TestCompass extends Compass {
  emitState: (state: CompassState) => void;
  isRunning: () => boolean;
}

export function createTestCompass(): TestCompass {
  const listeners = new Set<(state: CompassState) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emitState: (state) => listeners.forEach((listener) => listener(state)),
    isRunning: () => listeners.size > 0,
  };
}
