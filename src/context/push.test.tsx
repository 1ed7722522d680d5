import { focusManager } from '@tanstack/react-query';
import { ErrorReply } from '@test/fake-api';
import { buildAlert, buildAlertPage } from '@test/monitoring';
import { advanceTime, renderApp } from '@test/render-app';
import { createFakeServices } from '@test/services';
import { buildUser } from '@test/session';
import { act, screen } from 'expo-router/testing-library';

const ALERT_DATA = {
  type: 'alert',
  alert_id: 'alert-1',
  company_number: '08412207',
  section: 'officers',
};

type PushState = Partial<ReturnType<typeof createFakeServices>['push']['state']>;

async function renderWithPush(state: PushState = {}, { isSignedIn = true } = {}) {
  const services = createFakeServices();
  Object.assign(services.push.state, state);
  const { api, view } = await renderApp({
    services,
    user: isSignedIn ? buildUser() : undefined,
    routes: { 'POST /devices': null, 'GET /alerts': buildAlertPage([]) },
  });
  await advanceTime(50);
  const listRegisteredTokens = () =>
    api.getRequests('POST /devices').map((request) => request.body.push_token);
  return { api, view, push: services.push, listRegisteredTokens };
}

async function runAndSettle(action: () => void) {
  act(action);
  await advanceTime(100);
  await advanceTime(100);
}

function returnToForeground() {
  focusManager.setFocused(false);
  focusManager.setFocused(true);
}

describe('registration', () => {
  it('registers the token of a signed-in device', async () => {
    const { api } = await renderWithPush();

    expect(api.getRequests('POST /devices')).toMatchObject([
      { body: { platform: 'ios', push_token: 'push-token' } },
    ]);
  });

  it('registers nothing while signed out', async () => {
    const { push, listRegisteredTokens } = await renderWithPush({}, { isSignedIn: false });

    await runAndSettle(push.emitTokenChange);

    expect(listRegisteredTokens()).toEqual([]);
  });

  it('registers a rotated token', async () => {
    const { push, listRegisteredTokens } = await renderWithPush();

    push.state.token = 'rotated-token';
    await runAndSettle(push.emitTokenChange);

    expect(listRegisteredTokens()).toEqual(['push-token', 'rotated-token']);
  });

  it('reports a permission that was withdrawn in the system settings', async () => {
    const { push, listRegisteredTokens } = await renderWithPush();

    push.state.permission = 'denied';
    await runAndSettle(returnToForeground);

    expect(listRegisteredTokens()).toEqual(['push-token', null]);
  });

  it('registers once the permission is granted in the system settings', async () => {
    const { push, listRegisteredTokens } = await renderWithPush({ permission: 'denied' });

    push.state.permission = 'granted';
    await runAndSettle(returnToForeground);

    expect(listRegisteredTokens()).toEqual([null, 'push-token']);
  });

  it("keeps the server's token when the provider gives none", async () => {
    const { listRegisteredTokens } = await renderWithPush({ token: null });

    expect(listRegisteredTokens()).toEqual([]);
  });

  it('unregisters from the provider when the session ends', async () => {
    const { api, push } = await renderWithPush();

    api.routes['GET /me'] = new ErrorReply(401, 'not_authenticated', 'Sign in to continue.');
    await runAndSettle(returnToForeground);

    expect(push.unregister).toHaveBeenCalledTimes(1);
  });
});

describe('pushes', () => {
  it('updates the tab badge when an alert arrives', async () => {
    const { api, push } = await renderWithPush();

    api.routes['GET /alerts'] = buildAlertPage([buildAlert()]);
    await runAndSettle(() => push.emitPush(ALERT_DATA));

    expect(screen.getByRole('tab', { name: 'Alerts, 1 unread' })).toBeOnTheScreen();
  });

  it.each([
    [ALERT_DATA, '/company/08412207?section=officers'],
    [{ type: 'order', order_id: '42' }, '/orders/42'],
    [{ type: 'chat', order_id: '42' }, '/orders/42/chat'],
    [{ type: 'added-later' }, '/'],
  ])('opens the screen for a tap on %j', async (data, expectedUrl) => {
    const { push, view } = await renderWithPush();

    await runAndSettle(() => push.emitTap(data));

    expect(view.getPathnameWithParams()).toBe(expectedUrl);
  });

  it('opens the profile and marks the alert read after a cold start', async () => {
    const { api, view } = await renderWithPush({ launchData: ALERT_DATA });

    expect(view.getPathnameWithParams()).toBe('/company/08412207?section=officers');
    expect(api.getRequests('POST /alerts/read')).toMatchObject([{ body: { ids: ['alert-1'] } }]);
  });

  it('asks a signed-out user to sign in before opening an order', async () => {
    const launchData = { type: 'order', order_id: '42' };

    const { view } = await renderWithPush({ launchData }, { isSignedIn: false });

    expect(view.getPathname()).toBe('/sign-in');
  });
});
