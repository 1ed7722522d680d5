"""Whether the register already holds a name that is legally the same as a proposed one."""

import logging
from dataclasses import dataclass
from datetime import timedelta

from django.conf import settings
from redis import RedisError

from duly.core.redis import get_redis
from duly.formation.choices import NameStatus
from duly.formation.rules.same_as import is_same_name
from duly.formation.rules.text import normalize_text
from duly.register.client import RegisterClient
from duly.register.errors import RegisterError
from duly.register.quota import Priority
from duly.register.records import CompanySummary
from duly.register.statuses import CLOSED_STATUSES
from duly.register.thread_limit import limit_waiting_threads

logger = logging.getLogger(__name__)

AVAILABLE_CACHE_TTL = timedelta(minutes=5)
# Checks in one quota window that a client may take from the share reserved for names.
RESERVED_CHECK_COUNT = 4


@dataclass(frozen=True)
class NameAvailability:
    status: NameStatus
    conflict: CompanySummary | None = None


def select_priority(client_id: str, *, refresh: bool) -> Priority:
    """Count one check. A client's later checks compete with searches, sparing the reserved share.

    Refreshes are counted apart, so that typing many names does not cost the check before payment.
    """
    key = f"formation:name-checks:{client_id}:{'refresh' if refresh else 'live'}"
    pipeline = get_redis().pipeline()
    pipeline.set(key, 0, ex=settings.REGISTER_RATE_WINDOW_SECONDS, nx=True)
    pipeline.incr(key)
    _, check_count = pipeline.execute()
    return Priority.NAME_CHECK if check_count <= RESERVED_CHECK_COUNT else Priority.USER


def find_conflict(client: RegisterClient, name: str) -> CompanySummary | None:
    """Ask the register's own test first, then compare the names that sort next to `name`."""
    if equivalent_companies := client.search_equivalent_names(name):
        return equivalent_companies[0]
    for company in client.search_alphabetically(name):
        if company.status.key not in CLOSED_STATUSES and is_same_name(name, company.name):
            return company
    return None


def fetch_availability(name: str, *, client_id: str, refresh: bool) -> NameAvailability:
    redis = get_redis()
    cache_key = f"formation:available-name:{name.upper()}"
    if not refresh and redis.exists(cache_key):
        return NameAvailability(NameStatus.AVAILABLE)
    client = RegisterClient(select_priority(client_id, refresh=refresh), f"user:{client_id}")
    with limit_waiting_threads():
        conflict = find_conflict(client, name)
    if conflict:
        redis.delete(cache_key)
        return NameAvailability(NameStatus.TAKEN, conflict)
    redis.set(cache_key, 1, ex=AVAILABLE_CACHE_TTL)
    return NameAvailability(NameStatus.AVAILABLE)


def check_name_availability(
    name: str, *, client_id: str, refresh: bool = False
) -> NameAvailability:
    """Check `name`, outside any transaction. A failed check is `NOT_CHECKED`, never `AVAILABLE`.

    `refresh` ignores a cached answer. `client_id` identifies whose limit the requests count to.
    """
    try:
        return fetch_availability(normalize_text(name), client_id=client_id, refresh=refresh)
    except (RegisterError, RedisError) as error:
        logger.warning("name not checked", extra={"error": type(error).__name__})
        return NameAvailability(NameStatus.NOT_CHECKED)
