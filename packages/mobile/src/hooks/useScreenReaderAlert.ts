// Has a screen reader speak a message when it appears.

import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

export function useScreenReaderAlert(message: string | undefined) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
