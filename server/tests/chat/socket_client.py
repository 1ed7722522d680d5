import json
import uuid

from websockets.exceptions import ConnectionClosed

RECEIVE_TIMEOUT_SECONDS = 15


class SocketClient:
    """Speaks the chat protocol over a `websockets` connection."""

    def __init__(self, connection):
        self.connection = connection

    def send(self, frame_type, **fields):
        self.connection.send(json.dumps({"type": frame_type, **fields}, default=str))

    def receive_any(self):
        return json.loads(self.connection.recv(RECEIVE_TIMEOUT_SECONDS))

    def receive(self, *frame_types):
        """Return the next frame of one of `frame_types`, skipping others."""
        while (frame := self.receive_any())["type"] not in frame_types:
            pass
        return frame

    def send_message(self, order, body="Hello", message_id=None):
        self.send("message.send", id=message_id or uuid.uuid4(), order_id=order.id, body=body)
        return self.receive("message.accepted", "message.rejected")

    def send_heartbeat(self, order=None):
        self.send("heartbeat", order_id=order.id if order else None)
        return self.receive("heartbeat")

    def wait_for_close_code(self):
        try:
            while True:
                self.receive_any()
        except ConnectionClosed as closed:
            return closed.rcvd.code
