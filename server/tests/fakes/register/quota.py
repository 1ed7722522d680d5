import math
import time


class Quota:
    """A fixed window of requests. Unless it is enforced, its headers report a fresh window."""

    def __init__(self, *, is_enforced=False, limit=600, window_seconds=300):
        self.is_enforced = is_enforced
        self.limit = limit
        self.window_seconds = window_seconds
        self.remaining = limit
        self.resets_at = 0

    def consume_request(self):
        """Count one request and return whether it is allowed."""
        if time.time() >= self.resets_at:
            self.remaining = self.limit
            self.resets_at = math.ceil(time.time() + self.window_seconds)
        if not self.is_enforced:
            self.remaining = self.limit
        if self.remaining == 0:
            return False
        self.remaining -= 1
        return True

    def build_headers(self, *, is_document_api):
        headers = {"X-Ratelimit-Limit": self.limit, "X-Ratelimit-Reset": self.resets_at}
        if is_document_api:
            return {**headers, "X-Ratelimit-Remaining": self.remaining}
        return {**headers, "X-Ratelimit-Remain": self.remaining, "X-Ratelimit-Window": "5m"}
