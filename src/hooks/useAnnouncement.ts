import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has the screen reader speak `message` once. The "alert" role alone is silent on phones. */
export function useAnnouncement(message: string | null): void {
  useEffect(() => {
    if (message) {
      // Unqueued, VoiceOver drops whatever it is saying.
      AccessibilityInfo.announceForAccessibilityWithOptions(message, {
        queue: true,
      });
    }
  }, [message]);
}
