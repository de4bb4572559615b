import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { AppText } from '../src/ui/AppText';
import { layout } from '../src/ui/layout';
import { colors } from '../src/ui/tokens';

/** Marks a development build whose services are stand-ins. */
export function SampleDataFrame({ children }: { children: ReactNode }) {
  return (
    <View style={styles.frame}>
      <AppText variant="monoSmall" tone="warning" style={layout.centeredText}>
        Sample data
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, paddingTop: initialWindowMetrics?.insets.top, backgroundColor: colors.raised },
});
