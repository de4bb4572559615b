import {
  computeDeclination,
  computeStationPath,
  getPathLeg,
  isMagneticModelExpired,
  isNearMagneticPole,
  toMagneticBearing,
  type PathType,
  type StationPath,
  type StationPosition,
} from '@callsign-lookup/core';
import { StyleSheet, View } from 'react-native';
import { useCurrentMinute } from '../../platform/useCurrentMinute';
import { useSetting } from '../../store/hooks';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { layout } from '../../ui/layout';
import { spacing } from '../../ui/tokens';
import { useOrigin } from '../location/useOrigin';
import { createPathReadout, MIN_REPORTED_UNCERTAINTY_DEGREES } from '../station/pathReadout';
import { HeadingDial } from './HeadingDial';
import { PathOption } from './PathOption';

function describeHeadingLimit({
  bearingUncertaintyDegrees,
  isNearAntipode,
  isOriginCoarser,
}: StationPath): string | null {
  if (bearingUncertaintyDegrees === 180) {
    return isNearAntipode
      ? 'This station is almost exactly opposite you on the globe, so any heading may reach it.'
      : 'This station is so close that it could be in any direction.';
  }
  if (bearingUncertaintyDegrees < MIN_REPORTED_UNCERTAINTY_DEGREES) return null;
  return `${isOriginCoarser ? 'Your' : 'Its'} exact position is unknown, so these headings can be ${Math.round(bearingUncertaintyDegrees)}° off.`;
}

function describeDeclination(declinationDegrees: number, date: Date): string {
  const angle = `${Math.abs(declinationDegrees).toFixed(1)}° ${declinationDegrees < 0 ? 'W' : 'E'}`;
  const expiryNote = isMagneticModelExpired(date) ? ' This model has expired: update the app.' : '';
  return `Magnetic declination at your end: ${angle} (WMM2025).${expiryNote}`;
}

interface AimCardProps {
  stationPosition: StationPosition;
  selectedPathType: PathType;
  onSelectPathType: (pathType: PathType) => void;
}

/** Renders nothing without an origin or a heading: `PathPanel` gives the reason. */
export function AimCard({ stationPosition, selectedPathType, onSelectPathType }: AimCardProps) {
  const origin = useOrigin();
  const units = useSetting('units');
  const date = new Date(useCurrentMinute());
  if (!origin) return null;

  const path = computeStationPath(origin, stationPosition);
  const { bearingDegrees } = getPathLeg(path, selectedPathType);
  if (bearingDegrees === null) return null;
  const declinationDegrees = computeDeclination(origin.position, date);
  const headingLimit = describeHeadingLimit(path);

  return (
    <Card title="Aim the antenna">
      <View collapsable={false} role="radiogroup" aria-label="Path" style={styles.options}>
        {(['short', 'long'] as const).map((pathType) => (
          <PathOption
            key={pathType}
            pathType={pathType}
            bearingDegrees={getPathLeg(path, pathType).bearingDegrees!}
            distance={createPathReadout(origin, stationPosition, units, pathType).distance}
            declinationDegrees={declinationDegrees}
            isSelected={pathType === selectedPathType}
            onSelect={() => onSelectPathType(pathType)}
          />
        ))}
      </View>
      {headingLimit !== null && (
        <AppText variant="small" tone="secondary">
          {headingLimit}
        </AppText>
      )}
      <HeadingDial
        magneticBearingDegrees={toMagneticBearing(bearingDegrees, declinationDegrees)}
        isNearMagneticPole={isNearMagneticPole(origin.position, date)}
      />
      <AppText variant="caption" tone="muted" style={layout.centeredText}>
        {describeDeclination(declinationDegrees, date)}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({ options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm } });
