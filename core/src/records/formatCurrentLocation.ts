import { parseCallsign } from '../callsign';
import { formatRecordLocation, type StationRecord } from './stationRecord';

/** Returns the location in `record`, or `null` when `callsign` says that the station is away from home. */
export function formatCurrentLocation(callsign: string, record: StationRecord): string | null {
  return parseCallsign(callsign)?.isAwayFromHome ? null : formatRecordLocation(record);
}
