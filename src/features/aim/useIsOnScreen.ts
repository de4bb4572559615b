import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ComponentRef, type RefObject } from 'react';
import { useWindowDimensions, type View } from 'react-native';
import { useIsForeground } from '../../platform/useIsForeground';

const POLL_INTERVAL_MS = 300;

/**
 * Returns whether part of the view is in the window, on the focused screen of the foreground app. It polls,
 * because React Native's `IntersectionObserver` is behind a feature flag.
 */
export function useIsOnScreen(viewRef: RefObject<ComponentRef<typeof View> | null>): boolean {
  const isFocused = useIsFocused();
  const isActive = useIsForeground() && isFocused;
  const windowHeight = useWindowDimensions().height;
  const [isInWindow, setIsInWindow] = useState(false);

  useEffect(() => {
    if (!isActive) return;
    const timer = setInterval(() => {
      viewRef.current?.measureInWindow((_x, y, _width, height) =>
        setIsInWindow(y < windowHeight && y + height > 0),
      );
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isActive, viewRef, windowHeight]);

  return isActive && isInWindow;
}
