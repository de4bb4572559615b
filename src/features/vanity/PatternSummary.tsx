import { formatCount, formatQuantity, type VanitySearchResponse } from '@callsign-lookup/core';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../ui/AppText';
import { layout } from '../../ui/layout';
import { spacing } from '../../ui/tokens';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { formatDataDate, GRACE_PERIOD_NOTE } from './vanityMessages';

export function PatternSummary({ stateCounts, updatedAt, applicationsUpdatedAt }: VanitySearchResponse) {
  const { assigned, waiting, notInRecords } = stateCounts;
  const summary =
    `${formatQuantity(assigned + waiting + notInRecords, 'call')}: ${formatCount(assigned)}\u00A0assigned, ` +
    `${formatCount(waiting)}\u00A0in a waiting period, ${formatCount(notInRecords)}\u00A0not in current records`;
  useAnnouncement(summary);
  // A row without a badge is only as current as the applications, which are loaded separately.
  const oldestUpdatedAt =
    applicationsUpdatedAt !== null && applicationsUpdatedAt < updatedAt ? applicationsUpdatedAt : updatedAt;
  return (
    <View style={[layout.tightStack, layout.bottomBorder, styles.summary]}>
      <AppText variant="heading">{summary}</AppText>
      <AppText variant="small" tone="secondary">
        {`${GRACE_PERIOD_NOTE} ${formatDataDate(oldestUpdatedAt)}.`}
      </AppText>
      {applicationsUpdatedAt === null && (
        <AppText variant="small" tone="warning">
          Pending applications are not loaded yet, so none are shown.
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ summary: { paddingBottom: spacing.md } });
