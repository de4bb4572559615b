import {
  DAY_MS,
  formatCalendarDate,
  formatCurrentLocation,
  formatUtcDateTime,
  isDxRecord,
  spellCallsign,
  type ParsedCallsign,
  type StationRecord,
} from '@callsign-lookup/core';
import { View } from 'react-native';
import { useCurrentMinute } from '../../platform/useCurrentMinute';
import { AppText } from '../../ui/AppText';
import { Badge } from '../../ui/Badge';
import { layout } from '../../ui/layout';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { LicenseTermBadge } from '../vanity/LicenseTermBadge';
import { formatLicenseClass } from './recordFields';
import { isFormerCallsign } from './stationCallsign';

/** A longer name gets a smaller font, so that the heading and the distance stay in the first screenful. */
const MAX_TITLE_LENGTH = 48;

interface StationIdentityProps {
  query: ParsedCallsign;
  record: StationRecord;
  isStoredRecord: boolean;
}

/** Says whose record is shown when its callsign differs from the query. */
function describeHolder(
  query: ParsedCallsign,
  record: StationRecord,
  formatCallsign: (callsign: string) => string,
): string {
  const callsign = formatCallsign(record.callsign);
  return isFormerCallsign(query, record)
    ? `${formatCallsign(query.baseCallsign)} is a former callsign. Showing its holder's new call, ${callsign}.`
    : `Holder of ${callsign}${query.isAwayFromHome ? ', away from home' : ''}`;
}

function listBadgeLabels({ isAwayFromHome }: ParsedCallsign, record: StationRecord): string[] {
  if (!isDxRecord(record)) return [formatLicenseClass(record) ?? []].flat();
  return isAwayFromHome || record.cqZone === 0 ? [] : [`CQ ${record.cqZone}`, `ITU ${record.ituZone}`];
}

/** Who the station is, and how current that record is. */
export function StationIdentity({ query, record, isStoredRecord }: StationIdentityProps) {
  const name = record.name || 'Name not listed';
  // While the callbook is down, the server answers from its own older cache.
  const isOlderThanOneDay = useCurrentMinute() - record.fetchedAt > DAY_MS;
  const location = formatCurrentLocation(query.callsign, record);
  useAnnouncement([spellCallsign(record.callsign), name, location].filter(Boolean).join(', '));
  return (
    <View style={layout.tightStack}>
      <AppText
        selectable
        testID="station-name"
        variant={name.length > MAX_TITLE_LENGTH ? 'heading' : 'title'}
        tone={record.name ? 'primary' : 'muted'}
      >
        {name}
      </AppText>
      {record.callsign !== query.callsign && (
        <AppText
          variant="small"
          tone={isFormerCallsign(query, record) ? 'warning' : 'secondary'}
          aria-label={describeHolder(query, record, spellCallsign)}
        >
          {describeHolder(query, record, String)}
        </AppText>
      )}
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
    </View>
  );
}
