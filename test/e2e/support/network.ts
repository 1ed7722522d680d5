import type { Page } from '@playwright/test';

import { API_URL } from './addresses';

const API_PATTERN = `${API_URL}/**`;

function announceConnection(isOnline: boolean) {
  Object.defineProperty(navigator, 'onLine', { configurable: true, value: isOnline });
  (navigator as any).connection.dispatchEvent(new Event('change'));
}

/** Cuts the app off from the API, also across reloads. The preview itself still loads. */
export async function goOffline(page: Page) {
  await page.route(API_PATTERN, (route) => route.abort('internetdisconnected'));
  const script = await page.addInitScript(announceConnection, false);
  await page.evaluate(announceConnection, false);
  return async function goOnline() {
    await script.dispose();
    await page.unroute(API_PATTERN);
    await page.evaluate(announceConnection, true);
  };
}

function matchApiPath(path: RegExp) {
  return (url: URL) => url.origin === API_URL && path.test(url.pathname);
}

/** Leaves requests to `path` unanswered, which keeps a screen in its loading state. */
export async function stallRequests(page: Page, path: RegExp) {
  await page.route(matchApiPath(path), () => undefined);
}

export async function failRequests(page: Page, path: RegExp) {
  await page.route(matchApiPath(path), (route) =>
    route.fulfill({
      status: 503,
      headers: { 'Access-Control-Allow-Origin': '*' },
      json: {
        code: 'unavailable',
        message: 'Duly is unavailable for a moment. Try again shortly.',
        field_errors: {},
      },
    }),
  );
}
