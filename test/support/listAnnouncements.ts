import { AccessibilityInfo } from 'react-native';

export function listAnnouncements(): string[] {
  return jest
    .mocked(AccessibilityInfo)
    .announceForAccessibilityWithOptions.mock.calls.map(([message]) => message);
}
