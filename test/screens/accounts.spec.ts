import { expect, test } from '../e2e/support/fixtures';
import { answerUnlockPrompts } from '../e2e/support/lock';
import { failRequests, goOffline, stallRequests } from '../e2e/support/network';
import {
  callApi,
  createEmail,
  FOUNDER_EMAIL,
  getWrongCode,
  readLatestCode,
  signIn,
  submitEmail,
} from '../e2e/support/session';
import { captureScreen } from './capture';

const CODES_PER_HOUR = 5;

test('sign in', async ({ page }) => {
  await page.goto('/sign-in');
  await page.getByLabel('Email address').waitFor();
  await captureScreen(page, 'sign-in-email');

  await submitEmail(page, 'sam@example');
  await expect(page.getByText('Enter an email address like')).toBeVisible();
  await captureScreen(page, 'sign-in-invalid-email');

  const email = createEmail();
  const goOnline = await goOffline(page);
  await submitEmail(page, email);
  await expect(page.getByText('Check your connection')).toBeVisible();
  await captureScreen(page, 'sign-in-offline');

  await goOnline();
  await submitEmail(page, email);
  await page.getByLabel('6-digit code').fill('482');
  await captureScreen(page, 'sign-in-code');

  await page.getByLabel('6-digit code').fill(getWrongCode(await readLatestCode(email)));
  await expect(page.getByText("That code isn't right.")).toBeVisible();
  await captureScreen(page, 'sign-in-wrong-code');
});

test('sign in past the limit of codes', async ({ page }) => {
  const email = createEmail();
  for (let count = 0; count < CODES_PER_HOUR; count += 1) {
    await callApi('POST', '/auth/request-code', { body: { email } });
  }
  await page.goto('/sign-in');
  await submitEmail(page, email);
  await expect(page.getByText('I have a code')).toBeVisible();
  await captureScreen(page, 'sign-in-too-many-codes');
});

test('settings signed out, on a device with no passcode', async ({ page }) => {
  await page.addInitScript(() => localStorage.setItem('preview.unlockMethod', 'none'));
  await page.goto('/settings');
  await expect(page.getByText('Set a passcode')).toBeVisible();
  await captureScreen(page, 'settings-signed-out');
});

test('settings signed in', async ({ page }) => {
  await signIn(page, FOUNDER_EMAIL);
  await page.goto('/settings');
  await expect(page.getByText('Lock with Face ID')).toBeVisible();
  await captureScreen(page, 'settings', { height: 1100 });

  await page.getByRole('button', { name: 'Sign out' }).click();
  await captureScreen(page, 'settings-sign-out');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await page.getByRole('button', { name: 'Delete account' }).click();
  await expect(page.getByText('Kept by law')).toBeVisible();
  await captureScreen(page, 'settings-delete-account', { height: 1100 });
});

test('account deletion loading and failed', async ({ page }) => {
  await signIn(page);
  await stallRequests(page, /deletion-preview/);
  await page.goto('/settings');
  await page.getByRole('button', { name: 'Delete account' }).click();
  await captureScreen(page, 'settings-delete-account-loading');

  await failRequests(page, /deletion-preview/);
  await page.reload();
  await page.getByRole('button', { name: 'Delete account' }).click();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'settings-delete-account-failed');
});

test('account deletion refused', async ({ page }) => {
  await signIn(page);
  await page.goto('/settings');
  await page.getByRole('button', { name: 'Delete account' }).click();
  await expect(page.getByText('Removed for good')).toBeVisible();
  await failRequests(page, /^\/me$/);
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await expect(page.getByText('Duly is unavailable')).toBeVisible();
  await captureScreen(page, 'settings-delete-account-refused');
});

test('privacy and about', async ({ page }) => {
  await page.goto('/privacy');
  await expect(page.getByText('erased 7 years after')).toBeVisible();
  await captureScreen(page, 'privacy', { height: 2060 });

  await page.goto('/about');
  await expect(page.getByText('Where the data comes from')).toBeVisible();
  await captureScreen(page, 'about');
});

test('lock screen', async ({ page }) => {
  answerUnlockPrompts(page, [false]);
  await page.addInitScript(() => localStorage.setItem('secure.app-lock', 'on'));
  await page.goto('/');
  await expect(page.getByText("Face ID didn't recognise you.")).toBeVisible();
  await captureScreen(page, 'lock-failed');

  await page.evaluate(() => localStorage.setItem('preview.unlockMethod', 'none'));
  await page.reload();
  await expect(page.getByText('no longer has a passcode')).toBeVisible();
  await captureScreen(page, 'lock-no-passcode');
});
