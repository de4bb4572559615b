import { startTransition, useCallback, useOptimistic, useRef, type ComponentRef } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { CallsignField } from '../../ui/CallsignField';
import { useToneStyle } from '../../ui/tone';
import { FieldButtons } from './FieldButtons';

/** A longer text gets a smaller font, so that a compound callsign stays in view on a narrow phone. */
function selectTextVariant(textLength: number) {
  if (textLength <= 7) return 'display';
  if (textLength <= 12) return 'figure';
  return textLength <= 16 ? 'callsign' : 'mono';
}

interface LookupFieldProps {
  text: string;
  error: string | null;
  /** A keystroke calls this in a transition. */
  onChangeText: (text: string) => void;
  onSubmit: (text: string) => void;
  onFocus: () => void;
}

export function LookupField({ text, error, onChangeText, onSubmit, onFocus }: LookupFieldProps) {
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);
  const accentStyle = useToneStyle('accent');
  const [typedText, setTypedText] = useOptimistic(text);

  function changeText(newText: string) {
    startTransition(() => {
      setTypedText(newText);
      onChangeText(newText);
    });
  }

  const submitText = useLatestCallback(() => onSubmit(typedText));
  const clearText = useCallback(() => {
    onChangeText('');
    inputRef.current?.focus();
  }, [onChangeText]);

  return (
    <CallsignField
      ref={inputRef}
      label="Callsign"
      isLabelHidden
      placeholder="Callsign"
      variant={selectTextVariant(typedText.length)}
      inputHeight={60}
      style={[styles.input, accentStyle]}
      value={typedText}
      error={error}
      onChangeText={changeText}
      // The keyboard stays open after a rejected submission, so that the text can be corrected.
      submitBehavior="submit"
      onSubmitEditing={submitText}
      onFocus={onFocus}
      accessory={<FieldButtons hasText={typedText !== ''} onClear={clearText} onSubmit={submitText} />}
    />
  );
}

const styles = StyleSheet.create({ input: { paddingRight: 0, paddingVertical: 0 } });
