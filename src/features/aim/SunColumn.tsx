import { computeDaylight, computeSunTimes, type Position } from '@callsign-lookup/core';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { layout } from '../../ui/layout';
import { describeDaylight } from '../map/describeMap';
import { formatEventTime } from './formatSunTimes';

const POLAR_TEXTS = {
  day: { title: 'Polar day', detail: 'No sunset today' },
  night: { title: 'Polar night', detail: 'No sunrise today' },
};

interface SunColumnProps {
  title: string;
  position: Position;
  date: Date;
}

/** The daylight at one end of the path. */
export function SunColumn({ title, position, date }: SunColumnProps) {
  const { sunrise, sunset, polarState } = computeSunTimes(position, date);
  const daylight = computeDaylight(position, date);
  return (
    <View accessible style={styles.column}>
      <AppText variant="small" tone="secondary">
        {title}
      </AppText>
      <View style={layout.row}>
        <Icon icon={daylight.isDay ? Sun : Moon} tone={daylight.isDay ? 'warning' : 'secondary'} size={18} />
        <AppText variant="heading" style={layout.shrink}>
          {describeDaylight(daylight)}
        </AppText>
      </View>
      {polarState ? (
        <>
          <AppText variant="mono">{POLAR_TEXTS[polarState].title}</AppText>
          <AppText variant="small" tone="secondary">
            {POLAR_TEXTS[polarState].detail}
          </AppText>
        </>
      ) : (
        Object.entries({ sunrise, sunset }).map(([eventName, time]) => (
          <AppText key={eventName} variant="small" tone="secondary">
            {time && <AppText variant="mono">{formatEventTime(time.getTime())}</AppText>}
            {time ? ` ${eventName}` : `No ${eventName} today`}
          </AppText>
        ))
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 1, minWidth: '45%', maxWidth: '100%', gap: 2 },
});
