"""Keeps a slow register from occupying every thread of a web server process."""

import threading
from collections.abc import Iterator
from contextlib import contextmanager
from functools import cache

from django.conf import settings

from duly.register.errors import RegisterBusyError


@cache
def get_semaphore(size: int) -> threading.BoundedSemaphore:
    return threading.BoundedSemaphore(size)


@contextmanager
def limit_waiting_threads() -> Iterator[None]:
    """Count the block as a wait on the register, or raise `RegisterBusyError` at the limit."""
    size = settings.REGISTER_MAX_WAITING_THREADS
    semaphore = get_semaphore(size)
    if not semaphore.acquire(blocking=False):
        raise RegisterBusyError(
            f"{size} threads already wait on the register", retry_after_seconds=1
        )
    try:
        yield
    finally:
        semaphore.release()
