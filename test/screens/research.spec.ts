import { writeFile } from 'node:fs/promises';

import { expect, test } from '../e2e/support/fixtures';
import { failRequests, goOffline, stallRequests } from '../e2e/support/network';
import { sendRegisterCommand } from '../e2e/support/register';
import { createReport, scrollToEnd, searchFor } from '../e2e/support/research';
import { captureScreen } from './capture';

const PROFILE_SCENES = [
  { name: 'overview', path: '08412207', readyText: 'Accounts are overdue', height: 1300 },
  { name: 'clear', path: '13980021', readyText: 'No insolvency history' },
  { name: 'long-name', path: '12650418', readyText: 'No insolvency history' },
  { name: 'sanctioned', path: 'OE021765', readyText: 'Stefan Draven' },
  { name: 'minimal', path: 'CE019204', readyText: 'Another registrar' },
  { name: 'officers', path: '08412207?section=officers', readyText: 'Priya Nair', height: 1200 },
  { name: 'filings', path: '08412207?section=filings', readyText: 'Tom Ashby' },
  { name: 'insolvency', path: '02210458?section=insolvency', readyText: 'Case 1', height: 1200 },
  { name: 'none-on-record', path: '08412207?section=insolvency', readyText: 'None on record' },
  { name: 'not-found', path: '99999999', readyText: 'Company not found' },
];

for (const { name, path, readyText, height } of PROFILE_SCENES) {
  test(`company-${name}`, async ({ page }) => {
    await page.goto(`/company/${path}`);
    await expect(page.getByText(readyText).first()).toBeVisible();
    await captureScreen(page, `company-${name}`, { height });
  });
}

test('company-charges', async ({ page }) => {
  await page.goto('/company/08412207?section=charges');
  await page.getByText('Show what it covers').first().click();
  await captureScreen(page, 'company-charges', { height: 1400 });
});

test('company-scrolled', async ({ page }) => {
  await page.goto('/company/08412207?section=filings');
  await expect(page.getByText('Tom Ashby')).toBeVisible();
  await scrollToEnd(page, 'profile-list');
  await captureScreen(page, 'company-scrolled');
});

test('company-no-case-details', async ({ page }) => {
  const number = '90004244';
  await sendRegisterCommand('set_status', { number, status: 'liquidation' });
  await page.goto(`/company/${number}?section=insolvency`);
  await expect(page.getByText('without case details')).toBeVisible();
  await captureScreen(page, 'company-no-case-details');
});

test('company-loading', async ({ page }) => {
  await stallRequests(page, /^\/companies\//);
  await page.goto('/company/08412207');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'company-loading');
});

test('company-errors', async ({ page }) => {
  await failRequests(page, /^\/companies\/\w+\/./);
  await page.goto('/company/08412207');
  await expect(page.getByText('Not checked')).toBeVisible();
  await captureScreen(page, 'company-overview-error');
  await page.getByRole('tab', { name: 'Charges' }).click();
  await expect(page.getByText("Couldn't load charges")).toBeVisible();
  await captureScreen(page, 'company-section-error');
});

test('search-results', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByText('from £')).toBeVisible();
  await captureScreen(page, 'search-empty');
  await searchFor(page, 'zzzz');
  await expect(page.getByText('No companies match')).toBeVisible();
  await captureScreen(page, 'search-no-results');
  await searchFor(page, 'acme');
  await expect(page.getByText('ACME JOINERY LIMITED')).toBeVisible();
  await captureScreen(page, 'search-results');
  await goOffline(page);
  await captureScreen(page, 'search-offline');
});

test('search-pending', async ({ page }) => {
  await page.goto('/');
  await failRequests(page, /^\/companies$/);
  await searchFor(page, 'acme');
  await expect(page.getByText("Couldn't search")).toBeVisible();
  await captureScreen(page, 'search-error');
  await stallRequests(page, /^\/companies$/);
  await searchFor(page, 'tern');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'search-loading');
});

test('search-recent', async ({ page }) => {
  await page.goto('/');
  for (const text of ['tern bakery', 'leith', 'joinery']) {
    await searchFor(page, text);
    await page.getByTestId('company-item').filter({ hasText: text }).click();
    await expect(page.getByRole('button', { name: 'Export' })).toBeVisible();
    await page.getByRole('button', { name: 'Back' }).click();
  }
  await page.getByRole('button', { name: 'Cancel' }).click();
  await captureScreen(page, 'search-recent');
});

test('officer-appointments', async ({ page }) => {
  await page.goto('/company/08412207?section=officers');
  await page.getByText('Priya Nair').click();
  await expect(page.getByText('ACME HIRE LTD')).toBeVisible();
  await captureScreen(page, 'officer-appointments');
});

test('filing-viewer', async ({ page }) => {
  await page.goto('/company/08412207?section=filings');
  await page.getByText('Tom Ashby').click();
  await expect(page.getByText('Page 1 of 2')).toBeVisible();
  // The browser's PDF viewer gives no signal when it has painted.
  await page.waitForTimeout(3000);
  await captureScreen(page, 'filing-viewer');
  await page.getByRole('button', { name: 'Back' }).click();
  await stallRequests(page, /\/document$/);
  await page.getByText('Tom Ashby').click();
  await captureScreen(page, 'filing-loading');
});

test('filing-unavailable', async ({ page }) => {
  await page.goto('/company/08412207/filing/unknown');
  await expect(page.getByText('Document not available')).toBeVisible();
  await captureScreen(page, 'filing-unavailable');
});

test('report-sheet', async ({ page }) => {
  await page.goto('/company/02210458');
  await page.getByRole('button', { name: 'Export' }).click();
  await expect(page.getByText(/^\d+ filings$/)).toBeVisible();
  await captureScreen(page, 'report-sheet');
  await writeFile('screenshots/report.pdf', (await createReport(page)).pdf);
});

test('report-blocked', async ({ page }) => {
  await page.goto('/company/08412207');
  await expect(page.getByText('Accounts are overdue')).toBeVisible();
  await goOffline(page);
  await captureScreen(page, 'company-offline');
  await page.getByRole('button', { name: 'Export' }).click();
  await page.getByRole('button', { name: 'Create PDF' }).click();
  await expect(page.getByText(/Not saved in full/)).toBeVisible();
  await captureScreen(page, 'report-blocked');
});
