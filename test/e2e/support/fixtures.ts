import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';

import { API_URL } from './addresses';

async function connectToServer(context: BrowserContext) {
  await context.addInitScript((url) => {
    if (location.protocol === 'http:') localStorage.setItem('preview.apiUrl', url);
  }, API_URL);
}

export const test = base.extend<{ openDevice: () => Promise<Page> }>({
  context: async ({ context }, provide) => {
    const pageErrors: string[] = [];
    context.on('weberror', (event) =>
      pageErrors.push(event.error().stack ?? event.error().message),
    );
    await connectToServer(context);
    await provide(context);
    expect(pageErrors).toEqual([]);
  },

  /** Opens a page with storage of its own, as on a second phone. */
  openDevice: async ({ browser }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      await connectToServer(context);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

export { expect };
