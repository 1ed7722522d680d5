import { createOfflineError } from '@/api/errors';
import { HEARTBEAT_INTERVAL_MS } from '@/lib/chat/connection';
import type { PageQuery } from '@/lib/chat/conversation';

import { createFakeHistory, flushPromises, ORDER_ID, reconnect, startChatClient } from '@test/chat';

async function openConversation(messageCount: number) {
  const history = createFakeHistory(messageCount);
  const fetchPage = jest.fn(async (_orderId: string, query: PageQuery) => history.getPage(query));
  const { client, socket } = await startChatClient({ fetchPage });
  socket.accept();
  const conversation = client.getConversation(ORDER_ID);
  conversation.open();
  await flushPromises();
  const getNumbers = () => conversation.state.get().messages.map(({ number }) => number);
  return { conversation, fetchPage, getNumbers, history, socket };
}

function buildRange(first: number, last: number) {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

afterEach(() => jest.clearAllTimers());

it('opens on the newest page', async () => {
  const { getNumbers } = await openConversation(120);

  expect(getNumbers()).toEqual(buildRange(71, 120));
});

it('loads older pages until the first message', async () => {
  const { conversation, fetchPage, getNumbers } = await openConversation(120);

  for (let count = 0; count < 4; count++) await conversation.loadOlderPage();

  expect(getNumbers()).toEqual(buildRange(1, 120));
  expect(fetchPage).toHaveBeenCalledTimes(3);
});

it('reports a failed older page', async () => {
  const { conversation, fetchPage } = await openConversation(120);
  fetchPage.mockRejectedValueOnce(createOfflineError());

  await conversation.loadOlderPage();

  expect(conversation.state.get().olderPageStatus).toBe('failed');
});

it('adds a repeated live message once, without a request', async () => {
  const { fetchPage, getNumbers, history, socket } = await openConversation(1);
  const message = history.append();

  socket.receive({ type: 'message.new', message });
  socket.receive({ type: 'message.new', message });

  expect(getNumbers()).toEqual([1, 2]);
  expect(fetchPage).toHaveBeenCalledTimes(1);
});

it('fetches every page that it missed after a reconnect', async () => {
  const { getNumbers, history } = await openConversation(2);
  buildRange(3, 130).forEach(() => history.append());

  await reconnect();

  expect(getNumbers()).toEqual(buildRange(1, 130));
});

it('fills the gap that a live message reveals', async () => {
  const { getNumbers, history, socket } = await openConversation(1);
  history.append();

  socket.receive({ type: 'message.new', message: history.append() });
  await flushPromises();

  expect(getNumbers()).toEqual([1, 2, 3]);
});

it('fetches a message that only a heartbeat reveals', async () => {
  const { getNumbers, history, socket } = await openConversation(1);
  history.append();

  jest.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);
  socket.receive({ type: 'heartbeat', conversation: history.getStatus() });
  await flushPromises();

  expect(socket.getSentFrames('heartbeat')).toEqual([{ type: 'heartbeat', order_id: ORDER_ID }]);
  expect(getNumbers()).toEqual([1, 2]);
});

it('recovers from a failed fetch at the next heartbeat', async () => {
  const { conversation, fetchPage, history } = await openConversation(1);
  fetchPage.mockRejectedValueOnce(createOfflineError());
  const socket = await reconnect();
  expect(conversation.state.get().syncError).not.toBeNull();

  socket.receive({ type: 'heartbeat', conversation: history.getStatus() });
  await flushPromises();

  expect(conversation.state.get().syncError).toBeNull();
});

it.each([1, 2, 3, 4, 5])('converges when events are lost or repeated (seed %i)', async (seed) => {
  const { getNumbers, history, socket } = await openConversation(1);
  let state = seed;
  const getRandomInteger = (limit: number) => (state = (state * 48_271) % 2_147_483_647) % limit;
  const messages = [];

  for (let count = 0; count < 150; count++) {
    messages.push(history.append());
    socket.receive({ type: 'message.new', message: messages[getRandomInteger(messages.length)] });
    if (getRandomInteger(10) === 0) await flushPromises();
  }
  socket.receive({ type: 'heartbeat', conversation: history.getStatus() });
  await flushPromises();

  expect(getNumbers()).toEqual(buildRange(1, 151));
});

it('reports the messages that it shows as read', async () => {
  const { socket } = await openConversation(3);

  expect(socket.getSentFrames('message.read')).toEqual([
    { type: 'message.read', order_id: ORDER_ID, number: 3 },
  ]);
});

it('does not report a missed message as read', async () => {
  const { fetchPage, history, socket } = await openConversation(1);
  fetchPage.mockRejectedValue(createOfflineError());
  history.append();

  socket.receive({ type: 'message.new', message: history.append() });
  await flushPromises();

  expect(socket.getSentFrames('message.read').at(-1)?.number).toBe(1);
});

it('reports nothing as read while it is closed', async () => {
  const { conversation, history, socket } = await openConversation(0);
  conversation.close();

  socket.receive({ type: 'message.new', message: history.append() });

  expect(socket.getSentFrames('message.read')).toEqual([]);
});

it('ignores a read number older than the one it has', async () => {
  const { conversation, history, socket } = await openConversation(3);

  socket.receive({ type: 'message.read', order_id: ORDER_ID, reader_role: 'agent', number: 3 });
  socket.receive({ type: 'heartbeat', conversation: history.getStatus() });

  expect(conversation.state.get().readNumbers.agent).toBe(3);
});

it('forgets its messages when the founder deletes their account', async () => {
  const { getNumbers, history, socket } = await openConversation(3);

  const conversation = { ...history.getStatus(), is_closed: true, last_number: 0 };
  socket.receive({ type: 'heartbeat', conversation });

  expect(getNumbers()).toEqual([]);
});
