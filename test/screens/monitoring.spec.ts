import type { Page } from '@playwright/test';

import { API_URL } from '../e2e/support/addresses';
import { expect, test } from '../e2e/support/fixtures';
import {
  addFollowedCompany,
  changeCompany,
  dragLeft,
  runMonitoring,
  setPushPermission,
  swipeLeft,
} from '../e2e/support/monitoring';
import { failRequests, goOffline, stallRequests } from '../e2e/support/network';
import { callApi, FOUNDER_EMAIL, signIn } from '../e2e/support/session';
import { captureScreen } from './capture';

const SCREENS = [
  { name: 'watchlist', path: /^\/watches$/, emptyText: 'Find a company', text: 'Last checked' },
  { name: 'alerts', path: /^\/alerts$/, emptyText: 'No alerts yet', text: 'LEITH CARGO LTD' },
];

async function openScreen(page: Page, url: string, expectedText: string) {
  await page.goto(url);
  await expect(page.getByText(expectedText).first()).toBeVisible();
}

for (const { name, path, emptyText, text } of SCREENS) {
  test(`${name} list and offline`, async ({ page }) => {
    await setPushPermission(page, 'granted');
    await signIn(page, FOUNDER_EMAIL);
    await openScreen(page, `/${name}`, text);
    await captureScreen(page, `${name}-list`);

    await goOffline(page);
    await expect(page.getByText("You're offline.")).toBeVisible();
    await captureScreen(page, `${name}-offline`);
  });

  test(`${name} without data`, async ({ page }) => {
    await openScreen(page, `/${name}`, 'Sign in');
    await captureScreen(page, `${name}-signed-out`, { height: 640 });

    await signIn(page);
    await stallRequests(page, path);
    await page.goto(`/${name}`);
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
    await captureScreen(page, `${name}-loading`, { height: 640 });

    await failRequests(page, path);
    await openScreen(page, `/${name}`, "Couldn't load");
    await captureScreen(page, `${name}-error`, { height: 640 });

    await page.unrouteAll();
    await openScreen(page, `/${name}`, emptyText);
    await captureScreen(page, `${name}-empty`, { height: 640 });
  });
}

test('watchlist gestures and filter', async ({ page }) => {
  const { token } = await signIn(page);
  for (const number of ['SC512044', '08412207', '13980021', '12650418']) {
    await callApi('PUT', `/watches/${number}`, { token });
  }
  await openScreen(page, '/watchlist', 'Last checked');

  const row = page.getByRole('button', { name: /TERN BAKERY/ });
  const endTouch = await dragLeft(row, 100);
  // A phone cancels the row's press once the swipe begins. In a browser, a window blur does.
  await page.evaluate(() => dispatchEvent(new Event('blur')));
  await captureScreen(page, 'watchlist-swipe');
  await endTouch();
  await openScreen(page, '/watchlist', 'Last checked');

  await swipeLeft(page.getByRole('button', { name: /LEITH CARGO/ }));
  await expect(page.getByText('Removed LEITH CARGO LTD')).toBeVisible();
  await captureScreen(page, 'watchlist-undo');

  await page.getByRole('searchbox').fill('zebra');
  await captureScreen(page, 'watchlist-no-match');
});

test('watchlist behind', async ({ page }) => {
  const { token } = await signIn(page, FOUNDER_EMAIL);
  const watchlist = await callApi('GET', '/watches', { token });
  const last_checked_at = new Date(Date.now() - 95 * 60_000).toISOString();
  await page.route(`${API_URL}/watches`, (route) =>
    route.fulfill({
      headers: { 'Access-Control-Allow-Origin': '*' },
      json: { ...watchlist, summary: { ...watchlist.summary, is_behind: true, last_checked_at } },
    }),
  );
  await openScreen(page, '/watchlist', 'running late');
  await captureScreen(page, 'watchlist-behind');
});

test('alerts with notifications denied', async ({ page }) => {
  await setPushPermission(page, 'denied');
  const { token } = await signIn(page);
  const number = await addFollowedCompany(token, '"><B>OAK</B> & ASH LTD');
  await callApi('PUT', '/watches/12650418', { token });
  await changeCompany('12650418', 'filing');
  await changeCompany(number, 'officer');
  await changeCompany(number, 'status');
  await runMonitoring();
  await openScreen(page, '/alerts', 'Mark all read');
  await captureScreen(page, 'alerts-denied');
});

test('follow with the permission prompt', async ({ page }) => {
  await signIn(page);
  await page.goto('/company/13980021');
  await page.getByRole('button', { name: 'Follow', exact: true }).first().click();
  await expect(page.getByText('Turn on notifications')).toBeVisible();
  await captureScreen(page, 'follow-permission');

  await page.getByRole('button', { name: 'Not now' }).click();
  await expect(page.getByRole('button', { name: 'Following' }).first()).toBeVisible();
  await captureScreen(page, 'follow-following', { height: 640 });
});

test('follow refused at the limit', async ({ page }) => {
  await setPushPermission(page, 'granted');
  await signIn(page);
  await page.route(`${API_URL}/watches/13980021`, (route) =>
    route.fulfill({
      status: 409,
      headers: { 'Access-Control-Allow-Origin': '*' },
      json: {
        code: 'follow_limit_reached',
        message:
          'You can follow up to 200 companies. Remove one from your watchlist to follow another.',
        field_errors: {},
      },
    }),
  );
  await page.goto('/company/13980021');
  await page.getByRole('button', { name: 'Follow', exact: true }).first().click();
  await expect(page.getByText('You can follow up to 200')).toBeVisible();
  await captureScreen(page, 'follow-limit', { height: 640 });
});

test('alerts with every type turned off', async ({ page }) => {
  const { token } = await signIn(page);
  const alert_prefs = { status: false, filings: false, officers: false };
  await callApi('PATCH', '/me', { token, body: { alert_prefs } });
  await openScreen(page, '/alerts', 'turned off every kind');
  await captureScreen(page, 'alerts-turned-off', { height: 640 });
});
