import type { StationPosition } from '@callsign-lookup/core';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSetting } from '../../store/hooks';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { EMPTY_VALUE } from '../../ui/DetailRow';
import { layout } from '../../ui/layout';
import { spacing } from '../../ui/tokens';
import type { Tone } from '../../ui/tone';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { useDeviceLocation } from '../location/DeviceLocationContext';
import { LOCATING_MESSAGE, LocationPrompt } from '../location/LocationPrompt';
import { OriginSummary } from '../location/OriginSummary';
import { useLocationRefresh } from '../location/useLocationRefresh';
import { useOrigin } from '../location/useOrigin';
import { createPathReadout, describePathReadout, type Readout } from './pathReadout';

function Figure({ label, readout, tone }: { label: string; readout?: Readout | null; tone: Tone }) {
  return (
    <View accessible style={styles.figure}>
      <AppText variant="label" tone="muted">
        {label}
      </AppText>
      <AppText
        variant="figure"
        tone={readout ? tone : 'muted'}
        aria-label={readout?.accessibleText ?? 'none'}
      >
        {readout?.text ?? EMPTY_VALUE}
      </AppText>
    </View>
  );
}

interface PathPanelProps {
  stationPosition: StationPosition | null;
  /** Suppresses the announcement of an estimate that the pending answer is about to replace. */
  isProvisional: boolean;
}

export const PathPanel = memo(function PathPanel({ stationPosition, isProvisional }: PathPanelProps) {
  useLocationRefresh();
  const origin = useOrigin();
  const isLocating = useDeviceLocation().status === 'locating';
  const units = useSetting('units');
  const path = origin && stationPosition && createPathReadout(origin, stationPosition, units);
  useAnnouncement(path && !isProvisional ? describePathReadout(path) : null);

  if (!origin && !isLocating)
    return (
      <Card>
        <LocationPrompt />
      </Card>
    );
  return (
    <Card testID="path-panel">
      <View style={[layout.wrappingRow, layout.bottomBorder, styles.figures]}>
        <Figure label="True heading" readout={path?.heading} tone="accent" />
        <Figure label="Distance" readout={path?.distance} tone="primary" />
      </View>
      {path?.headingNote && <AppText variant="small">{path.headingNote}</AppText>}
      {origin ? (
        <OriginSummary origin={origin} />
      ) : (
        <AppText variant="small" tone="secondary">
          {LOCATING_MESSAGE}
        </AppText>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  figures: { paddingBottom: spacing.sm },
  figure: { flexGrow: 1, flexShrink: 1 },
});
