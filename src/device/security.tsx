import * as LocalAuthentication from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';

import type {
  SecurityService,
  UnlockMethod,
  UnlockRequest,
  UnlockResult,
} from '@/lib/services/security';

// Writable while the screen is off, and never restored from a backup to another device.
const STORE_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
const MAX_BLUR_INTENSITY = 1;

const RESULTS_BY_ERROR: Partial<
  Record<LocalAuthentication.LocalAuthenticationError, UnlockResult>
> = {
  app_cancel: 'cancelled',
  system_cancel: 'cancelled',
  user_cancel: 'cancelled',
  lockout: 'locked_out',
};

async function getUnlockMethod(): Promise<UnlockMethod> {
  const level = await LocalAuthentication.getEnrolledLevelAsync();
  if (level === LocalAuthentication.SecurityLevel.NONE) return 'none';
  if (level === LocalAuthentication.SecurityLevel.SECRET) return 'passcode';
  // Android lists the sensors that it has, not the one that is enrolled.
  if (Platform.OS === 'android') return 'biometrics';
  const types = await LocalAuthentication.supportedAuthenticationTypesAsync();
  return types.includes(LocalAuthentication.AuthenticationType.FACIAL_RECOGNITION)
    ? 'face_id'
    : 'touch_id';
}

async function requestUnlock({ reason, allowsPasscode }: UnlockRequest): Promise<UnlockResult> {
  const result = await LocalAuthentication.authenticateAsync({
    promptMessage: reason,
    cancelLabel: 'Cancel',
    disableDeviceFallback: !allowsPasscode,
    // An empty label hides iOS's passcode button, which would only dismiss a biometric-only prompt.
    fallbackLabel: allowsPasscode ? undefined : '',
  });
  return result.success ? 'succeeded' : (RESULTS_BY_ERROR[result.error] ?? 'failed');
}

function setAppSwitcherPreviewHidden(isHidden: boolean): Promise<void> {
  if (Platform.OS === 'android') {
    // Android blanks the preview with the window flag that also blocks screenshots.
    return isHidden
      ? ScreenCapture.preventScreenCaptureAsync()
      : ScreenCapture.allowScreenCaptureAsync();
  }
  return isHidden
    ? ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
    : ScreenCapture.disableAppSwitcherProtectionAsync();
}

export const nativeSecurityService: SecurityService = {
  secureStore: {
    getItem: (key) => SecureStore.getItemAsync(key, STORE_OPTIONS),
    setItem: (key, value) => SecureStore.setItemAsync(key, value, STORE_OPTIONS),
    removeItem: (key) => SecureStore.deleteItemAsync(key, STORE_OPTIONS),
  },
  getUnlockMethod,
  requestUnlock,
  setAppSwitcherPreviewHidden,
};
