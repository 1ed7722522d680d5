import type { ChatMessage } from '@/api/generated';
import type { ConversationState } from '@/lib/chat/conversation';
import { buildRows } from '@/lib/chat/rows';

import { buildMessage, createFakeHistory, ORDER_ID } from '@test/chat';

function buildState(messages: ChatMessage[], agentReadNumber = 0): ConversationState {
  return {
    details: createFakeHistory().getStatus(),
    messages,
    readNumbers: { founder: 0, agent: agentReadNumber },
    syncError: null,
    olderPageStatus: 'idle',
  };
}

function buildPending(id: string) {
  const createdAt = '2027-01-08T09:06:00Z';
  return { id, orderId: ORDER_ID, body: 'Hello', attachment: null, createdAt, failure: null };
}

it('gives each message its delivery status', () => {
  const own = [2, 3].map((number) => buildMessage(number, { sender_role: 'founder' }));

  const rows = buildRows(buildState([buildMessage(1), ...own], 2), [buildPending('new')]);

  expect(rows.map(({ status }) => status)).toEqual(['received', 'read', 'sent', 'unsent']);
});

it('lists a message once when the history has it before its acknowledgement', () => {
  const stored = buildMessage(1, { sender_role: 'founder' });

  expect(buildRows(buildState([stored]), [buildPending(stored.id)])).toHaveLength(1);
});

it('ends a group after five minutes without a message', () => {
  const messages = ['09:00', '09:04', '09:09'].map((time, index) =>
    buildMessage(index + 1, { sent_at: `2027-01-08T${time}:00` }),
  );

  const rows = buildRows(buildState(messages), []);

  expect(rows.map(({ isLastOfGroup }) => isLastOfGroup)).toEqual([false, true, true]);
});

it('labels the first message of each local day', () => {
  const messages = ['08T09:00', '08T23:59', '09T00:01'].map((time, index) =>
    buildMessage(index + 1, { sent_at: `2027-01-${time}:00` }),
  );

  const rows = buildRows(buildState(messages), []);

  expect(rows.map(({ isFirstOfDay }) => isFirstOfDay)).toEqual([true, false, true]);
});

it('does not label a day whose start may be on an older page', () => {
  expect(buildRows(buildState([buildMessage(51)]), [])[0].isFirstOfDay).toBe(false);
});
