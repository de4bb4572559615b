import { formatDegrees, toMagneticBearing, type PathType } from '@callsign-lookup/core';
import Circle from 'lucide-react-native/icons/circle';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { layout } from '../../ui/layout';
import { colors, getTintColor, spacing } from '../../ui/tokens';
import { useToneColor } from '../../ui/tone';
import { Touchable } from '../../ui/Touchable';
import { PATH_TYPE_LABELS } from '../map/describeMap';
import type { Readout } from '../station/pathReadout';

interface PathOptionProps {
  pathType: PathType;
  bearingDegrees: number;
  distance: Readout;
  declinationDegrees: number;
  isSelected: boolean;
  onSelect: () => void;
}

/** The figures of the short or the long path. Selecting it points the dial that way. */
export function PathOption({
  pathType,
  bearingDegrees,
  distance,
  declinationDegrees,
  isSelected,
  onSelect,
}: PathOptionProps) {
  const accentColor = useToneColor('accent');
  const tone = isSelected ? 'accent' : 'secondary';
  const bearings = { true: bearingDegrees, magnetic: toMagneticBearing(bearingDegrees, declinationDegrees) };

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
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
      {Object.entries(bearings).map(([reference, degrees]) => (
        <AppText key={reference} variant="small" tone="secondary">
          <AppText variant="callsign">{formatDegrees(degrees)}</AppText> {reference}
        </AppText>
      ))}
      <AppText variant="mono" aria-label={distance.accessibleText}>
        {distance.text}
      </AppText>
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
