"""A gateway double that stands where an operator's adapter would: outside the release.

Every call that moves money appends one line to the file named by GATEWAY_LEDGER.
"""

import json
import os
from pathlib import Path

from duly.payments.gateway import ChargeResult, ChargeStatus


def read_ledger(path):
    return [json.loads(line) for line in Path(path).read_text().splitlines()]


def append_entry(**entry):
    with Path(os.environ["GATEWAY_LEDGER"]).open("a") as ledger:
        ledger.write(json.dumps(entry, default=str) + "\n")


class LedgerGateway:
    def charge(self, *, idempotency_key, order_id, amount_pence, return_url):
        append_entry(kind="charge", key=idempotency_key, order_id=order_id)
        return ChargeResult(ChargeStatus.SUCCEEDED, payment_id=str(order_id))

    def get_status(self, *, idempotency_key):
        for entry in read_ledger(os.environ["GATEWAY_LEDGER"]):
            if entry["key"] == str(idempotency_key):
                return ChargeResult(ChargeStatus.SUCCEEDED, payment_id=entry["order_id"])
        return ChargeResult(ChargeStatus.NOT_FOUND)

    def cancel(self, *, idempotency_key):
        return self.get_status(idempotency_key=idempotency_key)

    def refund(self, *, idempotency_key, payment_id, amount_pence):
        if self.get_status(idempotency_key=idempotency_key).status == ChargeStatus.NOT_FOUND:
            append_entry(kind="refund", key=idempotency_key, order_id=payment_id)
