import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { UNLOCK_METHODS } from '@/components/lock/unlock-methods';
import { useUnlockMethod } from '@/components/lock/use-unlock-method';
import { IconTile } from '@/components/ui/icon-tile';
import { ToggleItem } from '@/components/ui/toggle-item';
import { useAppLock } from '@/context/app-lock';
import { useDeviceServices } from '@/context/device-services';
import { useSnackbar } from '@/context/snackbar';
import { LOCK_TIMEOUT_MINUTES } from '@/lib/lock-timeout';

export function LockToggle(): ReactElement {
  const { security } = useDeviceServices();
  const { isEnabled, setIsEnabled } = useAppLock();
  const showSnackbar = useSnackbar();
  const method = useUnlockMethod() ?? 'passcode';
  const canIdentifyOwner = method !== 'none';

  async function changeLock(shouldEnable: boolean): Promise<void> {
    const reason = `Turn ${shouldEnable ? 'on' : 'off'} the lock`;
    const result = canIdentifyOwner
      ? await security.requestUnlock({ reason, allowsPasscode: true })
      : 'succeeded';
    if (result === 'succeeded') await setIsEnabled(shouldEnable);
    else if (result !== 'cancelled') {
      showSnackbar({ message: "We couldn't confirm it's you, so the lock hasn't changed." });
    }
  }

  const change = useMutation({
    mutationFn: changeLock,
    onError: () => showSnackbar({ message: "We couldn't change the lock. Try again." }),
  });

  return (
    <ToggleItem
      title={canIdentifyOwner ? `Lock with ${UNLOCK_METHODS[method].name}` : 'App lock'}
      detail={
        canIdentifyOwner
          ? `After ${LOCK_TIMEOUT_MINUTES} minutes away`
          : "Set a passcode in your device's settings to use the lock"
      }
      leading={<IconTile icon={UNLOCK_METHODS[method].icon} />}
      value={isEnabled}
      // With no passcode the lock can only be turned off, and there is nothing to ask for.
      disabled={change.isPending || (!canIdentifyOwner && !isEnabled)}
      onValueChange={change.mutate}
    />
  );
}
