import type { StationRecord } from '@callsign-lookup/core';

export type LookupStatus = 'loading' | 'found' | 'notFound' | 'updating' | 'offline' | 'unavailable';

/** A record to show while the service has not returned one. */
export interface FallbackRecord {
  record: StationRecord;
  source: 'device' | 'server';
}

export type LookupResult =
  | { status: 'found'; record: StationRecord }
  | { status: Exclude<LookupStatus, 'found'>; fallback: FallbackRecord | null };

export function getVisibleRecord(result: LookupResult): StationRecord | null {
  return result.status === 'found' ? result.record : (result.fallback?.record ?? null);
}
