import { isStormReported, type PropagationSnapshot } from '@callsign-lookup/core';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useCurrentMinute } from '../../platform/useCurrentMinute';
import { AppText } from '../../ui/AppText';
import { Badge } from '../../ui/Badge';
import { EMPTY_VALUE } from '../../ui/DetailRow';
import { Icon } from '../../ui/Icon';
import { layout } from '../../ui/layout';
import { colors, MIN_TOUCH_TARGET, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { useAppNavigation } from '../routes';
import { BandConditionGrid } from './BandConditionGrid';
import { describeValue, formatSnapshotTime } from './snapshotText';
import { SNAPSHOT_DOCUMENT } from './solarDocuments';
import { SOLAR_INDICES } from './solarIndices';
import { usePropagationRefresh } from './usePropagationRefresh';
import { useSolarDocument } from './useSolarDocument';

function formatStatus(snapshot: PropagationSnapshot | undefined, hasFailed: boolean, now: number): string {
  if (!snapshot) return hasFailed ? 'Band data unavailable' : 'Loading band data…';
  return `${hasFailed ? 'Could not refresh. ' : ''}Updated ${formatSnapshotTime(snapshot, now)}`;
}

/** The equivalent of Home's pull gesture. Screen readers announce `status` after a press. */
function RefreshButton({ status, isDownloading }: { status: string; isDownloading: boolean }) {
  const { refreshSolarData, hasFinished } = usePropagationRefresh();
  useAnnouncement(hasFinished ? status : null);
  return (
    <Touchable
      aria-label="Refresh band data"
      aria-busy={isDownloading}
      style={styles.refresh}
      onPress={refreshSolarData}
    >
      {isDownloading ? (
        <ActivityIndicator aria-hidden color={colors.textMuted} />
      ) : (
        <Icon icon={RefreshCw} tone="muted" size={18} />
      )}
    </Touchable>
  );
}

export function PropagationStrip() {
  const navigation = useAppNavigation();
  const now = useCurrentMinute();
  const { value: snapshot, isDownloading, hasFailed } = useSolarDocument(SNAPSHOT_DOCUMENT);
  const status = formatStatus(snapshot, hasFailed, now);
  const isStorm = snapshot !== undefined && isStormReported(snapshot, now);

  return (
    <View testID="propagation-strip" style={layout.panel}>
      <Touchable
        accessibilityHint="Explains solar flux, A and K"
        style={styles.content}
        onPress={() => navigation.navigate('PropagationGuide')}
      >
        {snapshot ? (
          <>
            <View style={[layout.wrappingRow, layout.spaceBetween, styles.header]}>
              <View style={[layout.wrappingRow, layout.shrink, styles.indices]}>
                {SOLAR_INDICES.map(({ key, abbreviation, title }) => (
                  <View key={key} style={styles.index}>
                    <AppText variant="monoSmall" tone="muted" aria-label={title}>
                      {abbreviation}
                    </AppText>
                    <AppText
                      variant="callsign"
                      tone={hasFailed ? 'muted' : 'primary'}
                      aria-label={describeValue(snapshot[key])}
                    >
                      {snapshot[key] ?? EMPTY_VALUE}
                    </AppText>
                  </View>
                ))}
                {isStorm && <Badge label="Storm" tone={hasFailed ? 'secondary' : 'error'} />}
              </View>
              <AppText variant="caption" tone="muted" style={layout.shrink}>
                {status}
              </AppText>
            </View>
            <BandConditionGrid snapshot={snapshot} isStale={hasFailed} />
          </>
        ) : (
          <View style={styles.header}>
            <AppText tone="secondary">{status}</AppText>
            {hasFailed && (
              <AppText variant="small" tone="muted">
                Check your connection, then refresh.
              </AppText>
            )}
          </View>
        )}
      </Touchable>
      <RefreshButton status={status} isDownloading={isDownloading} />
    </View>
  );
}

const styles = StyleSheet.create({
  // The height of a loaded strip, so that Home's content does not move when the first snapshot arrives.
  content: {
    minHeight: 99,
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
  },
  header: { paddingRight: MIN_TOUCH_TARGET - spacing.md, rowGap: 0 },
  indices: { columnGap: spacing.md, rowGap: 0 },
  index: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.xs },
  refresh: { position: 'absolute', top: 0, right: 0, alignItems: 'center', justifyContent: 'center' },
});
