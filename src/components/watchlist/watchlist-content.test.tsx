import { ErrorReply, type FakeRoutes } from '@test/fake-api';
import { buildWatch, buildWatchlist, createHeldRoute } from '@test/monitoring';
import { advanceTime, renderApp } from '@test/render-app';
import { buildUser } from '@test/session';
import { fireEvent, screen } from 'expo-router/testing-library';
import { RefreshControl } from 'react-native';

const ACME = buildWatch({ last_changed_at: '2020-12-18T12:00:00Z' });
const TERN = buildWatch({ company_number: '13980021', company_name: 'TERN BAKERY LTD' });
const UNAVAILABLE = new ErrorReply(503, 'unavailable', 'Duly is unavailable for a moment.');

function renderWatchlist(routes: FakeRoutes = {}) {
  return renderApp({
    url: '/watchlist',
    user: buildUser(),
    routes: { 'GET /watches': buildWatchlist([ACME, TERN]), ...routes },
  });
}

function listCompanyNames() {
  return screen.queryAllByText(/^[A-Z ]+ (LTD|LIMITED)$/).map((text) => text.props.children);
}

async function removeAcme() {
  fireEvent(screen.getByRole('button', { name: /ACME JOINERY/ }), 'accessibilityAction', {
    nativeEvent: { actionName: 'remove' },
  });
  await advanceTime(50);
}

it('lists each company with its status and last change', async () => {
  await renderWatchlist();

  expect(screen.getByRole('button', { name: /ACME JOINERY/ })).toHaveTextContent(
    /Changed 18 Dec 2020.*Active/,
  );
  expect(screen.getByText('2 of 200')).toBeOnTheScreen();
});

it('offers Sign In and requests nothing while signed out', async () => {
  const { api } = await renderApp({ url: '/watchlist' });

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(api.getRequests('GET /watches')).toEqual([]);
});

it('says what to do when nothing is followed', async () => {
  await renderWatchlist({ 'GET /watches': buildWatchlist([]) });

  expect(screen.getByText('Follow a company to get alerts')).toBeOnTheScreen();
});

it('loads the list on Retry after a failure', async () => {
  const { api } = await renderWatchlist({ 'GET /watches': UNAVAILABLE });

  api.routes['GET /watches'] = buildWatchlist([TERN]);
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('TERN BAKERY LTD')).toBeOnTheScreen();
});

it("shows another device's follow after pull to refresh", async () => {
  const { api } = await renderWatchlist({ 'GET /watches': buildWatchlist([ACME]) });

  api.routes['GET /watches'] = buildWatchlist([ACME, TERN]);
  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

  expect(await screen.findByText('TERN BAKERY LTD')).toBeOnTheScreen();
});

it('says when monitoring falls behind while the screen is open', async () => {
  const { api } = await renderWatchlist();

  api.routes['GET /watches'] = buildWatchlist([ACME], { is_behind: true });
  await advanceTime(60_000);

  expect(await screen.findByText(/Our checks are running late/)).toBeOnTheScreen();
});

it('filters the list', async () => {
  await renderWatchlist();

  fireEvent.changeText(screen.getByLabelText('Filter your companies'), 'bakery');
  await advanceTime(50);

  expect(listCompanyNames()).toEqual(['TERN BAKERY LTD']);
});

it('removes a company before the server answers', async () => {
  await renderWatchlist({ 'DELETE /watches/08412207': createHeldRoute().handler });

  await removeAcme();

  expect(listCompanyNames()).toEqual(['TERN BAKERY LTD']);
});

it('puts a company back and says why when its removal fails', async () => {
  await renderWatchlist({ 'DELETE /watches/08412207': UNAVAILABLE });

  await removeAcme();

  expect(screen.getByText(/Couldn't unfollow this company. Duly is unavailable/)).toBeOnTheScreen();
  expect(screen.getByText('ACME JOINERY LIMITED')).toBeOnTheScreen();
});

it('shows an Undo at once and sends it only after the removal', async () => {
  const removal = createHeldRoute();
  const { api } = await renderWatchlist({
    'DELETE /watches/08412207': removal.handler,
    'PUT /watches/08412207': ACME,
  });
  await removeAcme();

  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));
  await advanceTime(50);
  expect(screen.getByText('ACME JOINERY LIMITED')).toBeOnTheScreen();
  expect(api.getRequests('PUT /watches/08412207')).toHaveLength(0);

  removal.reply(null);
  await advanceTime(50);
  expect(api.getRequests('PUT /watches/08412207')).toHaveLength(1);
});
