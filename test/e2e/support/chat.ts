import { expect, type Page, type WebSocketRoute } from '@playwright/test';

import { createCompleteOrder, getButton, getField } from './formation';
import { AGENT_EMAIL, callApi, FOUNDER_EMAIL, signIn } from './session';

export const HISTORY_PATH = /\/messages$/;

/** Signs in a new founder with a paid order, and returns its chat. */
export async function createChat(page: Page, fields = {}) {
  const { id, token } = await createCompleteOrder(page, 'identity_review', fields);
  return { id, token, url: `/orders/${id}/chat` };
}

export async function openChatAsAgent(page: Page, url: string) {
  await signIn(page, AGENT_EMAIL);
  await page.goto(url);
}

/** Opens the chat of the seeded order for `companyName` as `email`. */
export async function openSeededChat(page: Page, companyName: string, email = FOUNDER_EMAIL) {
  const orders = await callApi('GET', '/orders', await signIn(page, FOUNDER_EMAIL));
  const { id } = orders.items.find((order: any) => order.proposed_name === companyName);
  await signIn(page, email);
  await page.goto(`/orders/${id}/chat`);
}

export function getRows(page: Page) {
  return page.getByTestId('message-row');
}

export function getRow(page: Page, text: string | RegExp) {
  return getRows(page).filter({ hasText: text });
}

export async function sendMessage(page: Page, text: string) {
  await getField(page, 'Message').fill(text);
  await getButton(page, 'Send').click();
}

export async function attachPhoto(page: Page) {
  const chooser = page.waitForEvent('filechooser');
  await getButton(page, 'Attach a photo').click();
  await (await chooser).setFiles('assets/images/icon.png');
  await expect(page.getByText('Photo attached')).toBeVisible();
}

/** Passes the page's sockets to the real server through a link that the test can break. */
export async function interceptSocket(page: Page) {
  let mode: 'connected' | 'disconnected' | 'dropping_replies' = 'connected';
  const sockets: WebSocketRoute[] = [];

  await page.routeWebSocket(/\/ws$/, async (socket) => {
    if (mode === 'disconnected') return socket.close();
    const server = socket.connectToServer();
    server.onMessage((frame) => mode === 'connected' && socket.send(frame));
    sockets.push(socket, server);
  });

  return {
    connect: () => void (mode = 'connected'),
    dropReplies: () => void (mode = 'dropping_replies'),
    async disconnect() {
      mode = 'disconnected';
      await Promise.all(sockets.splice(0).map((socket) => socket.close()));
    },
  };
}
