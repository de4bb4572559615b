import { MAX_SEARCH_PAGE, type SearchQuery, type SearchResponse } from '@callsign-lookup/core';
import { skipToken, useInfiniteQuery, type InfiniteData } from '@tanstack/react-query';
import { useAppConfig } from '../../api/AppConfig';
import { fetchSearchPage } from '../../api/server/search';

/** An ingest between two requests can shift a license onto the next page, so duplicates are removed. */
function mergePages({ pages }: InfiniteData<SearchResponse>) {
  const licenses = pages.flatMap((page) => page.results);
  return {
    licenses: [...new Map(licenses.map((license) => [license.callsign, license])).values()],
    hasMore: pages[pages.length - 1]?.hasMore ?? false,
  };
}

export type LicenseSearch = ReturnType<typeof useLicenseSearch>;

export function useLicenseSearch(query: SearchQuery | null) {
  const { serverUrl } = useAppConfig();
  return useInfiniteQuery({
    queryKey: ['search', query],
    queryFn: query
      ? ({ pageParam, signal }) => fetchSearchPage(serverUrl, { ...query, page: pageParam }, signal)
      : skipToken,
    initialPageParam: 1,
    getNextPageParam: ({ page, hasMore }: SearchResponse) =>
      hasMore && page < MAX_SEARCH_PAGE ? page + 1 : null,
    select: mergePages,
    // A repeated earlier search starts from its first page instead of refetching every page that it had.
    gcTime: 0,
  });
}
