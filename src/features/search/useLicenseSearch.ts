import { MAX_SEARCH_PAGE, type SearchQuery, type SearchResponse } from '@callsign-lookup/core';
import { skipToken, useInfiniteQuery, type InfiniteData } from '@tanstack/react-query';
import { useState } from 'react';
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

export type LicenseSearch = ReturnType<typeof useLicenseSearch>['search'];

/** Each submission is a new request, even with an unchanged query. Submitting `null` clears the results. */
export function useLicenseSearch() {
  const { serverUrl } = useAppConfig();
  const [{ query, submissionCount }, setSubmission] = useState({
    query: null as SearchQuery | null,
    submissionCount: 0,
  });
  const submitQuery = (newQuery: SearchQuery | null) =>
    setSubmission({ query: newQuery, submissionCount: submissionCount + 1 });
  const search = useInfiniteQuery({
    queryKey: ['search', query, submissionCount],
    queryFn: query
      ? ({ pageParam, signal }) => fetchSearchPage(serverUrl, { ...query, page: pageParam }, signal)
      : skipToken,
    initialPageParam: 1,
    getNextPageParam: ({ page, hasMore }: SearchResponse) =>
      hasMore && page < MAX_SEARCH_PAGE ? page + 1 : null,
    select: mergePages,
    gcTime: 0,
  });
  return { query, submitQuery, search };
}
