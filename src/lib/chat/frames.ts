// The WebSocket protocol, described in docs/chat.md.
import type { ChatMessage, ConversationStatus, ErrorBody } from '@/api/generated';

export type ChatRole = ChatMessage['sender_role'];

export type ClientFrame =
  | { type: 'authenticate'; token: string }
  | { type: 'heartbeat'; order_id: string | null }
  | { type: 'message.send'; id: string; order_id: string; body: string }
  | { type: 'message.read'; order_id: string; number: number };

export type ServerFrame =
  | { type: 'ready' }
  | { type: 'heartbeat'; conversation: ConversationStatus | null }
  | { type: 'message.new'; message: ChatMessage }
  | { type: 'message.accepted'; message: ChatMessage }
  | { type: 'message.rejected'; id: string; error: ErrorBody }
  | { type: 'message.read'; order_id: string; reader_role: ChatRole; number: number }
  | { type: 'order.updated'; order_id: string };

export const CLOSE_CODES = { notAuthenticated: 4401, roleChanged: 4403 } as const;
