import { readFile } from 'node:fs/promises';

import { API_URL } from './support/addresses';
import { expect, test } from './support/fixtures';
import { sendRegisterCommand } from './support/register';
import { openSection, readPdfText, scrollToEnd, searchFor } from './support/research';

test('a company with charges and no insolvency lists charges and "None on record"', async ({
  page,
}) => {
  await page.goto('/company/08412207');
  await openSection(page, 'Charges');
  await expect(page.getByTestId('charge-item')).toHaveCount(3);
  await expect(page.getByText('Aire Valley Asset Finance Limited')).toBeVisible();
  await openSection(page, 'Insolvency');
  await expect(page.getByText('None on record')).toBeVisible();
});

test('the check of a sanctioned owner scrolls to the owners', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 520 });
  await page.goto('/company/OE021765');

  await page
    .getByTestId('risk-indicator')
    .filter({ hasText: /sanction/i })
    .click();

  await expect
    .poll(async () => (await page.getByText('Who controls it').boundingBox())!.y)
    .toBeLessThan(260);
});

test('reopening a profile sends no request', async ({ page }) => {
  await page.goto('/');
  await searchFor(page, 'cairn');
  const result = page.getByTestId('company-item');
  await result.click();
  await expect(page.getByText('No insolvency history')).toBeVisible();
  await openSection(page, 'Insolvency');
  await expect(page.getByText('The register lists no insolvency cases')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  const requestedUrls: string[] = [];
  await page.route(`${API_URL}/**`, (route) => {
    requestedUrls.push(route.request().url());
    return route.abort();
  });
  await result.click();
  await expect(page.getByText('No insolvency history')).toBeVisible();
  expect(requestedUrls).toEqual([]);
});

test('a history of 8,371 filings loads as it scrolls and mounts few rows', async ({ page }) => {
  let hasLoadedTenthPage = false;
  page.on('response', (response) => {
    hasLoadedTenthPage ||= response.url().endsWith('/filings?page=10');
  });
  await page.goto('/company/00731552?section=filings');
  await expect(page.getByTestId('filing-item').first()).toBeVisible();
  await expect
    .poll(() => scrollToEnd(page, 'profile-list').then(() => hasLoadedTenthPage), {
      intervals: [200],
      timeout: 60_000,
    })
    .toBe(true);
  expect(await page.getByTestId('filing-item').count()).toBeLessThan(60);
});

test('the tabs stay in view while a section scrolls', async ({ page }) => {
  await page.goto('/company/08412207?section=filings');
  await expect(page.getByTestId('filing-item').first()).toBeVisible();
  await scrollToEnd(page, 'profile-list');
  await expect(page.getByRole('tab', { name: 'Officers' })).toBeInViewport();
  await openSection(page, 'Officers');
  await expect(page.getByText('Priya Nair', { exact: true })).toBeInViewport();
});

test('the pinned tabs do not move when an empty section is opened', async ({ page }) => {
  await page.goto('/company/08412207?section=filings');
  await expect(page.getByTestId('filing-item').first()).toBeVisible();
  await scrollToEnd(page, 'profile-list');
  await expect(page.getByRole('button', { name: 'Export' })).not.toBeInViewport();
  await openSection(page, 'Insolvency');
  await expect(page.getByText('None on record')).toBeInViewport();
  await expect(page.getByRole('button', { name: 'Export' })).not.toBeInViewport();
});

test('filings filter by category', async ({ page }) => {
  await page.goto('/company/08412207?section=filings');
  await page.getByRole('radio', { name: 'Address' }).click();
  await expect(page.getByTestId('filing-item')).toHaveText([/14 Foundry Lane/]);
});

test("a filing's PDF opens and is shared", async ({ page }) => {
  await page.goto('/company/08412207?section=filings');
  await page.getByRole('radio', { name: 'Charges' }).click();
  await page.getByText(/3 Mar 2025 · .* · 24\spages/).click();
  await expect(page.getByText('Page 1 of 24')).toBeVisible();
  const downloadPromise = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Share' }).click();
  const download = await downloadPromise;
  expect(download.suggestedFilename()).toBe('ACME JOINERY LIMITED 08412207 MR01 2025-03-03.pdf');
  expect(readPdfText(await readFile(await download.path()))).toContain('Page 24 of 24');
});

test('a filing with no document says "Document not available"', async ({ page }) => {
  await page.goto('/company/02210458?section=filings');
  await expect(page.getByTestId('filing-item').first()).toBeVisible();
  const incorporation = page.getByText('14 Jan 1988 · Incorporation');
  await expect
    .poll(() => scrollToEnd(page, 'profile-list').then(() => incorporation.count()))
    .toBe(1);
  await incorporation.click();
  await expect(page.getByText('Document not available')).toBeVisible();
});

test("an officer's other companies open their profiles", async ({ page }) => {
  await page.goto('/company/08412207?section=officers');
  await page.getByText('Priya Nair').click();
  await page.getByTestId('company-item').filter({ hasText: 'Dissolved' }).click();
  await expect(page.getByRole('heading', { name: 'ACME HIRE LTD' })).toBeVisible();
});

test('markup in a name is shown as text', async ({ page }) => {
  await page.goto('/company/13377001');
  await expect(page.getByRole('heading', { name: '"><B>OAK</B> & ASH LTD' })).toBeVisible();
});

test('a first overview costs at most 7 register requests, and a second device none', async ({
  page,
  openDevice,
}) => {
  const number = '90004242';
  async function viewOverview(device: typeof page) {
    await device.goto(`/company/${number}`);
    await expect
      .poll(() => device.evaluate(() => localStorage.getItem('query-cache')))
      .toContain('appointment_id');
    await expect(device.getByText('Owns 75% or more of the shares')).toBeVisible();
    return sendRegisterCommand('get_call_count', { path: `/company/${number}*` });
  }

  const firstCount = await viewOverview(page);
  expect(firstCount).toBeLessThanOrEqual(7);
  expect(await viewOverview(await openDevice())).toBe(firstCount);
});

test('a section that the register fails to return loads on Retry', async ({ page }) => {
  const number = '90004243';
  await sendRegisterCommand('fail_requests', { path: `/company/${number}/charges` });
  await page.goto(`/company/${number}?section=charges`);
  await expect(page.getByText("Couldn't load charges")).toBeVisible();
  await expect(page.getByText('None on record')).toBeHidden();

  await sendRegisterCommand('clear_faults', {});
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByText('None on record')).toBeVisible();
});

test('a partnership of 1,943 officers loads to its end and mounts few rows', async ({ page }) => {
  let hasLoadedLastPage = false;
  page.on('response', (response) => {
    hasLoadedLastPage ||= response.url().endsWith('/officers?page=20');
  });
  await page.goto('/company/OC304519?section=officers');
  await expect(page.getByTestId('officer-item').first()).toBeVisible();
  await expect
    .poll(() => scrollToEnd(page, 'profile-list').then(() => hasLoadedLastPage), {
      intervals: [200],
      timeout: 90_000,
    })
    .toBe(true);
  expect(await page.getByTestId('officer-item').count()).toBeLessThan(60);
});
