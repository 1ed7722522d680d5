import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const OUTPUT_DIRECTORY = 'screenshots';
const LAYOUT_SETTLE_MS = 500;

const VARIANTS = [
  { colorScheme: 'light', width: 390, hasLargeText: false },
  { colorScheme: 'dark', width: 390, hasLargeText: false },
  { colorScheme: 'dark', width: 320, hasLargeText: false },
  { colorScheme: 'light', width: 320, hasLargeText: true },
] as const;

/** Tells the preview the text size, which selects its large-text layouts. */
function setFontScale(scale: number) {
  document.documentElement.style.fontSize = `${scale * 100}%`;
  dispatchEvent(new Event('resize'));
}

/** Imitates a phone's 200% text size, with the app's limits for headlines, bars and icons. */
function enlargeText() {
  const elements = [...document.querySelectorAll<HTMLElement>('body *')].filter(
    (element) =>
      !element.closest('[aria-hidden="true"], [role="tablist"][aria-label="Main"]') &&
      (element.matches('input, textarea') ||
        [...element.childNodes].some((node) => node.nodeType === Node.TEXT_NODE)),
  );
  const rules = elements.map((element, index) => {
    const { fontSize, lineHeight, whiteSpace } = getComputedStyle(element);
    const size = parseFloat(fontSize);
    const isBarTitle = size === 17 && whiteSpace === 'nowrap';
    const scale = size >= 30 || isBarTitle ? 1.3 : size >= 23 ? 1.5 : 2;
    element.dataset.textIndex = String(index);
    const scaledLineHeight =
      lineHeight === 'normal' ? lineHeight : `${parseFloat(lineHeight) * scale}px`;
    return `[data-text-index="${index}"] { font-size: ${size * scale}px !important; line-height: ${scaledLineHeight} !important }`;
  });
  const style = Object.assign(document.createElement('style'), {
    id: 'large-text',
    textContent: rules.join('\n'),
  });
  document.head.append(style);
}

function restoreText() {
  document.getElementById('large-text')?.remove();
  document
    .querySelectorAll('[data-text-index]')
    .forEach((element) => element.removeAttribute('data-text-index'));
}

async function findSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'], iframes: false })
    // These rules are about a web page's autofill tokens, title and keyboard, not a phone's.
    .disableRules(['autocomplete-valid', 'document-title', 'scrollable-region-focusable'])
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`),
    );
}

async function saveSheet(page: Page, name: string, images: Buffer[]) {
  const sheet = await page.context().browser()!.newPage();
  const tags = images.map(
    (image) => `<img src="data:image/png;base64,${image.toString('base64')}">`,
  );
  await sheet.setContent(
    `<body style="display: inline-flex; gap: 16px; margin: 0; padding: 16px; background: #8a93ad">${tags.join('')}</body>`,
  );
  await sheet.locator('body').screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.png` });
  await sheet.context().close();
}

/**
 * Saves the page's current state as screenshots/<name>.png, with both themes, both widths and
 * large text side by side, and fails the test on a serious accessibility finding.
 */
export async function captureScreen(page: Page, name: string, { height = 844 } = {}) {
  const originalViewport = page.viewportSize()!;
  const images: Buffer[] = [];
  for (const { colorScheme, width, hasLargeText } of VARIANTS) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({ width, height });
    if (hasLargeText) {
      await page.evaluate(setFontScale, 2);
      await page.waitForTimeout(LAYOUT_SETTLE_MS);
      await page.evaluate(enlargeText);
    }
    await page.waitForTimeout(LAYOUT_SETTLE_MS);
    images.push(await page.screenshot());
    if (width === 390)
      expect.soft(await findSeriousViolations(page), `${name}, ${colorScheme}`).toEqual([]);
  }
  await page.evaluate(restoreText);
  await page.evaluate(setFontScale, 1);
  await page.setViewportSize(originalViewport);
  await saveSheet(page, name, images);
}
