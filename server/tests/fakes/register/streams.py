import json
import threading
from datetime import UTC, datetime

from .messages import Response

MAXIMUM_CONNECTION_COUNT = 2


class EventStream:
    """One stream's events. Timepoints count from 1."""

    def __init__(self):
        self.condition = threading.Condition()
        self.lines = []
        self.oldest_timepoint = 1
        self.heartbeat_seconds = 30
        self.is_stalled = False
        # The connections that are still served, oldest first.
        self.connections = []

    def publish_event(self, resource_kind, resource_uri, data):
        with self.condition:
            timepoint = len(self.lines) + 1
            published_at = datetime.now(UTC).strftime("%Y-%m-%dT%H:%M:%S")
            event = {
                "resource_kind": resource_kind,
                "resource_uri": resource_uri,
                "resource_id": resource_uri.rsplit("/", 1)[-1],
                "data": data,
                "event": {"timepoint": timepoint, "published_at": published_at, "type": "changed"},
            }
            self.lines.append(json.dumps(event).encode() + b"\n")
            self.condition.notify_all()
            return timepoint

    def configure(self, **attributes):
        with self.condition:
            vars(self).update(attributes)
            self.condition.notify_all()

    def open_connection(self, query):
        with self.condition:
            next_timepoint = len(self.lines) + 1
            timepoint = int(query.get("timepoint", next_timepoint))
            if not self.oldest_timepoint <= timepoint <= next_timepoint:
                return Response(416)
            connection = object()
            self.connections = [*self.connections, connection][-MAXIMUM_CONNECTION_COUNT:]
            self.condition.notify_all()
        return Response(chunks=self.generate_chunks(connection, timepoint - 1))

    def generate_chunks(self, connection, index):
        try:
            while True:
                with self.condition:
                    is_idle = self.is_stalled or index >= len(self.lines)
                    if is_idle and connection in self.connections:
                        self.condition.wait(self.heartbeat_seconds)
                    if connection not in self.connections:
                        return
                    if self.is_stalled:
                        continue
                    lines = self.lines[index:]
                index += len(lines)
                for line in lines:
                    # The register splits a line across chunks.
                    yield line[:40]
                    yield line[40:]
                if not lines:
                    yield b"\n"
        finally:
            with self.condition:
                if connection in self.connections:
                    self.connections.remove(connection)
