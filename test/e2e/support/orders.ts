import { randomInt } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import { createCompleteOrder, getButton, getField } from './formation';
import { setPushPermission } from './monitoring';
import { AGENT_EMAIL, callApi, getSession, signIn } from './session';

/** Signs in a new founder, and opens Order Status for their order in `state`. */
export async function openOrderStatus(page: Page, state: string, fields = {}) {
  // Without pushes, only the socket can bring a change to the screen.
  await setPushPermission(page, 'denied');
  const order = await createCompleteOrder(page, state, fields);
  await page.goto(`/orders/${order.id}`);
  await expect(page.getByRole('list', { name: 'Timeline' })).toBeVisible();
  return order;
}

export async function openAsAgent(page: Page, url: string) {
  await signIn(page, AGENT_EMAIL);
  await page.goto(url);
}

/** Calls `/agent/orders/{orderId}{path}` as the agent. */
export async function callAgentApi(method: string, orderId: string, path = '', body?: unknown) {
  const { token } = await getSession(AGENT_EMAIL);
  return callApi(method, `/agent/orders/${orderId}${path}`, { token, body });
}

export async function submitReason(page: Page, reason: string, submitLabel: string) {
  await getField(page, 'Reason').fill(reason);
  await getButton(page, submitLabel).click();
}

/** Prints a one-page PDF that holds `text`. */
export async function createPdf(page: Page, text: string) {
  const printPage = await page.context().newPage();
  await printPage.setContent(`<h1>${text}</h1>`);
  const content = await printPage.pdf();
  await printPage.close();
  return content;
}

export function createCompanyNumber() {
  return String(randomInt(17_000_000, 18_000_000));
}

/** Completes the Upload certificate form with today's date, and confirms it. */
export async function submitCertificate(page: Page, companyNumber: string, content: Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await getButton(page, /^Choose a PDF/).click();
  await (
    await chooser
  ).setFiles({ name: 'certificate.pdf', mimeType: 'application/pdf', buffer: content });
  await getField(page, 'Company number').fill(companyNumber);
  await getButton(page, /^Date of incorporation/).click();
  await getButton(page, 'Done').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await getButton(page, 'Complete application').click();
}

export function failRefunds(orderId: string) {
  const body = { refund_outcome: 'timeout_before_refund' };
  return callApi('POST', `/dev/payments/${orderId}`, { body });
}

export async function getRefunds(orderId: string) {
  return (await callApi('GET', `/dev/payments/${orderId}`)).refunds;
}

export async function cancelOrder(page: Page) {
  await getButton(page, 'Cancel application').click();
  await getButton(page, 'Cancel and refund').click();
}
