import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

import { useIsLocked } from '@/context/lock-state';

/** Has VoiceOver read `message` when it appears. Android does that itself for `aria-live` views. */
export function useAnnouncement(message: string | null | undefined): void {
  const isLocked = useIsLocked();
  useEffect(() => {
    if (message && !isLocked && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [isLocked, message]);
}
