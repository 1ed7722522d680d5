import { createContext, useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useUpdatePreferences } from '@/api/account';
import { LockLayout } from '@/components/lock/lock-layout';
import { LockOverlay } from '@/components/lock/lock-overlay';
import { LockScreen } from '@/components/lock/lock-screen';
import { useBackgroundTimeout } from '@/components/lock/use-background-timeout';
import { useAuth } from '@/context/auth';
import { useDeviceServices } from '@/context/device-services';
import { IsLockedContext } from '@/context/lock-state';
import { useRequiredContext } from '@/hooks/use-required-context';

const LOCK_KEY = 'app-lock';

type LockStatus = 'loading' | 'off' | 'locked' | 'unlocked';

interface AppLock {
  isEnabled: boolean;
  /** Stores the setting. The caller has the device identify its owner first. */
  setIsEnabled: (isEnabled: boolean) => Promise<void>;
}

const AppLockContext = createContext<AppLock | null>(null);

/** Covers `children` while locked. They stay mounted, so they keep their state and follow links. */
export function AppLockProvider({ children }: PropsWithChildren): ReactNode {
  const { security } = useDeviceServices();
  const { user } = useAuth();
  const { mutate: updatePreferences } = useUpdatePreferences();
  const [status, setStatus] = useState<LockStatus>('loading');
  const visibility = useBackgroundTimeout(() => {
    if (status === 'unlocked') setStatus('locked');
  });
  const isEnabled = status !== 'loading' && status !== 'off';
  const isLocked = status === 'locked';
  const isAccountOutdated = isEnabled && user?.biometric_lock === false;

  useEffect(() => {
    security.secureStore.getItem(LOCK_KEY).then(
      (value) => setStatus(value === 'on' ? 'locked' : 'off'),
      // An unreadable setting may be on.
      () => setStatus('locked'),
    );
  }, [security]);

  useEffect(() => void security.setAppSwitcherPreviewHidden(isEnabled), [security, isEnabled]);

  // The device's setting is copied to the account, and never the other way.
  useEffect(() => {
    if (isAccountOutdated) updatePreferences({ biometric_lock: true });
  }, [isAccountOutdated, updatePreferences]);

  async function setIsEnabled(shouldEnable: boolean): Promise<void> {
    await security.secureStore.setItem(LOCK_KEY, shouldEnable ? 'on' : 'off');
    setStatus(shouldEnable ? 'unlocked' : 'off');
    if (user && !shouldEnable) updatePreferences({ biometric_lock: false });
  }

  if (status === 'loading') return null;
  // Covered from the moment the app leaves, so that no frame shows on a return that locks it.
  const isCovered = isLocked || (isEnabled && visibility !== 'active');
  // A modal that opened in the background would stack above the cover, which becomes the lock.
  const isLockedOrMayLock = isLocked || (isEnabled && visibility === 'background');
  return (
    <AppLockContext value={{ isEnabled, setIsEnabled }}>
      <IsLockedContext value={isLockedOrMayLock}>
        <View
          aria-hidden={isCovered}
          // Flattening changes with these props, and would reparent the navigator's native views.
          collapsable={false}
          style={[styles.app, isCovered && styles.covered]}
        >
          {children}
        </View>
      </IsLockedContext>
      {isCovered && (
        <LockOverlay>
          {isLocked ? (
            <LockScreen
              onUnlock={() => setStatus('unlocked')}
              onTurnOff={() => void setIsEnabled(false)}
            />
          ) : (
            <LockLayout />
          )}
        </LockOverlay>
      )}
    </AppLockContext>
  );
}

export function useAppLock(): AppLock {
  return useRequiredContext(AppLockContext, 'AppLockProvider');
}

const styles = StyleSheet.create({
  app: { flex: 1 },
  covered: { opacity: 0, pointerEvents: 'none' },
});
