import { buildMessage, ORDER_ID, reconnect, startChatClient } from '../../../test/chat';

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
