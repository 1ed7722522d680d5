import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';

import { hasLockTimedOut, readClocks, type ClockReading } from '@/lib/lock-timeout';

/** Calls `onTimeout` when the app returns from too long in the background. */
export function useBackgroundTimeout(onTimeout: () => void): { isActive: boolean } {
  const [isActive, setIsActive] = useState(true);
  const handleTimeout = useEffectEvent(onTimeout);

  useEffect(() => {
    let backgroundStart: ClockReading | null = null;
    const subscription = AppState.addEventListener('change', (state) => {
      // `inactive` is not timed: the biometric prompt itself causes it.
      if (state === 'background') backgroundStart ??= readClocks();
      if (state === 'active' && backgroundStart) {
        if (hasLockTimedOut(backgroundStart, readClocks())) handleTimeout();
        backgroundStart = null;
      }
      setIsActive(state === 'active');
    });
    return () => subscription.remove();
  }, []);

  return { isActive };
}
