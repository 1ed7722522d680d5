import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import {
  addCompany,
  addFollowedCompany,
  changeCompany,
  listPushes,
  runMonitoring,
  setPushPermission,
  swipeLeft,
} from './support/monitoring';
import { goOffline } from './support/network';
import { callApi, createEmail, readLatestCode, signIn } from './support/session';

function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).first();
}

function getRow(page: Page, companyName: string) {
  return page.getByRole('button', { name: new RegExp(`^(?!Notification).*${companyName}`) });
}

async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name }).click();
}

async function listFollowedNumbers(token: string) {
  const { items } = await callApi('GET', '/watches', { token });
  return items.map((watch: any) => watch.company_number);
}

/** Runs `action` and waits until the server has been told the device's push token. */
async function waitForRegistration(page: Page, action: () => Promise<unknown>) {
  const registration = page.waitForResponse(
    (response) =>
      response.url().endsWith('/devices') && response.request().postDataJSON()?.push_token != null,
  );
  await action();
  await registration;
}

async function followCompany(page: Page) {
  const reply = page.waitForResponse((response) => response.request().method() === 'PUT');
  await getButton(page, 'Follow').click();
  await reply;
}

test('following while signed out opens Sign In, then adds the company', async ({ page }) => {
  const number = await addCompany('HERON PRINT LTD');
  const email = createEmail();
  await page.goto(`/company/${number}`);

  await getButton(page, 'Follow').click();
  await page.getByLabel('Email address').fill(email);
  await getButton(page, 'Send code').click();
  await page.getByLabel('6-digit code').fill(await readLatestCode(email));
  await getButton(page, 'Not now').click();

  await expect(getButton(page, 'Following')).toBeVisible();
  await getButton(page, 'Back').click();
  await openTab(page, 'Watchlist');
  await expect(getRow(page, 'HERON PRINT LTD')).toBeVisible();
});

test('a follow on one device appears on another after a refresh', async ({ page, openDevice }) => {
  const number = await addCompany('PLOVER FOODS LTD');
  const email = createEmail();
  const otherPage = await openDevice();
  await signIn(page, email);
  await signIn(otherPage, email);
  await otherPage.goto('/watchlist');
  await expect(otherPage.getByText('Follow a company to get alerts')).toBeVisible();

  await page.goto(`/company/${number}`);
  await followCompany(page);
  await getButton(page, 'Not now').click();
  // A browser has no pull-to-refresh, and returning to the tab makes the same request.
  await openTab(otherPage, 'Search');
  await openTab(otherPage, 'Watchlist');

  await expect(getRow(otherPage, 'PLOVER FOODS LTD')).toBeVisible();
});

test('a new officer gives one alert and one push, also after a rerun', async ({ page }) => {
  await setPushPermission(page, 'granted');
  const { token } = await signIn(page);
  const number = await addFollowedCompany(token, 'CURLEW TILES LTD');
  await waitForRegistration(page, () => page.goto('/alerts'));

  await changeCompany(number, 'officer', { name: 'HOLT, Maya' });
  await runMonitoring();
  await expect(getRow(page, 'CURLEW TILES LTD')).toContainText('Maya Holt appointed as director');
  await runMonitoring();
  await page.reload();

  await expect(getRow(page, 'CURLEW TILES LTD')).toHaveCount(1);
  await expect(page.getByRole('tab', { name: 'Alerts, 1 unread' })).toBeVisible();
  expect((await callApi('GET', '/alerts', { token })).items).toMatchObject([
    { kind: 'officer_appointed', push_status: 'sent' },
  ]);
  expect(await listPushes(number)).toMatchObject([
    { title: 'CURLEW TILES LTD', body: 'Maya Holt appointed as director' },
  ]);
});

test('tapping an alert shows the change on a profile that was cached before it', async ({
  page,
}) => {
  const { token } = await signIn(page);
  const number = await addFollowedCompany(token, 'DUNLIN GLASS LTD');
  await page.goto(`/company/${number}?section=officers`);
  await expect(getButton(page, 'Following')).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await getButton(page, 'Back').click();

  await changeCompany(number, 'officer', { name: 'OKAFOR, Ada' });
  await runMonitoring();
  await openTab(page, 'Alerts');
  await getRow(page, 'DUNLIN GLASS LTD').click();

  await expect(page.getByText('Ada Okafor', { exact: true })).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(page.getByRole('tab', { name: 'Alerts', exact: true })).toBeVisible();
});

test('a streamed change sends a push that opens the profile', async ({ page }) => {
  const { token } = await signIn(page);
  const number = await addCompany('"><B>OAK</B> & ASH LTD');
  await page.goto(`/company/${number}`);
  await followCompany(page);
  page.once('dialog', (prompt) => prompt.accept());
  await waitForRegistration(page, () => getButton(page, 'Turn on notifications').click());
  await getButton(page, 'Back').click();

  await changeCompany(number, 'officer', { name: 'REED, Owen', publish: true });
  await getButton(
    page,
    'Notification: "><B>OAK</B> & ASH LTD, Owen Reed appointed as director',
  ).click();

  await expect(page.getByText('Owen Reed', { exact: true })).toBeVisible();
  await expect.poll(async () => (await callApi('GET', '/alerts', { token })).unread_count).toBe(0);
});

test('with notifications denied an alert reaches the feed and its push is skipped', async ({
  page,
}) => {
  await setPushPermission(page, 'denied');
  const { token } = await signIn(page);
  const number = await addFollowedCompany(token, 'AVOCET MARINE LTD');
  await changeCompany(number, 'status');
  await runMonitoring();

  await page.goto('/alerts');

  await expect(getRow(page, 'AVOCET MARINE LTD')).toContainText('Serious');
  await expect(page.getByText('Notifications are off. Alerts still appear here.')).toBeVisible();
  expect((await callApi('GET', '/alerts', { token })).items).toMatchObject([
    { push_status: 'skipped' },
  ]);
});

test('Mark all read clears the badge on another device', async ({ page, openDevice }) => {
  const email = createEmail();
  const otherPage = await openDevice();
  const { token } = await signIn(page, email);
  await signIn(otherPage, email);
  await changeCompany(await addFollowedCompany(token, 'SNIPE AUDIO LTD'), 'filing');
  await runMonitoring();
  await otherPage.goto('/');
  await expect(otherPage.getByRole('tab', { name: 'Alerts, 1 unread' })).toBeVisible();

  await page.goto('/alerts');
  await getButton(page, 'Mark all read').click();
  await expect.poll(async () => (await callApi('GET', '/alerts', { token })).unread_count).toBe(0);
  await openTab(otherPage, 'Watchlist');

  await expect(otherPage.getByRole('tab', { name: 'Alerts', exact: true })).toBeVisible();
});

test('a swipe removes a company and Undo restores it', async ({ page }) => {
  await setPushPermission(page, 'granted');
  const { token } = await signIn(page);
  const number = await addFollowedCompany(token, 'GANNET TOOLS LTD');
  await page.goto('/watchlist');

  await swipeLeft(getRow(page, 'GANNET TOOLS LTD'));
  await expect(page.getByText('Follow a company to get alerts')).toBeVisible();
  await expect.poll(() => listFollowedNumbers(token)).toEqual([]);
  await getButton(page, 'Undo').click();

  await expect(getRow(page, 'GANNET TOOLS LTD')).toBeVisible();
  await expect.poll(() => listFollowedNumbers(token)).toEqual([number]);
});

test('a swipe while offline puts the company back and says why', async ({ page }) => {
  const { token } = await signIn(page);
  await addFollowedCompany(token, 'PETREL LABS LTD');
  await page.goto('/watchlist');
  await expect(getRow(page, 'PETREL LABS LTD')).toBeVisible();
  await goOffline(page);

  await swipeLeft(getRow(page, 'PETREL LABS LTD'));

  await expect(page.getByText("Couldn't unfollow this company. Can't reach Duly.")).toBeVisible();
  await expect(getRow(page, 'PETREL LABS LTD')).toBeInViewport({ ratio: 1 });
});

test('the watchlist and the alerts read offline after a restart', async ({ page }) => {
  const { token } = await signIn(page);
  await changeCompany(await addFollowedCompany(token, 'WIGEON FARMS LTD'), 'officer');
  await runMonitoring();
  await page.goto('/watchlist');
  await page.waitForFunction(() =>
    ['last_changed_at', 'detected_at'].every((field) =>
      localStorage.getItem('query-cache')?.includes(field),
    ),
  );

  await goOffline(page);
  await page.reload();

  await expect(getRow(page, 'WIGEON FARMS LTD')).toContainText('Changed today');
  await expect(page.getByText(/You're offline. Showing the list saved at/)).toBeVisible();
  await openTab(page, 'Alerts');
  await expect(page.getByText('Maya Holt appointed as director')).toBeVisible();
  await expect(page.getByText(/You're offline. Showing alerts saved at/)).toBeVisible();
});
