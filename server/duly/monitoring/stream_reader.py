"""Keeps one stream connected."""

import logging
import threading

from django.db import connection

from duly.monitoring.models import StreamCheckpoint
from duly.monitoring.stream_events import StreamProcessor
from duly.register.stream import (
    Stream,
    StreamError,
    StreamRateLimitedError,
    TimepointExpiredError,
    read_stream,
)

logger = logging.getLogger(__name__)

FIRST_RECONNECT_DELAY_SECONDS = 1.0
# Also the wait after a 429.
MAX_RECONNECT_DELAY_SECONDS = 60.0


class StreamReader:
    """Reads `stream` from its stored timepoint, and reconnects until `stop_event` is set."""

    def __init__(self, stream: Stream, stop_event: threading.Event) -> None:
        self.stream = stream
        self.stop_event = stop_event
        self.delay_seconds = FIRST_RECONNECT_DELAY_SECONDS

    def run(self) -> None:
        while not self.stop_event.is_set():
            try:
                self.read_connection()
            except StreamError as error:
                logger.warning("stream disconnected", extra={"error": str(error)})
                if isinstance(error, StreamRateLimitedError):
                    self.delay_seconds = MAX_RECONNECT_DELAY_SECONDS
            except Exception:
                # Typically a database restart. The next connection replays the unsaved events.
                logger.exception("stream processing failed", extra={"stream": self.stream})
            connection.close()
            self.stop_event.wait(self.delay_seconds)
            self.delay_seconds = min(2 * self.delay_seconds, MAX_RECONNECT_DELAY_SECONDS)

    def read_connection(self) -> None:
        processor = StreamProcessor(self.stream)
        try:
            for message in read_stream(self.stream, timepoint=processor.timepoint):
                if self.stop_event.is_set():
                    return
                processor.process_message(message)
                self.delay_seconds = FIRST_RECONNECT_DELAY_SECONDS
        except TimepointExpiredError:
            # Events are lost. Without the checkpoint, only polls made from now on count as covered.
            StreamCheckpoint.objects.filter(stream=self.stream).delete()
            raise
