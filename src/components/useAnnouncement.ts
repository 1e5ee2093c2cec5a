import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Speaks `message` on phones when it appears. Browsers announce the element's live region. */
export function useAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
