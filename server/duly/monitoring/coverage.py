"""How recently companies have been checked, by a poll or by the streams."""

from dataclasses import dataclass
from datetime import datetime

from django.conf import settings
from django.utils import timezone

from duly.monitoring.models import StreamCheckpoint, WatchedCompany
from duly.register.stream import Stream


@dataclass(frozen=True)
class StreamCoverage:
    """The period in which every event of every stream has been processed."""

    start: datetime
    end: datetime


def get_stream_coverage() -> StreamCoverage | None:
    """Return the current coverage, or None unless every stream has been read."""
    checkpoints = list(StreamCheckpoint.objects.all())
    if len(checkpoints) < len(Stream):
        return None
    return StreamCoverage(
        start=max(checkpoint.covered_from for checkpoint in checkpoints),
        end=min(checkpoint.covered_until for checkpoint in checkpoints),
    )


def is_stream_healthy() -> bool:
    coverage = get_stream_coverage()
    return coverage is not None and timezone.now() - coverage.end <= settings.MAX_STREAM_LAG


def get_last_checked_at(
    company: WatchedCompany, coverage: StreamCoverage | None
) -> datetime | None:
    """Return the time up to which every change to `company` is known, or None before any poll.

    The streams extend a poll only if they have covered all the time since it, and only up to the
    first event whose poll is outstanding.
    """
    checked_at = company.checked_at
    if checked_at is None or coverage is None:
        return checked_at
    # A repeated poll's due time is no longer the time of the event that triggered it.
    is_repeating = company.poll_retry_count > 0 or (
        company.poll_due_at is not None and company.is_last_poll_failed
    )
    if checked_at < coverage.start or is_repeating:
        return checked_at
    return max(checked_at, min(coverage.end, company.poll_due_at or coverage.end))
