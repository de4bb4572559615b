import { HOURS_PER_DAY } from '@callsign-lookup/core';
import type { ReactNode } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import { AppText } from '../../ui/AppText';
import { layout } from '../../ui/layout';
import { NO_BREAK_SPACE } from '../../ui/text';
import { spacing } from '../../ui/tokens';

/** Labels are padded to this length in a monospaced face, which aligns the plots at any text size. */
const LABEL_LENGTH = 4;

export const TICK_HOURS = [0, 6, 12, 18];

/** Returns the width of `hourCount` hours, relative to a plot. */
export function getHourWidth(hourCount: number): DimensionValue {
  return `${(100 * hourCount) / HOURS_PER_DAY}%`;
}

interface ChartRowProps {
  label?: string;
  /** The text equivalent. A row without one is hidden from screen readers. */
  description?: string;
  children: ReactNode;
}

/** A label, and a plot whose width is 24 hours. */
export function ChartRow({ label = '', description, children }: ChartRowProps) {
  const accessibilityProps =
    description === undefined
      ? { 'aria-hidden': true }
      : ({ accessible: true, role: 'img', 'aria-label': description } as const);
  return (
    <View {...accessibilityProps} style={styles.row}>
      <AppText variant="monoSmall" tone="secondary" style={styles.label}>
        {label.padStart(LABEL_LENGTH, NO_BREAK_SPACE)}
      </AppText>
      <View style={[layout.fill, styles.plot]}>{children}</View>
    </View>
  );
}

/** One text for each of `TICK_HOURS`, starting at that hour's left edge. */
export function HourTicks({ formatTick }: { formatTick: (hourUtc: number) => string }) {
  return TICK_HOURS.map((hourUtc) => (
    <AppText
      key={hourUtc}
      variant="monoSmall"
      tone="muted"
      numberOfLines={1}
      maxFontSizeMultiplier={2}
      style={layout.fill}
    >
      {formatTick(hourUtc)}
    </AppText>
  ));
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  label: { alignSelf: 'center', paddingVertical: spacing.xs },
  plot: { flexDirection: 'row', alignItems: 'center' },
});
