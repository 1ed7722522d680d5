import threading

from duly.core.redis import get_redis

SEND_STARTED_KEY = "blocking-push:started"


class BlockingPushSender:
    """Reports that a push is about to be sent, and then never sends it."""

    def send(self, *arguments, **options):
        get_redis().set(SEND_STARTED_KEY, 1)
        threading.Event().wait()
