import logging
from datetime import timedelta

from django.utils import timezone

from duly.core.database import release_connection
from duly.payments.gateway import GatewayError, get_gateway
from duly.payments.models import PaymentAttempt, Refund, RefundStatus

logger = logging.getLogger(__name__)

RETRY_DELAY_MINUTES = (1, 2, 5, 15, 60)


def queue_refund(attempt: PaymentAttempt) -> None:
    """Store the attempt's one refund as pending. Repeating the call changes nothing."""
    Refund.objects.get_or_create(attempt=attempt)


def send_refund(refund: Refund) -> bool:
    """Ask the gateway for `refund`, outside a transaction, and return whether it succeeded."""
    if not claim_refund(refund):
        return False
    release_connection()
    try:
        get_gateway().refund(
            idempotency_key=refund.id,
            payment_id=refund.attempt.payment_id,
            amount_pence=refund.attempt.amount_pence,
        )
    except GatewayError:
        logger.error("refund failed", extra={"refund_id": str(refund.id)})
        return False
    return True


def claim_refund(refund: Refund) -> bool:
    """Schedule the next try before this one starts, which also excludes other workers."""
    delay_minutes = RETRY_DELAY_MINUTES[min(refund.try_count, len(RETRY_DELAY_MINUTES) - 1)]
    unchanged = Refund.objects.filter(
        id=refund.id, status=RefundStatus.PENDING, try_count=refund.try_count
    )
    row_count = unchanged.update(
        try_count=refund.try_count + 1,
        retry_due_at=timezone.now() + timedelta(minutes=delay_minutes),
    )
    return row_count == 1


def mark_refunded(refund: Refund) -> None:
    Refund.objects.filter(id=refund.id).update(
        status=RefundStatus.SUCCEEDED, refunded_at=timezone.now()
    )
