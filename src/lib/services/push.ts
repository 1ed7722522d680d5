import type { DeviceRequest } from '@/api/generated';

/** `requestable` can still show the system prompt. `denied` changes only in the system settings. */
export type PushPermission = 'granted' | 'requestable' | 'denied';

export type PushListener = (data: unknown) => void;
type Unsubscribe = () => void;

export interface PushService {
  platform: DeviceRequest['platform'];
  getPermission: () => Promise<PushPermission>;
  requestPermission: () => Promise<PushPermission>;
  openSettings: () => Promise<void>;
  /** Returns the APNs or FCM token, or null if the provider gives none. */
  getToken: () => Promise<string | null>;
  /** Clears the delivered notifications, and stops new ones until the next `getToken`. */
  unregister: () => Promise<void>;
  subscribeToTokenChanges: (listener: () => void) => Unsubscribe;
  /** Reports pushes that arrive while the app is in the foreground. */
  subscribeToPushes: (listener: PushListener) => Unsubscribe;
  /** Reports each tap once, including the tap that launched the app. */
  subscribeToTaps: (listener: PushListener) => Unsubscribe;
}
