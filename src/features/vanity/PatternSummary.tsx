import { formatCount, type VanitySearchResponse } from '@callsign-lookup/core';
import { View } from 'react-native';
import { AppText } from '../../ui/AppText';
import { layout } from '../../ui/layout';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { formatDataDate, formatQuantity, GRACE_PERIOD_NOTE } from './vanityMessages';

export function PatternSummary({ stateCounts, updatedAt, applicationsUpdatedAt }: VanitySearchResponse) {
  const { assigned, waiting, notInRecords } = stateCounts;
  const summary =
    `${formatQuantity(assigned + waiting + notInRecords, 'call')}: ${formatCount(assigned)} assigned, ` +
    `${formatCount(waiting)} in a waiting period, ${formatCount(notInRecords)} not in current records`;
  useAnnouncement(summary);
  return (
    <View style={layout.tightStack}>
      <AppText variant="heading">{summary}</AppText>
      <AppText variant="small" tone="secondary">
        {`${GRACE_PERIOD_NOTE} ${formatDataDate(updatedAt)}.`}
      </AppText>
      {applicationsUpdatedAt === null && (
        <AppText variant="small" tone="warning">
          Pending applications are not loaded yet, so none are shown.
        </AppText>
      )}
    </View>
  );
}
