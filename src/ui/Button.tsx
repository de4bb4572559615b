import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { layout } from './layout';
import { BORDER_RADIUS, BORDER_WIDTH, colors, spacing } from './tokens';
import { useToneColor, type Tone } from './tone';
import { Touchable, type TouchableProps } from './Touchable';

const LABEL_TONES = {
  primary: 'onAccent',
  secondary: 'primary',
  plain: 'accent',
  destructive: 'error',
} satisfies Record<string, Tone>;

type ButtonProps = Omit<TouchableProps, 'children'> & {
  label: string;
  variant?: keyof typeof LABEL_TONES;
  icon?: LucideIcon;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
};

export function Button({
  label,
  variant = 'secondary',
  icon,
  isBusy = false,
  disabled,
  style,
  ...props
}: ButtonProps) {
  const tone = LABEL_TONES[variant];
  const accentColor = useToneColor('accent');
  const labelColor = useToneColor(tone);
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy || disabled}
      style={[
        layout.row,
        styles.button,
        variant === 'primary'
          ? { backgroundColor: accentColor }
          : variant === 'plain'
            ? styles.plain
            : styles.outlined,
        style,
      ]}
      {...props}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={labelColor} />
      ) : (
        icon && <Icon icon={icon} tone={tone} />
      )}
      <AppText variant="heading" tone={tone} style={[layout.shrink, layout.centeredText]}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    justifyContent: 'center',
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: BORDER_RADIUS,
  },
  outlined: { backgroundColor: colors.raised, borderColor: colors.controlBorder, borderWidth: BORDER_WIDTH },
  plain: { paddingHorizontal: spacing.sm },
});
