import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Speaks a message as it appears. iOS has no live regions. */
export function useAnnounce(message: string | undefined) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
