import { act, renderRouter } from 'expo-router/testing-library';

import { AppEnvironment } from '@/context/app-environment';

import { API_URL, installFakeApi, type FakeRoutes } from './fake-api';
import { FakeWebSocket } from './fake-web-socket';
import { createFakeServices } from './services';
import { storeSession, type buildUser } from './session';

interface RenderAppOptions {
  url?: string;
  routes?: FakeRoutes;
  /** Starts signed in as this user. */
  user?: ReturnType<typeof buildUser>;
  services?: ReturnType<typeof createFakeServices>;
}

/** Advances the fake clock, and lets the promises and renders that follow finish. */
export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the real routes and providers on a fake device and API, with fake timers. */
export async function renderApp({
  url = '/',
  routes = {},
  user,
  services = createFakeServices(),
}: RenderAppOptions = {}) {
  Object.assign(globalThis, { WebSocket: FakeWebSocket });
  const api = installFakeApi({ ...(user && (await storeSession(services, user))), ...routes });
  const view = renderRouter('./src/app', {
    initialUrl: url,
    wrapper: ({ children }) => (
      <AppEnvironment apiUrl={API_URL} services={services}>
        {children}
      </AppEnvironment>
    ),
  });
  await advanceTime(50);
  await advanceTime(50);
  return { api, services, view };
}
