import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { layout } from './layout';
import { MIN_TOUCH_TARGET } from './tokens';
import { useToneColor } from './tone';

export function LoadingIndicator({ label }: { label: string }) {
  const color = useToneColor('accent');
  return (
    <View accessible role="progressbar" aria-label={label} style={[layout.row, styles.row]}>
      <ActivityIndicator aria-hidden color={color} />
      <AppText variant="small" tone="secondary" style={layout.shrink}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ row: { minHeight: MIN_TOUCH_TARGET } });
