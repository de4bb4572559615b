import {
  DAY_MS,
  formatCalendarDate,
  formatUtcDateTime,
  isDxRecord,
  type ParsedCallsign,
  type StationRecord,
} from '@callsign-lookup/core';
import { View } from 'react-native';
import { useCurrentMinute } from '../../platform/useCurrentMinute';
import { Badge } from '../../ui/Badge';
import { layout } from '../../ui/layout';
import { LicenseTermBadge } from '../vanity/LicenseTermBadge';
import { formatLicenseClass } from './recordFields';

interface StationBadgesProps {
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
  // While the callbook is down, the server answers from its own older cache.
  const isOlderThanOneDay = useCurrentMinute() - record.fetchedAt > DAY_MS;
  return (
    <View style={layout.wrappingRow}>
      {listBadgeLabels(query, record).map((label) => (
        <Badge key={label} label={label} />
      ))}
      {!isDxRecord(record) && <LicenseTermBadge isInline expiryDate={record.expiryDate} />}
      {!isDxRecord(record) && record.sourceDate !== null && (
        <Badge tone="warning" label={`FCC data ${formatCalendarDate(record.sourceDate)}`} />
      )}
      {(isStoredRecord || isOlderThanOneDay) && (
        <Badge tone="warning" label={`Cached ${formatUtcDateTime(record.fetchedAt)}`} />
      )}
    </View>
  );
}
