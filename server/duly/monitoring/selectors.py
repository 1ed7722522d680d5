from dataclasses import dataclass
from datetime import datetime, timedelta

from django.conf import settings
from django.db.models import Count, Exists, Max, OuterRef, QuerySet
from django.utils import timezone

from duly.accounts.models import User
from duly.monitoring.coverage import get_last_checked_at, get_stream_coverage
from duly.monitoring.models import AlertDelivery, ChangeEvent, StreamCheckpoint, Watch
from duly.monitoring.schedule import get_run_start

# The badge shows "99+" from here on, and the limit keeps the count's cost constant.
MAX_UNREAD_COUNT = 100
SUMMARY_PERIOD = timedelta(days=7)


@dataclass(frozen=True)
class WatchlistSummary:
    week_change_count: int
    week_company_count: int
    attention_count: int
    last_checked_at: datetime | None
    is_behind: bool


@dataclass(frozen=True)
class Watchlist:
    items: list[Watch]
    follow_limit: int
    summary: WatchlistSummary


@dataclass(frozen=True)
class MonitoringAges:
    """Seconds since each last happened, or None if it never has."""

    last_run_seconds: float | None
    last_stream_event_seconds: float | None


def get_watchlist(user: User) -> Watchlist:
    watches = (
        Watch.objects.filter_active()
        .filter(user=user)
        .select_related("company")
        .defer("company__snapshot")
    )
    items = sorted(watches, key=get_watch_sort_key)
    return Watchlist(items, settings.FOLLOW_LIMIT, summarize_watches(user, items))


def get_watch_sort_key(watch: Watch) -> tuple[bool, float, str]:
    """Order by need of attention, then by latest change, then by name."""
    changed_at = watch.last_changed_at.timestamp() if watch.last_changed_at else 0
    return not watch.company.needs_attention, -changed_at, watch.company.display_name.casefold()


def summarize_watches(user: User, watches: list[Watch]) -> WatchlistSummary:
    now = timezone.now()
    earlier_watch = Watch.objects.filter(
        user=user, company=OuterRef("company_number"), added_at__lte=OuterRef("detected_at")
    )
    counts = ChangeEvent.objects.filter(
        Exists(earlier_watch),
        company_number__in=[watch.company_id for watch in watches],
        detected_at__gte=now - SUMMARY_PERIOD,
    ).aggregate(changes=Count("*"), companies=Count("company_number", distinct=True))
    coverage = get_stream_coverage()
    check_times = {watch: get_last_checked_at(watch.company, coverage) for watch in watches}
    return WatchlistSummary(
        week_change_count=counts["changes"],
        week_company_count=counts["companies"],
        attention_count=sum(watch.company.needs_attention for watch in watches),
        last_checked_at=min(filter(None, check_times.values()), default=None),
        is_behind=any(
            now - (checked_at or watch.added_at) > settings.MAX_CHECK_AGE
            for watch, checked_at in check_times.items()
        ),
    )


def get_alerts(user: User) -> QuerySet[AlertDelivery]:
    return AlertDelivery.objects.filter(user=user).select_related("event")


def count_unread_alerts(user: User) -> int:
    return AlertDelivery.objects.filter(user=user, read_at=None)[:MAX_UNREAD_COUNT].count()


def get_monitoring_ages() -> MonitoringAges:
    last_event_at = StreamCheckpoint.objects.aggregate(latest=Max("last_event_at"))["latest"]
    return MonitoringAges(get_age_seconds(get_run_start()), get_age_seconds(last_event_at))


def get_age_seconds(moment: datetime | None) -> float | None:
    return (timezone.now() - moment).total_seconds() if moment else None
