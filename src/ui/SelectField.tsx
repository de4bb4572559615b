import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Dialog } from './Dialog';
import { fieldStyles } from './fieldStyles';
import { Icon } from './Icon';
import { layout } from './layout';
import type { SelectProps } from './SegmentedControl';
import { spacing } from './tokens';
import { Touchable } from './Touchable';

/** A field that opens its options in a dialog. An optional field lists an option such as "Any". */
export function SelectField<Value>({ label, options, value, onChange }: SelectProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = options.find((option) => option.value === value)?.label ?? '';
  return (
    <View style={layout.tightStack}>
      <AppText aria-hidden variant="label" tone="muted">
        {label}
      </AppText>
      <Touchable
        aria-label={`${label}: ${selectedLabel}`}
        aria-expanded={isOpen}
        style={[fieldStyles.frame, styles.field]}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
      >
        <AppText style={fieldStyles.content}>{selectedLabel}</AppText>
        <Icon icon={ChevronDown} />
      </Touchable>
      {isOpen && (
        <Dialog title={label} onClose={() => setIsOpen(false)}>
          <View collapsable={false} role="radiogroup" aria-label={label}>
            {options.map((option) => (
              <Touchable
                key={option.label}
                role="radio"
                aria-checked={option.value === value}
                aria-label={option.accessibleLabel}
                style={layout.row}
                onPress={() => {
                  setIsOpen(false);
                  onChange(option.value);
                }}
              >
                <AppText tone={option.value === value ? 'accent' : 'primary'} style={layout.fill}>
                  {option.label}
                </AppText>
                {option.value === value && <Icon icon={Check} tone="accent" />}
              </Touchable>
            ))}
          </View>
        </Dialog>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { paddingRight: spacing.md } });
