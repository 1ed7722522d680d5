import {
  HEARTBEAT_INTERVAL_MS,
  MAX_RECONNECT_DELAY_MS,
  MIN_RECONNECT_DELAY_MS,
  REPLY_TIMEOUT_MS,
} from '@/lib/chat/connection';
import { CLOSE_CODES } from '@/lib/chat/frames';

import { startChatClient } from '@test/chat';
import { FakeWebSocket } from '@test/fake-web-socket';

function measureReconnectDelay() {
  const startTime = Date.now();
  FakeWebSocket.getLatest().disconnect();
  jest.advanceTimersToNextTimer();
  return Date.now() - startTime;
}

afterEach(() => {
  jest.clearAllTimers();
  jest.restoreAllMocks();
});

it('sends the token in the first frame and not in the URL', async () => {
  const { socket } = await startChatClient();

  socket.accept();

  expect(socket.sentFrames).toEqual([{ type: 'authenticate', token: 'test-token' }]);
  expect(socket.url).not.toContain('test-token');
});

it('keeps one socket open while its heartbeats are answered', async () => {
  const { socket } = await startChatClient();
  socket.accept();

  for (let count = 0; count < 10; count++) {
    jest.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);
    socket.receive({ type: 'heartbeat', conversation: null });
  }

  expect(socket.getSentFrames('heartbeat')).toHaveLength(10);
  expect(FakeWebSocket.instances).toEqual([socket]);
});

it('replaces a socket that does not answer a heartbeat', async () => {
  const { socket } = await startChatClient();
  socket.accept();

  jest.advanceTimersByTime(HEARTBEAT_INTERVAL_MS + REPLY_TIMEOUT_MS + MIN_RECONNECT_DELAY_MS);

  expect(socket.isClosed).toBe(true);
  expect(FakeWebSocket.instances).toHaveLength(2);
});

it('replaces a socket that never opens', async () => {
  await startChatClient();

  jest.advanceTimersByTime(REPLY_TIMEOUT_MS + MIN_RECONNECT_DELAY_MS);

  expect(FakeWebSocket.instances).toHaveLength(2);
});

it('doubles the reconnect delay up to its limit', async () => {
  await startChatClient();
  jest.spyOn(Math, 'random').mockReturnValue(1);

  const delays = Array.from({ length: 7 }, measureReconnectDelay);

  expect(delays).toEqual([500, 1000, 2000, 4000, 8000, 15_000, 15_000]);
});

it('resets the reconnect delay once a socket has carried a frame', async () => {
  await startChatClient();
  Array.from({ length: 5 }, measureReconnectDelay);

  FakeWebSocket.getLatest().accept();
  FakeWebSocket.getLatest().receive({ type: 'heartbeat', conversation: null });

  expect(measureReconnectDelay()).toBeLessThanOrEqual(MIN_RECONNECT_DELAY_MS);
});

it('skips the backoff when it is started again', async () => {
  const { client, socket } = await startChatClient();
  socket.disconnect();

  client.connection.start();
  FakeWebSocket.getLatest().accept();
  jest.advanceTimersByTime(MIN_RECONNECT_DELAY_MS);

  expect(FakeWebSocket.instances).toHaveLength(2);
  expect(client.connection.isConnected.get()).toBe(true);
});

it('does not reconnect after it is stopped', async () => {
  const { client, socket } = await startChatClient();
  socket.disconnect();

  client.connection.stop();
  jest.advanceTimersByTime(10 * MAX_RECONNECT_DELAY_MS);

  expect(FakeWebSocket.instances).toHaveLength(1);
});

it.each([
  ['notAuthenticated', 1],
  ['roleChanged', 2],
] as const)('reports %s, and then has had %i sockets', async (reason, expectedSocketCount) => {
  const { options, socket } = await startChatClient();

  socket.disconnect(CLOSE_CODES[reason]);
  jest.advanceTimersByTime(MIN_RECONNECT_DELAY_MS);

  expect(options.onSessionChanged).toHaveBeenCalledTimes(1);
  expect(FakeWebSocket.instances).toHaveLength(expectedSocketCount);
});
