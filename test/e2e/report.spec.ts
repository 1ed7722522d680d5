import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { goOffline } from './support/network';
import { sendRegisterCommand } from './support/register';
import { createReport, readPdfText } from './support/research';

async function openExportSheet(page: Page, number: string) {
  await page.goto(`/company/${number}`);
  await page.getByRole('button', { name: 'Export' }).click();
}

test('an export with Officers selected holds the officers and the retrieval timestamp', async ({
  page,
}) => {
  await openExportSheet(page, '08412207');
  for (const name of ['Checks', 'Who controls it', 'Charges', 'Insolvency', 'Filings']) {
    await page.getByRole('switch', { name }).click();
  }
  const { fileName, pdf } = await createReport(page);

  const text = readPdfText(pdf);
  for (const name of ['Priya Nair', 'Daniel Whitlock', 'Tom Ashby', 'Alan Reed', 'Helen Marsh']) {
    expect(text).toContain(name);
  }
  expect(text).toMatch(/Data from the UK companies register, retrieved \d+ \w{3} \d{4}, \d\d:\d\d/);
  expect(text).not.toContain('Pennine Mutual Bank');
  expect(fileName).toMatch(/^ACME JOINERY LIMITED 08412207 \d{4}-\d\d-\d\d\.pdf$/);
});

test('a report of a long history holds 500 filings and says so', async ({ page }) => {
  await openExportSheet(page, '00731552');
  const text = readPdfText((await createReport(page)).pdf);
  expect(text).toContain('500 of 8,371');
  expect(text.match(/· (SH01|AA|CS01)\b/g)).toHaveLength(500);
});

test('markup in a name is printed as text', async ({ page }) => {
  await openExportSheet(page, '13377001');
  const text = readPdfText((await createReport(page)).pdf);
  expect(text).toContain('"><B>OAK</B> & ASH LTD');
  expect(text).not.toContain('&amp;');
});

test('offline, a section that is not saved blocks the export until it is left out', async ({
  page,
}) => {
  await page.goto('/company/00431207');
  await expect
    .poll(() => page.evaluate(() => localStorage.getItem('query-cache')))
    .toContain('appointment_id');
  await goOffline(page);
  await page.getByRole('button', { name: 'Export' }).click();
  await page.getByRole('button', { name: 'Create PDF' }).click();
  await expect(page.getByText(/Not saved in full on this device: Filings\./)).toBeVisible();

  await page.getByRole('switch', { name: 'Filings' }).click();
  expect(readPdfText((await createReport(page)).pdf)).toContain('2 current');
});

test.describe('in a time zone behind the UK', () => {
  test.use({ timezoneId: 'America/Vancouver' });

  test('a date is the same day on screen and in the PDF', async ({ page }) => {
    const number = '15810701';
    await sendRegisterCommand('add_company', {
      number,
      name: 'MIDSUMMER LANE LTD',
      incorporated_on: '2024-07-01',
    });
    await openExportSheet(page, number);
    await expect(page.getByText('Incorporated 1 Jul 2024')).toBeVisible();
    expect(readPdfText((await createReport(page)).pdf)).toMatch(/Incorporated +1 Jul 2024/);
  });
});
