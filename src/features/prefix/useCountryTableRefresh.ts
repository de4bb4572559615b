import { useEffect } from 'react';
import { useAppConfig } from '../../api/AppConfig';
import { usePlatform } from '../../platform/PlatformContext';
import { useIsForeground } from '../../platform/useIsForeground';
import { useIsOnline } from '../../platform/useIsOnline';
import { useDeviceStore } from '../../store/hooks';
import { refreshCountryTable } from './refreshCountryTable';

/** Keeps the download and its parsing away from the lookup for which the app was opened. */
export const REFRESH_DELAY_MS = 15_000;

/** Checks for a newer country table, at most once a day, while the app is online and in the foreground. */
export function useCountryTableRefresh(): void {
  const { serverUrl } = useAppConfig();
  const { documents } = useDeviceStore();
  const { clock } = usePlatform();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (!isOnline || !isForeground) return;
    const controller = new AbortController();
    const timer = setTimeout(() => {
      // The current table still answers after a failure, so the user has nothing to act on.
      refreshCountryTable({ serverUrl, documents, clock, signal: controller.signal }).catch(() => undefined);
    }, REFRESH_DELAY_MS);
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [serverUrl, documents, clock, isOnline, isForeground]);
}
