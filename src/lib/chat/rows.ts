import type { ChatMessage } from '@/api/generated';
import type { ConversationState } from '@/lib/chat/conversation';
import type { ChatRole } from '@/lib/chat/frames';
import type { PendingMessage } from '@/lib/chat/pending-message';

const GROUP_INTERVAL_MS = 5 * 60 * 1000;

export type DeliveryStatus = 'received' | 'unsent' | 'failed' | 'sent' | 'read';

export interface RowImage {
  width: number;
  height: number;
  /** Set until the image is uploaded. */
  localUri?: string;
}

interface RowContent {
  id: string;
  orderId: string;
  body: string;
  image: RowImage | null;
  time: string;
  status: DeliveryStatus;
  /** The sender of a received message. */
  senderRole?: ChatRole;
  failureMessage?: string;
}

export interface ChatRow extends RowContent {
  isFirstOfDay: boolean;
  /** Consecutive messages with one status share the caption under the last of them. */
  isLastOfGroup: boolean;
}

function describeStored(message: ChatMessage, state: ConversationState): RowContent {
  const { id, order_id: orderId, body, image, sent_at: time, sender_role: senderRole } = message;
  const content = { id, orderId, body, image, time };
  if (senderRole !== state.details?.role) return { ...content, status: 'received', senderRole };
  const readNumber = state.readNumbers[senderRole === 'founder' ? 'agent' : 'founder'];
  return { ...content, status: message.number <= readNumber ? 'read' : 'sent' };
}

function describePending(message: PendingMessage): RowContent {
  const { id, orderId, body, attachment, createdAt, failure } = message;
  return {
    id,
    orderId,
    body,
    image: attachment && {
      width: attachment.width,
      height: attachment.height,
      localUri: attachment.file.uri,
    },
    time: createdAt,
    status: failure ? 'failed' : 'unsent',
    failureMessage: failure?.message,
  };
}

function isSameDay(first: RowContent, second: RowContent): boolean {
  return new Date(first.time).toDateString() === new Date(second.time).toDateString();
}

function isSameGroup(row: RowContent, next: RowContent): boolean {
  return (
    row.status === next.status &&
    row.status !== 'failed' &&
    Date.parse(next.time) - Date.parse(row.time) < GROUP_INTERVAL_MS &&
    isSameDay(row, next)
  );
}

/** Returns the stored messages followed by the pending ones, each message once. */
export function buildRows(state: ConversationState, pending: PendingMessage[]): ChatRow[] {
  const stored = state.details ? state.messages : [];
  const storedIds = new Set(stored.map(({ id }) => id));
  const contents = [
    ...stored.map((message) => describeStored(message, state)),
    ...pending.filter(({ id }) => !storedIds.has(id)).map(describePending),
  ];
  // An earlier message of the same day may be on a page that is not loaded yet.
  const isStartLoaded = (stored[0]?.number ?? 1) === 1;

  return contents.map((content, index) => {
    const previous = contents[index - 1];
    const next = contents[index + 1];
    return {
      ...content,
      isFirstOfDay: previous ? !isSameDay(previous, content) : isStartLoaded,
      isLastOfGroup: !next || !isSameGroup(content, next),
    };
  });
}
