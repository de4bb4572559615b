import { memo, useContext, useEffect, useState, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { AppText } from './AppText';
import { Deferred } from './Deferred';
import { fieldStyles } from './fieldStyles';
import { layout } from './layout';
import { colors, getMaxFontSizeMultiplier, MIN_TOUCH_TARGET, typography } from './tokens';
import { useToneColor } from './tone';
import { FieldFocusContext } from './FieldFocusContext';
import { useAnnouncement } from './useAnnouncement';

export type TextFieldProps = ComponentProps<typeof TextInput> & {
  label: string;
  /** Keeps `label` as the accessible name only. */
  isLabelHidden?: boolean;
  variant?: 'body' | 'mono' | 'callsign' | 'figure' | 'display';
  error?: string | null;
  hint?: string;
  /** Controls inside the frame, after the text. They are `Deferred`. */
  accessory?: ReactNode;
  /** With a fixed height, a keystroke lays out nothing but the input. It must fit `MAX_SCALED_FONT_SIZE`. */
  inputHeight?: number;
};

export const TextField = memo(function TextField({
  label,
  isLabelHidden = false,
  variant = 'body',
  error,
  hint,
  accessory,
  inputHeight,
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const reportFocus = useContext(FieldFocusContext);
  useEffect(() => (isFocused ? reportFocus?.() : undefined), [isFocused, reportFocus]);
  const highlightColor = useToneColor(error ? 'error' : 'accent');
  useAnnouncement(error);
  // A line height shifts the text of a single-line input on iOS, so only the family and size are applied.
  const font: { fontFamily?: string; fontSize: number } = typography[variant];
  const footnote = error ?? hint;
  return (
    <View style={layout.tightStack}>
      {!isLabelHidden && (
        <AppText aria-hidden variant="label" tone="muted">
          {label}
        </AppText>
      )}
      <View style={[fieldStyles.frame, (isFocused || Boolean(error)) && { borderColor: highlightColor }]}>
        <View style={[styles.inputContainer, { height: inputHeight }]}>
          <TextInput
            aria-label={label}
            aria-invalid={Boolean(error)}
            accessibilityHint={footnote}
            autoCorrect={false}
            keyboardAppearance="dark"
            maxFontSizeMultiplier={getMaxFontSizeMultiplier(font.fontSize)}
            placeholderTextColor={colors.textMuted}
            cursorColor={highlightColor}
            style={[
              fieldStyles.content,
              styles.input,
              inputHeight !== undefined && styles.fixedInput,
              { fontFamily: font.fontFamily, fontSize: font.fontSize },
              style,
            ]}
            onFocus={(event) => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={(event) => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            {...props}
          />
        </View>
        <Deferred>{accessory}</Deferred>
      </View>
      {footnote !== undefined && (
        <AppText variant="small" tone={error ? 'error' : 'secondary'}>
          {footnote}
        </AppText>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  inputContainer: { flex: 1, flexDirection: 'row' },
  fixedInput: { position: 'absolute', width: '100%', height: '100%' },
  // The frame's border is the focus indicator.
  input: { minHeight: MIN_TOUCH_TARGET, color: colors.text, outlineStyle: 'solid', outlineWidth: 0 },
});
