"""Stores change events and the alerts that deliver them to watchers."""

from collections.abc import Collection
from datetime import datetime, time
from uuid import UUID

from django.db.models import QuerySet
from django.utils import timezone

from duly.accounts.models import User
from duly.monitoring.changes import Change
from duly.monitoring.models import AlertDelivery, ChangeEvent, ChangeKind, Watch, WatchedCompany

PREFERENCE_FIELDS: dict[str, str] = {
    ChangeKind.STATUS_CHANGE: "alert_on_status",
    ChangeKind.NEW_FILING: "alert_on_filings",
    ChangeKind.OFFICER_APPOINTED: "alert_on_officers",
    ChangeKind.OFFICER_RESIGNED: "alert_on_officers",
}
INSERT_BATCH_SIZE = 2000


def record_changes(*, company: WatchedCompany, changes: list[Change]) -> list[ChangeEvent]:
    """Store an event for each of `changes` and its alerts, in the caller's transaction."""
    events = ChangeEvent.objects.bulk_create(build_event(company, change) for change in changes)
    deliver_events(events=events, watches=Watch.objects.filter_active().filter(company=company))
    return events


def build_event(company: WatchedCompany, change: Change) -> ChangeEvent:
    now = timezone.now()
    occurred_at = change.occurred_on and datetime.combine(
        change.occurred_on, time.min, timezone.get_default_timezone()
    )
    return ChangeEvent(
        company_number=company.number,
        company_name=company.name,
        kind=change.kind,
        subject_id=change.subject_id,
        snapshot_version=company.snapshot_version,
        summary=change.summary,
        severity=change.severity,
        section=change.section,
        occurred_at=occurred_at or now,
        detected_at=now,
    )


def deliver_events(*, events: Collection[ChangeEvent], watches: QuerySet[Watch]) -> None:
    """Add `events` to the feed of each user in `watches` whose preferences allow their kind."""
    for event in events:
        recipients = watches.filter(**{f"user__{PREFERENCE_FIELDS[event.kind]}": True})
        AlertDelivery.objects.bulk_create(
            (
                AlertDelivery(
                    user_id=user_id,
                    event_id=event.id,
                    detected_at=event.detected_at,
                    push_due_at=event.detected_at,
                )
                for user_id in recipients.values_list("user_id", flat=True)
            ),
            batch_size=INSERT_BATCH_SIZE,
            ignore_conflicts=True,
        )


def mark_alerts_read(
    *, user: User, ids: Collection[UUID] | None = None, until: datetime | None = None
) -> None:
    """Mark the alerts in `ids` as read, or else those detected no later than `until`."""
    unread = AlertDelivery.objects.filter(user=user, read_at=None)
    chosen = unread.filter(detected_at__lte=until) if ids is None else unread.filter(id__in=ids)
    chosen.update(read_at=timezone.now())
