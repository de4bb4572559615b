import { memo } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { getMaxFontSizeMultiplier, typography } from './tokens';
import { useToneStyle, type Tone } from './tone';

export type AppTextProps = TextProps & { variant?: keyof typeof typography; tone?: Tone };

export const AppText = memo(function AppText({
  variant = 'body',
  tone = 'primary',
  style,
  ...props
}: AppTextProps) {
  const toneStyle = useToneStyle(tone);
  return (
    <Text
      maxFontSizeMultiplier={getMaxFontSizeMultiplier(typography[variant].fontSize)}
      style={[styles[variant], toneStyle, style]}
      {...props}
    />
  );
});

const styles = StyleSheet.create(typography);
