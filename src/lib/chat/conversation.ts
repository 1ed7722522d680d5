import { toApiError, type ApiError } from '@/api/errors';
import type { ChatMessage, ConversationStatus, MessagePage } from '@/api/generated';
import type { Connection } from '@/lib/chat/connection';
import type { ChatRole } from '@/lib/chat/frames';
import { Observable } from '@/lib/chat/observable';

export interface PageQuery {
  before?: number;
  after?: number;
}

export interface ConversationState {
  /** Null until the first page has loaded. */
  details: Pick<ConversationStatus, 'company_name' | 'role' | 'is_closed'> | null;
  /** In ascending order of number. */
  messages: ChatMessage[];
  /** Each side has read the other's messages up to this number. */
  readNumbers: Record<ChatRole, number>;
  syncError: ApiError | null;
  olderPageStatus: 'idle' | 'loading' | 'failed';
}

export interface ConversationOptions {
  orderId: string;
  connection: Connection;
  fetchPage: (query: PageQuery) => Promise<MessagePage>;
}

function mergeMessages(known: ChatMessage[], received: ChatMessage[]): ChatMessage[] {
  const byNumber = new Map([...received, ...known].map((message) => [message.number, message]));
  if (byNumber.size === known.length) return known;
  return [...byNumber.values()].sort((first, second) => first.number - second.number);
}

/** Returns the number of the last message before the first gap, or 0 without messages. */
function findContiguousNumber(messages: ChatMessage[]): number {
  const isBeforeGap = (message: ChatMessage, index: number): boolean =>
    messages[index + 1]?.number !== message.number + 1;
  return messages.find(isBeforeGap)?.number ?? 0;
}

/** The stored messages of one order. The server numbers them without gaps, so a gap is fetched. */
export class Conversation {
  readonly state = new Observable<ConversationState>({
    details: null,
    messages: [],
    readNumbers: { founder: 0, agent: 0 },
    syncError: null,
    olderPageStatus: 'idle',
  });

  private isOpen = false;
  private isSyncing = false;
  private isSyncRequested = false;
  private lastNumber = 0;

  constructor(private readonly options: ConversationOptions) {}

  /** Call while the user can see the chat: it is kept in sync, and its messages count as read. */
  open(): void {
    this.isOpen = true;
    this.options.connection.watchedOrderId = this.options.orderId;
    void this.sync();
  }

  close(): void {
    const { connection, orderId } = this.options;
    this.isOpen = false;
    if (connection.watchedOrderId === orderId) connection.watchedOrderId = null;
  }

  /** Fetches what is missing, if the chat is open. A call during a fetch causes one more. */
  async sync(): Promise<void> {
    this.isSyncRequested = true;
    if (this.isSyncing) return;
    this.isSyncing = true;
    while (this.isOpen && this.isSyncRequested) {
      this.isSyncRequested = false;
      await this.fetchNewerPage();
    }
    this.isSyncing = false;
  }

  async loadOlderPage(): Promise<void> {
    const { messages, olderPageStatus } = this.state.get();
    const before = messages[0]?.number ?? 1;
    if (before === 1 || olderPageStatus === 'loading') return;
    this.update({ olderPageStatus: 'loading' });
    try {
      const { items } = await this.options.fetchPage({ before });
      const merged = mergeMessages(this.state.get().messages, items);
      this.update({ messages: merged, olderPageStatus: 'idle' });
    } catch {
      this.update({ olderPageStatus: 'failed' });
    }
  }

  receiveMessage(message: ChatMessage): void {
    this.lastNumber = Math.max(this.lastNumber, message.number);
    this.update({ messages: mergeMessages(this.state.get().messages, [message]) });
    this.reconcile();
  }

  receiveReadNumber(role: ChatRole, number: number): void {
    const { readNumbers } = this.state.get();
    if (number > readNumbers[role])
      this.update({ readNumbers: { ...readNumbers, [role]: number } });
  }

  receiveStatus(status: ConversationStatus): void {
    this.applyStatus(status);
    this.reconcile();
  }

  private async fetchNewerPage(): Promise<void> {
    const { details, messages } = this.state.get();
    const query = details && messages.length > 0 ? { after: findContiguousNumber(messages) } : {};
    if (!details) this.update({ syncError: null });
    try {
      const { items, conversation } = await this.options.fetchPage(query);
      const merged = mergeMessages(this.state.get().messages, items);
      this.update({ details: conversation, messages: merged, syncError: null });
      this.applyStatus(conversation);
      this.reportRead();
      // An empty page ends the catch-up even with a gap, so that it cannot loop.
      if (items.length > 0 && this.hasGap()) this.isSyncRequested = true;
    } catch (error) {
      this.update({ syncError: toApiError(error) });
    }
  }

  private applyStatus(status: ConversationStatus): void {
    if (status.is_closed) {
      // The server has deleted the messages with the founder's account.
      this.lastNumber = 0;
      this.update({ details: status, messages: [] });
    }
    this.lastNumber = Math.max(this.lastNumber, status.last_number);
    this.receiveReadNumber('founder', status.founder_read_number);
    this.receiveReadNumber('agent', status.agent_read_number);
  }

  private hasGap(): boolean {
    return findContiguousNumber(this.state.get().messages) < this.lastNumber;
  }

  private reconcile(): void {
    this.reportRead();
    if (this.hasGap() || this.state.get().syncError) void this.sync();
  }

  private reportRead(): void {
    const { details, messages, readNumbers } = this.state.get();
    if (!this.isOpen || !details) return;
    const number = findContiguousNumber(messages);
    const isUnread = (message: ChatMessage): boolean =>
      message.sender_role !== details.role && message.number > readNumbers[details.role];
    if (number > readNumbers[details.role] && messages.some(isUnread)) {
      this.options.connection.send({
        type: 'message.read',
        order_id: this.options.orderId,
        number,
      });
    }
  }

  private update(changes: Partial<ConversationState>): void {
    this.state.set({ ...this.state.get(), ...changes });
  }
}
