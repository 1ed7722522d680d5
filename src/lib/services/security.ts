export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** The best way in which the device can identify its owner now. */
export type UnlockMethod = 'face_id' | 'touch_id' | 'biometrics' | 'passcode' | 'none';

export type UnlockResult = 'succeeded' | 'cancelled' | 'failed' | 'locked_out';

export interface UnlockRequest {
  /** Shown in the system's prompt. */
  reason: string;
  allowsPasscode: boolean;
}

export interface SecurityService {
  /** Encrypted storage. A key holds only letters, digits, `.`, `-` and `_`. */
  secureStore: KeyValueStore;
  getUnlockMethod(): Promise<UnlockMethod>;
  requestUnlock(request: UnlockRequest): Promise<UnlockResult>;
  setAppSwitcherPreviewHidden(isHidden: boolean): Promise<void>;
}
