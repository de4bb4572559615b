import {
  findStatePrefix,
  isDxRecord,
  resolvePrefix,
  type CountryTable,
  type ParsedCallsign,
  type PrefixInfo,
  type StationRecord,
} from '@callsign-lookup/core';
import { getDisplayedCallsign } from './stationCallsign';

export interface StationPrefix {
  info: PrefixInfo | null;
  source: 'prefix' | 'homeState';
}

/** A US call keeps its prefix after a move, so a bare /P or /M is estimated in the call area of its license address. */
export function resolveStationPrefix(
  query: ParsedCallsign,
  record: StationRecord | null,
  table: CountryTable,
): StationPrefix {
  const isLocationUnstated = query.isAwayFromHome && query.locationPrefix === null && query.callArea === null;
  const locationPrefix =
    isLocationUnstated && record && !isDxRecord(record) ? findStatePrefix(record.addressLine2) : null;
  return locationPrefix === null
    ? { info: resolvePrefix(getDisplayedCallsign(query, record), table), source: 'prefix' }
    : { info: resolvePrefix({ ...query, locationPrefix }, table), source: 'homeState' };
}
