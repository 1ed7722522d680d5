/** A socket that stays connecting until a test opens it. */
export class FakeWebSocket {
  static readonly CONNECTING = 0;
  static readonly OPEN = 1;
  static readonly CLOSED = 3;

  readyState: number = FakeWebSocket.CONNECTING;

  addEventListener() {}
  removeEventListener() {}
  send() {}
  close() {}
}
