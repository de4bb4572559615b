import { useDeferredValue, type ReactNode } from 'react';

/**
 * Keeps its previous `children` during an urgent update, such as a keystroke, and then renders the new ones
 * interruptibly. A callback in `children` can be called in between, so it must not capture the changed state.
 */
export function Deferred({ children }: { children: ReactNode }) {
  return useDeferredValue(children);
}
