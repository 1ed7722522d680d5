import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import type { PushListener, PushPermission, PushService } from '@/lib/services/push';

/** The channel that the server names in duly/notifications/gorush.py. */
const ANDROID_CHANNEL_ID = 'updates';

let knownToken: string | null = null;
let lastTapKey: string | null = null;

// Without a handler, a push that arrives in the foreground is not shown.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: 'Alerts and updates',
    description: 'Changes at companies you follow, and news about your applications.',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

function toPushPermission({
  status,
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): PushPermission {
  if (status === Notifications.PermissionStatus.GRANTED) return 'granted';
  // Android 13 and later report the status "denied" before the first prompt too.
  return canAskAgain && !granted ? 'requestable' : 'denied';
}

async function requestPermission(): Promise<PushPermission> {
  // Android 13 shows the prompt only once the app has a channel.
  await createChannel();
  return toPushPermission(await Notifications.requestPermissionsAsync());
}

async function getToken(): Promise<string | null> {
  await createChannel();
  try {
    knownToken = (await Notifications.getDevicePushTokenAsync()).data;
    return knownToken;
  } catch {
    // Android rejects while offline, without Google Play services or without google-services.json.
    return null;
  }
}

async function unregister(): Promise<void> {
  // Unregistering fails wherever `getToken` does, and the server then drops the token itself.
  await Promise.allSettled([
    Notifications.dismissAllNotificationsAsync(),
    Notifications.unregisterForNotificationsAsync(),
  ]);
}

function subscribeToTokenChanges(listener: () => void): () => void {
  // The event also follows every token request, so a listener that requests one would loop.
  const subscription = Notifications.addPushTokenListener(({ data: token }) => {
    if (token === knownToken) return;
    knownToken = token;
    listener();
  });
  return () => subscription.remove();
}

function subscribeToPushes(listener: PushListener): () => void {
  const subscription = Notifications.addNotificationReceivedListener(({ request }) =>
    listener(request.content.data),
  );
  return () => subscription.remove();
}

function subscribeToTaps(listener: PushListener): () => void {
  function reportTap({ notification }: Notifications.NotificationResponse): void {
    Notifications.clearLastNotificationResponse();
    // The launching tap can arrive both as the last response and as an event. The identifier alone
    // is not unique: pushes that replace each other share it.
    const tapKey = `${notification.request.identifier}:${notification.date}`;
    if (tapKey === lastTapKey) return;
    lastTapKey = tapKey;
    listener(notification.request.content.data);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) reportTap(launchResponse);
  return () => subscription.remove();
}

export const nativePushService: PushService = {
  platform: Platform.OS === 'ios' ? 'ios' : 'android',
  getPermission: async () => toPushPermission(await Notifications.getPermissionsAsync()),
  requestPermission,
  openSettings: () => Linking.openSettings(),
  getToken,
  unregister,
  subscribeToTokenChanges,
  subscribeToPushes,
  subscribeToTaps,
};
