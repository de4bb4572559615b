import X from 'lucide-react-native/icons/x';
import { startTransition, useRef, useState, type ComponentRef } from 'react';
import { Keyboard, StyleSheet, View, type TextInput } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { Button } from '../../ui/Button';
import { CallsignField } from '../../ui/CallsignField';
import { CallsignText } from '../../ui/CallsignText';
import { Deferred } from '../../ui/Deferred';
import { fieldStyles } from '../../ui/fieldStyles';
import { IconButton } from '../../ui/IconButton';
import { layout } from '../../ui/layout';
import { spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useCorrectionAnnouncement } from '../../ui/useCorrectionAnnouncement';
import { FormatDialog } from './FormatDialog';
import { parseVanityInput, type InvalidInput, type VanityInput } from './parseVanityInput';

/** Longer text, such as a format and area, is set smaller to fit the field. */
const MAX_LARGE_TEXT_LENGTH = 8;

interface VanityFormProps {
  invalidInput: InvalidInput | null;
  /** Receives `null` when the text is edited, so that no result stays under a different callsign. */
  onInput: (input: VanityInput | null) => void;
}

export function VanityForm({ invalidInput, onInput }: VanityFormProps) {
  const [text, setText] = useState('');
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const fieldRef = useRef<ComponentRef<typeof TextInput>>(null);
  useCorrectionAnnouncement(invalidInput?.suggestions);

  function editText(editedText: string) {
    setText(editedText);
    // Removing a result must not delay the keystroke.
    startTransition(() => onInput(null));
  }

  function submitText(submittedText: string) {
    const input = parseVanityInput(submittedText);
    if (input.kind !== 'invalid') Keyboard.dismiss();
    setText(submittedText.toUpperCase());
    setIsDialogOpen(false);
    onInput(input);
  }

  const submitTypedText = useLatestCallback(() => submitText(text));

  function clearText() {
    editText('');
    fieldRef.current?.focus();
  }

  function openDialog() {
    Keyboard.dismiss();
    setIsDialogOpen(true);
  }

  return (
    <View style={styles.form}>
      <CallsignField
        ref={fieldRef}
        label="Vanity call or pattern"
        placeholder="K1ABC"
        variant={text.length > MAX_LARGE_TEXT_LENGTH ? 'mono' : 'figure'}
        value={text}
        error={invalidInput?.message}
        submitBehavior="submit"
        accessory={text !== '' && <IconButton icon={X} label="Clear" tone="muted" onPress={clearText} />}
        onChangeText={editText}
        onSubmitEditing={submitTypedText}
      />
      {invalidInput !== null && invalidInput.suggestions.length > 0 && (
        <View style={[layout.wrappingRow, styles.buttons]}>
          {invalidInput.suggestions.map((suggestion) => (
            <Touchable
              key={suggestion}
              style={[fieldStyles.frame, styles.button, styles.suggestion]}
              onPress={() => submitText(suggestion)}
            >
              <CallsignText callsign={suggestion} style={layout.shrink} />
            </Touchable>
          ))}
        </View>
      )}
      <Deferred>
        <View style={[layout.wrappingRow, styles.buttons]}>
          <Button variant="primary" label="Check" style={styles.button} onPress={submitTypedText} />
          <Button label="Browse by format" style={styles.button} onPress={openDialog} />
        </View>
      </Deferred>
      {isDialogOpen && <FormatDialog onSubmit={submitText} onClose={() => setIsDialogOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.sm },
  buttons: { rowGap: spacing.sm },
  button: { flexGrow: 1 },
  suggestion: { maxWidth: '100%', justifyContent: 'center', paddingHorizontal: spacing.sm },
});
