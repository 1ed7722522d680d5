import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import { callApi, signIn } from './session';

export const OFFICE = { line_1: '2 Kiln Yard', town: 'Stoke-on-Trent', postcode: 'ST1 4AB' };

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function getField(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

export async function expectHeading(page: Page, name: string) {
  await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
}

/** Presses Next, and waits for the step that has the heading `nextHeading`. */
export async function goToNextStep(page: Page, nextHeading: string) {
  await getButton(page, 'Next').click();
  await expectHeading(page, nextHeading);
}

export function buildDirector(forenames: string, surname: string, shares: string) {
  return {
    id: randomUUID(),
    roles: ['director', 'shareholder'],
    forenames,
    surname,
    dob: '1990-06-01',
    nationality: 'British',
    country_of_residence: 'United Kingdom',
    home_address: { line_1: '14 Elm Row', town: 'Leek', postcode: 'ST13 5AA' },
    shares_held: shares,
  };
}

/** Signs in a new founder whose draft holds `answers`. */
export async function createDraft(page: Page, answers = {}, packageKey = 'standard') {
  const { token, user } = await signIn(page);
  const id = randomUUID();
  await callApi('POST', '/orders', { token, body: { id, package: packageKey } });
  await callApi('PATCH', `/orders/${id}`, { token, body: answers });
  return { id, token, email: user.email, url: `/orders/${id}/wizard` };
}

/** Signs in a new founder whose order is complete and in `state`. */
export async function createCompleteOrder(page: Page, state = 'draft', fields = {}) {
  const { token, user } = await signIn(page);
  const body = { email: user.email, state, proposed_name: 'Hartwell Pottery Ltd', ...fields };
  const { id } = await callApi('POST', '/dev/orders', { body });
  return { id, token, url: `/orders/${id}/wizard` };
}

export function setPaymentOutcome(orderId: string, outcome: string) {
  return callApi('POST', `/dev/payments/${orderId}`, { body: { outcome } });
}

export async function getCharges(orderId: string) {
  return (await callApi('GET', `/dev/payments/${orderId}`)).charges;
}

export async function selectBirthDate(page: Page, date: string) {
  await getButton(page, /^Date of birth/).click();
  await page.getByLabel('Date', { exact: true }).fill(date);
  await getButton(page, 'Done').click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** Takes and accepts a photo. The camera must be open and allowed. */
export async function takePhoto(page: Page) {
  await getButton(page, 'Take photo').click();
  await getButton(page, 'Use photo').click();
}
