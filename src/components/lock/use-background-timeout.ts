import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';

import { hasLockTimedOut, readClocks, type ClockReading } from '@/lib/lock-timeout';

/** `background` lasts until the app is active again, also through an `inactive` on the way. */
type Visibility = 'active' | 'inactive' | 'background';

/** Calls `onTimeout` when the app returns from too long in the background. */
export function useBackgroundTimeout(onTimeout: () => void): Visibility {
  const [visibility, setVisibility] = useState<Visibility>('active');
  const handleTimeout = useEffectEvent(onTimeout);

  useEffect(() => {
    let backgroundStart: ClockReading | null = null;
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') {
        if (backgroundStart && hasLockTimedOut(backgroundStart, readClocks())) handleTimeout();
        backgroundStart = null;
        setVisibility('active');
        return;
      }
      // `inactive` is not timed: the biometric prompt itself causes it.
      if (state === 'background') backgroundStart ??= readClocks();
      setVisibility(backgroundStart ? 'background' : 'inactive');
    });
    return () => subscription.remove();
  }, []);

  return visibility;
}
