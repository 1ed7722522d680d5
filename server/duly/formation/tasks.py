from collections.abc import Iterable, Iterator
from datetime import timedelta
from itertools import takewhile
from typing import TypeVar

from celery import shared_task
from django.utils import timezone

from duly.formation.services.payment import process_refund, settle_attempt
from duly.payments.attempts import claim_check
from duly.payments.selectors import list_due_attempts, list_due_refunds

# A slow gateway must not occupy the workers. What a run leaves is still due for the next.
RUN_TIME_LIMIT = timedelta(seconds=20)

Item = TypeVar("Item")


def limit_run_time(items: Iterable[Item]) -> Iterator[Item]:
    deadline = timezone.now() + RUN_TIME_LIMIT
    return takewhile(lambda _: timezone.now() < deadline, items)


@shared_task
def settle_open_payments() -> None:
    for attempt in limit_run_time(list_due_attempts()):
        if claim_check(attempt):
            settle_attempt(attempt)


@shared_task
def retry_pending_refunds() -> None:
    for refund in limit_run_time(list_due_refunds()):
        process_refund(refund)
