import { parseLocatorInput } from '@callsign-lookup/core';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { Button } from '../../ui/Button';
import { CallsignField } from '../../ui/CallsignField';
import { IconButton } from '../../ui/IconButton';
import type { TextFieldProps } from '../../ui/TextField';

interface GridFieldProps extends Pick<TextFieldProps, 'label' | 'hint' | 'autoFocus'> {
  grid: string | null;
  /** Receives a valid locator in its conventional case, or `null` for an emptied field. */
  onChange: (grid: string | null) => void;
}

/** A field for a Maidenhead locator. Invalid text stays in the field with its error and does not replace `grid`. */
export function GridField({ grid, onChange, ...fieldProps }: GridFieldProps) {
  const [draft, setDraft] = useState<{ text: string; error?: string } | null>(null);
  const text = draft?.text ?? grid ?? '';

  function commitGrid(nextGrid: string | null): void {
    setDraft(null);
    if (nextGrid !== grid) onChange(nextGrid);
  }

  /** Returns whether the text was accepted. */
  function submitText(): boolean {
    const result = text.trim() === '' ? null : parseLocatorInput(text);
    if (result?.isValid === false) {
      setDraft({ text, error: result.message });
      return false;
    }
    commitGrid(result?.locator ?? null);
    return true;
  }

  const submitAndDismissKeyboard = useLatestCallback(() => {
    if (submitText()) Keyboard.dismiss();
  });

  // The deferred accessory still shows Clear for one frame after the first edit.
  const clearGrid = useLatestCallback(() => {
    if (!draft) commitGrid(null);
  });

  return (
    <CallsignField
      variant="callsign"
      enterKeyHint="done"
      submitBehavior="submit"
      value={text}
      error={draft?.error}
      onChangeText={(nextText) => setDraft({ text: nextText })}
      onSubmitEditing={submitAndDismissKeyboard}
      onBlur={submitText}
      accessory={
        draft ? (
          <Button
            variant="plain"
            label="Set"
            aria-label={`Set ${fieldProps.label}`}
            onPress={submitAndDismissKeyboard}
          />
        ) : (
          grid !== null && <IconButton icon={X} label={`Clear ${fieldProps.label}`} onPress={clearGrid} />
        )
      }
      {...fieldProps}
    />
  );
}
