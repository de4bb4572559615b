import type { BottomTabBarButtonProps } from '@react-navigation/bottom-tabs';
import { StyleSheet } from 'react-native';
import { Touchable } from '../ui/Touchable';

/** Dims when pressed, as other controls do. The navigator's own button shows a press only on Android. */
export function renderTabButton(props: BottomTabBarButtonProps) {
  return (
    <Touchable
      role={props.role}
      aria-label={props['aria-label']}
      aria-selected={props['aria-selected']}
      accessibilityLargeContentTitle={props.accessibilityLargeContentTitle}
      accessibilityShowsLargeContentViewer={props.accessibilityShowsLargeContentViewer}
      android_ripple={props.android_ripple}
      style={[styles.button, props.style]}
      onPress={props.onPress}
    >
      {props.children}
    </Touchable>
  );
}

// On an iPad, this cursor enables the pointer's hover effect.
const styles = StyleSheet.create({ button: { cursor: 'pointer' } });
