import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { layout } from './layout';
import { spacing } from './tokens';

export const EMPTY_VALUE = '—';

interface DetailRowProps {
  label: string;
  /** `null` and the empty string show a dash. */
  value: string | number | null;
  isMonospace?: boolean;
  /** Replaces `value` for screen readers, for example with a spelled callsign. */
  accessibleValue?: string;
}

export function DetailRow({ label, value, isMonospace = false, accessibleValue }: DetailRowProps) {
  const isEmpty = value === null || value === '';
  return (
    <View accessible style={[layout.wrappingRow, layout.spaceBetween, styles.row]}>
      <AppText variant="small" tone="secondary" style={layout.shrink}>
        {label}
      </AppText>
      <AppText
        selectable
        variant={isMonospace ? 'mono' : 'body'}
        tone={isEmpty ? 'muted' : 'primary'}
        aria-label={isEmpty ? 'none' : accessibleValue}
        style={styles.value}
      >
        {isEmpty ? EMPTY_VALUE : value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'baseline', columnGap: spacing.lg, rowGap: 0 },
  value: { flexGrow: 1, flexShrink: 1, textAlign: 'right' },
});
