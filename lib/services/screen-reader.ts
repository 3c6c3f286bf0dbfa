import { AccessibilityInfo, type View } from 'react-native';

export type FocusScreenReader = (view: View) => void;

export const focusPhoneScreenReader: FocusScreenReader = (view) =>
  AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
