import { MINUTE_MS } from '@callsign-lookup/core';
import { noop, useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { usePlatform } from '../../platform/PlatformContext';
import { useIsForeground } from '../../platform/useIsForeground';
import { useIsOnline } from '../../platform/useIsOnline';
import { useDeviceStore } from '../../store/hooks';
import { FORECAST_DOCUMENT, SNAPSHOT_DOCUMENT, type SolarDocument } from './solarDocuments';
import { useDownloadOptions } from './useSolarDocument';

const EXPIRY_CHECK_INTERVAL_MS = 15 * MINUTE_MS;

/** Neither function rejects, and concurrent calls share one request. */
function useDownloader(document: SolarDocument) {
  const queryClient = useQueryClient();
  const options = useDownloadOptions(document);
  const { clock } = usePlatform();
  const { documents } = useDeviceStore();

  const downloadDocument = () => queryClient.query(options).catch(noop);

  async function downloadDocumentIfStale(): Promise<void> {
    // A negative age means that the device's clock was wrong or has been set back.
    const ageMs = Math.abs(clock.now() - (documents.get(document)?.fetchedAt ?? -Infinity));
    const hasFailed = queryClient.getQueryState(options.queryKey)?.status === 'error';
    if (ageMs > document.maxAgeMs || hasFailed) await downloadDocument();
  }

  return { downloadDocument, downloadDocumentIfStale };
}

/** Replaces stale solar data at launch, on return to the foreground, on reconnection and while the app is open. */
export function usePropagationAutoRefresh(): void {
  const downloaders = [useDownloader(SNAPSHOT_DOCUMENT), useDownloader(FORECAST_DOCUMENT)];
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();
  const downloadStaleDocuments = useEffectEvent(() => {
    for (const downloader of downloaders) void downloader.downloadDocumentIfStale();
  });
  useEffect(() => {
    if (!isForeground) return;
    downloadStaleDocuments();
    const timer = setInterval(downloadStaleDocuments, EXPIRY_CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isForeground, isOnline]);
}

/** A refresh that the user requests. `isRefreshing` is false during an automatic one. */
export function usePropagationRefresh() {
  const snapshotDownloader = useDownloader(SNAPSHOT_DOCUMENT);
  const forecastDownloader = useDownloader(FORECAST_DOCUMENT);
  const { mutate, isPending, isSuccess } = useMutation({
    mutationFn: () =>
      Promise.all([snapshotDownloader.downloadDocument(), forecastDownloader.downloadDocumentIfStale()]),
  });
  return { refreshSolarData: () => mutate(), isRefreshing: isPending, hasFinished: isSuccess };
}
