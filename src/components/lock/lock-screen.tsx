import { useMutation } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { LockLayout } from '@/components/lock/lock-layout';
import { isBiometric, UNLOCK_METHODS } from '@/components/lock/unlock-methods';
import { useUnlockMethod } from '@/components/lock/use-unlock-method';
import { ActionButton } from '@/components/ui/action-button';
import { useDeviceServices } from '@/context/device-services';
import type { UnlockMethod, UnlockResult } from '@/lib/services/security';

const TITLE = 'Duly is locked';

interface LockScreenProps {
  onUnlock: () => void;
  onTurnOff: () => void;
}

export function LockScreen({ onUnlock, onTurnOff }: LockScreenProps): ReactElement {
  const method = useUnlockMethod();

  // The keyboard of a covered field would hide the buttons and take input.
  useEffect(() => {
    Keyboard.dismiss();
    const subscription = Keyboard.addListener('keyboardDidShow', () => Keyboard.dismiss());
    return () => subscription.remove();
  }, []);

  if (method === undefined) return <LockLayout title={TITLE} />;
  if (method !== 'none') return <UnlockPrompt method={method} onUnlock={onUnlock} />;
  // Only someone who knew the device's passcode can have removed it.
  return (
    <LockLayout
      title="The lock can't be used"
      message="This device no longer has a passcode. Set one in its settings to use the lock again."
    >
      <ActionButton label="Turn off the lock" icon="lock-open" onPress={onTurnOff} />
    </LockLayout>
  );
}

function describeUnlockResult(
  result: UnlockResult | undefined,
  method: UnlockMethod,
  usedPasscode: boolean,
): string {
  if (result === 'locked_out') return 'Too many attempts. Use your passcode.';
  if (result !== 'failed') return 'Unlock to carry on where you left off.';
  if (usedPasscode) return "That didn't work. Try again.";
  return `${method === 'biometrics' ? 'Your device' : UNLOCK_METHODS[method].name} didn't recognise you.`;
}

interface UnlockPromptProps {
  method: UnlockMethod;
  onUnlock: () => void;
}

function UnlockPrompt({ method, onUnlock }: UnlockPromptProps): ReactElement {
  const { security } = useDeviceServices();
  const { name, icon } = UNLOCK_METHODS[method];
  const hasBiometrics = isBiometric(method);
  const attempt = useMutation({
    mutationFn: (allowsPasscode: boolean) =>
      security.requestUnlock({ reason: 'Unlock Duly', allowsPasscode }),
    onSuccess: (result) => {
      if (result === 'succeeded') onUnlock();
    },
  });
  const { mutate: requestUnlock, isIdle, isPending } = attempt;

  useEffect(() => {
    if (isIdle) requestUnlock(!hasBiometrics);
  }, [isIdle, hasBiometrics, requestUnlock]);

  const result = attempt.isError ? 'failed' : attempt.data;
  const message = describeUnlockResult(result, method, attempt.variables === true);
  const canRetryBiometrics = hasBiometrics && result !== 'locked_out';
  return (
    <LockLayout title={TITLE} message={message}>
      {canRetryBiometrics && (
        <ActionButton
          label={result === 'failed' ? `Try ${name} again` : `Unlock with ${name}`}
          icon={icon}
          disabled={isPending}
          onPress={() => requestUnlock(false)}
        />
      )}
      <ActionButton
        label="Use passcode"
        icon="keypad"
        variant={canRetryBiometrics ? 'secondary' : 'primary'}
        disabled={isPending}
        onPress={() => requestUnlock(true)}
      />
    </LockLayout>
  );
}
