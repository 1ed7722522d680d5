import { ApiError, createOfflineError } from '@/api/errors';
import { OUTBOX_STORAGE_KEY } from '@/lib/chat/outbox';

import {
  ATTACHMENT,
  buildMessage,
  createMemoryStorage,
  flushPromises,
  ORDER_ID,
  reconnect,
  startChatClient,
} from '@test/chat';
import type { FakeWebSocket } from '@test/fake-web-socket';

const REFUSAL = { code: 'invalid', message: 'Refused.', field_errors: {} };

function getSentBodies(socket: FakeWebSocket) {
  return socket.getSentFrames('message.send').map(({ body }) => body);
}

function getLastSentId(socket: FakeWebSocket) {
  return socket.getSentFrames('message.send').at(-1)!.id;
}

afterEach(() => jest.clearAllTimers());

it('holds a message until the server accepts it', async () => {
  const { client, socket } = await startChatClient();
  client.outbox.enqueue(ORDER_ID, 'Hello', null);
  socket.accept();
  expect(client.outbox.messages.get()).toHaveLength(1);

  socket.receive({
    type: 'message.accepted',
    message: buildMessage(1, { id: getLastSentId(socket) }),
  });

  expect(client.outbox.messages.get()).toEqual([]);
});

it('sends one message at a time, in order', async () => {
  const { client, socket } = await startChatClient();
  socket.accept();
  ['First', 'Second', 'Third'].forEach((body) => client.outbox.enqueue(ORDER_ID, body, null));

  const message = buildMessage(1, { id: getLastSentId(socket) });
  socket.receive({ type: 'message.accepted', message });
  socket.receive({ type: 'message.new', message });

  expect(getSentBodies(socket)).toEqual(['First', 'Second']);
});

it('resends an unacknowledged message with the same ID after a reconnect', async () => {
  const { client, socket } = await startChatClient();
  socket.accept();
  client.outbox.enqueue(ORDER_ID, 'Hello', null);

  const nextSocket = await reconnect();

  expect(nextSocket.getSentFrames('message.send')).toEqual(socket.getSentFrames('message.send'));
  expect(getSentBodies(nextSocket)).toEqual(['Hello']);
});

it('sends a message that an earlier run left unsent', async () => {
  const storage = createMemoryStorage();
  const firstRun = await startChatClient({ storage });
  firstRun.client.outbox.enqueue(ORDER_ID, 'Hello', null);
  await flushPromises();

  const { socket } = await startChatClient({ storage });
  socket.accept();

  expect(getLastSentId(socket)).toBe(firstRun.client.outbox.messages.get()[0].id);
});

it('restores the format of release 1.0, and skips an invalid entry', async () => {
  const storage = createMemoryStorage();
  await storage.setItem(
    OUTBOX_STORAGE_KEY,
    '[{"id":1},{"id":"a","orderId":"b","body":"Hello","attachment":null,"createdAt":"2027-01-08T09:05:00.000Z","failure":null}]',
  );

  const { socket } = await startChatClient({ storage });
  socket.accept();

  expect(getSentBodies(socket)).toEqual(['Hello']);
});

it('reports a storage failure and still sends', async () => {
  const storage = { ...createMemoryStorage(), setItem: () => Promise.reject(new Error('full')) };
  const { client, options, socket } = await startChatClient({ storage });
  socket.accept();

  client.outbox.enqueue(ORDER_ID, 'Hello', null);
  await flushPromises();

  expect(options.onStorageError).toHaveBeenCalled();
  expect(getSentBodies(socket)).toEqual(['Hello']);
});

it('keeps a rejected message with its reason, and sends the next', async () => {
  const { client, socket } = await startChatClient();
  socket.accept();
  ['First', 'Second'].forEach((body) => client.outbox.enqueue(ORDER_ID, body, null));

  socket.receive({ type: 'message.rejected', id: getLastSentId(socket), error: REFUSAL });

  expect(client.outbox.messages.get()[0].failure?.message).toBe('Refused.');
  expect(getSentBodies(socket)).toEqual(['First', 'Second']);
});

it('deletes the local photo once it is uploaded', async () => {
  const { client, options, socket } = await startChatClient({
    uploadImage: async ({ id }) => buildMessage(1, { id }),
  });
  socket.accept();

  client.outbox.enqueue(ORDER_ID, '', ATTACHMENT);
  await flushPromises();

  expect(client.outbox.messages.get()).toEqual([]);
  expect(options.deleteFile).toHaveBeenCalledWith(ATTACHMENT.file.uri);
});

it.each([
  ['lost its connection', () => Promise.reject(createOfflineError()), 2],
  ['was refused', () => Promise.reject(new ApiError(REFUSAL, 400)), 1],
  ['is still under way', () => new Promise(() => undefined), 1],
])('after a reconnect, repeats an upload that %s only if useful', async (_, upload, expected) => {
  const uploadImage = jest.fn().mockImplementation(upload);
  const { client, socket } = await startChatClient({ uploadImage });
  socket.accept();
  client.outbox.enqueue(ORDER_ID, '', ATTACHMENT);

  await reconnect();

  expect(uploadImage).toHaveBeenCalledTimes(expected);
});

it('deletes unsent photos and stores nothing once it is discarded', async () => {
  const { client, options } = await startChatClient();
  client.outbox.enqueue(ORDER_ID, 'Hello', ATTACHMENT);

  client.discard();
  await flushPromises();

  expect(options.deleteFile).toHaveBeenCalledWith(ATTACHMENT.file.uri);
  expect(await options.storage.getItem(OUTBOX_STORAGE_KEY)).toBeNull();
});
