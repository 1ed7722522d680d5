import { screen } from 'expo-router/testing-library';

import { ErrorReply, NO_CONNECTION, type FakeRoutes } from '@test/fake-api';
import { pressButton } from '@test/press-button';
import { renderApp } from '@test/render-app';
import { buildUser } from '@test/session';

const user = buildUser();

function buildPreview(...outcomes: string[]) {
  const orders = outcomes.map((outcome, index) => ({
    id: String(index),
    proposed_name: 'Larkfield Ceramics Ltd',
    amount_pence: 11_800,
    outcome,
  }));
  return { orders, record_retention_years: 7 };
}

async function openSheet(routes: FakeRoutes = {}) {
  const app = await renderApp({
    url: '/settings',
    user,
    routes: { 'GET /me/deletion-preview': buildPreview(), 'DELETE /me': null, ...routes },
  });
  await pressButton('Delete account');
  return app;
}

it.each([
  ['delete', '1 unpaid draft'],
  ['settle_payment', /stop the payment in progress, and refund £118/],
  ['cancel_and_refund', /cancel it and refund £118/],
  ['complete', /your agent will complete it/],
  ['retain', /erased 7 years after/],
])('explains the outcome %s before deleting', async (outcome, expectedText) => {
  await openSheet({ 'GET /me/deletion-preview': buildPreview(outcome) });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('lists nothing as kept when no order was paid', async () => {
  await openSheet({ 'GET /me/deletion-preview': buildPreview('delete') });

  expect(screen.queryByText('Kept by law')).toBeNull();
});

it('cannot delete until the consequences have loaded', async () => {
  await openSheet({ 'GET /me/deletion-preview': NO_CONNECTION });

  expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
});

it('signs the device out after deleting', async () => {
  const { services } = await openSheet();

  await pressButton('Delete my account');

  expect(screen.getByText('Your account has been deleted.')).toBeOnTheScreen();
  expect(services.security.secureStore.items.size).toBe(0);
});

it('stays signed in and says why when the deletion is refused', async () => {
  const refusal = new ErrorReply(409, 'payment_unsettled', "We're still confirming your payment.");
  const { services } = await openSheet({ 'DELETE /me': refusal });

  await pressButton('Delete my account');

  expect(screen.getByText(refusal.message)).toBeOnTheScreen();
  expect(services.security.secureStore.items.has('session')).toBe(true);
});

it('deletes nothing on Keep my account', async () => {
  const { api } = await openSheet();

  await pressButton('Keep my account');

  expect(api.getRequests('DELETE /me')).toHaveLength(0);
});
