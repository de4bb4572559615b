import { MINUTE_MS } from '@callsign-lookup/core';
import {
  CommonActions,
  type NavigationHelpers,
  type NavigationState,
  type ParamListBase,
  type StackNavigationState,
} from '@react-navigation/native';
import { createContext, useCallback, useEffect, useRef, type ReactNode } from 'react';
import type { StationKey } from '../../store/stationKey';
import { scheduleAfterPaint } from '../../ui/scheduleAfterPaint';

/** A preloaded screen keeps the record that it read at mount, so it must not outlive the cache entry by much. */
const PRELOAD_LIFETIME_MS = MINUTE_MS;

export const StationPreloadContext = createContext<((station: StationKey) => void) | null>(null);

interface StationPreloadProviderProps {
  navigation: NavigationHelpers<ParamListBase>;
  state: NavigationState;
  children: ReactNode;
}

/**
 * The `layout` of the root stack. It keeps at most one Station Detail mounted offscreen, until the next navigation or
 * for `PRELOAD_LIFETIME_MS`.
 */
export function StationPreloadProvider({ navigation, state, children }: StationPreloadProviderProps) {
  const { routes, preloadedRoutes } = state as StackNavigationState<ParamListBase>;
  const [preloadedRoute] = preloadedRoutes;
  const cancelPendingChange = useRef<() => void>(undefined);

  const scheduleChange = useCallback((applyChange: () => void) => {
    cancelPendingChange.current?.();
    cancelPendingChange.current = scheduleAfterPaint(applyChange);
  }, []);

  const preloadStation = useCallback(
    (station: StationKey) => scheduleChange(() => navigation.preload('Station', station)),
    [navigation, scheduleChange],
  );

  const discardStation = useCallback(() => {
    const currentState = navigation.getState() as StackNavigationState<ParamListBase>;
    const nextState = { ...currentState, preloadedRoutes: [] };
    if (currentState.preloadedRoutes.length > 0) navigation.dispatch(CommonActions.reset(nextState));
  }, [navigation]);

  useEffect(() => {
    scheduleChange(discardStation);
    return () => cancelPendingChange.current?.();
  }, [routes, scheduleChange, discardStation]);

  useEffect(() => {
    if (!preloadedRoute) return;
    const timer = setTimeout(discardStation, PRELOAD_LIFETIME_MS);
    return () => clearTimeout(timer);
  }, [preloadedRoute, discardStation]);

  return <StationPreloadContext value={preloadStation}>{children}</StationPreloadContext>;
}
