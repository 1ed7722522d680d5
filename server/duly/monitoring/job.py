"""Works through the due companies within monitoring's share of the quota."""

import logging
import math
import time
from collections import Counter
from collections.abc import Iterator
from dataclasses import dataclass
from datetime import timedelta

from django.utils import timezone

from duly.monitoring import schedule
from duly.monitoring.coverage import is_stream_healthy
from duly.monitoring.models import AlertDelivery
from duly.monitoring.observations import MIN_REQUESTS_PER_POLL
from duly.monitoring.polling import PollOutcome, poll_company
from duly.monitoring.watches import purge_removed_watches
from duly.notifications.outbox import send_due_pushes
from duly.register.client import RegisterClient
from duly.register.errors import RegisterError
from duly.register.quota import Priority, get_remaining_quota

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class PassReport:
    checked_count: int
    changed_count: int
    failed_count: int
    # Companies that are left to the workers, usually because the quota ran out.
    remaining_count: int

    def describe(self) -> str:
        return (
            f"Checked: {self.checked_count}. Changed: {self.changed_count}. "
            f"Failed: {self.failed_count}. Still due: {self.remaining_count}."
        )


def start_monitoring_run() -> None:
    schedule.start_run()
    purge_removed_watches()


def start_missed_run(*, max_age: timedelta) -> None:
    """Start a run unless one has started within `max_age`."""
    run_start = schedule.get_run_start()
    if run_start is None or timezone.now() - run_start > max_age:
        start_monitoring_run()


def run_monitoring_pass() -> PassReport:
    """Start a run and do its polls and pushes in this process, unpaced, while the quota lasts."""
    start_monitoring_run()
    outcomes = Counter(poll_companies(periodic_priority=Priority.MONITORING))
    send_due_pushes(AlertDelivery.objects.all())
    return PassReport(
        checked_count=outcomes[PollOutcome.UNCHANGED] + outcomes[PollOutcome.CHANGED],
        changed_count=outcomes[PollOutcome.CHANGED],
        failed_count=outcomes[PollOutcome.FAILED],
        remaining_count=schedule.get_periodic_companies().count(),
    )


def get_periodic_priority() -> Priority:
    """While the streams work, most of the share is kept for the polls that they trigger."""
    return Priority.PACED_MONITORING if is_stream_healthy() else Priority.MONITORING


def poll_companies(
    *, periodic_priority: Priority, time_limit_seconds: float = math.inf
) -> Iterator[PollOutcome]:
    """Poll until no company is due, the quota is spent or `time_limit_seconds` have passed."""
    deadline = time.monotonic() + time_limit_seconds
    while time.monotonic() < deadline and (outcome := poll_next_company(periodic_priority)):
        yield outcome
        if outcome is PollOutcome.BUSY:
            return


def poll_next_company(periodic_priority: Priority) -> PollOutcome | None:
    """Poll a triggered company, or else a periodic one. Return None if none can be polled."""
    queues = (
        (Priority.MONITORING, schedule.get_triggered_companies),
        (periodic_priority, schedule.get_periodic_companies),
    )
    for priority, get_candidates in queues:
        if company := schedule.claim_company(get_candidates()):
            if has_quota_for_leases(priority):
                return poll_company(claimed=company, client=RegisterClient(priority))
            schedule.release_company(company)
    return None


def has_quota_for_leases(priority: Priority) -> bool:
    """Return whether every poll in flight can finish. One that is cut short wastes its requests."""
    request_count = MIN_REQUESTS_PER_POLL * schedule.count_leases()
    try:
        return get_remaining_quota(priority) >= request_count
    except RegisterError as error:
        logger.warning("polling paused", extra={"error": str(error)})
        return False
