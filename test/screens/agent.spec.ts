import type { Page } from '@playwright/test';

import { expect, test } from '../e2e/support/fixtures';
import { createCompleteOrder, expectHeading, getButton } from '../e2e/support/formation';
import { failRequests } from '../e2e/support/network';
import { callAgentApi, createPdf, openAsAgent, submitCertificate } from '../e2e/support/orders';
import { signIn } from '../e2e/support/session';
import { captureScreen } from './capture';

async function openNewOrder(page: Page, state: string, fields = {}) {
  const { id } = await createCompleteOrder(page, state, fields);
  await openAsAgent(page, `/agent/${id}`);
  await expect(page.getByText(/of \d verified/)).toBeVisible();
  return id;
}

test('agent queue', async ({ page }) => {
  await openAsAgent(page, '/agent');
  await expect(getButton(page, /^Northgate Vets Limited/)).toBeVisible();
  await captureScreen(page, 'agent-queue');

  await page.route(/\/agent\/orders\?segment=with_register/, async (route) => {
    const response = await route.fetch();
    const { counts } = await response.json();
    const json = { items: [], next_cursor: null, counts: { ...counts, with_register: 0 } };
    await route.fulfill({ response, json });
  });
  await page.getByRole('tab', { name: /^Filed/ }).click();
  await expectHeading(page, 'Nothing with the register');
  await captureScreen(page, 'agent-queue-empty');

  await failRequests(page, /^\/agent\/orders$/);
  await page.getByRole('tab', { name: /^With founder/ }).click();
  await expectHeading(page, 'Couldn’t load the queue');
  await captureScreen(page, 'agent-queue-error');
});

test('agent review', async ({ page }) => {
  const id = await openNewOrder(page, 'identity_review', { package: 'pro', person_count: 2 });
  await getButton(page, 'Approve Sam Okafor').click();
  await expect(page.getByText('1 of 2 verified')).toBeVisible();
  await page.reload();
  await expect(getButton(page, 'Approve Jo Lindqvist')).toBeEnabled();
  await captureScreen(page, 'agent-review', { height: 1400 });

  await getButton(page, 'Zoom in on Photo ID of Jo Lindqvist').click();
  await expect(getButton(page, 'Zoom in or out')).toBeVisible();
  await captureScreen(page, 'agent-photo-viewer');
  await getButton(page, 'Close').click();

  await getButton(page, 'Reject Jo Lindqvist').click();
  await page.getByRole('radio', { name: 'Cut off' }).click();
  const person = (await callAgentApi('GET', id)).people[1];
  const decision = { version: person.version, id_status: 'verified' };
  await callAgentApi('POST', id, `/people/${person.id}/decision`, decision);
  await getButton(page, 'Reject').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'agent-reject-conflict');

  await page.goto(`/agent/${id}/filing-sheet`);
  await getButton(page, /^Copy Name/).click();
  await captureScreen(page, 'agent-filing-sheet');

  await getButton(page, 'Mark as filed').click();
  await captureScreen(page, 'agent-filing-confirmation');
});

test('agent outcome', async ({ page }) => {
  await openNewOrder(page, 'awaiting_register', { person_count: 3 });
  await captureScreen(page, 'agent-filed');

  await getButton(page, 'Upload certificate').click();
  await submitCertificate(page, '1690441', await createPdf(page, 'Certificate'));
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'agent-certificate');
});

for (const state of ['changes_requested', 'rejected', 'incorporated']) {
  test(`agent view of ${state}`, async ({ page }) => {
    await openNewOrder(page, state);
    await captureScreen(page, `agent-${state.replace('_', '-')}`);
  });
}

test('agent screens without the role', async ({ page }) => {
  await signIn(page);
  await page.goto('/agent');
  await expectHeading(page, 'For formation agents only');
  await captureScreen(page, 'agent-no-access');
});
