import {
  attachPhoto,
  createChat,
  getRow,
  getRows,
  HISTORY_PATH,
  interceptSocket,
  openChatAsAgent,
  openSeededChat,
  sendMessage,
} from './support/chat';
import { expect, test } from './support/fixtures';
import { getButton } from './support/formation';
import { failRequests } from './support/network';
import { callApi } from './support/session';

async function getStoredBodies({ id, token }: { id: string; token: string }) {
  const { items } = await callApi('GET', `/orders/${id}/messages`, { token });
  return items.map((message: { body: string }) => message.body);
}

test('a message appears live on the other side', async ({ page, openDevice }) => {
  const chat = await createChat(page);
  const agentPage = await openDevice();
  await page.goto(chat.url);
  await openChatAsAgent(agentPage, chat.url);
  await sendMessage(agentPage, 'Hello from Duly');
  await expect(getRow(agentPage, 'Hello from Duly')).toContainText('Read');
  // From here only the socket can deliver. The chat benchmark measures how long it takes.
  await failRequests(page, HISTORY_PATH);
  await failRequests(agentPage, HISTORY_PATH);

  await sendMessage(page, 'Does a <b>licence</b> work? 🙂');
  await expect(getRow(agentPage, 'Does a <b>licence</b> work? 🙂')).toContainText('Founder');
  await sendMessage(agentPage, 'Yes, it does');

  await expect(getRow(page, 'Yes, it does')).toContainText('Formation agent');
  await expect(getRow(page, 'licence')).toContainText('Read');
});

test('an unsent message survives a restart and is then sent once', async ({ page }) => {
  const chat = await createChat(page);
  const link = await interceptSocket(page);
  await link.disconnect();
  await page.goto(chat.url);
  await sendMessage(page, 'Written in a tunnel');
  await expect(page.getByText('Reconnecting…')).toBeVisible();

  await page.reload();
  await expect(getRow(page, 'Written in a tunnel')).toContainText('Unsent');
  link.connect();

  await expect(getRow(page, 'Written in a tunnel')).toContainText('Sent');
  expect(await getStoredBodies(chat)).toEqual(['Written in a tunnel']);
});

test('typed text survives a restart', async ({ page }) => {
  await page.goto((await createChat(page)).url);
  const field = page.getByRole('textbox', { name: 'Message' });
  await field.fill('Half a question');

  await page.reload();

  await expect(field).toHaveValue('Half a question');
});

test('the latest message stays in view when a keyboard takes half the height', async ({ page }) => {
  await openSeededChat(page, 'Quillon Print Ltd');
  await expect(getRow(page, 'Message 5000')).toBeInViewport();

  await page.setViewportSize({ width: 390, height: 422 });

  await expect(getRow(page, 'Message 5000')).toBeInViewport();
});

test('a message whose acknowledgement is lost is stored once', async ({ page }) => {
  const chat = await createChat(page);
  const link = await interceptSocket(page);
  await page.goto(chat.url);
  await sendMessage(page, 'First');
  await expect(getRow(page, 'First')).toContainText('Sent');

  link.dropReplies();
  await sendMessage(page, 'Second');
  await expect.poll(() => getStoredBodies(chat)).toContain('Second');
  await sendMessage(page, 'Third');
  await link.disconnect();
  link.connect();

  await expect(getRow(page, 'Third')).toContainText('Sent');
  expect(await getStoredBodies(chat)).toEqual(['First', 'Second', 'Third']);
  await expect(getRows(page)).toHaveCount(3);
});

test('messages missed while disconnected appear on reconnect', async ({ page, openDevice }) => {
  const chat = await createChat(page);
  const link = await interceptSocket(page);
  await page.goto(chat.url);
  await expect(page.getByText('Ask us anything')).toBeVisible();
  const agentPage = await openDevice();
  await openChatAsAgent(agentPage, chat.url);
  await link.disconnect();
  await sendMessage(agentPage, 'Are you there?');
  await expect(getRow(agentPage, 'Are you there?')).toContainText('Sent');

  link.connect();

  await expect(getRow(page, 'Are you there?')).toBeVisible();
});

test('a photo opens full screen on the other side, and zooms', async ({ page, openDevice }) => {
  const chat = await createChat(page);
  await page.goto(chat.url);
  await attachPhoto(page);
  await sendMessage(page, 'Like this?');
  const agentPage = await openDevice();
  await openChatAsAgent(agentPage, chat.url);

  await getButton(agentPage, 'View photo').click();
  const photo = agentPage.getByRole('dialog').locator('img');
  await expect(photo).not.toHaveJSProperty('naturalWidth', 0);
  await getButton(agentPage, 'Zoom in or out').click();
  await expect.poll(async () => (await photo.boundingBox())!.width).toBeGreaterThan(900);
  await getButton(agentPage, 'Close').click();

  await expect(agentPage.getByRole('dialog')).toBeHidden();
});

test('a chat of 5,000 messages mounts a bounded number of rows', async ({ page }) => {
  await openSeededChat(page, 'Quillon Print Ltd');
  await expect(getRow(page, 'Message 5000')).toBeInViewport();
  const rowCounts: number[] = [];

  await page.mouse.move(195, 300);
  await expect(async () => {
    await page.mouse.wheel(0, -3000);
    rowCounts.push(await getRows(page).count());
    await expect(getRow(page, /Message 46\d\d/).first()).toBeAttached({ timeout: 200 });
  }).toPass({ intervals: [0], timeout: 90_000 });
  await getButton(page, 'Go to the latest message').click();

  await expect(getRow(page, 'Message 5000')).toBeInViewport();
  expect(Math.max(...rowCounts)).toBeLessThan(60);
});

test('dragging a photo down closes it', async ({ page }) => {
  await page.goto((await createChat(page)).url);
  await attachPhoto(page);
  await getButton(page, 'Send').click();
  await expect(getRows(page)).toContainText('Sent');
  await getButton(page, 'View photo').click();
  await expect(getButton(page, 'Zoom in or out')).toBeVisible();

  await page.mouse.move(195, 400);
  await page.mouse.down();
  await page.mouse.move(195, 700, { steps: 10 });
  await page.mouse.up();

  await expect(page.getByRole('dialog')).toBeHidden();
});

test('an agent goes from a chat to its application', async ({ page }) => {
  const chat = await createChat(page);
  await openChatAsAgent(page, chat.url);

  await getButton(page, 'View application').click();

  await expect(page).toHaveURL(`/agent/${chat.id}`);
});
