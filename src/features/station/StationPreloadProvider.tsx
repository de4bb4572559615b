import { MINUTE_MS } from '@callsign-lookup/core';
import {
  CommonActions,
  type NavigationHelpers,
  type NavigationState,
  type ParamListBase,
  type StackNavigationState,
} from '@react-navigation/native';
import { createContext, useCallback, useEffect, useRef, type ReactNode } from 'react';
import { useIsForeground } from '../../platform/useIsForeground';
import type { StationKey } from '../../store/stationKey';
import { scheduleAfterPaint } from '../../ui/scheduleAfterPaint';

/** Bounds the staleness of the cached record, which a screen reads only at mount. */
const PRELOAD_LIFETIME_MS = MINUTE_MS;

/** Sets the preloaded station after the next paint. `null` discards it. */
export const StationPreloadContext = createContext<((station: StationKey | null) => void) | null>(null);

interface StationPreloadProviderProps {
  navigation: NavigationHelpers<ParamListBase>;
  state: NavigationState;
  children: ReactNode;
}

/**
 * The `layout` of the root stack. It keeps at most one Station Detail mounted offscreen, until the next navigation,
 * until the app leaves the foreground, or for `PRELOAD_LIFETIME_MS`.
 */
export function StationPreloadProvider({ navigation, state, children }: StationPreloadProviderProps) {
  const { routes, preloadedRoutes } = state as StackNavigationState<ParamListBase>;
  const [preloadedRoute] = preloadedRoutes;
  const isForeground = useIsForeground();
  const cancelPendingChange = useRef<() => void>(undefined);

  const replaceStation = useCallback(
    (station: StationKey | null) => {
      const currentState = navigation.getState() as StackNavigationState<ParamListBase>;
      const currentStation = currentState.preloadedRoutes[0]?.params as StationKey | undefined;
      if (station?.callsign === currentStation?.callsign && station?.mode === currentStation?.mode) return;
      const stateWithoutPreload = { ...currentState, preloadedRoutes: [] };
      if (station) navigation.preload('Station', station);
      else navigation.dispatch(CommonActions.reset(stateWithoutPreload));
    },
    [navigation],
  );

  const setPreloadedStation = useCallback(
    (station: StationKey | null) => {
      cancelPendingChange.current?.();
      cancelPendingChange.current = scheduleAfterPaint(() => replaceStation(station));
    },
    [replaceStation],
  );

  useEffect(() => {
    setPreloadedStation(null);
    return () => cancelPendingChange.current?.();
  }, [routes, setPreloadedStation]);

  useEffect(() => {
    if (!preloadedRoute) return;
    // Timers do not run in the background.
    if (!isForeground) {
      replaceStation(null);
      return;
    }
    const timer = setTimeout(() => replaceStation(null), PRELOAD_LIFETIME_MS);
    return () => clearTimeout(timer);
  }, [preloadedRoute, isForeground, replaceStation]);

  return <StationPreloadContext value={setPreloadedStation}>{children}</StationPreloadContext>;
}
