"""Commands that observe or disturb the register's traffic."""

import math
import time
from fnmatch import fnmatchcase

from .messages import Response, build_json_response
from .quota import Quota
from .service import Override


class TrafficCommands:
    """A `path` is a shell-style pattern for the whole path, such as "/company/*/charges"."""

    def get_call_count(self, path="*"):
        with self.service.lock:
            counts = self.service.call_counts.items()
            return sum(count for called_path, count in counts if fnmatchcase(called_path, path))

    def get_status_count(self, status):
        return self.service.status_counts[status]

    def get_requests(self, path="*"):
        """Return each request's `path`, `query`, `headers`, `host`, `api_key` and `status`."""
        with self.service.lock:
            return [item for item in self.service.requests if fnmatchcase(item["path"], path)]

    def clear_requests(self):
        with self.service.lock:
            self.service.requests.clear()
            self.service.call_counts.clear()
            self.service.status_counts.clear()

    def set_latency(self, seconds, path="*"):
        with self.service.lock:
            self.service.latencies[path] = seconds

    def fail_requests(self, path="*", status=502, count=None, headers=None):
        """Answer the next `count` matching requests (default: all) with `status`."""
        body = b"<html><body>Bad gateway</body></html>" if status >= 500 else b""
        self.service.overrides.append(Override(path, Response(status, body, headers or {}), count))

    def set_response(self, path, body, status=200, count=None, headers=None):
        """Answer the next `count` matching requests (default: all) with the JSON `body`."""
        response = build_json_response(body, status)
        response.headers.update(headers or {})
        self.service.overrides.append(Override(path, response, count))

    def clear_faults(self):
        """Remove every latency, failure and fixed response."""
        self.service.overrides = []
        self.service.latencies = {}

    def enforce_quota(self, limit=600, window_seconds=300, remaining=None):
        """Start a window now, with `remaining` requests left (default: `limit`)."""
        quota = Quota(is_enforced=True, limit=limit, window_seconds=window_seconds)
        quota.resets_at = math.ceil(time.time() + window_seconds)
        quota.remaining = limit if remaining is None else remaining
        self.service.data_quota = quota
        self.service.document_quota = Quota(
            is_enforced=True, limit=limit, window_seconds=window_seconds
        )

    def require_api_key(self, api_key):
        """Answer 401 to every other key. By default any key is accepted."""
        self.service.required_api_key = api_key

    def serve_recordings(self, directory):
        self.service.recordings_directory = directory

    def set_heartbeat_interval(self, seconds):
        for stream in self.service.streams.values():
            stream.configure(heartbeat_seconds=seconds)

    def stall_streams(self, is_stalled=True):
        """Keep connections open but send neither events nor heartbeats."""
        for stream in self.service.streams.values():
            stream.configure(is_stalled=is_stalled)

    def disconnect_streams(self):
        for stream in self.service.streams.values():
            stream.configure(connections=[])

    def expire_timepoints(self):
        """Answer 416 to the timepoint of every event published so far."""
        for stream in self.service.streams.values():
            stream.configure(oldest_timepoint=len(stream.lines) + 1)

    def get_stream_connection_count(self):
        return sum(len(stream.connections) for stream in self.service.streams.values())
