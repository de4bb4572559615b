import type { VanitySearchQuery } from '@callsign-lookup/core';
import { skipToken, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useAppConfig } from '../../api/AppConfig';
import { fetchLicense } from '../../api/licenseService';
import { fetchLicenseHistory } from '../../api/server/licenses';
import { fetchVanityApplications, fetchVanityCallsigns } from '../../api/server/vanity';
import { usePlatform } from '../../platform/PlatformContext';
import { useIsOnline } from '../../platform/useIsOnline';

export type PatternFilters = Pick<VanitySearchQuery, 'state' | 'operClass' | 'sort'>;

/** Requests on every mount and on reconnection, and caches nothing: an old answer could cost a filing fee. */
function useUncachedQuery<Data>(queryKey: string[], fetchData: (signal: AbortSignal) => Promise<Data>) {
  const isOnline = useIsOnline();
  return useQuery({
    queryKey: ['vanity', ...queryKey],
    queryFn: ({ signal }) => fetchData(signal),
    enabled: isOnline,
    gcTime: 0,
  });
}

export function useLicenseAnswer(callsign: string) {
  const { licenseServiceUrl } = useAppConfig();
  const { clock } = usePlatform();
  return useUncachedQuery(['answer', callsign], (signal) =>
    fetchLicense(licenseServiceUrl, callsign, { fetchedAt: clock.now(), signal }),
  );
}

export function useLicenseHistory(callsign: string) {
  const { serverUrl } = useAppConfig();
  return useUncachedQuery(['history', callsign], (signal) =>
    fetchLicenseHistory(serverUrl, callsign, signal),
  );
}

export function usePendingApplications(callsign: string) {
  const { serverUrl } = useAppConfig();
  return useUncachedQuery(['applications', callsign], (signal) =>
    fetchVanityApplications(serverUrl, callsign, signal),
  );
}

/** Idle while `pattern` is `null`. A new `submissionId` repeats the search from its first page. */
export function usePatternSearch(pattern: string | null, filters: PatternFilters, submissionId: number) {
  const { serverUrl } = useAppConfig();
  const isOnline = useIsOnline();
  return useInfiniteQuery({
    queryKey: ['vanity', 'search', pattern, filters, submissionId],
    queryFn:
      pattern === null
        ? skipToken
        : ({ pageParam, signal }) =>
            fetchVanityCallsigns(serverUrl, { pattern, ...filters, page: pageParam }, signal),
    initialPageParam: 1,
    getNextPageParam: ({ page, hasMore }) => (hasMore ? page + 1 : null),
    enabled: isOnline,
    staleTime: Infinity,
    gcTime: 0,
  });
}

export type PatternSearch = ReturnType<typeof usePatternSearch>;
