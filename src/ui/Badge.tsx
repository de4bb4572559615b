import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { layout } from './layout';
import { getTintColor } from './tokens';
import { useToneColor, type Tone } from './tone';

export interface BadgeProps {
  label: string;
  tone?: Tone;
}

export function Badge({ label, tone = 'secondary' }: BadgeProps) {
  const color = useToneColor(tone);
  return (
    <View style={[styles.badge, { backgroundColor: getTintColor(color) }]}>
      <AppText variant="monoSmall" tone={tone}>
        {label}
      </AppText>
    </View>
  );
}

/** Renders nothing when `badges` is empty. */
export function BadgeRow({ badges }: { badges: BadgeProps[] }) {
  if (badges.length === 0) return null;
  return (
    <View style={layout.wrappingRow}>
      {badges.map((badge) => (
        <Badge key={badge.label} {...badge} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { maxWidth: '100%', paddingHorizontal: 6, paddingVertical: 2, borderRadius: 3 },
});
