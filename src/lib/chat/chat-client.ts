import type { ChatMessage, MessagePage } from '@/api/generated';
import { Connection, type ConnectionOptions } from '@/lib/chat/connection';
import { Conversation, type PageQuery } from '@/lib/chat/conversation';
import { Drafts } from '@/lib/chat/drafts';
import type { ServerFrame } from '@/lib/chat/frames';
import { Outbox, type OutboxOptions } from '@/lib/chat/outbox';
import { throttleCallback } from '@/lib/chat/throttle';

/** An agent receives the events of every chat, and each report causes requests. */
export const UNREAD_REPORT_INTERVAL_MS = 500;

export interface ChatClientOptions
  extends Omit<ConnectionOptions, 'onFrame'>, Omit<OutboxOptions, 'connection' | 'onUploaded'> {
  fetchPage: (orderId: string, query: PageQuery) => Promise<MessagePage>;
  /** An order changed, or may have changed while the socket was closed. */
  onOrdersChanged: () => void;
  onUnreadCountsChanged: () => void;
}

/** The live state of one signed-in session. It routes each frame to the part that it concerns. */
export class ChatClient {
  readonly connection: Connection;
  readonly outbox: Outbox;
  readonly drafts: Drafts;

  private readonly conversations = new Map<string, Conversation>();
  private readonly reportUnreadChange: () => void;

  constructor(private readonly options: ChatClientOptions) {
    this.connection = new Connection({ ...options, onFrame: (frame) => this.handleFrame(frame) });
    this.outbox = new Outbox({
      ...options,
      connection: this.connection,
      onUploaded: (message) => this.receiveMessage(message),
    });
    this.drafts = new Drafts(options);
    this.reportUnreadChange = throttleCallback(
      options.onUnreadCountsChanged,
      UNREAD_REPORT_INTERVAL_MS,
    );
  }

  /** Loads the unsent messages and drafts of an earlier run. */
  async restore(): Promise<void> {
    await Promise.all([this.outbox.restore(), this.drafts.restore()]);
  }

  /** Stops for good after sign-out, and deletes the photos that were not sent. */
  discard(): void {
    this.connection.stop();
    this.outbox.discard();
    this.drafts.discard();
  }

  /** Moves the order's draft to the outbox. An empty draft, as after a double tap, is ignored. */
  sendDraft(orderId: string): void {
    const { text, attachment } = this.drafts.getDraft(orderId);
    const body = text.trim();
    if (!body && !attachment) return;
    this.outbox.enqueue(orderId, body, attachment);
    this.drafts.clearDraft(orderId);
  }

  getConversation(orderId: string): Conversation {
    const conversation =
      this.conversations.get(orderId) ??
      new Conversation({
        orderId,
        connection: this.connection,
        fetchPage: (query) => this.options.fetchPage(orderId, query),
      });
    this.conversations.set(orderId, conversation);
    return conversation;
  }

  private receiveMessage(message: ChatMessage): void {
    this.conversations.get(message.order_id)?.receiveMessage(message);
    this.outbox.remove(message.id);
  }

  private handleFrame(frame: ServerFrame): void {
    switch (frame.type) {
      case 'ready':
        this.outbox.resume();
        this.conversations.forEach((conversation) => void conversation.sync());
        this.options.onOrdersChanged();
        break;
      case 'heartbeat':
        if (frame.conversation) {
          this.conversations.get(frame.conversation.order_id)?.receiveStatus(frame.conversation);
        }
        break;
      case 'message.new':
        this.receiveMessage(frame.message);
        this.reportUnreadChange();
        break;
      case 'message.accepted':
        this.receiveMessage(frame.message);
        break;
      case 'message.rejected':
        this.outbox.markFailed(frame.id, { message: frame.error.message, isTransient: false });
        break;
      case 'message.read':
        this.conversations.get(frame.order_id)?.receiveReadNumber(frame.reader_role, frame.number);
        this.reportUnreadChange();
        break;
      case 'order.updated':
        this.options.onOrdersChanged();
        break;
    }
  }
}
