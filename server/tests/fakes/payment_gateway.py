"""A `PaymentGateway` whose state is one JSON file, shared by every local process."""

import fcntl
import json
from collections.abc import Iterator
from contextlib import contextmanager
from enum import StrEnum
from typing import Any
from uuid import UUID

from django.conf import settings

from duly.payments.gateway import UNFINISHED_STATUSES, ChargeResult, ChargeStatus, GatewayError

DECLINE_REASON = "Your bank declined the payment."

Record = dict[str, Any]


class Outcome(StrEnum):
    SUCCEED = "succeed"
    DECLINE = "decline"
    REQUIRE_ACTION = "require_action"
    TIMEOUT_BEFORE_CHARGE = "timeout_before_charge"
    TIMEOUT_AFTER_CHARGE = "timeout_after_charge"


class RefundOutcome(StrEnum):
    SUCCEED = "succeed"
    TIMEOUT_BEFORE_REFUND = "timeout_before_refund"
    TIMEOUT_AFTER_REFUND = "timeout_after_refund"


OUTCOME_STATUSES = {
    Outcome.SUCCEED: ChargeStatus.SUCCEEDED,
    Outcome.DECLINE: ChargeStatus.DECLINED,
    Outcome.REQUIRE_ACTION: ChargeStatus.ACTION_REQUIRED,
    Outcome.TIMEOUT_AFTER_CHARGE: ChargeStatus.SUCCEEDED,
}


@contextmanager
def open_state() -> Iterator[Record]:
    """Yield the state under an exclusive lock, and write it back unless the block raises."""
    directory = settings.DEV_DATA_DIRECTORY / "payment-gateway"
    directory.mkdir(parents=True, exist_ok=True)
    path = directory / "state.json"
    with (directory / "lock").open("w") as lock_file:
        fcntl.flock(lock_file, fcntl.LOCK_EX)
        state: Record = {"outcomes": {}, "refund_outcomes": {}, "charges": [], "refunds": {}}
        if path.exists():
            state = json.loads(path.read_text())
        yield state
        temporary_path = path.with_suffix(".tmp")
        temporary_path.write_text(json.dumps(state))
        temporary_path.replace(path)


@contextmanager
def open_connection() -> Iterator[Record]:
    with open_state() as state:
        if state.get("is_unreachable"):
            raise GatewayError("gateway is unreachable")
        yield state


def find_charge(state: Record, idempotency_key: UUID) -> Record | None:
    return next((item for item in state["charges"] if item["key"] == str(idempotency_key)), None)


def build_result(charge: Record | None) -> ChargeResult:
    if charge is None:
        return ChargeResult(ChargeStatus.NOT_FOUND)
    status = ChargeStatus(charge["status"])
    return ChargeResult(
        status,
        payment_id=charge["payment_id"],
        action_url=f"/dev/checkout/{charge['key']}",
        decline_reason=DECLINE_REASON if status == ChargeStatus.DECLINED else "",
    )


class FakePaymentGateway:
    """Like a gateway that has forgotten a key, it charges again each time `charge` is called."""

    def charge(
        self, *, idempotency_key: UUID, order_id: UUID, amount_pence: int, return_url: str
    ) -> ChargeResult:
        with open_connection() as state:
            default_outcome = state.get("default_outcome", Outcome.REQUIRE_ACTION)
            outcome = state["outcomes"].get(str(order_id), default_outcome)
            if outcome == Outcome.TIMEOUT_BEFORE_CHARGE:
                raise GatewayError("charge timed out before it reached the gateway")
            charge = {
                "key": str(idempotency_key),
                "payment_id": f"payment-{idempotency_key}",
                "order_id": str(order_id),
                "amount_pence": amount_pence,
                "return_url": return_url,
                "status": OUTCOME_STATUSES[outcome],
            }
            state["charges"].append(charge)
        if outcome == Outcome.TIMEOUT_AFTER_CHARGE:
            raise GatewayError("charge timed out after it was made")
        return build_result(charge)

    def get_status(self, *, idempotency_key: UUID) -> ChargeResult:
        with open_connection() as state:
            return build_result(find_charge(state, idempotency_key))

    def cancel(self, *, idempotency_key: UUID) -> ChargeResult:
        return self.finish_charge(idempotency_key, ChargeStatus.CANCELLED)

    def refund(self, *, idempotency_key: UUID, payment_id: str, amount_pence: int) -> None:
        with open_connection() as state:
            charge = next((c for c in state["charges"] if c["payment_id"] == payment_id), None)
            if charge is None or charge["status"] != ChargeStatus.SUCCEEDED:
                raise GatewayError(f"no succeeded charge has payment_id {payment_id}")
            outcome = state["refund_outcomes"].get(charge["order_id"])
            if outcome == RefundOutcome.TIMEOUT_BEFORE_REFUND:
                raise GatewayError("refund timed out before it reached the gateway")
            refund = {"order_id": charge["order_id"], "amount_pence": amount_pence}
            state["refunds"][str(idempotency_key)] = refund
        if outcome == RefundOutcome.TIMEOUT_AFTER_REFUND:
            raise GatewayError("refund timed out after it was made")

    def finish_charge(self, idempotency_key: UUID, status: ChargeStatus) -> ChargeResult:
        """Give an unfinished charge its final `status`, as the checkout page does."""
        with open_connection() as state:
            charge = find_charge(state, idempotency_key)
            if charge is not None and charge["status"] in UNFINISHED_STATUSES:
                charge["status"] = status
            return build_result(charge)

    def set_default_outcome(self, outcome: str) -> None:
        with open_state() as state:
            state["default_outcome"] = Outcome(outcome)

    def set_outcome(self, order_id: UUID, outcome: str) -> None:
        with open_state() as state:
            state["outcomes"][str(order_id)] = Outcome(outcome)

    def set_refund_outcome(self, order_id: UUID, outcome: str) -> None:
        with open_state() as state:
            state["refund_outcomes"][str(order_id)] = RefundOutcome(outcome)

    def set_unreachable(self, is_unreachable: bool) -> None:
        with open_state() as state:
            state["is_unreachable"] = is_unreachable

    def get_charge(self, idempotency_key: UUID) -> Record | None:
        with open_state() as state:
            return find_charge(state, idempotency_key)

    def get_charges(self, order_id: UUID) -> list[Record]:
        """Return the order's charges that took money."""
        with open_state() as state:
            return [
                item
                for item in state["charges"]
                if item["order_id"] == str(order_id) and item["status"] == ChargeStatus.SUCCEEDED
            ]

    def get_refunds(self, order_id: UUID) -> list[Record]:
        with open_state() as state:
            return [item for item in state["refunds"].values() if item["order_id"] == str(order_id)]
