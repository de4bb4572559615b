import { StyleSheet, View } from 'react-native';
import { AppText } from '../../ui/AppText';
import { layout } from '../../ui/layout';
import { spacing } from '../../ui/tokens';

/** A caption in a left corner of a map. */
export function MapNote({ text, edge = 'bottom' }: { text: string; edge?: 'top' | 'bottom' }) {
  return (
    <View style={[layout.panel, styles.note, { [edge]: spacing.sm }]}>
      <AppText variant="caption" tone="secondary">
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    position: 'absolute',
    left: spacing.sm,

    maxWidth: '75%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
});
