import { StyleSheet, View } from 'react-native';
import { useCurrentMinute } from '../../platform/useCurrentMinute';
import { useDocument } from '../../store/hooks';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { EMPTY_VALUE } from '../../ui/DetailRow';
import { layout } from '../../ui/layout';
import { ScrollContent } from '../../ui/ScrollContent';
import { NO_BREAK_SPACE } from '../../ui/text';
import { BORDER_RADIUS, BORDER_WIDTH, colors, spacing } from '../../ui/tokens';
import { formatSnapshotTime } from './snapshotText';
import { SNAPSHOT_DOCUMENT } from './solarDocuments';
import { findIndexLevel, SOLAR_INDICES, type SolarIndex } from './solarIndices';

/** Padding in a monospaced face aligns the column at any text size. */
const RANGE_LENGTH = 6;

function IndexCard({ solarIndex, value }: { solarIndex: SolarIndex; value: number | null }) {
  const currentLevel = findIndexLevel(solarIndex, value);
  const reading = (
    <AppText variant="figure" aria-label={`Latest reading: ${value ?? 'none'}`}>
      {value ?? EMPTY_VALUE}
    </AppText>
  );
  return (
    <Card title={solarIndex.title} accessory={reading}>
      <AppText>{solarIndex.explanation}</AppText>
      <View>
        {solarIndex.levels.map((level) => {
          const isCurrent = level === currentLevel;
          return (
            <View
              key={level.range}
              accessible
              style={[layout.wrappingRow, styles.level, isCurrent && styles.currentLevel]}
            >
              <AppText
                variant="monoSmall"
                tone={isCurrent ? level.tone : 'muted'}
                aria-label={isCurrent ? `${level.range}, includes the latest reading` : undefined}
              >
                {level.range.padEnd(RANGE_LENGTH, NO_BREAK_SPACE)}
              </AppText>
              <AppText variant="small" tone={isCurrent ? 'primary' : 'secondary'} style={styles.meaning}>
                {level.meaning}
              </AppText>
            </View>
          );
        })}
      </View>
    </Card>
  );
}

export function PropagationGuideScreen() {
  const snapshot = useDocument(SNAPSHOT_DOCUMENT);
  const now = useCurrentMinute();
  return (
    <ScrollContent tabIndex={0}>
      {SOLAR_INDICES.map((solarIndex) => (
        <IndexCard key={solarIndex.key} solarIndex={solarIndex} value={snapshot?.[solarIndex.key] ?? null} />
      ))}
      <Card title="Good, Fair and Poor">
        <AppText>
          One rating for the whole planet, by day and by night. To find the band and the hour for one station,
          look it up and open its band outlook.
        </AppText>
      </Card>
      <AppText variant="caption" tone="muted">
        {snapshot && `Updated ${formatSnapshotTime(snapshot, now)}. `}A dash is a value that was not reported.
        Solar data: HamQSL.com (N0NBH).
      </AppText>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  level: {
    alignItems: 'baseline',
    rowGap: 0,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderColor: 'transparent',
    borderWidth: BORDER_WIDTH,
    borderRadius: BORDER_RADIUS,
  },
  currentLevel: { backgroundColor: colors.raised, borderColor: colors.controlBorder },
  meaning: { flexGrow: 1, flexShrink: 1, flexBasis: 180 },
});
