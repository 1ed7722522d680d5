"""A local mock of Gorush's `POST /api/push` in sync mode, written from its API docs and router.

Run it with `python -m tests.fakes.gorush --port N --token T`. `GET /_pushes` lists the
notifications that it accepted.
"""

import argparse
import json
import threading
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer

PLATFORM_NAMES = {1: "ios", 2: "android"}


class FakeGorush(ThreadingHTTPServer):
    def __init__(self, port=0, token="gorush-token"):
        super().__init__(("127.0.0.1", port), GorushHandler)
        self.url = f"http://127.0.0.1:{self.server_port}"
        self.token = token
        self.notifications = []
        self.enabled_platforms = set(PLATFORM_NAMES)
        # The text that APNs or FCM answers with, by device token.
        self.provider_errors = {}
        # A (status, body) pair that replaces every answer, as a broken proxy would.
        self.fixed_response = None

    def start(self):
        threading.Thread(target=self.serve_forever, args=[0.01], daemon=True).start()

    def stop(self):
        self.shutdown()
        self.server_close()

    def deliver_notifications(self, notifications):
        """Return Gorush's answer. It omits disabled platforms and logs only failures."""
        target_count = 0
        logs = []
        for notification in notifications:
            if notification["platform"] not in self.enabled_platforms:
                continue
            for device_token in notification["tokens"]:
                target_count += 1
                if error := self.get_provider_error(notification, device_token):
                    logs.append(build_failure_log(notification, device_token, error))
                else:
                    self.notifications.append(notification)
        return {"success": "ok", "counts": target_count, "logs": logs}

    def get_provider_error(self, notification, device_token):
        if PLATFORM_NAMES[notification["platform"]] == "ios" and not notification.get("topic"):
            return "MissingTopic"
        return self.provider_errors.get(device_token)


def build_failure_log(notification, device_token, error):
    return {
        "type": "failed-push",
        "platform": PLATFORM_NAMES[notification["platform"]],
        "token": "*" * len(device_token),
        "message": notification.get("message", ""),
        "error": error,
    }


class GorushHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        if self.path == "/_pushes":
            self.send_json(200, {"notifications": self.server.notifications})
        else:
            self.send_error(404)

    def do_POST(self):
        notifications = json.loads(self.rfile.read(int(self.headers["Content-Length"]))).get(
            "notifications"
        )
        if self.server.fixed_response:
            self.send_json(*self.server.fixed_response)
        elif self.path != "/api/push":
            self.send_error(404)
        elif self.headers["Authorization"] != f"Bearer {self.server.token}":
            self.send_json(401, {"code": 401, "message": "invalid bearer token"})
        elif not notifications or not all(item.get("tokens") for item in notifications):
            self.send_json(400, {"code": 400, "message": "no notification with a target"})
        else:
            self.send_json(200, self.server.deliver_notifications(notifications))

    def send_json(self, status, body):
        content = json.dumps(body).encode()
        self.send_response(status)
        self.send_header("Content-Type", "application/json")
        self.send_header("Content-Length", str(len(content)))
        self.end_headers()
        self.wfile.write(content)

    def log_message(self, *args):
        """Write no access log."""


if __name__ == "__main__":
    parser = argparse.ArgumentParser(description="Run a local mock of a Gorush relay.")
    parser.add_argument("--port", type=int, required=True)
    parser.add_argument("--token", default="gorush-token")
    arguments = parser.parse_args()
    FakeGorush(arguments.port, arguments.token).serve_forever()
