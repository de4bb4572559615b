import { formatUtcTime } from '@callsign-lookup/core';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../ui/AppText';
import { layout } from '../../ui/layout';
import { BORDER_WIDTH, colors, spacing } from '../../ui/tokens';
import { mapColors, NIGHT_LAYERS } from './mapLayers';

const ENTRIES = [
  { label: 'Day', shape: null },
  { label: 'Gray line', shape: 'greyLine' },
  { label: 'Night', shape: 'night' },
];

export function MapLegend({ time }: { time: number }) {
  return (
    <View aria-hidden style={[layout.wrappingRow, layout.spaceBetween]}>
      {ENTRIES.map(({ label, shape }) => {
        const layer = NIGHT_LAYERS.find((candidate) => candidate.shape === shape);
        return (
          <View key={label} style={[layout.row, styles.entry]}>
            <View style={styles.swatch}>
              <View style={[layout.fill, { backgroundColor: layer?.color, opacity: layer?.opacity }]} />
            </View>
            <AppText variant="caption" tone="secondary">
              {label}
            </AppText>
          </View>
        );
      })}
      <AppText variant="monoSmall" tone="secondary">
        {formatUtcTime(time)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { gap: spacing.xs },
  swatch: {
    width: 14,
    height: 14,
    backgroundColor: mapColors.land,
    borderColor: colors.controlBorder,
    borderWidth: BORDER_WIDTH,
  },
});
