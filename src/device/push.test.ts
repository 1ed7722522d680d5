import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { nativePushService } from '@/device/push';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  PermissionStatus: { GRANTED: 'granted' },
  addNotificationReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  addPushTokenListener: jest.fn(() => ({ remove: jest.fn() })),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ status: 'granted' })),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(),
}));

const native = Notifications as unknown as Record<keyof typeof Notifications, jest.Mock>;
const [foregroundHandler] = native.setNotificationHandler.mock.lastCall;
const DATA = { type: 'chat', order_id: '42' };

function buildResponse(date: number) {
  return { notification: { date, request: { identifier: 'chat.42', content: { data: DATA } } } };
}

function emitEvent(addListener: jest.Mock, event: unknown) {
  addListener.mock.lastCall[0](event);
}

beforeEach(() => jest.clearAllMocks());

it('shows a push that arrives in the foreground', async () => {
  expect(await foregroundHandler.handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
  });
});

it.each([
  ['allowed', { status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [
    'not asked on iOS',
    { status: 'undetermined', granted: false, canAskAgain: true },
    'requestable',
  ],
  ['not asked on Android', { status: 'denied', granted: false, canAskAgain: true }, 'requestable'],
  ['refused', { status: 'denied', granted: false, canAskAgain: false }, 'denied'],
  ['blocked in settings', { status: 'denied', granted: true, canAskAgain: true }, 'denied'],
])('reads the permission when %s', async (_, response, expected) => {
  native.getPermissionsAsync.mockResolvedValue(response);

  expect(await nativePushService.getPermission()).toBe(expected);
});

it("creates the server's channel for the prompt, on Android only", async () => {
  await nativePushService.requestPermission();

  const channel = ['updates', expect.objectContaining({ importance: 6 })];
  expect(native.setNotificationChannelAsync.mock.calls).toEqual(
    Platform.OS === 'android' ? [channel] : [],
  );
});

it('returns the native token and its platform', async () => {
  native.getDevicePushTokenAsync.mockResolvedValue({ data: 'native-token' });

  expect(await nativePushService.getToken()).toBe('native-token');
  expect(nativePushService.platform).toBe(Platform.OS);
});

it('returns no token when the provider rejects the request', async () => {
  native.getDevicePushTokenAsync.mockRejectedValue(new Error('FirebaseApp is not initialized'));

  expect(await nativePushService.getToken()).toBeNull();
});

it('reports a token event only when the token has changed', async () => {
  const listener = jest.fn();
  native.getDevicePushTokenAsync.mockResolvedValue({ data: 'first' });
  await nativePushService.getToken();
  nativePushService.subscribeToTokenChanges(listener);

  for (const data of ['first', 'second', 'second']) {
    emitEvent(native.addPushTokenListener, { data });
  }

  expect(listener).toHaveBeenCalledTimes(1);
});

it('clears delivered notifications also when unregistering fails', async () => {
  native.unregisterForNotificationsAsync.mockRejectedValue(new Error('offline'));

  await nativePushService.unregister();

  expect(native.dismissAllNotificationsAsync).toHaveBeenCalled();
});

it('passes on the data of a foreground push', () => {
  const listener = jest.fn();
  nativePushService.subscribeToPushes(listener);

  emitEvent(native.addNotificationReceivedListener, buildResponse(1).notification);

  expect(listener).toHaveBeenCalledWith(DATA);
});

it('reports the launching tap once when it also arrives as an event', () => {
  const listener = jest.fn();
  native.getLastNotificationResponse.mockReturnValueOnce(buildResponse(2));

  nativePushService.subscribeToTaps(listener);
  emitEvent(native.addNotificationResponseReceivedListener, buildResponse(2));

  expect(listener.mock.calls).toEqual([[DATA]]);
  expect(native.clearLastNotificationResponse).toHaveBeenCalled();
});

it('reports taps on two pushes that share an identifier', () => {
  const listener = jest.fn();
  nativePushService.subscribeToTaps(listener);

  emitEvent(native.addNotificationResponseReceivedListener, buildResponse(3));
  emitEvent(native.addNotificationResponseReceivedListener, buildResponse(4));

  expect(listener).toHaveBeenCalledTimes(2);
});
