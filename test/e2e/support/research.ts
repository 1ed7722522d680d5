import { execFileSync } from 'node:child_process';

import { expect, type Page } from '@playwright/test';

export async function searchFor(page: Page, text: string) {
  await page.getByRole('searchbox').fill(text);
}

export async function openSection(page: Page, name: string) {
  await page.getByRole('tablist', { name: 'Sections' }).getByRole('tab', { name }).click();
}

/** Scrolls a FlashList, whose scroll view is the element with `testId`, to its end. */
export async function scrollToEnd(page: Page, testId: string) {
  await page.getByTestId(testId).evaluate((element) => {
    element.scrollTop = element.scrollHeight;
  });
}

/** Presses Create PDF, and prints the document that the preview hands to the print dialog. */
export async function createReport(page: Page) {
  // An open print dialog would block `popup.pdf`.
  await page.context().addInitScript(() => (window.print = () => undefined));
  const popupPromise = page.waitForEvent('popup');
  await page.getByRole('button', { name: 'Create PDF' }).click();
  const popup = await popupPromise;
  await expect(popup).toHaveTitle(/\.pdf$/);
  const report = {
    fileName: await popup.title(),
    pdf: await popup.pdf({ preferCSSPageSize: true }),
  };
  await popup.close();
  return report;
}

export function readPdfText(pdf: Buffer) {
  return execFileSync('pdftotext', ['-layout', '-', '-'], { input: pdf, encoding: 'utf8' });
}
