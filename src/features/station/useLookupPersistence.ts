import type { StationRecord } from '@callsign-lookup/core';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { useDeviceStore } from '../../store/hooks';
import { scheduleAfterPaint } from '../../ui/scheduleAfterPaint';
import { getVisibleRecord, type LookupResult } from './lookupResult';
import { getLookupCallsign, type StationQuery } from './stationQuery';

/** Writes the cache, the favorite's snapshot and the history entry. A failure without a record writes nothing. */
export function useLookupPersistence(query: StationQuery, result: LookupResult): void {
  const { lookups, favorites, history } = useDeviceStore();
  const { mode, callsign } = query;
  const lookupCallsign = getLookupCallsign(query);
  const isNotFound = result.status === 'notFound';
  const record = isNotFound ? null : getVisibleRecord(result);
  const source = result.status === 'found' ? 'service' : result.fallback?.source;

  useEffect(() => {
    // A write to a full cache evicts, which must not delay the record's text. An unmount does not cancel the writes.
    scheduleAfterPaint(() => {
      if (isNotFound) lookups.removeCachedRecord(mode, lookupCallsign);
      if (!record || source === 'device') return;
      lookups.saveRecord(mode, lookupCallsign, record);
      if (record.callsign !== lookupCallsign) lookups.saveRecord(mode, record.callsign, record);
      // The FCC copy has no coordinates, so it does not replace a snapshot.
      if (source !== 'service') return;
      for (const favoriteCallsign of new Set([callsign, record.callsign]))
        favorites.refreshSnapshot(mode, favoriteCallsign, record);
    });
  }, [lookups, favorites, mode, callsign, lookupCallsign, isNotFound, record, source]);

  // An answer that arrives under another screen must not move its entry above that of a later lookup.
  const recordInHistory = useRef<StationRecord | null>(undefined);
  useFocusEffect(
    useCallback(() => {
      if ((!record && !isNotFound) || record === recordInHistory.current) return;
      // The entry re-renders the lists under this screen, which must not delay its text.
      return scheduleAfterPaint(() => {
        recordInHistory.current = record;
        history.add(mode, callsign, record);
      });
    }, [history, mode, callsign, isNotFound, record]),
  );
}
