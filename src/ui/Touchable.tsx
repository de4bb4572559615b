import { Pressable, StyleSheet, type PressableProps, type ViewProps } from 'react-native';
import { MIN_TOUCH_TARGET } from './tokens';

export type TouchableProps = Omit<PressableProps, 'style'> & Pick<ViewProps, 'style'>;

/** React Native's default. `react-native-web` would start a press, and so a preload, 50 ms later. */
const PRESS_DELAY_PROPS = { delayPressIn: 0 };

/** The base of every control: a role, the minimum touch target, and pressed and disabled states. */
export function Touchable({ style, ...props }: TouchableProps) {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [styles.target, style, (pressed || props.disabled === true) && styles.dimmed]}
      {...PRESS_DELAY_PROPS}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_TARGET, minWidth: MIN_TOUCH_TARGET },
  dimmed: { opacity: 0.55 },
});
