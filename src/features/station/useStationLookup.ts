import type { StationRecord } from '@callsign-lookup/core';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useAppConfig, type AppConfig } from '../../api/AppConfig';
import { fetchLicense } from '../../api/licenseService';
import { fetchDxRecord } from '../../api/server/dx';
import { fetchLicenseHistory } from '../../api/server/licenses';
import { usePlatform } from '../../platform/PlatformContext';
import { useIsOnline } from '../../platform/useIsOnline';
import { useDeviceStore } from '../../store/hooks';
import { createFccRecord } from './fccRecord';
import type { FallbackRecord, LookupResult } from './lookupResult';
import { findCachedRecord, getLookupCallsign, type StationQuery } from './stationQuery';
import { useMountStage } from './useMountStage';

/** After this delay the server's FCC copy is requested too, so that a hanging service does not cost its timeout. */
const SLOW_RESPONSE_MS = 1_500;

type ServiceAnswer = { status: 'found'; record: StationRecord } | { status: 'notFound' | 'updating' };

export interface StationLookup {
  result: LookupResult;
  /** Whether the first response is still pending after `SLOW_RESPONSE_MS`. */
  isSlow: boolean;
  isFetching: boolean;
  retryLookup: () => void;
}

async function fetchServiceAnswer(
  config: AppConfig,
  query: StationQuery,
  options: { fetchedAt: number; signal: AbortSignal },
): Promise<ServiceAnswer> {
  const callsign = getLookupCallsign(query);
  if (query.mode === 'US') return fetchLicense(config.licenseServiceUrl, callsign, options);
  const record = await fetchDxRecord(config.serverUrl, callsign, options.signal);
  return record ? { status: 'found', record } : { status: 'notFound' };
}

function useIsSlow(isPending: boolean): boolean {
  const [hasDelayElapsed, setHasDelayElapsed] = useState(false);
  useEffect(() => {
    if (!isPending) return;
    const timer = setTimeout(() => setHasDelayElapsed(true), SLOW_RESPONSE_MS);
    return () => clearTimeout(timer);
  }, [isPending]);
  return isPending && hasDelayElapsed;
}

/**
 * Asks the service on mount and on reconnection. Until it answers, and when it fails, the fallback is the cached
 * record, else the server's FCC copy, else the favorite's snapshot. The caller must remount when `query` changes.
 */
export function useStationLookup(query: StationQuery): StationLookup {
  const config = useAppConfig();
  const { clock } = usePlatform();
  const { lookups, favorites } = useDeviceStore();
  const isOnline = useIsOnline();
  const { mode, callsign, baseCallsign } = query;
  const lookupCallsign = getLookupCallsign(query);
  const [{ cachedRecord, snapshot }] = useState(() => ({
    cachedRecord: findCachedRecord(lookups, query),
    snapshot: (favorites.get(mode, callsign) ?? favorites.get(mode, baseCallsign))?.snapshot,
  }));
  // Starting a request takes time from the frame that shows a stored record.
  const canRequest = useMountStage(1, cachedRecord !== undefined) === 1 || !cachedRecord;

  const serviceQuery = useQuery({
    queryKey: ['station', mode, lookupCallsign],
    queryFn: ({ signal }) => fetchServiceAnswer(config, query, { fetchedAt: clock.now(), signal }),
    enabled: isOnline && canRequest,
    gcTime: 0,
  });
  // A preloaded screen must not persist the answer of a covered screen that has the same `queryKey`.
  const answer = canRequest ? serviceQuery.data : undefined;
  const isAnswered = answer !== undefined && answer.status !== 'updating';
  // `isError` is false during a retry, but the failure stays on screen until the retry ends.
  const hasFailed = answer ? serviceQuery.isError : serviceQuery.errorUpdateCount > 0;
  const isPending = isOnline && !answer && !hasFailed;
  const isSlow = useIsSlow(isPending && canRequest);

  const needsFccCopy = mode === 'US' && isOnline && !isAnswered && !cachedRecord && (isSlow || !isPending);
  const fccQuery = useQuery({
    queryKey: ['fccRecord', baseCallsign],
    queryFn: async ({ signal }) =>
      createFccRecord(await fetchLicenseHistory(config.serverUrl, baseCallsign, signal), clock.now()),
    enabled: needsFccCopy,
    gcTime: 0,
  });

  function selectFallback(): FallbackRecord | null {
    if (!isAnswered && cachedRecord) return { record: cachedRecord, source: 'device' };
    if (!isAnswered && mode === 'US' && fccQuery.data) return { record: fccQuery.data, source: 'server' };
    return snapshot ? { record: snapshot, source: 'device' } : null;
  }

  function createResult(): LookupResult {
    if (answer?.status === 'found') return answer;
    const fallback = selectFallback();
    if (isAnswered) return { status: 'notFound', fallback };
    if (!isOnline) return { status: 'offline', fallback };
    return { status: hasFailed ? 'unavailable' : (answer?.status ?? 'loading'), fallback };
  }

  return {
    result: createResult(),
    isSlow,
    isFetching: serviceQuery.isFetching,
    retryLookup: () => {
      void serviceQuery.refetch();
      if (needsFccCopy) void fccQuery.refetch();
    },
  };
}
