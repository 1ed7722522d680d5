"""Sends stored pushes, at least once each."""

import math
import time

from django.conf import settings
from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from duly.notifications.delivery import get_retry_delay, send_push
from duly.notifications.models import PushStatus, QueuedPush, StoredPush


def send_due_pushes(rows: QuerySet[StoredPush], *, time_limit_seconds: float = math.inf) -> bool:
    """Attempt the due `rows`, and return False if `time_limit_seconds` passed first.

    Concurrent calls take different rows.
    """
    deadline = time.monotonic() + time_limit_seconds
    while push := claim_due_push(rows):
        attempt_push(rows, push)
        if time.monotonic() >= deadline:
            return False
    return True


@transaction.atomic
def claim_due_push(rows: QuerySet[StoredPush]) -> StoredPush | None:
    """Lease the longest-due of `rows`. It becomes due again if the worker dies."""
    now = timezone.now()
    push = (
        rows.select_for_update(skip_locked=True)
        .filter(push_status=PushStatus.PENDING, push_due_at__lte=now)
        .order_by("push_due_at")
        .first()
    )
    if push is not None:
        push.push_attempt_count += 1
        push.push_due_at = now + settings.PUSH_LEASE
        push.save(update_fields=["push_attempt_count", "push_due_at"])
    return push


def attempt_push(rows: QuerySet[StoredPush], push: StoredPush) -> None:
    status = send_push(**push.build_message())
    retry_delay = get_retry_delay(push.push_attempt_count)
    # A queryset update, because the row may have been changed or deleted meanwhile.
    row = rows.filter(pk=push.pk)
    if status == PushStatus.FAILED and retry_delay is not None:
        row.update(push_due_at=timezone.now() + retry_delay)
    else:
        row.update(push_status=status)


def purge_expired_pushes() -> None:
    QueuedPush.objects.filter(created_at__lt=timezone.now() - settings.PUSH_RETENTION).delete()
