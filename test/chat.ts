import type { ChatMessage, ConversationStatus } from '@/api/generated';
import { ChatClient, type ChatClientOptions } from '@/lib/chat/chat-client';
import type { PageQuery } from '@/lib/chat/conversation';

import { FakeWebSocket } from './fake-web-socket';

export const ORDER_ID = '0c9a7d52-6f0e-4b55-8d1c-2f6f4f1b7a10';
export const PAGE_SIZE = 50;
export const ATTACHMENT = {
  file: { uri: 'file:///cache/1.jpg', name: 'photo.jpg', mimeType: 'image/jpeg' },
  width: 400,
  height: 300,
};

export function buildMessage(number: number, overrides: Partial<ChatMessage> = {}): ChatMessage {
  return {
    id: `message-${number}`,
    order_id: ORDER_ID,
    number,
    sender_role: 'agent',
    body: `Message ${number}`,
    image: null,
    sent_at: '2027-01-08T09:05:00Z',
    read_at: null,
    ...overrides,
  };
}

/** The server's copy of one chat. It answers history requests as the API does. */
export function createFakeHistory(messageCount = 0, overrides: Partial<ConversationStatus> = {}) {
  const messages = Array.from({ length: messageCount }, (_, index) => buildMessage(index + 1));

  function getStatus(): ConversationStatus {
    return {
      order_id: ORDER_ID,
      company_name: 'Larkfield Ceramics Ltd',
      role: 'founder',
      is_closed: false,
      last_number: messages.length,
      founder_read_number: 0,
      agent_read_number: 0,
      ...overrides,
    };
  }

  return {
    getStatus,
    append(fields: Partial<ChatMessage> = {}) {
      messages.push(buildMessage(messages.length + 1, fields));
      return messages.at(-1)!;
    },
    getPage({ before = Infinity, after }: PageQuery) {
      const items =
        after === undefined
          ? messages.filter(({ number }) => number < before).slice(-PAGE_SIZE)
          : messages.filter(({ number }) => number > after).slice(0, PAGE_SIZE);
      return { items, conversation: getStatus() };
    },
  };
}

export function createMemoryStorage() {
  const items = new Map<string, string>();
  return {
    getItem: async (key: string) => items.get(key) ?? null,
    setItem: async (key: string, value: string) => void items.set(key, value),
    removeItem: async (key: string) => void items.delete(key),
  };
}

export async function flushPromises() {
  await jest.advanceTimersByTimeAsync(0);
}

/** Starts a client on fake timers. Its socket stays connecting until the test accepts it. */
export async function startChatClient(overrides: Partial<ChatClientOptions> = {}) {
  jest.useFakeTimers();
  Object.assign(globalThis, { WebSocket: FakeWebSocket });
  FakeWebSocket.instances = [];
  const options = {
    url: 'wss://api.duly.test/ws',
    token: 'test-token',
    storage: createMemoryStorage(),
    fetchPage: jest.fn(),
    uploadImage: jest.fn(),
    deleteFile: jest.fn(),
    onSessionChanged: jest.fn(),
    onOrdersChanged: jest.fn(),
    onUnreadCountsChanged: jest.fn(),
    onStorageError: jest.fn(),
    ...overrides,
  };
  const client = new ChatClient(options);
  await client.restore();
  client.connection.start();
  return { client, options, socket: FakeWebSocket.getLatest() };
}

/** Drops the socket, waits for the client's next one, and accepts it. */
export async function reconnect() {
  const dropped = FakeWebSocket.getLatest();
  dropped.disconnect();
  while (FakeWebSocket.getLatest() === dropped) await jest.advanceTimersByTimeAsync(100);
  FakeWebSocket.getLatest().accept();
  await flushPromises();
  return FakeWebSocket.getLatest();
}
