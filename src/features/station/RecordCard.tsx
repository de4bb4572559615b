import {
  isDxRecord,
  type LicenseRecord,
  type ParsedCallsign,
  type StationRecord,
} from '@callsign-lookup/core';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { DetailRow } from '../../ui/DetailRow';
import { layout } from '../../ui/layout';
import { spacing } from '../../ui/tokens';
import { CallsignHistoryLink } from '../vanity/CallsignHistoryLink';
import { StationLink } from '../vanity/StationLink';
import { LotwRow } from './LotwRow';
import { formatRecordCredit, listRecordFields } from './recordFields';
import { getDisplayedCallsign } from './stationCallsign';
import { useMountStage } from './useMountStage';

function TrusteeRow({ callsign, name }: NonNullable<LicenseRecord['trustee']>) {
  return callsign === null ? (
    <DetailRow label="Trustee" value={name} />
  ) : (
    <StationLink label="Trustee" callsign={callsign} name={name} />
  );
}

export const RecordCard = memo(function RecordCard({
  query,
  record,
}: {
  query: ParsedCallsign;
  record: StationRecord;
}) {
  // The rows that send a request or navigate wait until the screen is focused.
  const hasPainted = useMountStage(1, true) === 1;
  return (
    <Card testID="record-card" title={isDxRecord(record) ? 'Callbook' : 'License'}>
      <View style={[layout.bottomBorder, styles.fields]}>
        {listRecordFields(query, record).map(({ label, value, isMonospace, accessibleValue }) => (
          <DetailRow key={label} {...{ label, value, isMonospace, accessibleValue }} />
        ))}
        {hasPainted && <LotwRow callsign={getDisplayedCallsign(query, record)} />}
      </View>
      {hasPainted && !isDxRecord(record) && (
        <>
          {record.trustee && <TrusteeRow {...record.trustee} />}
          <CallsignHistoryLink callsign={record.callsign} />
        </>
      )}
      <AppText variant="caption" tone="muted">
        {formatRecordCredit(record)}
      </AppText>
    </Card>
  );
});

const styles = StyleSheet.create({ fields: { gap: spacing.sm, paddingBottom: spacing.md } });
