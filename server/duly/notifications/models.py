import uuid

from django.conf import settings
from django.db import models
from django.db.models import Q
from django.utils import timezone

# APNs rejects a longer apns-collapse-id header.
MAX_COLLAPSE_ID_LENGTH = 64
MAX_PUSH_TOKEN_LENGTH = 1024


class Platform(models.TextChoices):
    IOS = "ios"
    ANDROID = "android"


class PushStatus(models.TextChoices):
    PENDING = "pending"
    SENT = "sent"
    FAILED = "failed"
    SKIPPED = "skipped"


class Device(models.Model):
    """A signed-in installation that allows notifications. It is deleted with its session."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    user = models.ForeignKey(settings.AUTH_USER_MODEL, models.CASCADE, related_name="devices")
    auth_token = models.OneToOneField("knox.AuthToken", models.CASCADE, related_name="device")
    platform = models.CharField(max_length=7, choices=Platform)
    push_token = models.CharField(max_length=MAX_PUSH_TOKEN_LENGTH, unique=True)
    last_seen = models.DateTimeField(default=timezone.now)

    def __str__(self) -> str:
        return str(self.id)


class QueuedPush(models.Model):
    """An outbox row: a push that commits together with the change that it announces."""

    user = models.ForeignKey(settings.AUTH_USER_MODEL, models.CASCADE, related_name="pushes")
    title = models.TextField()
    body = models.TextField()
    data = models.JSONField()
    collapse_id = models.CharField(max_length=MAX_COLLAPSE_ID_LENGTH)
    status = models.CharField(max_length=7, choices=PushStatus, default=PushStatus.PENDING)
    attempt_count = models.PositiveSmallIntegerField(default=0)
    # The time of the next attempt. While a worker is sending the row, the end of its lease.
    due_at = models.DateTimeField(default=timezone.now)
    created_at = models.DateTimeField(default=timezone.now, db_index=True)

    class Meta:
        indexes = [
            models.Index(
                fields=["due_at"], condition=Q(status=PushStatus.PENDING), name="pending_pushes"
            )
        ]

    def __str__(self) -> str:
        return f"push {self.pk}"
