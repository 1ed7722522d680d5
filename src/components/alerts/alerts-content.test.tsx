import { ErrorReply, type FakeRequest, type FakeRoutes } from '@test/fake-api';
import { buildAlert, buildAlertPage, buildWatchlist, createHeldRoute } from '@test/monitoring';
import { pressButton } from '@test/press-button';
import { advanceTime, renderApp } from '@test/render-app';
import { createFakeServices } from '@test/services';
import { buildUser } from '@test/session';
import { screen } from 'expo-router/testing-library';

const APPOINTMENT = buildAlert();
const LIQUIDATION = buildAlert({
  id: 'alert-2',
  company_name: 'LEITH CARGO LTD',
  kind: 'status_change',
  severity: 'critical',
  summary: 'Status changed from Active to Liquidation',
  detected_at: '2026-12-01T08:15:00Z',
  read_at: '2026-12-01T09:00:00Z',
});
const UNAVAILABLE = new ErrorReply(503, 'unavailable', 'Duly is unavailable for a moment.');

async function renderAlerts(routes: FakeRoutes = {}, pushState = {}) {
  const services = createFakeServices();
  Object.assign(services.push.state, pushState);
  const app = await renderApp({
    url: '/alerts',
    user: buildUser(),
    services,
    routes: { 'GET /alerts': buildAlertPage([APPOINTMENT, LIQUIDATION]), ...routes },
  });
  await advanceTime(50);
  return app;
}

it('names unread and serious alerts in words', async () => {
  await renderAlerts();

  expect(screen.getByLabelText(/^Unread, ACME JOINERY LIMITED, Tom Ashby/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Serious, LEITH CARGO LTD/)).toBeOnTheScreen();
});

it('caps the tab badge at 99+', async () => {
  await renderAlerts({ 'GET /alerts': buildAlertPage([APPOINTMENT], { unread_count: 100 }) });

  expect(screen.getByRole('tab', { name: 'Alerts, 99+ unread' })).toBeOnTheScreen();
});

it("opens the alert's section and marks it read", async () => {
  const { api, view } = await renderAlerts();

  await pressButton(/Tom Ashby/);

  expect(view.getPathnameWithParams()).toBe('/company/08412207?section=officers');
  expect(api.getRequests('POST /alerts/read')).toMatchObject([{ body: { ids: ['alert-1'] } }]);
});

it('marks all read at once, up to the newest alert shown', async () => {
  const { api } = await renderAlerts({ 'POST /alerts/read': createHeldRoute().handler });

  await pressButton('Mark all read');

  expect(screen.queryByLabelText(/unread/i)).toBeNull();
  expect(api.getRequests('POST /alerts/read')).toMatchObject([
    { body: { until: APPOINTMENT.detected_at } },
  ]);
});

it('restores the unread state and says why when marking fails', async () => {
  await renderAlerts({ 'POST /alerts/read': UNAVAILABLE });

  await pressButton('Mark all read');

  expect(screen.getByText(/Couldn't mark as read. Duly is unavailable/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Unread, ACME/)).toBeOnTheScreen();
});

it('keeps the first page when the next fails, and loads it on Retry', async () => {
  let secondPage: object = UNAVAILABLE;
  const firstPage = buildAlertPage([APPOINTMENT], { next_cursor: 'page-2' });
  await renderAlerts({
    'GET /alerts': ({ query }: FakeRequest) => (query.cursor === 'page-2' ? secondPage : firstPage),
  });
  await screen.findByText("Couldn't load more.");

  secondPage = buildAlertPage([LIQUIDATION]);
  await pressButton('Retry');

  expect(screen.getByText('ACME JOINERY LIMITED')).toBeOnTheScreen();
  expect(screen.getByText('LEITH CARGO LTD')).toBeOnTheScreen();
});

it('warns that an empty feed may be incomplete while monitoring is behind', async () => {
  await renderAlerts({
    'GET /alerts': buildAlertPage([]),
    'GET /watches': buildWatchlist([], { is_behind: true }),
  });

  expect(screen.getByText('No alerts yet')).toBeOnTheScreen();
  expect(screen.getByText(/Our checks are running late/)).toBeOnTheScreen();
});

it('links to the system settings when notifications are denied', async () => {
  const { services } = await renderAlerts({}, { permission: 'denied' });

  await pressButton('Settings');

  expect(services.push.openSettings).toHaveBeenCalled();
});

it('hides the banner once notifications are turned on', async () => {
  await renderAlerts({}, { permission: 'requestable' });

  await pressButton('Turn on');

  expect(screen.queryByText(/Notifications are off/)).toBeNull();
});

it('says when the device has no push token', async () => {
  await renderAlerts({}, { token: null });

  expect(screen.getByText(/This device can't get notifications/)).toBeOnTheScreen();
});

it('says so when every alert type is turned off', async () => {
  const alert_prefs = { status: false, filings: false, officers: false };

  await renderAlerts({ 'GET /me': buildUser({ alert_prefs }) });

  expect(screen.getByText(/turned off every kind of alert/)).toBeOnTheScreen();
});
