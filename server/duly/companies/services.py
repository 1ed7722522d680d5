import datetime

from django.conf import settings
from django.db.models import Q
from django.utils import timezone

from duly.companies.cache_keys import SEARCH_PREFIX, get_company_prefix
from duly.companies.models import CacheEntry, CacheInvalidation

# Longer than any register request can be in flight.
INVALIDATION_RETENTION = datetime.timedelta(hours=1)
STALE_SEARCH_RETENTION = datetime.timedelta(days=1)


def expire_entries(*, prefix: str) -> None:
    """Expire the entries under `prefix`. They remain available as a stale fallback."""
    now = timezone.now()
    CacheEntry.objects.filter(key__startswith=prefix, expires_at__gt=now).update(expires_at=now)


def invalidate_company(*, company_number: str) -> None:
    """Make the next read of the company's profile and sections go to the register."""
    prefix = get_company_prefix(company_number)
    CacheInvalidation.objects.bulk_create(
        [CacheInvalidation(prefix=prefix, invalidated_at=timezone.now())],
        update_conflicts=True,
        unique_fields=["prefix"],
        update_fields=["invalidated_at"],
    )
    expire_entries(prefix=prefix)


def store_entry(*, entry: CacheEntry, requested_at: datetime.datetime) -> None:
    """Save `entry`, expired if its company was invalidated after `requested_at`."""
    CacheEntry.objects.bulk_create(
        [entry],
        update_conflicts=True,
        unique_fields=["key"],
        update_fields=["body", "retrieved_at", "expires_at"],
    )
    invalidations = CacheInvalidation.objects.filter(invalidated_at__gt=requested_at)
    if entry.key.startswith(tuple(invalidations.values_list("prefix", flat=True))):
        CacheEntry.objects.filter(key=entry.key).update(expires_at=entry.retrieved_at)


def delete_expired_entries() -> None:
    now = timezone.now()
    CacheEntry.objects.filter(
        Q(expires_at__lt=now - settings.STALE_CACHE_RETENTION)
        | Q(key__startswith=SEARCH_PREFIX, expires_at__lt=now - STALE_SEARCH_RETENTION)
    ).delete()
    CacheInvalidation.objects.filter(invalidated_at__lt=now - INVALIDATION_RETENTION).delete()
