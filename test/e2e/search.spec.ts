import { expect, test } from './support/fixtures';
import { goOffline } from './support/network';
import { scrollToEnd, searchFor } from './support/research';

test.beforeEach(({ page }) => page.goto('/'));

test('search by name shows results, each with a number and a status badge', async ({ page }) => {
  await searchFor(page, 'acme');
  await expect(page.getByText('ACME JOINERY LIMITED')).toBeVisible();
  const rows = await page.getByTestId('company-item').allInnerTexts();
  expect(rows.length).toBeGreaterThan(5);
  for (const row of rows) {
    expect(row).toMatch(/\b[A-Z\d]{2}\d{6}\b/);
    expect(row).toMatch(/Active|Administration|Liquidation|Dissolved|strike/i);
  }
});

test('search by short number looks up the zero-padded profile', async ({ page }) => {
  await searchFor(page, '123');
  await page.getByText('00000123').click();
  await expect(
    page.getByRole('heading', { name: 'THAMES & MEDWAY LIGHTERAGE COMPANY LIMITED' }),
  ).toBeVisible();
});

test('the second page of results loads on scrolling', async ({ page }) => {
  await searchFor(page, 'acme');
  await expect(page.getByText('ACME JOINERY LIMITED')).toBeVisible();
  await expect(async () => {
    await scrollToEnd(page, 'search-results');
    await expect(page.getByText('ACME MARINE (UK) LIMITED')).toBeInViewport({ timeout: 500 });
  }).toPass();
});

test('the field keeps its focus while the title card shrinks', async ({ page }) => {
  await page.getByRole('searchbox').click();
  await page.keyboard.type('tern');
  await expect(page.getByText('TERN BAKERY LTD')).toBeVisible();
});

test('saved results and profiles are shown offline after a restart', async ({ page }) => {
  await searchFor(page, 'moorland');
  await page.getByText('MOORLAND OPTICS LTD').click();
  await expect
    .poll(() => page.evaluate(() => localStorage.getItem('query-cache')))
    .toContain('risk-indicators');
  await goOffline(page);

  await page.goto('/');
  await searchFor(page, 'moorland');
  await expect(page.getByText(/You're offline\. Showing results saved/)).toBeVisible();
  await page.getByText('MOORLAND OPTICS LTD').click();
  await expect(page.getByText(/You're offline\. Showing details saved/)).toBeVisible();
  await expect(page.getByText('No insolvency history')).toBeVisible();
});
