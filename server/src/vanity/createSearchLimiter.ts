import { ApiError } from '../http/ApiError';

const CALLSIGNS_PER_SEARCH = 2_500;

/**
 * Limits each client's vanity searches in windows of one second. A search occupies the event loop in proportion to
 * its callsigns, so it counts once for each `CALLSIGNS_PER_SEARCH`; express-rate-limit has no such weights.
 */
export function createSearchLimiter(searchesPerSecond: number, getTime: () => number) {
  const searchCounts = new Map<string, number>();
  let windowIndex = 0;

  /** Counts one search or throws a 429. Call the result, in the same tick, with the search's callsign count. */
  return function admitSearch(clientKey: string): (callsignCount: number) => void {
    const currentWindowIndex = Math.floor(getTime() / 1000);
    if (currentWindowIndex !== windowIndex) searchCounts.clear();
    windowIndex = currentWindowIndex;

    const searchCount = searchCounts.get(clientKey) ?? 0;
    if (searchCount >= searchesPerSecond)
      throw new ApiError(
        'rate_limited',
        `limit of ${searchesPerSecond} vanity searches per second per client address exceeded; ` +
          `a search counts once for each ${CALLSIGNS_PER_SEARCH} callsigns`,
        { retryAfterSeconds: 1 },
      );
    searchCounts.set(clientKey, searchCount + 1);
    return (callsignCount) =>
      searchCounts.set(clientKey, searchCount + Math.max(Math.ceil(callsignCount / CALLSIGNS_PER_SEARCH), 1));
  };
}
