import { queryOptions, useQuery } from '@tanstack/react-query';
import { useAppConfig } from '../../api/AppConfig';
import { usePlatform } from '../../platform/PlatformContext';
import { useDeviceStore, useDocument } from '../../store/hooks';
import type { SolarDocument } from './solarDocuments';

/** Returns the query that downloads and stores `document`. The store holds the value; the query, its status. */
export function useDownloadOptions(document: SolarDocument) {
  const config = useAppConfig();
  const { clock, network } = usePlatform();
  const { documents } = useDeviceStore();
  return queryOptions({
    queryKey: [document.name],
    gcTime: Infinity,
    queryFn: async () => {
      if (!network.isOnline()) throw new Error(`cannot download ${document.name}: the device is offline`);
      documents.set(document, await document.fetchValue(config, clock.now()));
      return null;
    },
  });
}

/** Returns the stored value of `document` and the state of its download, without starting one. */
export function useSolarDocument<Value extends { fetchedAt: number }>(document: SolarDocument<Value>) {
  const query = useQuery({ ...useDownloadOptions(document), enabled: false });
  return {
    value: useDocument(document),
    isDownloading: query.isFetching,
    // A retry resets `isError`, but the value stays out of date until the retry succeeds.
    hasFailed: query.isError || query.errorUpdatedAt > query.dataUpdatedAt,
  };
}
