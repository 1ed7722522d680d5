import { CLOSE_CODES, type ClientFrame, type ServerFrame } from '@/lib/chat/frames';
import { Observable } from '@/lib/chat/observable';

export const HEARTBEAT_INTERVAL_MS = 25_000;
export const REPLY_TIMEOUT_MS = 10_000;
export const MIN_RECONNECT_DELAY_MS = 500;
export const MAX_RECONNECT_DELAY_MS = 15_000;

type Timer = ReturnType<typeof setTimeout>;

export interface ConnectionOptions {
  url: string;
  token: string;
  onFrame: (frame: ServerFrame) => void;
  /** The server no longer accepts the token, or the user's role has changed. */
  onSessionChanged: () => void;
}

/** One authenticated WebSocket that is kept open, with heartbeats and backoff, until `stop`. */
export class Connection {
  readonly isConnected = new Observable(false);
  /** The order whose chat status the server reports in each heartbeat. */
  watchedOrderId: string | null = null;

  private socket: WebSocket | null = null;
  private failureCount = 0;
  private heartbeatTimer?: Timer;
  private replyTimer?: Timer;
  private reconnectTimer?: Timer;

  constructor(private readonly options: ConnectionOptions) {}

  /** Connects now, without waiting for the backoff. Does nothing while a socket exists. */
  start(): void {
    if (this.socket) return;
    clearTimeout(this.reconnectTimer);
    const socket = new WebSocket(this.options.url);
    socket.onopen = () => this.write({ type: 'authenticate', token: this.options.token });
    socket.onmessage = (event) => this.handleFrame(JSON.parse(event.data));
    socket.onclose = (event) => this.handleClose(event.code);
    this.socket = socket;
    this.startReplyTimeout();
  }

  stop(): void {
    clearTimeout(this.heartbeatTimer);
    clearTimeout(this.reconnectTimer);
    this.clearReplyTimeout();
    if (this.socket) {
      this.socket.onopen = this.socket.onmessage = this.socket.onclose = null;
      this.socket.close();
      this.socket = null;
    }
    this.isConnected.set(false);
  }

  /** Sends `frame` if connected. Callers repeat what matters after the next `ready` frame. */
  send(frame: ClientFrame): void {
    if (this.isConnected.get()) this.write(frame);
  }

  /** Sends a frame that the server answers, and reconnects if the socket then stays silent. */
  request(frame: ClientFrame): void {
    if (!this.isConnected.get()) return;
    this.startReplyTimeout();
    this.write(frame);
  }

  private write(frame: ClientFrame): void {
    this.socket?.send(JSON.stringify(frame));
  }

  private handleFrame(frame: ServerFrame): void {
    this.clearReplyTimeout();
    if (frame.type === 'ready') {
      this.isConnected.set(true);
      this.scheduleHeartbeat();
    } else {
      // `ready` does not reset the backoff: a server may accept sockets and fail on each message.
      this.failureCount = 0;
    }
    this.options.onFrame(frame);
  }

  private handleClose(code: number): void {
    if (code === CLOSE_CODES.notAuthenticated) this.stop();
    else this.scheduleReconnect();
    if (code === CLOSE_CODES.notAuthenticated || code === CLOSE_CODES.roleChanged) {
      this.options.onSessionChanged();
    }
  }

  private scheduleHeartbeat(): void {
    this.heartbeatTimer = setTimeout(() => {
      this.scheduleHeartbeat();
      this.request({ type: 'heartbeat', order_id: this.watchedOrderId });
    }, HEARTBEAT_INTERVAL_MS);
  }

  private scheduleReconnect(): void {
    this.stop();
    const limitMs = Math.min(
      MIN_RECONNECT_DELAY_MS * 2 ** this.failureCount,
      MAX_RECONNECT_DELAY_MS,
    );
    this.failureCount += 1;
    // Jitter spreads out the clients that one server restart disconnected.
    this.reconnectTimer = setTimeout(() => this.start(), limitMs * (0.5 + Math.random() / 2));
  }

  private startReplyTimeout(): void {
    this.replyTimer ??= setTimeout(() => this.scheduleReconnect(), REPLY_TIMEOUT_MS);
  }

  private clearReplyTimeout(): void {
    clearTimeout(this.replyTimer);
    this.replyTimer = undefined;
  }
}
