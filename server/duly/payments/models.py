import uuid

from django.db import models
from django.db.models import Q
from django.utils import timezone


class PaymentStatus(models.TextChoices):
    PENDING = "pending"
    ACTION_REQUIRED = "action_required"
    SUCCEEDED = "succeeded"
    DECLINED = "declined"
    CANCELLED = "cancelled"


OPEN_STATUSES = (PaymentStatus.PENDING, PaymentStatus.ACTION_REQUIRED)


class RefundStatus(models.TextChoices):
    PENDING = "pending"
    SUCCEEDED = "succeeded"


class PaymentAttempt(models.Model):
    """One attempt to charge for an order. `id` is the idempotency key sent to the gateway.

    It holds no personal data and outlives its order, so a late charge can still be refunded.
    """

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    order_id = models.UUIDField()
    client_key = models.UUIDField()
    amount_pence = models.PositiveIntegerField()
    status = models.CharField(max_length=15, choices=PaymentStatus, default=PaymentStatus.PENDING)
    payment_id = models.TextField(blank=True)
    action_url = models.TextField(blank=True)
    decline_reason = models.TextField(blank=True)
    # While this lease lasts, one request is calling `charge` and no other may.
    charging_until = models.DateTimeField(null=True)
    # When the gateway is next asked for the result; null once the result is certain.
    check_due_at = models.DateTimeField(null=True)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["order_id", "client_key"], name="unique_client_key"),
            models.UniqueConstraint(
                fields=["order_id"],
                condition=Q(status__in=[*OPEN_STATUSES, PaymentStatus.SUCCEEDED]),
                name="one_live_attempt_per_order",
            ),
        ]
        indexes = [
            models.Index(
                fields=["check_due_at"],
                condition=Q(check_due_at__isnull=False),
                name="attempt_check_due",
            )
        ]

    def __str__(self) -> str:
        return str(self.id)

    @property
    def is_open(self) -> bool:
        return self.status in OPEN_STATUSES


class Refund(models.Model):
    """The full refund of an attempt. `id` is the idempotency key sent to the gateway."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    attempt = models.OneToOneField(PaymentAttempt, models.PROTECT, related_name="refund")
    status = models.CharField(max_length=9, choices=RefundStatus, default=RefundStatus.PENDING)
    try_count = models.PositiveIntegerField(default=0)
    retry_due_at = models.DateTimeField(default=timezone.now)
    created_at = models.DateTimeField(default=timezone.now)
    refunded_at = models.DateTimeField(null=True)

    class Meta:
        indexes = [
            models.Index(
                fields=["retry_due_at"],
                condition=Q(status=RefundStatus.PENDING),
                name="refund_retry_due",
            )
        ]

    def __str__(self) -> str:
        return str(self.id)
