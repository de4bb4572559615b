import {
  findCommonIntervals,
  formatCalendarDate,
  isRegionCentre,
  toCalendarDate,
} from '@callsign-lookup/core';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCurrentMinute } from '../../platform/useCurrentMinute';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { BORDER_WIDTH, colors, spacing } from '../../ui/tokens';
import { useOrigin } from '../location/useOrigin';
import { getEstimateName } from '../map/describeMap';
import type { StationProps } from '../map/StationMap';
import { formatCommonInterval } from './formatSunTimes';
import { SunColumn } from './SunColumn';

const INTERVAL_ROWS = [
  { name: 'greyLine', label: 'Both ends in the gray line' },
  { name: 'darkness', label: 'Both ends in darkness' },
] as const;

export function SunCard({ stationPosition }: StationProps) {
  const origin = useOrigin();
  const time = useCurrentMinute();
  const date = new Date(time);
  const { position } = stationPosition;
  const intervals = useMemo(
    () => origin && findCommonIntervals(origin.position, position, new Date(time)),
    [origin, position, time],
  );

  return (
    <Card
      title="Sun and gray line"
      accessory={
        <AppText variant="monoSmall" tone="muted">
          {formatCalendarDate(toCalendarDate(time))}
        </AppText>
      }
    >
      <View style={styles.columns}>
        {origin && <SunColumn title="Your end" position={origin.position} date={date} />}
        <SunColumn title="Their end" position={position} date={date} />
      </View>
      {intervals &&
        INTERVAL_ROWS.map(({ name, label }) => (
          <View key={name} accessible style={styles.interval}>
            <AppText variant="small" tone="secondary">
              {label}
            </AppText>
            <AppText variant="mono" tone={intervals[name]?.startTime === time ? 'positive' : 'primary'}>
              {formatCommonInterval(intervals[name], time)}
            </AppText>
          </View>
        ))}
      {isRegionCentre(stationPosition) && (
        <AppText variant="caption" tone="muted">
          Their times are for the center of the {getEstimateName(stationPosition)}.
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  interval: { paddingTop: spacing.sm, borderTopColor: colors.border, borderTopWidth: BORDER_WIDTH },
});
