import { expect, test } from '../e2e/support/fixtures';
import { captureScreen } from './capture';

test('unknown link', async ({ page }) => {
  await page.goto('/no-such-screen');
  await expect(page.getByText("That link doesn't open anything")).toBeVisible();
  await captureScreen(page, 'shell-unknown-link');
});
