import signal
import threading
from typing import Any

from django.conf import settings
from django.core.management.base import BaseCommand, CommandError

from duly.monitoring.stream_reader import StreamReader
from duly.register.stream import Stream


class Command(BaseCommand):
    help = "Read the register's streams and trigger a poll of each watched company that changes."

    def handle(self, *args: Any, **options: Any) -> None:
        if not settings.REGISTER_STREAM_KEY:
            raise CommandError("environment variable REGISTER_STREAM_KEY is required")
        stop_event = threading.Event()
        for signal_number in (signal.SIGINT, signal.SIGTERM):
            signal.signal(signal_number, lambda *_: stop_event.set())
        for stream in Stream:
            # A reader commits atomically, so exit need not wait for its blocking read.
            threading.Thread(target=StreamReader(stream, stop_event).run, daemon=True).start()
        self.stdout.write(f"Reading the register's streams: {', '.join(Stream)}")
        stop_event.wait()
