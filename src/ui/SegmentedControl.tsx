import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { layout } from './layout';
import { BORDER_RADIUS, BORDER_WIDTH, getTintColor, spacing } from './tokens';
import { useToneColor } from './tone';
import { Touchable } from './Touchable';

export interface SelectOption<Value> {
  value: Value;
  label: string;
  accessibleLabel?: string;
}

export interface SelectProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly SelectOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({ label, options, value, onChange }: SelectProps<Value>) {
  const accentColor = useToneColor('accent');
  return (
    <View role="radiogroup" aria-label={label} style={[layout.panel, styles.group]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            aria-label={option.accessibleLabel}
            style={[
              styles.segment,
              options.length === 2 && styles.halfWidth,
              isSelected && { borderColor: accentColor, backgroundColor: getTintColor(accentColor) },
            ]}
            onPress={() => onChange(option.value)}
          >
            <AppText variant="mono" tone={isSelected ? 'accent' : 'secondary'} style={layout.centeredText}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap' },
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderColor: 'transparent',
    borderWidth: BORDER_WIDTH,
    borderRadius: BORDER_RADIUS - BORDER_WIDTH,
  },
  // Below 50%, so that rounding cannot wrap the second segment.
  halfWidth: { minWidth: '49.9%' },
});
