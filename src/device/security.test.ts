import * as LocalAuthentication from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';

import { nativeSecurityService as service } from '@/device/security';

jest.mock('expo-local-authentication', () => ({
  ...jest.requireActual('expo-local-authentication'),
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
  supportedAuthenticationTypesAsync: jest.fn(),
}));
jest.mock('expo-screen-capture');
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after-first-unlock-this-device-only',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

const { AuthenticationType, SecurityLevel } = LocalAuthentication;
const authentication = jest.mocked(LocalAuthentication);
const isIos = Platform.OS === 'ios';

beforeEach(() => {
  jest.clearAllMocks();
  authentication.authenticateAsync.mockResolvedValue({ success: true });
});

it('keeps secure items on this device only', async () => {
  const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

  await service.secureStore.setItem('session', 'text');
  await service.secureStore.getItem('session');
  await service.secureStore.removeItem('session');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('session', 'text', options);
  expect(SecureStore.getItemAsync).toHaveBeenCalledWith('session', options);
  expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith('session', options);
});

it('asks for biometrics alone, with the cancel label that Android then requires', async () => {
  const result = await service.requestUnlock({ reason: 'Unlock Duly', allowsPasscode: false });

  expect(result).toBe('succeeded');
  expect(authentication.authenticateAsync).toHaveBeenCalledWith({
    promptMessage: 'Unlock Duly',
    cancelLabel: 'Cancel',
    disableDeviceFallback: true,
    fallbackLabel: '',
  });
});

it("allows the passcode with the system's own fallback button", async () => {
  await service.requestUnlock({ reason: 'Unlock Duly', allowsPasscode: true });

  expect(authentication.authenticateAsync).toHaveBeenCalledWith({
    promptMessage: 'Unlock Duly',
    cancelLabel: 'Cancel',
    disableDeviceFallback: false,
  });
});

it.each([
  ['user_cancel', 'cancelled'],
  ['system_cancel', 'cancelled'],
  ['lockout', 'locked_out'],
  ['authentication_failed', 'failed'],
  ['unknown', 'failed'],
] as const)('reports the error %s as %s', async (error, expected) => {
  authentication.authenticateAsync.mockResolvedValue({ success: false, error });

  expect(await service.requestUnlock({ reason: 'Unlock', allowsPasscode: false })).toBe(expected);
});

it.each([
  [SecurityLevel.NONE, AuthenticationType.FINGERPRINT, 'none'],
  [SecurityLevel.SECRET, AuthenticationType.FACIAL_RECOGNITION, 'passcode'],
  [
    SecurityLevel.BIOMETRIC_STRONG,
    AuthenticationType.FACIAL_RECOGNITION,
    isIos ? 'face_id' : 'biometrics',
  ],
  [
    SecurityLevel.BIOMETRIC_STRONG,
    AuthenticationType.FINGERPRINT,
    isIos ? 'touch_id' : 'biometrics',
  ],
])('names level %i with sensor %i as %s', async (level, sensor, expected) => {
  authentication.getEnrolledLevelAsync.mockResolvedValue(level);
  authentication.supportedAuthenticationTypesAsync.mockResolvedValue([sensor]);

  expect(await service.getUnlockMethod()).toBe(expected);
});

it("hides the app switcher's preview with this platform's call", async () => {
  await service.setAppSwitcherPreviewHidden(true);

  expect(jest.mocked(ScreenCapture.enableAppSwitcherProtectionAsync).mock.calls).toEqual(
    isIos ? [[1]] : [],
  );
  expect(ScreenCapture.preventScreenCaptureAsync).toHaveBeenCalledTimes(isIos ? 0 : 1);
});

it("shows the app switcher's preview again with this platform's call", async () => {
  await service.setAppSwitcherPreviewHidden(false);

  expect(ScreenCapture.disableAppSwitcherProtectionAsync).toHaveBeenCalledTimes(isIos ? 1 : 0);
  expect(ScreenCapture.allowScreenCaptureAsync).toHaveBeenCalledTimes(isIos ? 0 : 1);
});
