import type { IconName } from '@/components/ui/icon';
import type { UnlockMethod } from '@/lib/services/security';

/** How each method is named inside a sentence, and its icon. */
export const UNLOCK_METHODS: Record<UnlockMethod, { name: string; icon: IconName }> = {
  face_id: { name: 'Face ID', icon: 'scan' },
  touch_id: { name: 'Touch ID', icon: 'finger-print' },
  biometrics: { name: 'biometrics', icon: 'finger-print' },
  passcode: { name: 'passcode', icon: 'keypad' },
  none: { name: 'passcode', icon: 'lock-closed' },
};

export function isBiometric(method: UnlockMethod): boolean {
  return method !== 'passcode' && method !== 'none';
}
