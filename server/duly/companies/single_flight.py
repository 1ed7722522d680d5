"""Lets one thread, across all processes, fetch a resource while the others wait for it."""

import threading
from collections.abc import Callable, Iterator
from concurrent.futures import Future
from contextlib import contextmanager, suppress
from typing import Any, TypeVar

from django.conf import settings
from redis import RedisError

from duly.core.redis import get_redis
from duly.register.errors import ClientLimitError, RegisterUnavailableError

ResultT = TypeVar("ResultT")

LOCK_POLL_SECONDS = 0.05

pending_calls: dict[str, Future[Any]] = {}
pending_calls_lock = threading.Lock()


def share_call(key: str, function: Callable[[], ResultT]) -> ResultT:
    """Call `function`, or take the outcome of this process's call in progress for `key`."""
    own_call: Future[ResultT] = Future()
    with pending_calls_lock:
        call: Future[ResultT] = pending_calls.setdefault(key, own_call)
    if call is not own_call:
        if isinstance(call.exception(), ClientLimitError):
            # That limit belongs to the other caller.
            return function()
        return call.result()
    try:
        own_call.set_result(function())
    except BaseException as error:
        own_call.set_exception(error)
    finally:
        with pending_calls_lock:
            del pending_calls[key]
    return own_call.result()


@contextmanager
def hold_fetch_lock(key: str) -> Iterator[None]:
    """Hold the Redis lock for `key`. It expires by itself if the process dies."""
    timeout_seconds = settings.REGISTER_TIMEOUT_SECONDS
    lock = get_redis().lock(
        f"companies:fetch:{key}",
        timeout=2 * timeout_seconds,
        blocking_timeout=timeout_seconds,
        sleep=LOCK_POLL_SECONDS,
    )
    try:
        is_acquired = lock.acquire()
    except RedisError as error:
        raise RegisterUnavailableError(f"{key} not fetched: Redis is unreachable") from error
    if not is_acquired:
        raise RegisterUnavailableError(f"{key} was still being fetched after {timeout_seconds} s")
    try:
        yield
    finally:
        with suppress(RedisError):
            lock.release()
