import { NavigationContext, useIsFocused } from '@react-navigation/native';
import { useContext, useDeferredValue, type ReactNode } from 'react';

/**
 * Mounts `children` at once on a focused screen, and interruptibly on a preloaded one. Opening a preloaded screen
 * replaces its navigation object; `children` receive the new one in a deferred render, after they are shown.
 */
export function PreloadBoundary({ children }: { children: ReactNode }) {
  const content = <NavigationContext value={useContext(NavigationContext)}>{children}</NavigationContext>;
  const initialContent = useIsFocused() ? content : null;
  return useDeferredValue(content, initialContent) ?? initialContent;
}
