"""Decides which company is polled next. PostgreSQL holds the whole schedule."""

from datetime import datetime, timedelta

from django.conf import settings
from django.db import transaction
from django.db.models import Exists, F, OuterRef, Q, QuerySet
from django.utils import timezone

from duly.monitoring.models import MonitoringRun, Watch, WatchedCompany

# After a failed triggered poll. The last delay repeats until a poll succeeds.
RETRY_DELAYS = (timedelta(seconds=10), timedelta(minutes=1), timedelta(minutes=5))
# After a poll that left an expectation unmet. The expectation is dropped after the last one.
RECHECK_DELAYS = (*RETRY_DELAYS, timedelta(minutes=20))


def start_run() -> None:
    """Make every company due for a periodic poll."""
    MonitoringRun.objects.update_or_create(
        id=MonitoringRun.SINGLETON_ID, defaults={"started_at": timezone.now()}
    )


def get_run_start() -> datetime | None:
    return MonitoringRun.objects.values_list("started_at", flat=True).first()


def trigger_poll(company: WatchedCompany, *, expectation: str | None = None) -> None:
    """Make `company`, whose row is locked, due at once. A burst of triggers makes one poll."""
    now = timezone.now()
    company.poll_due_at = min(company.poll_due_at or now, now)
    company.trigger_count += 1
    company.poll_retry_count = 0
    if expectation and expectation not in company.expectations:
        company.expectations.append(expectation)
    company.save(update_fields=["poll_due_at", "trigger_count", "poll_retry_count", "expectations"])


def get_followed_companies() -> QuerySet[WatchedCompany]:
    active_watches = Watch.objects.filter_active().filter(company=OuterRef("pk"))
    return WatchedCompany.objects.filter(Exists(active_watches))


def get_triggered_companies() -> QuerySet[WatchedCompany]:
    return get_followed_companies().filter(poll_due_at__lte=timezone.now()).order_by("poll_due_at")


def get_periodic_companies() -> QuerySet[WatchedCompany]:
    """Return the companies that the latest run has yet to poll, longest unchecked first."""
    run_start = get_run_start()
    if run_start is None:
        return WatchedCompany.objects.none()
    return (
        get_followed_companies()
        .filter(Q(polled_at=None) | Q(polled_at__lt=run_start))
        .order_by(F("checked_at").asc(nulls_first=True))
    )


@transaction.atomic
def claim_company(candidates: QuerySet[WatchedCompany]) -> WatchedCompany | None:
    """Lease the first of `candidates` that no other process is polling."""
    now = timezone.now()
    company = (
        candidates.filter(Q(lease_expires_at=None) | Q(lease_expires_at__lte=now))
        .select_for_update(skip_locked=True, no_key=True)
        .first()
    )
    if company:
        company.lease_expires_at = now + settings.POLL_LEASE
        company.save(update_fields=["lease_expires_at"])
    return company


def count_leases() -> int:
    return WatchedCompany.objects.filter(lease_expires_at__gt=timezone.now()).count()


def release_company(claimed: WatchedCompany) -> None:
    """End the lease on `claimed` and leave it due."""
    WatchedCompany.objects.filter(pk=claimed.pk, lease_expires_at=claimed.lease_expires_at).update(
        lease_expires_at=None
    )


def schedule_retry(company: WatchedCompany) -> None:
    """Update `company` after a failed poll. A periodic poll waits for the next run."""
    if company.poll_due_at:
        delay = RETRY_DELAYS[min(company.poll_retry_count, len(RETRY_DELAYS) - 1)]
        company.poll_due_at = timezone.now() + delay
        company.poll_retry_count += 1


def schedule_recheck(company: WatchedCompany) -> None:
    """Update `company` after a successful poll: due again only if the register was behind."""
    if company.is_last_poll_failed:
        # The count is then one of failures, which showed nothing about the register's delay.
        company.poll_retry_count = 0
    is_register_behind = bool(company.expectations) or company.snapshot is None
    if is_register_behind and company.poll_retry_count < len(RECHECK_DELAYS):
        company.poll_due_at = timezone.now() + RECHECK_DELAYS[company.poll_retry_count]
        company.poll_retry_count += 1
    else:
        company.poll_due_at = None
        company.poll_retry_count = 0
        company.expectations = []
