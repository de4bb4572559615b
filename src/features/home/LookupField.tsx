import ArrowRight from 'lucide-react-native/icons/arrow-right';
import X from 'lucide-react-native/icons/x';
import { useRef, type ComponentRef } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import { CallsignField } from '../../ui/CallsignField';
import { IconButton } from '../../ui/IconButton';
import { BORDER_RADIUS, spacing } from '../../ui/tokens';
import { useToneColor } from '../../ui/tone';

/** A longer text gets a smaller font, so that a compound callsign stays in view on a narrow phone. */
function selectTextVariant(textLength: number) {
  if (textLength <= 7) return 'display';
  if (textLength <= 12) return 'figure';
  return textLength <= 16 ? 'callsign' : 'mono';
}

interface LookupFieldProps {
  text: string;
  error: string | null;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
  onFocusChange: (isFocused: boolean) => void;
}

export function LookupField({ text, error, onChangeText, onSubmit, onFocusChange }: LookupFieldProps) {
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);
  const accentColor = useToneColor('accent');

  function clearText() {
    onChangeText('');
    inputRef.current?.focus();
  }

  return (
    <CallsignField
      ref={inputRef}
      label="Callsign"
      isLabelHidden
      placeholder="Callsign"
      variant={text === '' ? 'figure' : selectTextVariant(text.length)}
      style={[styles.input, { color: accentColor }]}
      value={text}
      error={error}
      onChangeText={onChangeText}
      // The keyboard stays open after a rejected submission, so that the text can be corrected.
      submitBehavior="submit"
      onSubmitEditing={onSubmit}
      onFocus={() => onFocusChange(true)}
      onBlur={() => onFocusChange(false)}
      accessory={
        <>
          {text !== '' && <IconButton icon={X} label="Clear" tone="secondary" onPress={clearText} />}
          <IconButton
            icon={ArrowRight}
            label="Look up"
            tone="onAccent"
            style={[styles.submitButton, { backgroundColor: accentColor }]}
            onPress={onSubmit}
          />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 60, paddingRight: 0, paddingVertical: 0 },
  submitButton: { marginRight: spacing.sm, borderRadius: BORDER_RADIUS },
});
