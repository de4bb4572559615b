import { TextField, type TextFieldProps } from './TextField';

type CallsignFieldProps = Omit<TextFieldProps, 'onChangeText'> & { onChangeText: (text: string) => void };

/** A text field for callsigns and callsign patterns. It reports upper-case text. */
export function CallsignField({ onChangeText, ...props }: CallsignFieldProps) {
  return (
    <TextField
      variant="figure"
      autoCapitalize="characters"
      autoComplete="off"
      spellCheck={false}
      enterKeyHint="search"
      onChangeText={(text) => onChangeText(text.toUpperCase())}
      {...props}
    />
  );
}
