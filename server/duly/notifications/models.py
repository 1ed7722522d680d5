import uuid
from collections.abc import Mapping
from typing import TypedDict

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


class PushMessage(TypedDict):
    user_id: uuid.UUID
    title: str
    body: str
    data: Mapping[str, str]
    collapse_id: str


class StoredPush(models.Model):
    """The delivery state of a row that `outbox.send_due_pushes` sends."""

    push_status = models.CharField(max_length=7, choices=PushStatus, default=PushStatus.PENDING)
    push_attempt_count = models.PositiveSmallIntegerField(default=0)
    # The time of the next attempt. While a worker is sending the row, the end of its lease.
    push_due_at = models.DateTimeField(default=timezone.now)

    class Meta:
        abstract = True

    def build_message(self) -> PushMessage:
        raise NotImplementedError


class QueuedPush(StoredPush):
    """An outbox row: a push that commits together with the change that it announces."""

    user = models.ForeignKey(settings.AUTH_USER_MODEL, models.CASCADE, related_name="pushes")
    title = models.TextField()
    body = models.TextField()
    data = models.JSONField()
    collapse_id = models.CharField(max_length=MAX_COLLAPSE_ID_LENGTH)
    created_at = models.DateTimeField(default=timezone.now, db_index=True)

    class Meta:
        indexes = [
            models.Index(
                fields=["push_due_at"],
                condition=Q(push_status=PushStatus.PENDING),
                name="pending_pushes",
            )
        ]

    def __str__(self) -> str:
        return f"push {self.pk}"

    def build_message(self) -> PushMessage:
        return PushMessage(
            user_id=self.user_id,
            title=self.title,
            body=self.body,
            data=self.data,
            collapse_id=self.collapse_id,
        )
