"""Sends stored pushes, at least once each."""

from django.conf import settings
from django.db import transaction
from django.utils import timezone

from duly.notifications.delivery import get_retry_delay, send_push
from duly.notifications.models import PushStatus, QueuedPush


def send_due_pushes() -> None:
    """Attempt every due push. Concurrent calls take different rows."""
    while push := claim_due_push():
        attempt_push(push)


@transaction.atomic
def claim_due_push() -> QueuedPush | None:
    """Lease the longest-due push. It becomes due again if the worker dies."""
    now = timezone.now()
    push = (
        QueuedPush.objects.select_for_update(skip_locked=True)
        .filter(status=PushStatus.PENDING, due_at__lte=now)
        .order_by("due_at", "id")
        .first()
    )
    if push is not None:
        push.attempt_count += 1
        push.due_at = now + settings.PUSH_LEASE
        push.save(update_fields=["attempt_count", "due_at"])
    return push


def attempt_push(push: QueuedPush) -> None:
    status = send_push(
        user_id=push.user_id,
        title=push.title,
        body=push.body,
        data=push.data,
        collapse_id=push.collapse_id,
    )
    retry_delay = get_retry_delay(push.attempt_count)
    # A queryset update, because the row may have been superseded or its user deleted meanwhile.
    row = QueuedPush.objects.filter(id=push.id)
    if status == PushStatus.FAILED and retry_delay is not None:
        row.update(due_at=timezone.now() + retry_delay)
    else:
        row.update(status=status)


def purge_expired_pushes() -> None:
    QueuedPush.objects.filter(created_at__lt=timezone.now() - settings.PUSH_RETENTION).delete()
