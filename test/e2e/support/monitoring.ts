import { randomInt } from 'node:crypto';

import type { Locator, Page } from '@playwright/test';

import { sendRegisterCommand } from './register';
import { callApi } from './session';

const SWIPE_DISTANCE = 220;
const SWIPE_STEP_COUNT = 10;

/** Sets the preview's notification permission. Call it before `page.goto`. */
export async function setPushPermission(page: Page, permission: 'granted' | 'denied') {
  await page.addInitScript((value) => {
    if (location.protocol === 'http:') localStorage.setItem('preview.pushPermission', value);
  }, permission);
}

/** Adds a company that no other test uses to the fake register, and returns its number. */
export async function addCompany(name: string) {
  const number = String(randomInt(70_000_000, 80_000_000));
  await sendRegisterCommand('add_company', { number, name });
  return number;
}

export async function addFollowedCompany(token: string, name: string) {
  const number = await addCompany(name);
  await callApi('PUT', `/watches/${number}`, { token });
  return number;
}

/** Changes a company. Without `publish` no stream announces it, so only the job finds it. */
export async function changeCompany(
  number: string,
  change: 'officer' | 'resignation' | 'filing' | 'status',
  fields: { name?: string; status?: string; publish?: boolean } = {},
) {
  const body = { company_number: number, change, publish: false, ...fields };
  await callApi('POST', '/dev/monitoring/change', { body });
}

export async function runMonitoring() {
  await callApi('POST', '/dev/monitoring/run');
}

export async function listPushes(companyNumber: string) {
  const { items } = await callApi('GET', '/dev/monitoring/pushes');
  return items.filter((push: any) => push.data.company_number === companyNumber);
}

/** Drags `row` left by `distance`, and returns a function that ends the touch. */
export async function dragLeft(row: Locator, distance: number) {
  await row.scrollIntoViewIfNeeded();
  const box = (await row.boundingBox())!;
  const start = { x: box.x + box.width - 20, y: box.y + box.height / 2 };
  const session = await row.page().context().newCDPSession(row.page());
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [start] });
  for (let step = 1; step <= SWIPE_STEP_COUNT; step += 1) {
    const point = { ...start, x: start.x - (distance * step) / SWIPE_STEP_COUNT };
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point] });
  }
  return () => session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

export async function swipeLeft(row: Locator) {
  const endTouch = await dragLeft(row, SWIPE_DISTANCE);
  await endTouch();
}
