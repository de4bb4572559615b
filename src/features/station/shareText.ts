import { formatPhonetics, type ParsedCallsign, type StationRecord } from '@callsign-lookup/core';
import { formatRecordCredit, listRecordFields } from './recordFields';
import { getDisplayedCallsign } from './stationCallsign';

/** Takes no origin and no typed grid, so the text cannot disclose where the operator is. */
export function formatShareText(query: ParsedCallsign, record: StationRecord): string {
  const callsign = getDisplayedCallsign(query, record);
  const fieldLines = listRecordFields(query, record).map(
    ({ label, value, isShared }) => isShared && value && `${label}: ${value.replaceAll('\n', ', ')}`,
  );
  return [callsign, formatPhonetics(callsign), record.name, ...fieldLines, formatRecordCredit(record)]
    .filter(Boolean)
    .join('\n');
}
