import uuid
from datetime import datetime

from django.conf import settings
from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.db.models import F, Q
from django.utils import timezone

from duly.notifications.models import PushMessage, PushStatus, StoredPush
from duly.register.records import Status
from duly.register.statuses import describe_status, is_serious_status


class ChangeKind(models.TextChoices):
    STATUS_CHANGE = "status_change"
    NEW_FILING = "new_filing"
    OFFICER_APPOINTED = "officer_appointed"
    OFFICER_RESIGNED = "officer_resigned"


class Severity(models.TextChoices):
    INFO = "info"
    WARNING = "warning"
    CRITICAL = "critical"


class ProfileSection(models.TextChoices):
    OVERVIEW = "overview"
    OFFICERS = "officers"
    FILINGS = "filings"
    INSOLVENCY = "insolvency"


class WatchedCompany(models.Model):
    """A company with at least one watch: its last known state and its polling schedule."""

    number = models.CharField(primary_key=True, max_length=8)
    name = models.TextField(blank=True)
    status = models.TextField(blank=True)
    status_detail = models.TextField(blank=True)
    last_changed_at = models.DateTimeField(null=True)

    # A serialized `Snapshot`, or null until the baseline is stored.
    snapshot = models.JSONField(null=True)
    # Replaced whenever a snapshot is stored. It is random, so it never repeats after this row is
    # deleted and created again.
    snapshot_version = models.UUIDField(default=uuid.uuid4)

    # The start of the last finished poll, and of the last successful one.
    polled_at = models.DateTimeField(null=True)
    checked_at = models.DateTimeField(null=True)
    lease_expires_at = models.DateTimeField(null=True)

    # A triggered poll, which runs ahead of the periodic ones.
    poll_due_at = models.DateTimeField(null=True)
    # Lets a poll notice the triggers that arrived while it was fetching.
    trigger_count = models.PositiveBigIntegerField(default=0)
    poll_retry_count = models.PositiveSmallIntegerField(default=0)
    # Changes that the register has announced and no poll has seen yet: see `expectations`.
    expectations = ArrayField(models.TextField(), default=list)

    class Meta:
        indexes = [
            models.Index(F("checked_at").asc(nulls_first=True), name="company_check_order"),
            models.Index(
                fields=["poll_due_at"],
                condition=Q(poll_due_at__isnull=False),
                name="company_triggered_polls",
            ),
            models.Index(
                fields=["lease_expires_at"],
                condition=Q(lease_expires_at__isnull=False),
                name="company_leases",
            ),
        ]

    def __str__(self) -> str:
        return self.number

    @property
    def display_name(self) -> str:
        return self.name or self.number

    @property
    def status_badge(self) -> Status | None:
        return describe_status(self.status, self.status_detail) if self.status else None

    @property
    def is_last_poll_failed(self) -> bool:
        return self.polled_at is not None and self.polled_at != self.checked_at

    @property
    def needs_attention(self) -> bool:
        return is_serious_status(self.status, self.status_detail)


class WatchQuerySet(models.QuerySet["Watch"]):
    def filter_active(self) -> "WatchQuerySet":
        return self.filter(removed_at=None)

    def filter_expired(self) -> "WatchQuerySet":
        """Return the removed watches that can no longer be restored."""
        return self.filter(removed_at__lt=timezone.now() - settings.WATCH_UNDO_PERIOD)


class Watch(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    user = models.ForeignKey(
        settings.AUTH_USER_MODEL, models.CASCADE, related_name="watches", db_index=False
    )
    company = models.ForeignKey(WatchedCompany, models.PROTECT, related_name="watches")
    added_at = models.DateTimeField(default=timezone.now)
    removed_at = models.DateTimeField(null=True)

    objects = WatchQuerySet.as_manager()

    class Meta:
        constraints = [models.UniqueConstraint(fields=["user", "company"], name="watch_unique")]

    def __str__(self) -> str:
        return str(self.id)

    @property
    def last_changed_at(self) -> datetime | None:
        """The company's last change, if it came after the follow."""
        changed_at = self.company.last_changed_at
        return changed_at if changed_at and changed_at >= self.added_at else None


class ChangeEvent(models.Model):
    """One difference between two snapshots. It outlives the company's watches."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    company_number = models.CharField(max_length=8)
    company_name = models.TextField()
    kind = models.CharField(max_length=17, choices=ChangeKind)
    # The filing's transaction ID or the officer's appointment ID; empty for a status change.
    subject_id = models.TextField(blank=True)
    # The version of the snapshot that the change was detected against.
    snapshot_version = models.UUIDField()
    summary = models.TextField()
    severity = models.CharField(max_length=8, choices=Severity)
    section = models.CharField(max_length=10, choices=ProfileSection)
    occurred_at = models.DateTimeField()
    detected_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["snapshot_version", "kind", "subject_id"], name="change_event_unique"
            )
        ]
        indexes = [
            models.Index(fields=["company_number", "detected_at"], name="change_event_history")
        ]

    def __str__(self) -> str:
        return str(self.id)


class AlertDelivery(StoredPush):
    """A change event in one user's feed, and the state of its push."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    user = models.ForeignKey(
        settings.AUTH_USER_MODEL, models.CASCADE, related_name="alerts", db_index=False
    )
    event = models.ForeignKey(
        ChangeEvent, models.CASCADE, related_name="deliveries", db_index=False
    )
    # A copy of the event's, so that one index serves the feed.
    detected_at = models.DateTimeField()
    read_at = models.DateTimeField(null=True)

    class Meta:
        constraints = [models.UniqueConstraint(fields=["event", "user"], name="alert_unique")]
        indexes = [
            models.Index(fields=["user", "-detected_at", "-id"], name="alert_feed"),
            models.Index(fields=["user"], condition=Q(read_at=None), name="alert_unread"),
            models.Index(
                fields=["push_due_at"],
                condition=Q(push_status=PushStatus.PENDING),
                name="alert_pending_pushes",
            ),
        ]

    def __str__(self) -> str:
        return str(self.id)

    def build_message(self) -> PushMessage:
        return PushMessage(
            user_id=self.user_id,
            title=self.event.company_name,
            body=self.event.summary,
            data={
                "type": "alert",
                "alert_id": str(self.id),
                "company_number": self.event.company_number,
                "section": self.event.section,
            },
            collapse_id=str(self.id),
        )


class MonitoringRun(models.Model):
    """The latest run of the periodic job. Each company last polled before it is due."""

    SINGLETON_ID = 1

    started_at = models.DateTimeField()

    def __str__(self) -> str:
        return self.started_at.isoformat()


class StreamCheckpoint(models.Model):
    """How far one of the register's streams has been read."""

    stream = models.TextField(primary_key=True)
    timepoint = models.BigIntegerField()
    # Every event published between these two times has been processed.
    covered_from = models.DateTimeField()
    covered_until = models.DateTimeField()
    last_event_at = models.DateTimeField()

    def __str__(self) -> str:
        return self.stream
