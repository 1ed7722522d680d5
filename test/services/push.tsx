import type { PushListener, PushPermission } from '@/lib/services/push';

function subscribe<Listener>(listeners: Set<Listener>, listener: Listener) {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

/** A test sets `state` to describe the phone, and calls the `emit…` members to act as it. */
export function createFakePushService() {
  const state = {
    permission: 'granted' as PushPermission,
    /** The user's answer to the system prompt. */
    promptAnswer: 'granted' as PushPermission,
    token: 'push-token' as string | null,
    /** The data of the push whose tap launched the app. */
    launchData: null as unknown,
  };
  const tokenListeners = new Set<() => void>();
  const pushListeners = new Set<PushListener>();
  const tapListeners = new Set<PushListener>();

  return {
    state,
    platform: 'ios' as const,
    getPermission: async () => state.permission,
    requestPermission: jest.fn(async () => (state.permission = state.promptAnswer)),
    openSettings: jest.fn(async () => undefined),
    getToken: async () => state.token,
    unregister: jest.fn(async () => undefined),
    subscribeToTokenChanges: (listener: () => void) => subscribe(tokenListeners, listener),
    subscribeToPushes: (listener: PushListener) => subscribe(pushListeners, listener),
    subscribeToTaps(listener: PushListener) {
      if (state.launchData) listener(state.launchData);
      state.launchData = null;
      return subscribe(tapListeners, listener);
    },
    emitTokenChange: () => tokenListeners.forEach((listener) => listener()),
    emitPush: (data: unknown) => pushListeners.forEach((listener) => listener(data)),
    emitTap: (data: unknown) => tapListeners.forEach((listener) => listener(data)),
  };
}
