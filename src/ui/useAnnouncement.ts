import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Has the screen reader speak `message` whenever it changes, unless another screen has the focus. A preloaded screen
 * speaks when it opens, because that replaces `navigation`.
 */
export function useAnnouncement(message: string | null | undefined): void {
  const navigation = useContext(NavigationContext);
  useEffect(() => {
    if (message && navigation?.isFocused() !== false)
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  }, [message, navigation]);
}
