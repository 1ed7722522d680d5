"""Users who keep working through an outage, and what must hold for each of them afterwards."""

import itertools
import time
import uuid
from collections import Counter

import httpx
from websockets.exceptions import WebSocketException

from tests.production.client import ApiClient, send_message

RETRY_DELAY_SECONDS = 0.3
RETRY_TIMEOUT_SECONDS = 120
TRANSIENT_STATUSES = (429, 503)
WATCHED_NUMBERS = ["08412207", "13980021", "06120954"]
CACHED_NUMBER = "00000123"


class RetryingClient(ApiClient):
    """Repeats a request that was refused as transient, and records each refusal."""

    def __init__(self, stack, refusals):
        super().__init__(stack)
        self.refusals = refusals

    def send_request(self, method, path, **options):
        deadline = time.monotonic() + RETRY_TIMEOUT_SECONDS
        while True:
            response = super().send_request(method, path, **options)
            if response.status_code not in TRANSIENT_STATUSES or time.monotonic() > deadline:
                return response
            self.refusals.append(response.json()["message"])
            time.sleep(RETRY_DELAY_SECONDS)

    def list_items(self, path):
        page = self.call_api("GET", path)
        items = page["items"]
        while page["next_cursor"]:
            page = self.call_api("GET", path, params={"cursor": page["next_cursor"]})
            items += page["items"]
        return items


def create_user(stack, refusals):
    client = RetryingClient(stack, refusals)
    client.sign_in(f"{uuid.uuid4().hex}@example.com")
    return client


class ProfileWorkload:
    """Reads a cached profile, with no retry."""

    def __init__(self, stack, refusals):
        self.client = ApiClient(stack)
        self.client.call_api("GET", f"/companies/{CACHED_NUMBER}")
        self.failure_count = 0

    def run_step(self):
        try:
            self.client.call_api("GET", f"/companies/{CACHED_NUMBER}", params={"refresh": "true"})
        except (RuntimeError, httpx.HTTPError):
            self.failure_count += 1


class SignInWorkload:
    def __init__(self, stack, refusals):
        self.stack = stack
        self.refusals = refusals

    def run_step(self):
        create_user(self.stack, self.refusals).http.close()


class OrderWorkload:
    """Completes, pays for and cancels one order after another."""

    def __init__(self, stack, refusals):
        self.stack = stack
        self.client = create_user(stack, refusals)
        self.order_ids = []

    def run_step(self):
        order = self.client.complete_draft(f"Kiln {len(self.order_ids) + 100} Ceramics Ltd")
        self.client.pay_order(order)
        self.order_ids.append(order["id"])
        self.client.call_api("POST", f"/orders/{order['id']}/cancel")

    def count_expected(self):
        return Counter(itertools.product(["charge", "refund"], self.order_ids))

    def count_stored(self):
        order_ids = set(self.order_ids)
        entries = [entry for entry in self.stack.read_ledger() if entry["order_id"] in order_ids]
        return Counter((entry["kind"], entry["order_id"]) for entry in entries)


class ChatWorkload:
    """Sends each message until it is acknowledged, reconnecting as the app does."""

    def __init__(self, stack, refusals):
        self.client = create_user(stack, refusals)
        self.order_id = self.client.pay_order(self.client.complete_draft("Loom Chat Ltd"))["id"]
        self.message_ids = []

    def run_step(self):
        message_id = str(uuid.uuid4())
        self.message_ids.append(message_id)
        deadline = time.monotonic() + RETRY_TIMEOUT_SECONDS
        while time.monotonic() < deadline:
            try:
                with self.client.open_socket() as socket:
                    send_message(socket, order_id=self.order_id, message_id=message_id, body="Hi")
                return
            except (WebSocketException, TimeoutError):
                time.sleep(RETRY_DELAY_SECONDS)

    def count_expected(self):
        return Counter(self.message_ids)

    def count_stored(self):
        path = f"/orders/{self.order_id}/messages"
        messages = []
        while page := self.client.call_api("GET", path, params={"after": len(messages)})["items"]:
            messages += page
        return Counter(message["id"] for message in messages)


class AlertWorkload:
    """Appoints officers at watched companies."""

    def __init__(self, stack, refusals):
        self.stack = stack
        self.client = create_user(stack, refusals)
        self.summaries = []
        for number in WATCHED_NUMBERS:
            self.client.call_api("PUT", f"/watches/{number}")

    def run_step(self):
        index = len(self.summaries)
        number = WATCHED_NUMBERS[index % len(WATCHED_NUMBERS)]
        self.stack.register.add_officer(number, f"HOLT {index}, Maya", "director")
        self.summaries.append(f"Maya Holt {index} appointed as director")
        time.sleep(1)

    def count_expected(self):
        return Counter(self.summaries)

    def count_stored(self):
        """Count the alerts that are both in the feed and pushed."""
        pushed = {push["message"] for push in self.stack.gorush.notifications}
        alerts = self.client.list_items("/alerts")
        return Counter(alert["summary"] for alert in alerts if alert["summary"] in pushed)
