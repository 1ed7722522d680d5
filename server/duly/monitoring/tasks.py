from datetime import timedelta

from celery import shared_task
from django.conf import settings

from duly.core.background import enqueue_on_commit
from duly.monitoring.job import (
    get_periodic_priority,
    poll_companies,
    start_missed_run,
    start_monitoring_run,
)
from duly.monitoring.models import AlertDelivery
from duly.monitoring.polling import PollOutcome
from duly.notifications.outbox import send_due_pushes

# A task then gives up its worker, so that polls, pushes and other apps' tasks take turns.
TIME_LIMIT_SECONDS = 10
# How late `run_monitoring` may be before it counts as missed.
RUN_GRACE_PERIOD = timedelta(minutes=1)


@shared_task
def run_monitoring() -> None:
    start_monitoring_run()
    enqueue_on_commit(poll_due_companies)


@shared_task
def poll_due_companies() -> None:
    # Beat waits a whole interval after it starts, and drops a task that Redis could not take.
    run_interval = timedelta(seconds=settings.TASK_INTERVAL_SECONDS[run_monitoring.name])
    start_missed_run(max_age=run_interval + RUN_GRACE_PERIOD)
    for outcome in poll_companies(
        periodic_priority=get_periodic_priority(), time_limit_seconds=TIME_LIMIT_SECONDS
    ):
        if outcome is PollOutcome.CHANGED:
            enqueue_on_commit(send_pending_alerts)


@shared_task
def send_pending_alerts() -> None:
    is_finished = send_due_pushes(
        AlertDelivery.objects.all(), time_limit_seconds=TIME_LIMIT_SECONDS
    )
    if not is_finished:
        enqueue_on_commit(send_pending_alerts)
