import type { ClientFrame, ServerFrame } from '@/lib/chat/frames';

/** A socket that stays connecting until a test opens it. The test plays the server. */
export class FakeWebSocket {
  static instances: FakeWebSocket[] = [];

  onopen: (() => void) | null = null;
  onmessage: ((event: { data: string }) => void) | null = null;
  onclose: ((event: { code: number }) => void) | null = null;
  isClosed = false;
  readonly sentFrames: ClientFrame[] = [];

  constructor(readonly url: string) {
    FakeWebSocket.instances.push(this);
  }

  static getLatest() {
    return FakeWebSocket.instances.at(-1)!;
  }

  send(data: string) {
    this.sentFrames.push(JSON.parse(data));
  }

  close() {
    this.isClosed = true;
  }

  /** Opens the socket and accepts its token. */
  accept() {
    this.onopen?.();
    this.receive({ type: 'ready' });
  }

  receive(frame: ServerFrame) {
    this.onmessage?.({ data: JSON.stringify(frame) });
  }

  disconnect(code = 1006) {
    this.onclose?.({ code });
  }

  getSentFrames<Type extends ClientFrame['type']>(type: Type) {
    return this.sentFrames.filter(
      (frame): frame is Extract<ClientFrame, { type: Type }> => frame.type === type,
    );
  }
}
