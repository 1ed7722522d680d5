import { expect, test } from '../e2e/support/fixtures';
import { createCompleteOrder, expectHeading, getButton } from '../e2e/support/formation';
import { failRequests, goOffline, stallRequests } from '../e2e/support/network';
import { callAgentApi, cancelOrder, failRefunds, openOrderStatus } from '../e2e/support/orders';
import { signIn } from '../e2e/support/session';
import { captureScreen } from './capture';

const LONG_NAME = `${'The Very Long Established Pottery And Ceramics '.repeat(3)}Trust Limited`;
const UNKNOWN_ORDER_URL = '/orders/00000000-0000-4000-8000-000000000000';
const ORDER_PATH = /^\/orders\/[\w-]+$/;

test('order under review, then sent back', async ({ page }) => {
  const { id } = await openOrderStatus(page, 'identity_review', {
    package: 'pro',
    person_count: 3,
  });
  await captureScreen(page, 'order-review', { height: 1400 });

  await getButton(page, /^Company details/).click();
  await captureScreen(page, 'order-company-details');
  await getButton(page, 'Done').click();

  const { version, people } = await callAgentApi('GET', id);
  await callAgentApi('POST', id, `/people/${people[1].id}/decision`, {
    version: people[1].version,
    id_status: 'failed',
    reason: 'Part of the ID is cut off.',
  });
  const reason = 'Please retake Jo’s passport photo.';
  await callAgentApi('POST', id, '/request-changes', { version, reason });
  await page.reload();
  await expectHeading(page, 'Your agent asked for a change');
  await captureScreen(page, 'order-changes-requested', { height: 1100 });
});

test('order paid, then cancelled', async ({ page }) => {
  const { id } = await openOrderStatus(page, 'paid', { proposed_name: LONG_NAME });
  await captureScreen(page, 'order-paid');

  await getButton(page, 'Cancel application').click();
  await captureScreen(page, 'order-cancel-confirmation');
  await getButton(page, 'Keep application').click();

  await failRefunds(id);
  await cancelOrder(page);
  await expectHeading(page, 'Refund of £118 pending');
  await captureScreen(page, 'order-cancelled');
});

test('order with the register', async ({ page }) => {
  await openOrderStatus(page, 'awaiting_register');
  await goOffline(page);
  await expect(page.getByText(/You're offline/)).toBeVisible();
  await captureScreen(page, 'order-filed-offline');
});

test('order rejected', async ({ page }) => {
  await openOrderStatus(page, 'rejected');
  await expectHeading(page, '£118 refunded');
  await captureScreen(page, 'order-rejected');
});

test('order incorporated', async ({ page }) => {
  await openOrderStatus(page, 'incorporated');
  await captureScreen(page, 'order-incorporated');

  await getButton(page, 'Certificate').click();
  await expect(page.getByTitle('PDF document')).toBeVisible();
  // The browser's PDF viewer gives no signal when it has painted.
  await page.waitForTimeout(3000);
  await captureScreen(page, 'order-certificate');
});

test('order while loading or failed', async ({ page }) => {
  const { id } = await createCompleteOrder(page, 'identity_review');
  await stallRequests(page, ORDER_PATH);
  await page.goto(`/orders/${id}`);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'order-loading');

  await failRequests(page, ORDER_PATH);
  await page.reload();
  await expectHeading(page, 'Couldn’t load this application');
  await captureScreen(page, 'order-error');
});

test('order without access', async ({ page }) => {
  await page.goto(UNKNOWN_ORDER_URL);
  await expectHeading(page, 'Sign in to see your application');
  await captureScreen(page, 'order-signed-out');

  await signIn(page);
  await page.goto(UNKNOWN_ORDER_URL);
  await expectHeading(page, 'Application not found');
  await captureScreen(page, 'order-not-found');
});
