"""Sends the push of each stored alert, at least once."""

import math
import time

from django.conf import settings
from django.db import transaction
from django.utils import timezone

from duly.monitoring.models import AlertDelivery
from duly.notifications.delivery import get_retry_delay, send_push
from duly.notifications.models import PushStatus


def send_due_pushes(*, time_limit_seconds: float = math.inf) -> bool:
    """Attempt the due pushes, and return False if `time_limit_seconds` passed first."""
    deadline = time.monotonic() + time_limit_seconds
    while alert := claim_alert():
        push_alert(alert)
        if time.monotonic() >= deadline:
            return False
    return True


@transaction.atomic
def claim_alert() -> AlertDelivery | None:
    """Lease the longest-due alert. It becomes due again if the worker dies."""
    now = timezone.now()
    alert = (
        AlertDelivery.objects.select_for_update(skip_locked=True)
        .filter(push_status=PushStatus.PENDING, push_due_at__lte=now)
        .order_by("push_due_at")
        .first()
    )
    if alert:
        alert.push_attempt_count += 1
        alert.push_due_at = now + settings.PUSH_LEASE
        alert.save(update_fields=["push_attempt_count", "push_due_at"])
    return alert


def push_alert(alert: AlertDelivery) -> None:
    event = alert.event
    status = send_push(
        user_id=alert.user_id,
        title=event.company_name,
        body=event.summary,
        data={
            "type": "alert",
            "alert_id": str(alert.id),
            "company_number": event.company_number,
            "section": event.section,
        },
        collapse_id=str(alert.id),
    )
    retry_delay = get_retry_delay(alert.push_attempt_count)
    # A queryset update, because the user may have read the alert or deleted the account meanwhile.
    row = AlertDelivery.objects.filter(id=alert.id)
    if status == PushStatus.FAILED and retry_delay is not None:
        row.update(push_due_at=timezone.now() + retry_delay)
    else:
        row.update(push_status=status)
