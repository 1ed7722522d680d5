import { expect, test } from './support/fixtures';
import { answerUnlockPrompts, leaveApp } from './support/lock';
import { goOffline } from './support/network';
import {
  callApi,
  completeSignIn,
  createEmail,
  getWrongCode,
  readLatestCode,
  signIn,
  submitEmail,
} from './support/session';

test('signs in with an emailed code after a wrong one, and stays signed in', async ({ page }) => {
  const email = createEmail();
  await page.goto('/settings');
  await page.getByRole('button', { name: 'Sign in' }).click();
  await submitEmail(page, email.toUpperCase());
  const code = await readLatestCode(email);

  await page.getByLabel('6-digit code').pressSequentially(getWrongCode(code));
  await expect(page.getByText("That code isn't right. 4 attempts left.")).toBeVisible();
  await page.keyboard.insertText(`${code.slice(0, 3)} ${code.slice(3)}`);

  await expect(page).toHaveURL('/settings');
  await page.reload();
  await expect(page.getByText(email)).toBeVisible();
});

test('keeps Sign In open with a message while offline', async ({ page }) => {
  await page.goto('/sign-in');
  await page.getByLabel('Email address').waitFor();
  const goOnline = await goOffline(page);

  await submitEmail(page, createEmail());
  await expect(page.getByText('Check your connection')).toBeVisible();
  await goOnline();
  await page.getByRole('button', { name: 'Send code' }).click();

  await expect(page.getByText('Check your email')).toBeVisible();
});

test('syncs the theme and alert types to a second device', async ({ page, openDevice }) => {
  const { token, user } = await signIn(page);
  await page.goto('/settings');
  await page.getByRole('tab', { name: 'Dark' }).click();
  await page.getByRole('switch', { name: 'New filings' }).click();
  await expect
    .poll(() => callApi('GET', '/me', { token }))
    .toMatchObject({ theme: 'dark', alert_prefs: { filings: false } });

  const secondDevice = await openDevice();
  await secondDevice.goto('/settings');
  await secondDevice.getByRole('button', { name: 'Sign in' }).click();
  await completeSignIn(secondDevice, user.email);

  await expect(secondDevice.getByRole('tab', { name: 'Dark', selected: true })).toBeVisible();
  await expect(secondDevice.getByRole('switch', { name: 'New filings' })).not.toBeChecked();
});

test("signing out revokes the token and removes the user's data from the device", async ({
  page,
}) => {
  const { token, user } = await signIn(page);
  await callApi('PUT', '/watches/13980021', { token });
  const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  await page.goto('/watchlist');
  await expect.poll(readStorage).toContain('TERN BAKERY');

  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect.poll(readStorage).not.toMatch(new RegExp(`TERN BAKERY|${token}|${user.id}`));
  await expect(callApi('GET', '/me', { token })).rejects.toThrow('401');
});

test('deleting the account signs out every device', async ({ page, openDevice }) => {
  const { user } = await signIn(page);
  const secondDevice = await openDevice();
  await secondDevice.goto('/settings');
  await secondDevice.getByRole('button', { name: 'Sign in' }).click();
  await completeSignIn(secondDevice, user.email);
  await expect(secondDevice.getByText('Watchlist synced')).toBeVisible();
  await page.goto('/settings');

  await page.getByRole('button', { name: 'Delete account' }).click();
  await expect(page.getByText('Removed for good')).toBeVisible();
  await page.getByRole('button', { name: 'Delete my account' }).click();

  await Promise.all([
    expect(page.getByText('Your account has been deleted.')).toBeVisible(),
    expect(secondDevice.getByText("You've been signed out.")).toBeVisible(),
  ]);
});

test('locks after 6 minutes but not 4, and offers the passcode when biometrics fail', async ({
  page,
}) => {
  await page.clock.install();
  answerUnlockPrompts(page, [true, false, true]);
  await page.goto('/settings');
  const lockSwitch = page.getByRole('switch', { name: 'Lock with Face ID' });
  await lockSwitch.click();
  await expect(lockSwitch).toBeChecked();

  await leaveApp(page, 4);
  await expect(lockSwitch).toBeVisible();
  await leaveApp(page, 6);
  await expect(page.getByText("Face ID didn't recognise you.")).toBeVisible();
  await expect(lockSwitch).toBeHidden();
  await page.getByRole('button', { name: 'Use passcode' }).click();

  await expect(lockSwitch).toBeVisible();
});

test('the lock covers an open sheet, which is still open after unlocking', async ({ page }) => {
  await page.clock.install();
  answerUnlockPrompts(page, [true, false, true]);
  await signIn(page);
  await page.evaluate(() => localStorage.setItem('secure.app-lock', 'on'));
  await page.goto('/settings');
  await page.getByRole('button', { name: 'Delete account' }).click();
  const keepButton = page.getByRole('button', { name: 'Keep my account' });
  await keepButton.click({ trial: true });

  await leaveApp(page, 6);
  await expect(page.getByText('Duly is locked')).toBeVisible();
  await expect(keepButton.click({ trial: true, timeout: 1000 })).rejects.toThrow();
  await page.getByRole('button', { name: 'Try Face ID again' }).click();

  await keepButton.click();
  await expect(keepButton).toBeHidden();
});
