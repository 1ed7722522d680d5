import { resolve } from 'node:path';

import { expect, test } from './support/fixtures';
import { sendRegisterCommand } from './support/register';
import { createReport, openSection, readPdfText, searchFor } from './support/research';

const RECORDINGS_DIRECTORY = process.env.REGISTER_RECORDINGS_DIRECTORY;
const UNREADABLE_TEXT = /[{}]|undefined|\bnull\b|NaN|Invalid Date|&amp;|Couldn't load/;

const ROW_TEST_IDS = {
  Officers: 'officer-item',
  Filings: 'filing-item',
  Charges: 'charge-item',
  Insolvency: 'insolvency-case',
};

/** `listed` names the sections that have a recording with items. The others are empty. */
const COMPANIES = [
  { number: '00104206', name: '104206 LIMITED', listed: ['Officers', 'Filings', 'Charges'] },
  { number: '00445790', name: 'TESCO PLC', listed: ['Officers', 'Filings', 'Charges'] },
  { number: '04374209', name: 'COMMUNITY ACCOUNTANCY', listed: ['Filings', 'Insolvency'] },
  { number: '00000006', name: 'MARINE AND GENERAL MUTUAL', listed: ['Filings', 'Charges'] },
  { number: 'OC303675', name: 'DELOITTE LLP', listed: ['Officers', 'Filings'] },
  { number: 'SC090312', name: 'NATWEST MARKETS PLC', listed: ['Charges'] },
  { number: 'SC535479', name: 'JR GIRDERS LTD', listed: ['Officers', 'Filings'] },
  { number: 'FC032315', name: 'CIC PRIVATE DEBT', listed: ['Filings'] },
  { number: 'BR026263', name: 'CIC INTERNATIONAL REALTY', listed: [] },
  { number: 'CE020555', name: 'COMMUNITY ACCOMMODATION GROUP', listed: [] },
];

test.skip(!RECORDINGS_DIRECTORY, 'REGISTER_RECORDINGS_DIRECTORY is not set');

test.beforeAll(() =>
  sendRegisterCommand('serve_recordings', { directory: resolve(RECORDINGS_DIRECTORY!) }),
);
test.afterAll(() => sendRegisterCommand('serve_recordings', { directory: null }));

test('a recorded name search opens a recorded profile', async ({ page }) => {
  await page.goto('/');
  await searchFor(page, 'tesco');
  await page.getByTestId('company-item').filter({ hasText: '00445790' }).click();
  await expect(page.getByRole('heading', { name: 'TESCO PLC' })).toBeVisible();
  await expect(page.getByText('2 outstanding charges')).toBeVisible();
});

for (const { number, name, listed } of COMPANIES) {
  test(`every section of recorded company ${number} is readable`, async ({ page }) => {
    await page.goto('/');
    await searchFor(page, number);
    await page.getByTestId('company-item').filter({ hasText: name }).click();
    const profile = page.getByTestId('profile-list');
    await expect(profile.getByTestId('risk-indicator').first()).toBeVisible();
    await expect(profile).not.toContainText(UNREADABLE_TEXT);

    for (const [section, testId] of Object.entries(ROW_TEST_IDS)) {
      await openSection(page, section);
      const content = listed.includes(section)
        ? profile.getByTestId(testId).first()
        : profile.getByText(/^The register lists no|^Another registrar keeps/);
      await expect(content, section).toBeVisible();
      await expect(profile, section).not.toContainText(UNREADABLE_TEXT);
    }
  });
}

test("a recorded officer's appointments are listed", async ({ page }) => {
  await page.goto('/officer/few-companies');
  await expect(page.getByTestId('company-item').first()).toBeVisible();
  await expect(page.locator('#root')).not.toContainText(UNREADABLE_TEXT);
});

test("a recorded company's report is readable", async ({ page }) => {
  await page.goto('/company/06732228');
  await page.getByRole('button', { name: 'Export' }).click();
  const text = readPdfText((await createReport(page)).pdf);
  expect(text).toContain('WOOLWORTHS LIMITED');
  expect(text).toContain('60 filings');
  expect(text).not.toMatch(UNREADABLE_TEXT);
});
