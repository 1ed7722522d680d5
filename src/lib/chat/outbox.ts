import { randomUUID } from 'expo-crypto';

import { toApiError } from '@/api/errors';
import type { ChatMessage } from '@/api/generated';
import type { Connection } from '@/lib/chat/connection';
import type { Observable } from '@/lib/chat/observable';
import {
  pendingMessageSchema,
  type Attachment,
  type PendingMessage,
} from '@/lib/chat/pending-message';
import { StoredList, type StorageOptions } from '@/lib/chat/stored-list';

export const OUTBOX_STORAGE_KEY = 'chat-outbox';

export interface OutboxOptions extends StorageOptions {
  connection: Connection;
  uploadImage: (message: PendingMessage, attachment: Attachment) => Promise<ChatMessage>;
  deleteFile: (uri: string) => void;
  onUploaded: (message: ChatMessage) => void;
}

/**
 * The messages that the server has not acknowledged, kept on the device.
 * They are sent one at a time, so the server numbers them in the order they were written.
 */
export class Outbox {
  readonly messages: Observable<PendingMessage[]>;

  private readonly list: StoredList<PendingMessage>;
  private isRestored = false;
  private inFlight: PendingMessage | null = null;

  constructor(private readonly options: OutboxOptions) {
    this.list = new StoredList(OUTBOX_STORAGE_KEY, pendingMessageSchema, options);
    this.messages = this.list.items;
  }

  /** Loads the messages that an earlier run left unsent. Nothing is sent before them. */
  async restore(): Promise<void> {
    await this.list.restore();
    this.isRestored = true;
    this.sendNext();
  }

  enqueue(orderId: string, body: string, attachment: Attachment | null): void {
    const createdAt = new Date().toISOString();
    const message = { id: randomUUID(), orderId, body, attachment, createdAt, failure: null };
    this.update([...this.messages.get(), message]);
  }

  /** Forgets message `id`, which the server has stored or the user has deleted. */
  remove(id: string): void {
    const message = this.messages.get().find((pending) => pending.id === id);
    if (!message) return;
    if (this.inFlight?.id === id) this.inFlight = null;
    this.update(this.messages.get().filter((pending) => pending !== message));
    if (message.attachment) this.options.deleteFile(message.attachment.file.uri);
  }

  retry(id: string): void {
    this.setFailure(id, null);
  }

  markFailed(id: string, failure: NonNullable<PendingMessage['failure']>): void {
    if (this.inFlight?.id === id) this.inFlight = null;
    this.setFailure(id, failure);
  }

  /** Resends after a reconnect. An upload does not use the socket, so one under way continues. */
  resume(): void {
    if (!this.inFlight?.attachment) this.inFlight = null;
    for (const { id, failure } of this.messages.get()) {
      if (failure?.isTransient) this.retry(id);
    }
    this.sendNext();
  }

  /** Deletes the unsent messages and their photos after sign-out. */
  discard(): void {
    this.messages.get().forEach(({ id }) => this.remove(id));
    this.list.discard();
  }

  private setFailure(id: string, failure: PendingMessage['failure']): void {
    const messages = this.messages.get();
    this.update(messages.map((message) => (message.id === id ? { ...message, failure } : message)));
  }

  private update(messages: PendingMessage[]): void {
    this.list.setItems(messages);
    this.sendNext();
  }

  private sendNext(): void {
    const { connection } = this.options;
    const message = this.messages.get().find(({ failure }) => !failure);
    if (!message || this.inFlight || !this.isRestored || !connection.isConnected.get()) return;
    this.inFlight = message;
    const { id, orderId, body, attachment } = message;
    if (attachment) void this.upload(message, attachment);
    else connection.request({ type: 'message.send', id, order_id: orderId, body });
  }

  private async upload(message: PendingMessage, attachment: Attachment): Promise<void> {
    try {
      this.options.onUploaded(await this.options.uploadImage(message, attachment));
    } catch (cause) {
      const error = toApiError(cause);
      const isTransient = error.status === null || error.status >= 500;
      this.markFailed(message.id, { message: error.message, isTransient });
    }
  }
}
