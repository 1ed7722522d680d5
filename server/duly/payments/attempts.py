"""Stores payment attempts and their results."""

from datetime import datetime, timedelta
from uuid import UUID

from django.utils import timezone

from duly.payments.gateway import UNFINISHED_STATUSES, ChargeResult, ChargeStatus
from duly.payments.models import PaymentAttempt, PaymentStatus
from duly.payments.refunds import queue_refund

OPEN_CHECK_INTERVAL = timedelta(seconds=30)
# A charge request that timed out can still reach the gateway after its attempt is cancelled.
LATE_CHARGE_CHECK_INTERVAL = timedelta(minutes=10)
LATE_CHARGE_WINDOW = timedelta(hours=3)


def create_attempt(*, order_id: UUID, client_key: UUID, amount_pence: int) -> PaymentAttempt:
    return PaymentAttempt.objects.create(
        order_id=order_id,
        client_key=client_key,
        amount_pence=amount_pence,
        check_due_at=timezone.now() + OPEN_CHECK_INTERVAL,
    )


def claim_check(attempt: PaymentAttempt) -> bool:
    """Schedule the next check before this one starts, so one that raises delays no other."""
    unchanged = PaymentAttempt.objects.filter(id=attempt.id, check_due_at=attempt.check_due_at)
    return unchanged.update(check_due_at=timezone.now() + OPEN_CHECK_INTERVAL) == 1


def record_result(*, attempt_id: UUID, result: ChargeResult | None) -> PaymentAttempt | None:
    """Store `result` under the order's row lock, and return the attempt if its status changed.

    A closed attempt keeps its status; if it turns out to have been charged, it is refunded.
    """
    attempt = PaymentAttempt.objects.select_for_update().get(id=attempt_id)
    previous_status = attempt.status
    if result is not None and result.status != ChargeStatus.NOT_FOUND:
        apply_result(attempt, result)
    attempt.check_due_at = get_next_check_time(attempt, result)
    attempt.save()
    return attempt if attempt.status != previous_status else None


def apply_result(attempt: PaymentAttempt, result: ChargeResult) -> None:
    if attempt.is_open:
        attempt.status = PaymentStatus(result.status)
        attempt.payment_id = result.payment_id
        attempt.action_url = result.action_url
        attempt.decline_reason = result.decline_reason
    elif result.status == ChargeStatus.SUCCEEDED and attempt.status != PaymentStatus.SUCCEEDED:
        attempt.payment_id = result.payment_id
        queue_refund(attempt)


def get_next_check_time(attempt: PaymentAttempt, result: ChargeResult | None) -> datetime | None:
    now = timezone.now()
    if attempt.is_open:
        return now + OPEN_CHECK_INTERVAL
    if attempt.status != PaymentStatus.CANCELLED:
        return None
    is_unsettled = result is None or result.status in UNFINISHED_STATUSES
    if is_unsettled or now < attempt.created_at + LATE_CHARGE_WINDOW:
        return now + LATE_CHARGE_CHECK_INTERVAL
    return None
