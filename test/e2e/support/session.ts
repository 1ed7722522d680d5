import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import { API_URL } from './addresses';

export const FOUNDER_EMAIL = 'founder@example.com';
export const AGENT_EMAIL = 'agent@example.com';

/** One session for each address, since an address gets only five codes an hour. */
const sessions = new Map<string, { token: string; user: { id: string; email: string } }>();

export function createEmail() {
  return `user-${randomUUID().slice(0, 8)}@example.com`;
}

/** Calls the API and returns its JSON. A refusal throws. */
export async function callApi(
  method: string,
  path: string,
  { token, body }: { token?: string; body?: unknown } = {},
) {
  const isForm = body instanceof FormData;
  const response = await fetch(`${API_URL}${path}`, {
    method,
    headers: {
      ...(!isForm && { 'Content-Type': 'application/json' }),
      ...(token && { Authorization: `Bearer ${token}` }),
    },
    body: isForm ? body : JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${path} answered ${response.status}: ${text}`);
  return text ? JSON.parse(text) : null;
}

export async function readMessages(email: string) {
  return (await callApi('GET', `/dev/mail.json?to=${encodeURIComponent(email)}`)).messages;
}

export async function readLatestCode(email: string): Promise<string> {
  await expect.poll(() => readMessages(email)).not.toHaveLength(0);
  return (await readMessages(email))[0].code;
}

export async function getSession(email: string) {
  if (!sessions.has(email)) {
    await callApi('POST', '/auth/request-code', { body: { email } });
    const code = await readLatestCode(email);
    sessions.set(email, await callApi('POST', '/auth/verify', { body: { email, code } }));
  }
  return sessions.get(email)!;
}

/** Signs the page's device in through the API. Call it before `page.goto`. */
export async function signIn(page: Page, email = createEmail()) {
  const session = await getSession(email);
  // The preview answers every path with the app, so the storage is written from an empty page.
  await page.route('/blank', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.goto('/blank');
  await page.evaluate((text) => {
    localStorage.setItem('secure.session', text);
    localStorage.setItem('has-signed-in', 'true');
  }, JSON.stringify(session));
  return session;
}

export async function submitEmail(page: Page, email: string) {
  await page.getByLabel('Email address').fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
}

/** Completes the Sign In screen, which must be open. */
export async function completeSignIn(page: Page, email = createEmail()) {
  await submitEmail(page, email);
  const codeField = page.getByLabel('6-digit code');
  await codeField.waitFor();
  await codeField.fill(await readLatestCode(email));
}

export function getWrongCode(code: string) {
  return code === '111111' ? '222222' : '111111';
}
