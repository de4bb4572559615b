import { describeBearing, formatDegrees, normalizeSignedAngle } from '@callsign-lookup/core';
import { useRef, type ComponentRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../ui/AppText';
import { layout } from '../../ui/layout';
import { spacing } from '../../ui/tokens';
import { useToneColor } from '../../ui/tone';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { DialFace } from './DialFace';
import { useCompassState, type DialState } from './useCompassState';
import { useIsOnScreen } from './useIsOnScreen';
import { useIsOnTarget } from './useIsOnTarget';

const STATUS_MESSAGES: Record<DialState['status'] | 'weakField', string> = {
  waiting: 'Hold the phone flat, away from metal.',
  reliable: 'Hold the phone flat, away from metal.',
  unreliable: 'Compass unreliable. Move away from metal and wave the phone in a figure eight.',
  weakField: 'Compass unreliable this close to the magnetic pole. Use the true heading.',
  timedOut: 'No compass reading. Wave the phone in a figure eight, and check that location services are on.',
  missing: 'This phone has no compass. Use a hand compass.',
};

interface HeadingDialProps {
  magneticBearingDegrees: number;
  isNearMagneticPole: boolean;
}

function formatTurn(turnDegrees: number): string {
  return `Turn ${turnDegrees < 0 ? 'left' : 'right'} ${Math.round(Math.abs(turnDegrees))}°`;
}

/** Holds the compass state, so a reading renders nothing outside this component. */
export function HeadingDial({ magneticBearingDegrees, isNearMagneticPole }: HeadingDialProps) {
  const viewRef = useRef<ComponentRef<typeof View>>(null);
  const state = useCompassState(useIsOnScreen(viewRef));
  const headingDegrees = state.magneticHeadingDegrees ?? null;
  const status = isNearMagneticPole ? 'weakField' : state.status;
  const hasWarning = status === 'unreliable' || status === 'weakField' || status === 'timedOut';

  const turnDegrees =
    headingDegrees === null ? null : normalizeSignedAngle(magneticBearingDegrees - headingDegrees);
  const isOnTarget = useIsOnTarget(turnDegrees);
  const targetText = hasWarning ? 'Roughly on target' : 'On target';
  const instruction =
    turnDegrees === null
      ? `Aim at ${formatDegrees(magneticBearingDegrees)}`
      : isOnTarget
        ? targetText
        : formatTurn(turnDegrees);
  const tone = isOnTarget && !hasWarning ? 'positive' : 'accent';
  const needleColor = useToneColor(tone);
  useAnnouncement(isOnTarget ? targetText : null);
  useAnnouncement(hasWarning ? STATUS_MESSAGES[status] : null);

  return (
    <View ref={viewRef} collapsable={false} testID="heading-dial" style={styles.column}>
      <View
        accessible
        role="img"
        aria-label={`Heading dial. ${turnDegrees === null ? '' : `${instruction}. `}Magnetic heading of the station: ${describeBearing(magneticBearingDegrees)}.`}
        style={styles.column}
      >
        <DialFace
          headingDegrees={headingDegrees}
          bearingDegrees={magneticBearingDegrees}
          needleColor={needleColor}
        />
        {/* Both lines stay without a heading, so that stopping the compass does not move the content below. */}
        <AppText variant="callsign" tone={tone} style={layout.centeredText}>
          {instruction}
        </AppText>
        <AppText variant="monoSmall" tone="secondary" style={layout.centeredText}>
          {headingDegrees === null
            ? 'From magnetic north'
            : `Facing ${formatDegrees(headingDegrees)} magnetic`}
        </AppText>
      </View>
      <AppText variant="small" tone={hasWarning ? 'warning' : 'secondary'} style={layout.centeredText}>
        {STATUS_MESSAGES[status]}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ column: { alignSelf: 'stretch', alignItems: 'center', gap: spacing.xs } });
