import { memo } from 'react';
import { View } from 'react-native';
import { useHistory } from '../../store/hooks';
import { AppText } from '../../ui/AppText';
import { SectionHeading } from '../../ui/SectionHeading';
import { HistoryRow } from './HistoryRow';

const RECENT_LOOKUP_COUNT = 5;

const MemoizedHistoryRow = memo(HistoryRow);

export const RecentLookups = memo(function RecentLookups() {
  const entries = useHistory().slice(0, RECENT_LOOKUP_COUNT);
  return (
    <View>
      <SectionHeading title="Recent" />
      {entries.map((entry) => (
        <MemoizedHistoryRow key={entry.id} item={entry} />
      ))}
      {entries.length === 0 && (
        <AppText variant="small" tone="secondary">
          The stations you look up will appear here.
        </AppText>
      )}
    </View>
  );
});
