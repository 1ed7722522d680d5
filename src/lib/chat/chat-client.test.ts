import { UNREAD_REPORT_INTERVAL_MS } from '@/lib/chat/chat-client';

import { buildMessage, ORDER_ID, reconnect, startChatClient } from '@test/chat';

afterEach(() => jest.clearAllTimers());

it('reports changed orders on an order event', async () => {
  const { options, socket } = await startChatClient();

  socket.receive({ type: 'order.updated', order_id: ORDER_ID });

  expect(options.onOrdersChanged).toHaveBeenCalledTimes(1);
});

it('reports changed orders after a reconnect, since events may have been missed', async () => {
  const { options } = await startChatClient();

  await reconnect();

  expect(options.onOrdersChanged).toHaveBeenCalledTimes(1);
});

it('reports only changed unread counts on a message for a chat that is not open', async () => {
  const { options, socket } = await startChatClient();

  socket.receive({ type: 'message.new', message: buildMessage(1) });

  expect(options.onUnreadCountsChanged).toHaveBeenCalledTimes(1);
  expect(options.onOrdersChanged).not.toHaveBeenCalled();
  expect(options.fetchPage).not.toHaveBeenCalled();
});

it('reports a burst of messages once at its start and once after its end', async () => {
  const { options, socket } = await startChatClient();

  for (let number = 1; number <= 20; number++) {
    socket.receive({ type: 'message.new', message: buildMessage(number) });
  }
  await jest.advanceTimersByTimeAsync(3 * UNREAD_REPORT_INTERVAL_MS);

  expect(options.onUnreadCountsChanged).toHaveBeenCalledTimes(2);
});
