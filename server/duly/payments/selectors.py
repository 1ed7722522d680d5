from uuid import UUID

from django.utils import timezone

from duly.payments.models import OPEN_STATUSES, PaymentAttempt, PaymentStatus, Refund, RefundStatus

BATCH_SIZE = 100


def get_latest_attempt(order_id: UUID) -> PaymentAttempt | None:
    attempts = PaymentAttempt.objects.filter(order_id=order_id).select_related("refund")
    return attempts.order_by("created_at").last()


def get_open_attempt(order_id: UUID) -> PaymentAttempt | None:
    return PaymentAttempt.objects.filter(order_id=order_id, status__in=OPEN_STATUSES).first()


def get_succeeded_attempt(order_id: UUID) -> PaymentAttempt | None:
    return PaymentAttempt.objects.filter(order_id=order_id, status=PaymentStatus.SUCCEEDED).first()


def find_repeated_attempt(*, order_id: UUID, client_key: UUID) -> PaymentAttempt | None:
    """Return the attempt that a Pay request repeats: the open or succeeded one, or its key's."""
    attempts = list(PaymentAttempt.objects.filter(order_id=order_id))
    live = [item for item in attempts if item.is_open or item.status == PaymentStatus.SUCCEEDED]
    same_key = [item for item in attempts if item.client_key == client_key]
    return next(iter(live + same_key), None)


def list_due_attempts() -> list[PaymentAttempt]:
    attempts = PaymentAttempt.objects.filter(check_due_at__lte=timezone.now())
    return list(attempts.order_by("check_due_at")[:BATCH_SIZE])


def list_due_refunds() -> list[Refund]:
    refunds = Refund.objects.filter(status=RefundStatus.PENDING, retry_due_at__lte=timezone.now())
    return list(refunds.select_related("attempt").order_by("retry_due_at")[:BATCH_SIZE])
