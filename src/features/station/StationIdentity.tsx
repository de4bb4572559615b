import {
  formatCurrentLocation,
  spellCallsign,
  type ParsedCallsign,
  type StationRecord,
} from '@callsign-lookup/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../ui/AppText';
import { layout } from '../../ui/layout';
import { useAnnouncement } from '../../ui/useAnnouncement';
import type { StationBadgesProps } from './StationBadges';
import { isFormerCallsign } from './stationCallsign';
import { useRecordWarnings } from './useRecordWarnings';

/** A longer name gets a smaller font, so that the heading and the distance stay in the first screenful. */
const MAX_TITLE_LENGTH = 48;

interface StationIdentityProps extends StationBadgesProps {
  /** Rendered under the name. */
  children: ReactNode;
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

/** The holder's name, with a note when the callsign of `record` differs from that of `query`. */
export function StationIdentity({ query, record, isStoredRecord, children }: StationIdentityProps) {
  const name = record.name || 'Name not listed';
  const location = formatCurrentLocation(query.callsign, record);
  const isOtherCallsign = record.callsign !== query.callsign;
  const spokenHolder = isOtherCallsign
    ? describeHolder(query, record, spellCallsign)
    : spellCallsign(record.callsign);
  useAnnouncement([spokenHolder, name, location].filter(Boolean).join(', '));
  const warnings = useRecordWarnings(record, isStoredRecord);
  useAnnouncement(warnings.map(({ label }) => label).join('. '));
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
      {isOtherCallsign && (
        <AppText
          variant="small"
          tone={isFormerCallsign(query, record) ? 'warning' : 'secondary'}
          aria-label={spokenHolder}
        >
          {describeHolder(query, record, String)}
        </AppText>
      )}
      {children}
    </View>
  );
}
