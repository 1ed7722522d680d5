"""Gateway calls for a payment attempt. Each runs outside a transaction.

A result of None means "unknown": the attempt stays open and is settled later.
"""

import logging
from collections.abc import Callable
from datetime import timedelta

from django.conf import settings
from django.utils import timezone

from duly.core.database import release_connection
from duly.payments.gateway import (
    ChargeResult,
    ChargeStatus,
    GatewayError,
    PaymentGateway,
    get_gateway,
)
from duly.payments.models import PaymentAttempt, PaymentStatus

logger = logging.getLogger(__name__)

CHARGE_LEASE = timedelta(seconds=60)


def request_charge(attempt: PaymentAttempt, *, return_url: str) -> ChargeResult | None:
    """Charge for an open `attempt`. A retry charges only if the gateway never saw the key."""
    is_retry = attempt.charging_until is not None
    if is_retry or is_expired(attempt):
        result = fetch_result(attempt)
        if result is None or result.status != ChargeStatus.NOT_FOUND:
            return result
    if not acquire_charge_lease(attempt):
        return None
    result = call_gateway(
        attempt,
        lambda gateway: gateway.charge(
            idempotency_key=attempt.id,
            order_id=attempt.order_id,
            amount_pence=attempt.amount_pence,
            return_url=return_url,
        ),
    )
    PaymentAttempt.objects.filter(id=attempt.id).update(charging_until=timezone.now())
    return result


def fetch_result(attempt: PaymentAttempt) -> ChargeResult | None:
    """Return the gateway's result without charging, first cancelling an abandoned charge."""
    if attempt.status == PaymentStatus.CANCELLED or is_expired(attempt):
        return request_cancellation(attempt)
    return call_gateway(attempt, lambda gateway: gateway.get_status(idempotency_key=attempt.id))


def request_cancellation(attempt: PaymentAttempt) -> ChargeResult | None:
    """Cancel the charge unless it has finished, and return its result afterwards."""
    if is_charging(attempt):
        return None
    result = call_gateway(attempt, lambda gateway: gateway.cancel(idempotency_key=attempt.id))
    if result is not None and result.status == ChargeStatus.NOT_FOUND:
        return ChargeResult(ChargeStatus.CANCELLED)
    return result


def is_expired(attempt: PaymentAttempt) -> bool:
    return timezone.now() >= attempt.created_at + settings.PAYMENT_EXPIRY


def is_charging(attempt: PaymentAttempt) -> bool:
    return attempt.charging_until is not None and attempt.charging_until > timezone.now()


def acquire_charge_lease(attempt: PaymentAttempt) -> bool:
    """Take the lease by compare-and-swap, so that one of several concurrent requests wins."""
    if is_charging(attempt):
        return False
    unchanged = PaymentAttempt.objects.filter(
        id=attempt.id, status=PaymentStatus.PENDING, charging_until=attempt.charging_until
    )
    return unchanged.update(charging_until=timezone.now() + CHARGE_LEASE) == 1


def call_gateway(
    attempt: PaymentAttempt, call: Callable[[PaymentGateway], ChargeResult]
) -> ChargeResult | None:
    release_connection()
    try:
        return call(get_gateway())
    except GatewayError:
        logger.warning("payment result unknown", extra={"attempt_id": str(attempt.id)})
        return None
