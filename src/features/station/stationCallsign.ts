import { isDxRecord, type ParsedCallsign, type StationRecord } from '@callsign-lookup/core';

/** The license service answers a former callsign with its holder's new record. */
export function isFormerCallsign(query: ParsedCallsign, record: StationRecord): boolean {
  return !isDxRecord(record) && record.callsign !== query.baseCallsign;
}

/** Returns the callsign that heads the screen and the share text. A compound call stays as it was heard. */
export function getDisplayedCallsign(query: ParsedCallsign, record: StationRecord | null): string {
  const isCompound = query.callsign !== query.baseCallsign;
  return record && !isCompound && isFormerCallsign(query, record) ? record.callsign : query.callsign;
}
