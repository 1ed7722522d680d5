import AsyncStorage from '@react-native-async-storage/async-storage';

import type { FakeRoutes } from './fake-api';
import type { createFakeServices } from './services';

export function buildUser(overrides = {}) {
  return {
    id: '5b0f6c1e-3a52-4d0c-9b5e-7f1a2c3d4e5f',
    email: 'sam@example.com',
    role: 'user',
    theme: 'system',
    biometric_lock: false,
    alert_prefs: { status: true, filings: true, officers: true },
    created_at: '2027-01-01T09:00:00Z',
    ...overrides,
  };
}

/** Stores a session for `user` on the fake device, and returns the routes that it needs. */
export async function storeSession(
  services: ReturnType<typeof createFakeServices>,
  user: ReturnType<typeof buildUser>,
): Promise<FakeRoutes> {
  await services.security.secureStore.setItem(
    'session',
    JSON.stringify({ token: 'test-token', user }),
  );
  await AsyncStorage.setItem('has-signed-in', 'true');
  return { 'GET /me': user };
}

/** Returns `/me` routes that remember changes, as the server does. */
export function createAccountRoutes(user: ReturnType<typeof buildUser>): FakeRoutes {
  let account = user;
  return {
    'GET /me': () => account,
    'PATCH /me': ({ body }) => {
      const alertPrefs = { ...account.alert_prefs, ...body.alert_prefs };
      account = { ...account, ...body, alert_prefs: alertPrefs };
      return account;
    },
  };
}
