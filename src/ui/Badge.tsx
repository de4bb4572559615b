import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { getTintColor } from './tokens';
import { useToneColor, type Tone } from './tone';

export function Badge({ label, tone = 'secondary' }: { label: string; tone?: Tone }) {
  const color = useToneColor(tone);
  return (
    <View style={[styles.badge, { backgroundColor: getTintColor(color) }]}>
      <AppText variant="monoSmall" tone={tone}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { maxWidth: '100%', paddingHorizontal: 6, paddingVertical: 2, borderRadius: 3 },
});
