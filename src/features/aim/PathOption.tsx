import {
  describeBearing,
  formatDegrees,
  formatDistance,
  toMagneticBearing,
  type PathLeg,
  type PathType,
} from '@callsign-lookup/core';
import Circle from 'lucide-react-native/icons/circle';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import { StyleSheet, View } from 'react-native';
import { useSetting } from '../../store/hooks';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { layout } from '../../ui/layout';
import { colors, getTintColor, spacing } from '../../ui/tokens';
import { useToneColor } from '../../ui/tone';
import { Touchable } from '../../ui/Touchable';
import { describePathLeg, PATH_TYPE_LABELS } from '../map/describeMap';

interface PathOptionProps {
  pathType: PathType;
  leg: PathLeg;
  declinationDegrees: number;
  isSelected: boolean;
  onSelect: () => void;
}

/** The figures of the short or the long path. Selecting it points the dial that way. */
export function PathOption({ pathType, leg, declinationDegrees, isSelected, onSelect }: PathOptionProps) {
  const units = useSetting('units');
  const accentColor = useToneColor('accent');
  const tone = isSelected ? 'accent' : 'secondary';
  const bearings = leg.bearingDegrees !== null && {
    true: leg.bearingDegrees,
    magnetic: toMagneticBearing(leg.bearingDegrees, declinationDegrees),
  };
  const magneticDescription = bearings ? `, magnetic heading ${describeBearing(bearings.magnetic)}` : '';

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={describePathLeg(pathType, leg, units) + magneticDescription}
      style={[
        layout.panel,
        styles.option,
        isSelected && { borderColor: accentColor, backgroundColor: getTintColor(accentColor) },
      ]}
      onPress={onSelect}
    >
      <View style={[layout.row, layout.spaceBetween, styles.title]}>
        <AppText variant="label" tone={tone} style={layout.shrink}>
          {PATH_TYPE_LABELS[pathType]}
        </AppText>
        <Icon icon={isSelected ? CircleDot : Circle} tone={tone} size={16} />
      </View>
      {Object.entries(bearings || {}).map(([reference, degrees]) => (
        <AppText key={reference} variant="small" tone="secondary">
          <AppText variant="callsign">{formatDegrees(degrees)}</AppText> {reference}
        </AppText>
      ))}
      <AppText variant="mono">{formatDistance(leg.distanceKm, units)}</AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    flexGrow: 1,
    minWidth: '45%',
    maxWidth: '100%',
    padding: spacing.sm,
    borderColor: colors.controlBorder,
  },
  title: { marginBottom: spacing.xs },
});
