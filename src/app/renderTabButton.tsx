import type { BottomTabBarButtonProps } from '@react-navigation/bottom-tabs';
import { Touchable } from '../ui/Touchable';

/** Dims when pressed, as other controls do. The navigator's own button runs an animation that has no visible effect. */
export function renderTabButton(props: BottomTabBarButtonProps) {
  return (
    <Touchable
      role={props.role}
      aria-label={props['aria-label']}
      aria-selected={props['aria-selected']}
      accessibilityLargeContentTitle={props.accessibilityLargeContentTitle}
      accessibilityShowsLargeContentViewer={props.accessibilityShowsLargeContentViewer}
      style={props.style}
      onPress={props.onPress}
    >
      {props.children}
    </Touchable>
  );
}
