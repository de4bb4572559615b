import {
  isDxRecord,
  type LicenseRecord,
  type ParsedCallsign,
  type StationRecord,
} from '@callsign-lookup/core';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../ui/AppText';
import { CallsignText } from '../../ui/CallsignText';
import { Card } from '../../ui/Card';
import { DetailRow } from '../../ui/DetailRow';
import { Icon } from '../../ui/Icon';
import { layout } from '../../ui/layout';
import { LinkRow } from '../../ui/LinkRow';
import { spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useAppNavigation } from '../routes';
import { LotwRow } from './LotwRow';
import { formatRecordCredit, listRecordFields } from './recordFields';
import { getDisplayedCallsign } from './stationCallsign';
import { useMountStage } from './useMountStage';

function TrusteeRow({ callsign, name }: NonNullable<LicenseRecord['trustee']>) {
  const navigation = useAppNavigation();
  if (callsign === null) return <DetailRow label="Trustee" value={name} />;
  return (
    <Touchable style={layout.row} onPress={() => navigation.push('Station', { callsign, mode: 'US' })}>
      <View style={layout.fill}>
        <View style={layout.wrappingRow}>
          <AppText>Trustee</AppText>
          <CallsignText callsign={callsign} />
        </View>
        {name !== null && (
          <AppText variant="small" tone="secondary">
            {name}
          </AppText>
        )}
      </View>
      <Icon icon={ChevronRight} tone="muted" />
    </Touchable>
  );
}

function LicenseLinks({ record }: { record: LicenseRecord }) {
  const navigation = useAppNavigation();
  return (
    <>
      {record.trustee && <TrusteeRow {...record.trustee} />}
      <LinkRow
        title="Callsign history"
        subtitle="Every holder, dates and applications"
        onPress={() => navigation.push('CallsignResearch', { callsign: record.callsign })}
      />
    </>
  );
}

export const RecordCard = memo(function RecordCard({
  query,
  record,
}: {
  query: ParsedCallsign;
  record: StationRecord;
}) {
  // The last rows are below a phone's first screenful.
  const hasPainted = useMountStage(1, true) === 1;
  return (
    <Card testID="record-card" title={isDxRecord(record) ? 'Callbook' : 'License'}>
      <View style={[layout.bottomBorder, styles.fields]}>
        {listRecordFields(query, record).map(({ label, value, isMonospace, accessibleValue }) => (
          <DetailRow key={label} {...{ label, value, isMonospace, accessibleValue }} />
        ))}
        {hasPainted && <LotwRow callsign={getDisplayedCallsign(query, record)} />}
      </View>
      {hasPainted && !isDxRecord(record) && <LicenseLinks record={record} />}
      <AppText variant="caption" tone="muted">
        {formatRecordCredit(record)}
      </AppText>
    </Card>
  );
});

const styles = StyleSheet.create({ fields: { gap: spacing.sm, paddingBottom: spacing.md } });
