"""Read-through cache of register records in PostgreSQL."""

import datetime
from collections.abc import Callable
from dataclasses import dataclass
from functools import cached_property
from typing import Generic, TypeVar

from django.conf import settings
from django.utils import timezone

from duly.companies.models import CacheEntry
from duly.companies.record_json import decode_record, encode_record
from duly.companies.services import store_entry
from duly.companies.single_flight import hold_fetch_lock, share_call
from duly.core.database import release_connection
from duly.register.errors import RegisterError
from duly.register.thread_limit import limit_waiting_threads

RecordT = TypeVar("RecordT")


@dataclass(frozen=True)
class Retrieved(Generic[RecordT]):
    """A record as JSON text, which is decoded only if `record` is read."""

    record_type: type[RecordT]
    body: str
    retrieved_at: datetime.datetime
    # The register gave no answer, so this is an earlier copy.
    is_stale: bool = False

    @cached_property
    def record(self) -> RecordT:
        return decode_record(self.record_type, self.body)


def wrap_record(
    record: RecordT, *, retrieved_at: datetime.datetime, is_stale: bool
) -> Retrieved[RecordT]:
    return Retrieved(type(record), encode_record(record), retrieved_at, is_stale)


def find_entry(key: str) -> CacheEntry | None:
    try:
        return CacheEntry.objects.get(key=key)
    except CacheEntry.DoesNotExist:
        return None


def get_default_ttl(record: object) -> datetime.timedelta:
    return settings.COMPANY_CACHE_TTL


def load_record(
    key: str,
    record_type: type[RecordT],
    fetch: Callable[[], RecordT],
    *,
    refresh: bool,
    get_ttl: Callable[[RecordT], datetime.timedelta] = get_default_ttl,
) -> Retrieved[RecordT]:
    """Return the cached record at `key`, calling `fetch` if it is absent, expired or refreshed.

    If `fetch` raises a `RegisterError`, an existing entry is returned as stale.
    """
    requested_at = timezone.now()
    entry = find_entry(key)
    if entry and not refresh and entry.expires_at > requested_at:
        return Retrieved(record_type, entry.body, entry.retrieved_at)

    def fetch_entry() -> CacheEntry:
        with hold_fetch_lock(key):
            # Another thread or process may have stored the entry since it was read.
            latest = find_entry(key)
            is_replaced = latest and (not entry or latest.retrieved_at > entry.retrieved_at)
            if latest and is_replaced and latest.expires_at > timezone.now():
                return latest
            record = fetch()
            now = timezone.now()
            fetched = CacheEntry(
                key=key,
                body=encode_record(record),
                retrieved_at=now,
                expires_at=now + get_ttl(record),
            )
            store_entry(entry=fetched, requested_at=requested_at)
            return fetched

    release_connection()
    try:
        with limit_waiting_threads():
            current = share_call(key, fetch_entry)
    except RegisterError:
        if entry is None:
            raise
        return Retrieved(record_type, entry.body, entry.retrieved_at, is_stale=True)
    return Retrieved(record_type, current.body, current.retrieved_at)
