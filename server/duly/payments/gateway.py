"""The interface that a card processor's adapter implements. Amounts are in pence sterling."""

from dataclasses import dataclass
from enum import StrEnum
from typing import Protocol
from uuid import UUID

from django.conf import settings
from django.utils.module_loading import import_string


class GatewayError(Exception):
    """The call timed out or failed, so its effect is unknown."""


class ChargeStatus(StrEnum):
    NOT_FOUND = "not_found"
    PENDING = "pending"
    ACTION_REQUIRED = "action_required"
    SUCCEEDED = "succeeded"
    DECLINED = "declined"
    CANCELLED = "cancelled"


UNFINISHED_STATUSES = (ChargeStatus.PENDING, ChargeStatus.ACTION_REQUIRED)


@dataclass(frozen=True)
class ChargeResult:
    """`SUCCEEDED` has a `payment_id`, and `ACTION_REQUIRED` an `action_url`, from every method."""

    status: ChargeStatus
    payment_id: str = ""
    action_url: str = ""
    decline_reason: str = ""


class PaymentGateway(Protocol):
    """Each method returns within 30 seconds or raises `GatewayError`."""

    def charge(
        self, *, idempotency_key: UUID, order_id: UUID, amount_pence: int, return_url: str
    ) -> ChargeResult:
        """Start a charge. A hosted page at `action_url` ends by redirecting to `return_url`.

        Calls that repeat `idempotency_key` within `PAYMENT_EXPIRY` make one charge.
        """

    def get_status(self, *, idempotency_key: UUID) -> ChargeResult:
        """Return the charge's current result without charging."""

    def cancel(self, *, idempotency_key: UUID) -> ChargeResult:
        """Cancel the charge if it is unfinished, and return its result afterwards."""

    def refund(self, *, idempotency_key: UUID, payment_id: str, amount_pence: int) -> None:
        """Refund a charge. Returning means success, also for a charge already refunded."""


def is_gateway_configured() -> bool:
    return bool(settings.PAYMENT_GATEWAY)


def get_gateway() -> PaymentGateway:
    if not is_gateway_configured():
        raise GatewayError("PAYMENT_GATEWAY is not set")
    gateway: PaymentGateway = import_string(settings.PAYMENT_GATEWAY)()
    return gateway
