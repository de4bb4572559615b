import { isDxRecord, type ParsedCallsign, type StationRecord } from '@callsign-lookup/core';
import { BadgeRow } from '../../ui/Badge';
import { formatLicenseClass } from './recordFields';
import { useRecordWarnings } from './useRecordWarnings';

export interface StationBadgesProps {
  query: ParsedCallsign;
  record: StationRecord;
  isStoredRecord: boolean;
}

function listBadgeLabels({ isAwayFromHome }: ParsedCallsign, record: StationRecord): string[] {
  if (!isDxRecord(record)) return [formatLicenseClass(record) ?? []].flat();
  return isAwayFromHome || record.cqZone === 0 ? [] : [`CQ ${record.cqZone}`, `ITU ${record.ituZone}`];
}

/** The station's class or zones, and how current its record is. */
export function StationBadges({ query, record, isStoredRecord }: StationBadgesProps) {
  const warnings = useRecordWarnings(record, isStoredRecord);
  return <BadgeRow badges={[...listBadgeLabels(query, record).map((label) => ({ label })), ...warnings]} />;
}
