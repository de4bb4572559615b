import { parseCallsign } from '../callsign';
import { isDxRecord, type StationRecord } from './stationRecord';

/**
 * Returns "NEWINGTON, CT" for a license and "Basel, Switzerland" for a DX record. Returns `null` when `record` has no
 * location, and when `callsign` says that the station is away from home.
 */
export function formatCurrentLocation(callsign: string, record: StationRecord): string | null {
  if (parseCallsign(callsign)?.isAwayFromHome) return null;
  const location = isDxRecord(record)
    ? [record.qth, record.country].filter(Boolean).join(', ')
    : record.addressLine2.replace(/[\s,\d-]+$/, '');
  return location === '' ? null : location;
}
