import { fireEvent, screen } from 'expo-router/testing-library';

import { ErrorReply, NO_CONNECTION, type FakeRoutes } from '@test/fake-api';
import { pressButton } from '@test/press-button';
import { advanceTime, renderApp } from '@test/render-app';
import { buildUser } from '@test/session';

const user = buildUser();
const WRONG_CODE = new ErrorReply(400, 'wrong_code', "That code isn't right. 4 attempts left.");

async function requestCode(routes: FakeRoutes = {}) {
  const app = await renderApp({
    url: '/settings',
    routes: {
      'POST /auth/request-code': { email: user.email },
      'POST /auth/verify': { token: 'new-token', user },
      'GET /me': user,
      ...routes,
    },
  });
  await pressButton('Sign in');
  fireEvent.changeText(screen.getByLabelText('Email address'), 'Sam@Example.com ');
  await pressButton('Send code');
  return app;
}

async function enterCode(text: string) {
  fireEvent.changeText(screen.getByLabelText('6-digit code'), text);
  await advanceTime(50);
}

it('submits a pasted code without its space', async () => {
  const { api } = await requestCode();

  await enterCode('482 915');

  expect(api.getRequests('POST /auth/verify')[0].body).toEqual({
    email: user.email,
    code: '482915',
  });
});

it('keeps the token in the secure store', async () => {
  const { services } = await requestCode();

  await enterCode('482915');

  expect(services.security.secureStore.items.get('session')).toContain('new-token');
});

it('returns to the previous screen after signing in', async () => {
  const { view } = await requestCode();

  await enterCode('482915');

  expect(view.getPathname()).toBe('/settings');
});

it('shows a wrong code inline until the code is edited', async () => {
  await requestCode({ 'POST /auth/verify': WRONG_CODE });

  await enterCode('111111');
  expect(screen.getByRole('alert')).toHaveTextContent(WRONG_CODE.message);
  await enterCode('11111');

  expect(screen.queryByRole('alert')).toBeNull();
});

it('stays open with the address and a message when offline', async () => {
  await requestCode({ 'POST /auth/request-code': NO_CONNECTION });

  expect(screen.getByText(/Check your connection/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Email address')).toHaveDisplayValue('Sam@Example.com ');
});

it('keeps the code after a connection failure, so Sign in can be pressed again', async () => {
  const { api, view } = await requestCode({ 'POST /auth/verify': NO_CONNECTION });
  await enterCode('482915');
  expect(screen.getByText(/Check your connection/)).toBeOnTheScreen();
  api.routes['POST /auth/verify'] = { token: 'new-token', user };

  await pressButton('Sign in');

  expect(view.getPathname()).toBe('/settings');
});

it('offers a new code after the countdown, and starts the countdown again', async () => {
  const { api } = await requestCode();
  await advanceTime(6000);
  expect(screen.getByText('Send a new code in 0:24')).toBeOnTheScreen();
  await advanceTime(24_000);

  await pressButton('Send a new code');

  expect(api.getRequests('POST /auth/request-code')).toHaveLength(2);
  expect(screen.getByText('Send a new code in 0:30')).toBeOnTheScreen();
});

it('keeps the typed address for Change email', async () => {
  await requestCode();

  await pressButton('Change email');

  expect(screen.getByLabelText('Email address')).toHaveDisplayValue('Sam@Example.com ');
});

it('accepts an earlier code once no more can be sent', async () => {
  const { view } = await requestCode({
    'POST /auth/request-code': new ErrorReply(429, 'too_many_codes', 'Try again in 40 minutes.'),
  });

  await pressButton('I have a code');
  await enterCode('482915');

  expect(view.getPathname()).toBe('/settings');
});

it('does not spend another attempt on a refused code', async () => {
  const { api } = await requestCode({ 'POST /auth/verify': WRONG_CODE });
  await enterCode('111111');

  await pressButton('Sign in');

  expect(api.getRequests('POST /auth/verify')).toHaveLength(1);
});

it('stays signed in at the next launch', async () => {
  const { services, view } = await requestCode();
  await enterCode('482915');
  view.unmount();

  await renderApp({ url: '/settings', services });

  expect(screen.getByText(user.email)).toBeOnTheScreen();
});

it("revokes the previous user's token if their sign-out could not", async () => {
  const { api, services } = await requestCode({ 'POST /auth/sign-out': null });
  services.security.secureStore.items.set('unrevoked-token', JSON.stringify('old-token'));

  await enterCode('482915');

  const requests = api.getRequests('POST /auth/sign-out');
  expect(requests.map(({ headers }) => headers.Authorization)).toEqual(['Bearer old-token']);
});
