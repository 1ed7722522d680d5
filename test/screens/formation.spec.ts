import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { API_URL } from '../e2e/support/addresses';
import { expect, test } from '../e2e/support/fixtures';
import {
  buildDirector,
  createCompleteOrder,
  createDraft,
  expectHeading,
  getButton,
  getField,
  goToNextStep,
  OFFICE,
  selectBirthDate,
  setPaymentOutcome,
  takePhoto,
} from '../e2e/support/formation';
import { failRequests, goOffline, stallRequests } from '../e2e/support/network';
import { AGENT_EMAIL, FOUNDER_EMAIL, signIn } from '../e2e/support/session';
import { captureScreen } from './capture';

async function openDraft(page: Page, step: string, answers = {}, packageKey?: string) {
  const draft = await createDraft(
    page,
    { proposed_name: 'Hartwell Pottery Ltd', office: OFFICE, ...answers },
    packageKey,
  );
  await page.goto(`${draft.url}?step=${step}`);
}

function buildPeople() {
  return [
    buildDirector('Sam', 'Okafor', '70'),
    buildDirector('Jo', 'Lindqvist', '20'),
    { ...buildDirector('Rhys', 'Bevan', '10'), roles: ['shareholder'] },
  ];
}

async function captureText(page: Page, text: string | RegExp, name: string, height?: number) {
  await expect(page.getByText(text).first()).toBeVisible();
  await captureScreen(page, `formation-${name}`, { height });
}

test('start', async ({ page }) => {
  await page.goto('/formation');
  await captureText(page, 'Choose Pro', 'start', 1400);
  await signIn(page, FOUNDER_EMAIL);
  await page.goto('/formation');
  await captureText(page, 'Your applications', 'start-applications');
});

test('start without packages', async ({ page }) => {
  await signIn(page, AGENT_EMAIL);
  await failRequests(page, /^\/(packages|orders)$/);
  await page.goto('/formation');
  await captureText(page, 'Couldn’t load the packages', 'start-error');
  await page.route(`${API_URL}/packages`, (route) =>
    route.fulfill({
      headers: { 'Access-Control-Allow-Origin': '*' },
      json: { is_available: false, items: [] },
    }),
  );
  await page.route(`${API_URL}/orders`, (route) => route.continue());
  await page.reload();
  await captureText(page, 'Formation isn’t available', 'start-unavailable');
});

test('opening', async ({ page }) => {
  await page.goto(`/orders/${randomUUID()}/wizard`);
  await captureText(page, 'Sign in to continue', 'signed-out');
  const { url } = await createDraft(page);
  await stallRequests(page, /^\/orders\//);
  await page.goto(url);
  await captureText(page, 'Form a company', 'loading');
  await failRequests(page, /^\/orders\//);
  await page.reload();
  await captureText(page, 'Couldn’t open this application', 'error');
});

test('name', async ({ page }) => {
  await openDraft(page, 'name', { proposed_name: '' });
  await captureText(page, 'A name must', 'name-empty');
  await getField(page, 'Company name').fill('Hartwell Pottery');
  await captureText(page, 'Add Ltd', 'name-invalid');
  await getField(page, 'Company name').fill('The Acme Joinery Ltd');
  await captureText(page, '08412207', 'name-taken');
  await getField(page, 'Company name').fill('Royal Hartwell Pottery Ltd');
  await captureText(page, 'sensitive word', 'name-sensitive');
  await page.route(`${API_URL}/name-availability*`, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), status: 'not_checked' } });
  });
  await getField(page, 'Company name').fill('Hartwell Pottery Ltd');
  await captureText(page, 'We can’t reach the register', 'name-not-checked');
  await getButton(page, 'Help').click();
  await captureText(page, 'Got it', 'help');
});

test('office', async ({ page }) => {
  await openDraft(page, 'office', { office: { line_1: 'PO Box 12', postcode: 'C01 1PJ' } });
  await getButton(page, 'Next').click();
  await captureText(page, 'Did you mean', 'office-errors');
  await getField(page, 'Building and street').fill('8 Mill Lane');
  await getField(page, 'Town or city').fill('Cardiff');
  await getField(page, 'Postcode').fill('CF10 1FL');
  await expect(page.getByText('Register the company in')).toBeVisible();
  await goOffline(page);
  await page.getByRole('radio', { name: 'Wales', exact: true }).click();
  await captureText(page, 'Not saved yet', 'office-offline', 1000);
});

test('directors', async ({ page }) => {
  await openDraft(page, 'directors', {}, 'pro');
  await captureText(page, 'No directors yet', 'directors-empty');
  await getButton(page, 'Add a director').click();
  await getField(page, 'First and middle names').fill('Sam');
  await selectBirthDate(page, '2020-02-29');
  await getButton(page, 'Save person').click();
  await captureText(page, 'A director must be 16 or over.', 'person', 2300);
  await getButton(page, 'Back').click();
  await captureText(page, 'Add another director', 'directors');
});

test('unsaved person', async ({ page }) => {
  await openDraft(page, 'directors', { people: buildPeople() });
  await getButton(page, 'Add another director').click();
  await goOffline(page);
  await getField(page, 'First and middle names').fill('Priya');
  await getButton(page, 'Back').click();
  await captureText(page, 'Kept on this phone', 'directors-unsaved');
});

test('shares and control', async ({ page }) => {
  await openDraft(page, 'shareholders', { people: buildPeople() });
  await captureText(page, 'Share capital', 'shares');
  await goToNextStep(page, 'Who controls it?');
  await captureText(page, 'Anyone else?', 'control');
  await getButton(page, 'Add someone with control').click();
  await captureText(page, 'Other control', 'person-control');
});

test('activities', async ({ page }) => {
  await openDraft(page, 'sic');
  await captureText(page, 'Common choices', 'sic-empty');
  await page.getByRole('checkbox', { name: /47910/ }).click();
  await page.getByRole('searchbox').fill('ceramics');
  await captureText(page, '23410', 'sic');
  await page.getByRole('searchbox').fill('zzzz');
  await captureText(page, 'No activities match', 'sic-no-match');
});

test('identity', async ({ page }) => {
  await openDraft(page, 'identity', { people: buildPeople() });
  await getButton(page, 'Add photo ID for Sam Okafor').click();
  await captureText(page, 'Duly needs your camera', 'camera-permission');
  await getButton(page, 'Continue').click();
  await captureText(page, 'Fit the photo page', 'camera-id');
  await getButton(page, 'Take photo').click();
  await captureText(page, 'Use photo', 'camera-preview');
  await getButton(page, 'Use photo').click();
  await expect(page.getByText('1 of 2')).toBeVisible();
  await failRequests(page, /\/photos$/);
  await getButton(page, 'Take a selfie for Sam Okafor').click();
  await captureText(page, 'Fit your face', 'camera-selfie');
  await takePhoto(page);
  await captureText(page, 'Retry upload', 'identity', 1000);
  await getButton(page, /^Personal code/)
    .first()
    .click();
  await captureText(page, 'Save code', 'personal-code');
});

test('camera denied', async ({ page }) => {
  await openDraft(page, 'identity', { people: buildPeople() });
  await page.evaluate(() => localStorage.setItem('preview.cameraPermission', 'blocked'));
  await getButton(page, 'Add photo ID for Sam Okafor').click();
  await captureText(page, 'Open Settings', 'camera-denied');
});

test('review', async ({ page }) => {
  await openDraft(page, 'review', {
    people: [buildDirector('Sam', 'Okafor', '100')],
    sic_codes: ['23410'],
  });
  await captureText(page, 'Name is available', 'review', 3100);
  await page.goto((await createCompleteOrder(page, 'changes_requested')).url);
  await captureText(page, 'Your agent asks', 'review-changes');
});

test('payment', async ({ page }) => {
  const order = await createCompleteOrder(page);
  await page.goto(order.url);
  await expectHeading(page, 'Pay and send');
  await captureScreen(page, 'formation-payment');
  await setPaymentOutcome(order.id, 'decline');
  await getButton(page, 'Pay £118').click();
  await captureText(page, 'Your bank declined', 'payment-declined');
  await setPaymentOutcome(order.id, 'timeout_after_charge');
  await failRequests(page, /\/payment\/refresh$/);
  await getButton(page, 'Pay £118').click();
  await captureText(page, 'confirming your payment', 'payment-pending');
});
