import { DRAFTS_STORAGE_KEY } from '@/lib/chat/drafts';

import {
  ATTACHMENT,
  createMemoryStorage,
  flushPromises,
  ORDER_ID,
  startChatClient,
} from '@test/chat';

afterEach(() => jest.clearAllTimers());

it('restores the text and photo that an earlier run left in the composer', async () => {
  const { client, options } = await startChatClient();
  client.drafts.setText(ORDER_ID, 'Like this');
  client.drafts.setAttachment(ORDER_ID, ATTACHMENT);
  await flushPromises();

  const nextRun = await startChatClient({ storage: options.storage });

  expect(nextRun.client.drafts.getDraft(ORDER_ID)).toMatchObject({
    text: 'Like this',
    attachment: ATTACHMENT,
  });
});

it('restores the format of release 1.0', async () => {
  const storage = createMemoryStorage();
  await storage.setItem(DRAFTS_STORAGE_KEY, '[{"orderId":"a","text":"Hello","attachment":null}]');

  const { client } = await startChatClient({ storage });

  expect(client.drafts.getDraft('a').text).toBe('Hello');
});

it('keeps the drafts of two chats apart', async () => {
  const { client } = await startChatClient();

  client.drafts.setText('a', 'First');
  client.drafts.setText('b', 'Second');

  expect(client.drafts.getDraft('a').text).toBe('First');
});

it('restores no draft for a message that was sent', async () => {
  const { client, options } = await startChatClient();
  client.drafts.setText(ORDER_ID, 'Hello');
  await flushPromises();
  client.sendDraft(ORDER_ID);
  await flushPromises();

  const nextRun = await startChatClient({ storage: options.storage });

  expect(nextRun.client.drafts.items.get()).toEqual([]);
});

it('sends a draft once when Send is pressed twice', async () => {
  const { client } = await startChatClient();
  client.drafts.setText(ORDER_ID, 'Hello');

  client.sendDraft(ORDER_ID);
  client.sendDraft(ORDER_ID);

  expect(client.outbox.messages.get()).toHaveLength(1);
});

it('stores all keystrokes made during a slow write with one more write', async () => {
  const setItem = jest.fn(() => new Promise<void>((resolve) => setTimeout(resolve, 100)));
  const { client } = await startChatClient({ storage: { ...createMemoryStorage(), setItem } });

  for (const text of ['H', 'He', 'Hel', 'Hello']) {
    client.drafts.setText(ORDER_ID, text);
    await jest.advanceTimersByTimeAsync(10);
  }
  await jest.advanceTimersByTimeAsync(1000);

  expect(setItem).toHaveBeenCalledTimes(2);
  expect(setItem).toHaveBeenLastCalledWith(DRAFTS_STORAGE_KEY, expect.stringContaining('Hello'));
});

it('deletes a photo that is removed', async () => {
  const { client, options } = await startChatClient();
  client.drafts.setAttachment(ORDER_ID, ATTACHMENT);

  client.drafts.setAttachment(ORDER_ID, null);

  expect(options.deleteFile).toHaveBeenCalledWith(ATTACHMENT.file.uri);
});

it('deletes attached photos and stores nothing once it is discarded', async () => {
  const { client, options } = await startChatClient();
  client.drafts.setAttachment(ORDER_ID, ATTACHMENT);

  client.discard();
  await flushPromises();

  expect(options.deleteFile).toHaveBeenCalledWith(ATTACHMENT.file.uri);
  expect(await options.storage.getItem(DRAFTS_STORAGE_KEY)).toBeNull();
});
