import type { SecurityService, UnlockMethod } from '@/lib/services/security';

/** `confirm` blocks painting, so the screen behind it is given time to appear. */
const PROMPT_DELAY_MS = 400;

/** The device has Face ID, unless localStorage's `preview.unlockMethod` names another method. */
export const browserSecurityService: SecurityService = {
  secureStore: {
    getItem: async (key) => localStorage.getItem(`secure.${key}`),
    setItem: async (key, value) => localStorage.setItem(`secure.${key}`, value),
    removeItem: async (key) => localStorage.removeItem(`secure.${key}`),
  },
  getUnlockMethod: async () =>
    (localStorage.getItem('preview.unlockMethod') as UnlockMethod | null) ?? 'face_id',
  requestUnlock: async ({ reason, allowsPasscode }) => {
    await new Promise((resolve) => setTimeout(resolve, PROMPT_DELAY_MS));
    const promptName = allowsPasscode ? 'passcode' : 'biometrics';
    const isAccepted = confirm(`${reason}\n\nSimulated ${promptName}: OK passes, Cancel fails.`);
    return isAccepted ? 'succeeded' : 'failed';
  },
  setAppSwitcherPreviewHidden: async () => undefined,
};
