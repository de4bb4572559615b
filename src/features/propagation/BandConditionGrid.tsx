import type { PropagationSnapshot } from '@callsign-lookup/core';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../ui/AppText';
import { EMPTY_VALUE } from '../../ui/DetailRow';
import { layout } from '../../ui/layout';
import { spacing } from '../../ui/tokens';
import type { Tone } from '../../ui/tone';
import { describeConditions, groupConditionsByRange, type RangeConditions } from './snapshotText';

const CONDITION_TONES = { Good: 'positive', Fair: 'warning', Poor: 'error' } satisfies Record<string, Tone>;
const TIME_COLUMNS = [
  { time: 'day', heading: 'Day' },
  { time: 'night', heading: 'Night' },
] as const;

function ConditionTable({ rows, isStale }: { rows: RangeConditions[]; isStale: boolean }) {
  if (rows.length === 0) return null;
  return (
    <View style={styles.table}>
      <View style={[styles.column, layout.shrink]}>
        {rows.map(({ range }) => (
          <AppText key={range} variant="monoSmall" tone={isStale ? 'muted' : 'secondary'} numberOfLines={1}>
            {range}
          </AppText>
        ))}
      </View>
      {TIME_COLUMNS.map(({ time, heading }) => (
        <View key={time} style={styles.column}>
          <AppText variant="caption" tone="muted">
            {heading}
          </AppText>
          {rows.map(({ range, [time]: condition }) => (
            <AppText
              key={range}
              variant="monoSmall"
              tone={isStale || !condition ? 'muted' : CONDITION_TONES[condition]}
            >
              {condition ?? EMPTY_VALUE}
            </AppText>
          ))}
        </View>
      ))}
    </View>
  );
}

/** Two tables side by side, so that the strip stays low. Large text moves the second under the first. */
export function BandConditionGrid({
  snapshot,
  isStale,
}: {
  snapshot: PropagationSnapshot;
  isStale: boolean;
}) {
  const rows = groupConditionsByRange(snapshot);
  if (rows.length === 0) return null;
  const splitIndex = Math.ceil(rows.length / 2);
  return (
    <View
      // Fabric would flatten a view that has only layout styles, and drop its label.
      collapsable={false}
      role="img"
      aria-label={rows.map(describeConditions).join(' ')}
      style={[layout.wrappingRow, styles.grid]}
    >
      <ConditionTable rows={rows.slice(0, splitIndex)} isStale={isStale} />
      <ConditionTable rows={rows.slice(splitIndex)} isStale={isStale} />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: 'flex-start', columnGap: spacing.md },
  table: { flexGrow: 1, flexDirection: 'row', gap: spacing.xs, maxWidth: '100%' },
  column: { flexGrow: 1, justifyContent: 'flex-end' },
});
