import { buildCompanyRoutes, COMPANY_NUMBER } from '@test/companies';
import { ErrorReply, type FakeRoutes } from '@test/fake-api';
import { buildWatch, buildWatchlist, createHeldRoute } from '@test/monitoring';
import { pressButton } from '@test/press-button';
import { renderApp } from '@test/render-app';
import { createFakeServices } from '@test/services';
import { buildUser } from '@test/session';
import { screen } from 'expo-router/testing-library';

import type { Watch } from '@/api/generated';
import type { PushPermission } from '@/lib/services/push';

const FOLLOW_ROUTE = `PUT /watches/${COMPANY_NUMBER}`;
const UNFOLLOW_ROUTE = `DELETE /watches/${COMPANY_NUMBER}`;
const PROFILE_URL = `/company/${COMPANY_NUMBER}`;

async function renderProfile(routes: FakeRoutes = {}, permission: PushPermission = 'granted') {
  const services = createFakeServices();
  services.push.state.permission = permission;
  const watches: Watch[] = [];
  const app = await renderApp({
    url: PROFILE_URL,
    user: buildUser(),
    services,
    routes: {
      ...buildCompanyRoutes(),
      'GET /watches': () => buildWatchlist([...watches]),
      'POST /devices': null,
      [FOLLOW_ROUTE]: () => (watches[0] = buildWatch()),
      [UNFOLLOW_ROUTE]: () => void watches.pop(),
      ...routes,
    },
  });
  await screen.findByRole('button', { name: 'Follow' });
  return app;
}

it('shows Following before the server answers', async () => {
  await renderProfile({ [FOLLOW_ROUTE]: createHeldRoute().handler });

  await pressButton('Follow');

  expect(screen.getByRole('button', { name: 'Following' })).toBeOnTheScreen();
});

it("rolls back and shows the server's message at the follow limit", async () => {
  const refusal = new ErrorReply(409, 'follow_limit_reached', 'You can follow up to 200.');
  await renderProfile({ [FOLLOW_ROUTE]: refusal });

  await pressButton('Follow');

  expect(screen.getByText(/You can follow up to 200/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Follow' })).toBeOnTheScreen();
});

it('unfollows on the second press', async () => {
  const { api } = await renderProfile();

  await pressButton('Follow');
  await pressButton('Following');

  expect(api.getRequests(UNFOLLOW_ROUTE)).toHaveLength(1);
  expect(screen.getByRole('button', { name: 'Follow' })).toBeOnTheScreen();
});

it('opens Sign In without following while signed out', async () => {
  const { api, view } = await renderApp({ url: PROFILE_URL, routes: buildCompanyRoutes() });
  await screen.findByRole('button', { name: 'Follow' });

  await pressButton('Follow');

  expect(view.getPathname()).toBe('/sign-in');
  expect(api.getRequests(FOLLOW_ROUTE)).toEqual([]);
});

it('gives a reason before the system prompt, then registers the device', async () => {
  const { api, services } = await renderProfile({}, 'requestable');

  await pressButton('Follow');
  expect(services.push.requestPermission).not.toHaveBeenCalled();

  await pressButton('Turn on notifications');
  expect(api.getRequests('POST /devices').at(-1)?.body.push_token).toBe('push-token');
});

it('offers notifications at the press, before the user can open a sheet', async () => {
  await renderProfile({ [FOLLOW_ROUTE]: createHeldRoute().handler }, 'requestable');

  await pressButton('Follow');

  expect(screen.getByText('Turn on notifications')).toBeOnTheScreen();
});

it('does not offer notifications again after Not now', async () => {
  const { services } = await renderProfile({}, 'requestable');
  await pressButton('Follow');
  await pressButton('Not now');

  await pressButton('Following');
  await pressButton('Follow');

  expect(screen.queryByText('Turn on notifications')).toBeNull();
  expect(services.push.requestPermission).not.toHaveBeenCalled();
});

it('does not offer notifications once they are denied', async () => {
  await renderProfile({}, 'denied');

  await pressButton('Follow');

  expect(screen.queryByText('Turn on notifications')).toBeNull();
});
