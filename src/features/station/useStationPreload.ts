import { parseCallsign, type LookupMode } from '@callsign-lookup/core';
import { useCallback, useContext, useEffect } from 'react';
import { useDeviceStore } from '../../store/hooks';
import { useAppNavigation } from '../routes';
import { StationPreloadContext } from './StationPreloadProvider';
import { findCachedRecord, parseStationQuery } from './stationQuery';

/**
 * Returns the function that mounts Station Detail offscreen, so that a following lookup only has to show it. It does
 * nothing unless `callsignText` is a callsign with a cached record, because any other lookup sends a request at mount.
 */
function useStationPreload(callsignText: string, mode: LookupMode): () => void {
  const setPreloadedStation = useContext(StationPreloadContext);
  const navigation = useAppNavigation();
  const { lookups } = useDeviceStore();
  return useCallback(() => {
    const query = parseStationQuery(callsignText, mode);
    if (query && navigation.isFocused() && findCachedRecord(lookups, query))
      setPreloadedStation?.({ callsign: query.callsign, mode });
  }, [setPreloadedStation, navigation, lookups, callsignText, mode]);
}

/** Preloads the typed `text`, unless it has a suffix: each character of one would mount the screen again. */
export function usePreloadOnTyping(text: string, mode: LookupMode): void {
  const preloadStation = useStationPreload(text, mode);
  const parsed = parseCallsign(text);
  const endsWithBaseCallsign = parsed?.callsign.endsWith(parsed.baseCallsign);
  useEffect(() => {
    if (endsWithBaseCallsign) preloadStation();
  }, [endsWithBaseCallsign, preloadStation]);
}

/** Returns the props with which a control preloads the station for the duration of a press. */
export function usePreloadOnPress(callsignText: string, mode: LookupMode) {
  const setPreloadedStation = useContext(StationPreloadContext);
  return { onPressIn: useStationPreload(callsignText, mode), onPressOut: () => setPreloadedStation?.(null) };
}
