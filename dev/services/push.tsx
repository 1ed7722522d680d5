import { buildApiUrl } from '@/api/client';
import type { PushListener, PushPermission, PushService } from '@/lib/services/push';

import { showPushBanner } from './push-banner';

const PERMISSION_KEY = 'preview.pushPermission';
const TOKEN_KEY = 'preview.pushToken';
const POLL_INTERVAL_MS = 1500;

interface RecordedPush {
  token: string;
  title: string;
  body: string;
  data: unknown;
  sent_at: string;
}

const tapListeners = new Set<PushListener>();

function getPermission(): PushPermission {
  return (localStorage.getItem(PERMISSION_KEY) as PushPermission | null) ?? 'requestable';
}

/** Stands in for the system prompt and the system settings. */
function promptForPermission(): PushPermission {
  const isAllowed = confirm('Allow Duly to send you notifications?');
  localStorage.setItem(PERMISSION_KEY, isAllowed ? 'granted' : 'denied');
  return getPermission();
}

function getToken(): string {
  const token = localStorage.getItem(TOKEN_KEY) ?? `preview-${crypto.randomUUID()}`;
  localStorage.setItem(TOKEN_KEY, token);
  return token;
}

/** Returns what FakePushSender recorded for this browser, oldest first. */
async function fetchPushes(): Promise<RecordedPush[]> {
  const token = localStorage.getItem(TOKEN_KEY);
  if (token === null) return [];
  const response = await fetch(buildApiUrl('/dev/monitoring/pushes'));
  const { items }: { items: RecordedPush[] } = await response.json();
  return items.filter((push) => push.token === token).reverse();
}

function subscribeToPushes(listener: PushListener): () => void {
  let shownUntil = Date.now();

  function showNewPushes(pushes: RecordedPush[]): void {
    const newPushes = pushes.filter((push) => Date.parse(push.sent_at) > shownUntil);
    for (const { title, body, data, sent_at } of newPushes) {
      shownUntil = Date.parse(sent_at);
      showPushBanner(title, body, () => tapListeners.forEach((onTap) => onTap(data)));
      listener(data);
    }
  }

  // A poll fails while the server is unreachable, and the next one catches up.
  const timer = setInterval(
    () => void fetchPushes().then(showNewPushes, () => undefined),
    POLL_INTERVAL_MS,
  );
  return () => clearInterval(timer);
}

export const browserPushService: PushService = {
  platform: 'android',
  getPermission: async () => getPermission(),
  requestPermission: async () => promptForPermission(),
  async openSettings() {
    promptForPermission();
    location.reload();
  },
  getToken: async () => getToken(),
  unregister: async () => localStorage.removeItem(TOKEN_KEY),
  subscribeToTokenChanges: () => () => undefined,
  subscribeToPushes,
  subscribeToTaps(listener) {
    tapListeners.add(listener);
    return () => void tapListeners.delete(listener);
  },
};
