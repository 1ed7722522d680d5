import {
  attachPhoto,
  createChat,
  getRow,
  HISTORY_PATH,
  interceptSocket,
  openChatAsAgent,
  openSeededChat,
  sendMessage,
} from '../e2e/support/chat';
import { expect, test } from '../e2e/support/fixtures';
import { getButton, getField } from '../e2e/support/formation';
import { failRequests, goOffline, stallRequests } from '../e2e/support/network';
import { AGENT_EMAIL, callApi } from '../e2e/support/session';
import { captureScreen } from './capture';

const LONG_NAME = `${'The Very Long Established Pottery And Ceramics '.repeat(3)}Of Stoke Limited`;
const UNKNOWN_CHAT_URL = '/orders/00000000-0000-4000-8000-000000000000/chat';

test('chat of a founder', async ({ page }) => {
  const link = await interceptSocket(page);
  await openSeededChat(page, 'Larkfield Ceramics Ltd');
  await expect(getRow(page, 'That’s perfect')).toBeVisible();
  await captureScreen(page, 'chat-founder');

  await getButton(page, 'View photo').click();
  await captureScreen(page, 'chat-photo-viewer');
  await getButton(page, 'Close').click();

  await link.disconnect();
  await sendMessage(page, 'Will do, thank you!');
  await expect(page.getByText('Reconnecting…')).toBeVisible();
  await captureScreen(page, 'chat-reconnecting');
});

test('chat of an agent', async ({ page }) => {
  await openSeededChat(page, 'Northgate Vets Limited', AGENT_EMAIL);
  await expect(getRow(page, 'registered by then')).toBeVisible();
  await getField(page, 'Message').fill('Yes. I am filing it today, and it usually takes a day.');
  await captureScreen(page, 'chat-agent');

  await goOffline(page);
  await expect(page.getByText(/You're offline/)).toBeVisible();
  await captureScreen(page, 'chat-offline');
});

test('chat composer', async ({ page }) => {
  await page.goto((await createChat(page, { proposed_name: LONG_NAME })).url);
  await expect(page.getByText('Ask us anything')).toBeVisible();
  await captureScreen(page, 'chat-empty');

  await sendMessage(page, `https://example.com/${'a'.repeat(90)}`);
  await expect(getRow(page, 'example.com')).toContainText('Sent');
  await failRequests(page, HISTORY_PATH);
  await attachPhoto(page);
  await sendMessage(page, 'Our logo');
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'chat-failed-photo');

  await attachPhoto(page);
  await getField(page, 'Message').fill('A long question. '.repeat(120));
  await captureScreen(page, 'chat-too-long');
});

test('chat while loading or failed', async ({ page }) => {
  const { url } = await createChat(page);
  await stallRequests(page, HISTORY_PATH);
  await page.goto(url);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'chat-loading');

  await failRequests(page, HISTORY_PATH);
  await page.reload();
  await expect(page.getByText("Couldn't load this chat")).toBeVisible();
  await captureScreen(page, 'chat-error');
});

test('chat without access', async ({ page }) => {
  await page.goto(UNKNOWN_CHAT_URL);
  await expect(page.getByText('Sign in to see this chat')).toBeVisible();
  await captureScreen(page, 'chat-signed-out');

  await createChat(page);
  await page.goto(UNKNOWN_CHAT_URL);
  await expect(page.getByText('No chat here')).toBeVisible();
  await captureScreen(page, 'chat-not-found');
});

test('chat that is closed', async ({ page }) => {
  const { url, token } = await createChat(page);
  await callApi('DELETE', '/me', { token });
  await openChatAsAgent(page, url);
  await expect(page.getByText('This chat is closed')).toBeVisible();
  await captureScreen(page, 'chat-closed');
});
