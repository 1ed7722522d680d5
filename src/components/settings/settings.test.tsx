import { fireEvent, screen } from 'expo-router/testing-library';

import { advanceTime, renderApp } from '@test/render-app';
import { buildUser, createAccountRoutes } from '@test/session';

const user = buildUser();

async function pressFilingsSwitch() {
  fireEvent.press(screen.getByRole('switch', { name: 'New filings' }));
  await advanceTime(50);
}

it('saves only the alert type that changed', async () => {
  const { api } = await renderApp({ url: '/settings', user, routes: createAccountRoutes(user) });

  await pressFilingsSwitch();

  expect(api.getRequests('PATCH /me')[0].body).toEqual({ alert_prefs: { filings: false } });
  expect(screen.getByRole('switch', { name: 'New filings' })).not.toBeChecked();
});

it('moves an alert switch before the server answers', async () => {
  await renderApp({
    url: '/settings',
    user,
    routes: { 'PATCH /me': () => new Promise(jest.fn()) },
  });

  await pressFilingsSwitch();

  expect(screen.getByRole('switch', { name: 'New filings' })).not.toBeChecked();
});

it('moves an alert switch back, with a message, when saving fails', async () => {
  await renderApp({ url: '/settings', user });

  await pressFilingsSwitch();

  expect(screen.getByRole('switch', { name: 'New filings' })).toBeChecked();
  expect(screen.getByText(/^Not saved\./)).toBeOnTheScreen();
});

it("states the server's retention period on the privacy page", async () => {
  const routes = { 'GET /retention-policy': { record_retention_years: 5 } };

  await renderApp({ url: '/privacy', routes });

  expect(screen.getByText(/erased 5 years after the application ended/)).toBeOnTheScreen();
});

it('shows the privacy page offline without guessing the period', async () => {
  await renderApp({ url: '/privacy' });

  expect(screen.getByText(/at the end of the legal retention period/)).toBeOnTheScreen();
});
