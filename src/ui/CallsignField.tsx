import { Platform } from 'react-native';
import { TextField, type TextFieldProps } from './TextField';

/** On Android this type adds a digit row and disables composition, which duplicates upper-cased characters. */
const KEYBOARD_TYPE = Platform.OS === 'android' ? 'visible-password' : 'ascii-capable';

type CallsignFieldProps = Omit<TextFieldProps, 'onChangeText'> & { onChangeText: (text: string) => void };

/** A text field for callsigns and callsign patterns. It reports upper-case text. */
export function CallsignField({ onChangeText, ...props }: CallsignFieldProps) {
  return (
    <TextField
      variant="figure"
      autoCapitalize="characters"
      autoComplete="off"
      spellCheck={false}
      keyboardType={KEYBOARD_TYPE}
      enterKeyHint="search"
      onChangeText={(text) => onChangeText(text.toUpperCase())}
      {...props}
    />
  );
}
