import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { act, screen } from 'expo-router/testing-library';

import { createAccountStorage } from '@/lib/account-storage';
import { readRecentCompanies, writeRecentCompanies } from '@/lib/recent-companies';
import { changeAppState } from '@test/app-state';
import { ErrorReply, NO_CONNECTION, type FakeRoutes } from '@test/fake-api';
import { pressButton } from '@test/press-button';
import { advanceTime, renderApp } from '@test/render-app';
import { createFakeServices } from '@test/services';
import { buildUser, storeSession } from '@test/session';

const user = buildUser();

function renderSettings(routes: FakeRoutes = {}) {
  return renderApp({ url: '/settings', user, routes });
}

async function signOut() {
  await pressButton('Sign out');
  await pressButton('Sign out');
}

it('sends the stored token as a bearer header', async () => {
  const { api } = await renderSettings();

  expect(api.getRequests('GET /me')[0].headers.Authorization).toBe('Bearer test-token');
});

it('stays signed in while offline', async () => {
  await renderSettings({ 'GET /me': NO_CONNECTION });

  expect(screen.getByText(user.email)).toBeOnTheScreen();
});

it('signs out with a message on a 401', async () => {
  const { services } = await renderSettings({
    'GET /me': new ErrorReply(401, 'not_authenticated', 'Sign in to continue.'),
  });

  expect(screen.getByText("You've been signed out. Sign in again to continue.")).toBeOnTheScreen();
  expect(screen.queryByText(user.email)).toBeNull();
  expect(services.security.secureStore.items.has('session')).toBe(false);
});

it('starts signed out when the stored session is damaged', async () => {
  const services = createFakeServices();
  services.security.secureStore.items.set('session', '{"token":');

  await renderApp({ url: '/settings', services });

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

it('picks up and stores a new role on return to the app', async () => {
  const { api, services } = await renderSettings();
  api.routes['GET /me'] = buildUser({ role: 'agent' });

  await changeAppState('background');
  await changeAppState('active');
  await advanceTime(50);

  expect(screen.getByText('Agent')).toBeOnTheScreen();
  expect(JSON.parse(services.security.secureStore.items.get('session')!).user.role).toBe('agent');
});

it('revokes the token at sign-out', async () => {
  const { api } = await renderSettings({ 'POST /auth/sign-out': null });

  await signOut();

  expect(api.getRequests('POST /auth/sign-out')[0].headers.Authorization).toBe('Bearer test-token');
});

it("empties the device's secure store at sign-out", async () => {
  const { services } = await renderSettings({ 'POST /auth/sign-out': null });
  await createAccountStorage(services.security.secureStore).setItem('unsent', 'Hello');

  await signOut();

  expect(services.security.secureStore.items.size).toBe(0);
});

it('signs out while offline, and revokes the token once back online', async () => {
  const { api } = await renderSettings({ 'POST /auth/sign-out': null });
  act(() => onlineManager.setOnline(false));

  await signOut();
  expect(screen.queryByText(user.email)).toBeNull();
  expect(api.getRequests('POST /auth/sign-out')).toHaveLength(0);
  act(() => onlineManager.setOnline(true));
  await advanceTime(50);

  expect(api.getRequests('POST /auth/sign-out')[0].headers.Authorization).toBe('Bearer test-token');
});

it('deletes the cached PDFs at sign-out', async () => {
  const { services } = await renderSettings();

  await signOut();

  expect(services.documents.deleteCachedPdfs).toHaveBeenCalledTimes(1);
});

it('forgets the recently viewed companies at sign-out', async () => {
  const status = { key: 'active', label: 'Active', tone: 'success' } as const;
  await writeRecentCompanies([{ number: '08412207', name: 'ACME LTD', town: null, status }]);
  await renderSettings();

  await signOut();

  expect(await readRecentCompanies()).toEqual([]);
});

it('revokes and removes a session that the keychain kept through a reinstall', async () => {
  const services = createFakeServices();
  await storeSession(services, user);
  await createAccountStorage(services.security.secureStore).setItem('unsent', 'Hello');
  await AsyncStorage.clear();

  const { api } = await renderApp({ services, routes: { 'POST /auth/sign-out': null } });

  expect(services.security.secureStore.items.size).toBe(0);
  expect(api.getRequests('POST /auth/sign-out')[0].headers.Authorization).toBe('Bearer test-token');
});
