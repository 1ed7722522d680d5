import { readFile } from 'node:fs/promises';

import { expect, test } from './support/fixtures';
import { createCompleteOrder, expectHeading, getButton, getField } from './support/formation';
import {
  callAgentApi,
  cancelOrder,
  createCompanyNumber,
  createPdf,
  failRefunds,
  getRefunds,
  openAsAgent,
  openOrderStatus,
  submitCertificate,
  submitReason,
} from './support/orders';
import { callApi } from './support/session';

test('an uploaded certificate reaches the founder and opens', async ({ page, openDevice }) => {
  const { id } = await openOrderStatus(page, 'awaiting_register');
  const agent = await openDevice();
  const companyNumber = createCompanyNumber();
  const certificate = await createPdf(agent, `Certificate of incorporation ${companyNumber}`);
  await openAsAgent(agent, `/agent/${id}`);

  await getButton(agent, 'Upload certificate').click();
  await submitCertificate(agent, companyNumber, certificate);
  await getButton(agent, 'Send certificate').click();

  await expectHeading(agent, 'Certificate sent');
  await expectHeading(page, 'Hartwell Pottery Ltd is incorporated');
  await expect(page.getByText(`Company number ${companyNumber}`)).toBeVisible();
  await getButton(page, 'Certificate').click();
  await expect(page.getByTitle('PDF document')).toBeVisible();
  const download = page.waitForEvent('download');
  await getButton(page, 'Share').click();
  expect(await readFile(await (await download).path())).toEqual(certificate);
});

test('an agent takes an order from the queue to the register', async ({ page, openDevice }) => {
  const fields = { proposed_name: 'Oxcroft Looms Ltd', package: 'pro', person_count: 3 };
  await openOrderStatus(page, 'identity_review', fields);
  const agent = await openDevice();
  await openAsAgent(agent, '/formation');

  await getButton(agent, /^Agent queue/).click();
  await getButton(agent, /^Oxcroft Looms Ltd/).click();
  await expect(getButton(agent, 'Mark as filed')).toBeDisabled();
  for (const name of ['Sam Okafor', 'Jo Lindqvist', 'Rhys Bevan']) {
    await getButton(agent, `Approve ${name}`).click();
  }
  await expect(agent.getByText('3 of 3 verified')).toBeVisible();
  await getButton(agent, 'Filing sheet').click();
  await expect(getButton(agent, 'Copy Name: Oxcroft Looms Ltd')).toBeVisible();
  await getButton(agent, 'Mark as filed').click();
  await getButton(agent, 'Yes, it’s filed').click();

  await expect(getButton(agent, 'Upload certificate')).toBeVisible();
  await expect(page.getByText('Filed. We’re waiting for Companies House.')).toBeVisible();
  await expect(getButton(page, 'Cancel application')).toBeHidden();
});

test('requested changes arrive live, and the founder resubmits', async ({ page, openDevice }) => {
  const { id } = await openOrderStatus(page, 'identity_review');
  const agent = await openDevice();
  await openAsAgent(agent, `/agent/${id}`);

  await getButton(agent, 'Request changes').click();
  await submitReason(agent, 'The office is at number 3, not 2.', 'Send to founder');
  await expect(page.getByText('The office is at number 3, not 2.')).toBeVisible();
  await getButton(page, 'Make changes').click();
  await getButton(page, 'Edit Registered office').click();
  await getField(page, 'Building and street').fill('3 Kiln Yard');
  await getButton(page, 'Done').click();
  await page.getByRole('checkbox', { name: /I confirm/, checked: false }).click();
  await getButton(page, 'Resubmit').click();

  await expect(page.getByText('Resubmitted for review')).toBeVisible();
  await expectHeading(agent, 'Resubmitted after this request');
  await expect(agent.getByText(/^3 Kiln Yard/).first()).toBeVisible();
});

test('cancelling refunds the payment once', async ({ page }) => {
  const { id } = await openOrderStatus(page, 'identity_review');

  await cancelOrder(page);

  await expectHeading(page, '£118 refunded');
  expect(await getRefunds(id)).toHaveLength(1);
});

test('a refund that fails shows as pending', async ({ page }) => {
  const { id } = await openOrderStatus(page, 'identity_review');
  await failRefunds(id);

  await cancelOrder(page);

  await expectHeading(page, 'Refund of £118 pending');
  expect(await getRefunds(id)).toHaveLength(0);
});

test("the register's rejection shows its reason and the refund", async ({ page, openDevice }) => {
  const { id } = await openOrderStatus(page, 'awaiting_register');
  const agent = await openDevice();
  await openAsAgent(agent, `/agent/${id}`);

  await getButton(agent, 'Record rejection').click();
  await submitReason(agent, 'The name is <b>too like</b> another.', 'Record and refund');

  await expect(page.getByText('The name is <b>too like</b> another.')).toBeVisible();
  await expectHeading(page, '£118 refunded');
});

test('the later of two decisions gets a conflict message', async ({ page, openDevice }) => {
  const { id } = await createCompleteOrder(page, 'identity_review');
  const otherAgent = await openDevice();
  await openAsAgent(page, `/agent/${id}`);
  await openAsAgent(otherAgent, `/agent/${id}`);

  await getButton(page, 'Reject Sam Okafor').click();
  await getButton(otherAgent, 'Approve Sam Okafor').click();
  await expect(page.getByText('1 of 1 verified')).toBeAttached();
  await submitReason(page, 'The ID has expired.', 'Reject');

  await expect(page.getByRole('alert')).toContainText(
    'An agent has already made a decision on Sam Okafor.',
  );
  expect((await callAgentApi('GET', id)).people[0].id_status).toBe('verified');
});

test('a personal code added after payment reaches the filing sheet', async ({
  page,
  openDevice,
}) => {
  const { id, token } = await openOrderStatus(page, 'identity_review');
  const agent = await openDevice();
  await openAsAgent(agent, `/agent/${id}/filing-sheet`);
  await expect(agent.getByText('Personal code needed before filing')).toBeVisible();

  await getButton(page, 'Add code for Sam Okafor').click();
  await getField(page, 'Code for Sam Okafor').fill('a1b-2h3d-4e5f');
  await getButton(page, 'Save code').click();

  await expect(getButton(agent, /^Copy Personal code: A1B/)).toBeVisible();
  await expect(page.getByText('Personal code needed before filing')).toBeHidden();
  expect((await callApi('GET', `/orders/${id}`, { token })).warnings).toEqual([]);
});
