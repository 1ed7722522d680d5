import logging
from typing import Any

from celery import Task
from django.db import transaction
from kombu.exceptions import OperationalError

logger = logging.getLogger(__name__)


def enqueue_on_commit(task: "Task[Any, Any]", *args: Any) -> None:
    """Enqueue `task` once the transaction commits.

    A broker failure is logged, not raised: callers store their pending work in PostgreSQL,
    where a periodic task finds it.
    """

    def enqueue() -> None:
        try:
            task.delay(*args)
        except OperationalError:
            logger.warning("task not enqueued: broker unreachable", extra={"task": task.name})

    transaction.on_commit(enqueue)
