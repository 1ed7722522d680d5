"""Turns stream messages into triggered polls and stored checkpoints."""

import time

from django.conf import settings
from django.db import transaction
from django.utils import timezone

from duly.companies.services import invalidate_company
from duly.core.background import enqueue_on_commit
from duly.monitoring.expectations import build_filing_expectation, build_status_expectation
from duly.monitoring.models import StreamCheckpoint, WatchedCompany
from duly.monitoring.schedule import trigger_poll
from duly.monitoring.snapshots import get_snapshot
from duly.monitoring.tasks import poll_due_companies
from duly.register.stream import Heartbeat, Stream, StreamEvent

# Events of unwatched companies are safe to read twice, so their timepoints are saved this often.
SAVE_INTERVAL_SECONDS = 1


class StreamProcessor:
    """Processes the messages of one connection, which repeats the event at `timepoint` first."""

    def __init__(self, stream: Stream) -> None:
        self.stream = stream
        self.checkpoint = StreamCheckpoint.objects.filter(stream=stream).first()
        self.next_save_time = 0.0
        self.is_idle = False

    @property
    def timepoint(self) -> int | None:
        return self.checkpoint.timepoint if self.checkpoint else None

    def process_message(self, message: StreamEvent | Heartbeat) -> None:
        if isinstance(message, Heartbeat):
            self.process_heartbeat()
        else:
            self.process_event(message)

    def process_heartbeat(self) -> None:
        """Two heartbeats with no event between them show that no backlog remains."""
        if self.checkpoint:
            now = timezone.now()
            if self.is_idle and now - self.checkpoint.last_event_at <= settings.MAX_STREAM_SILENCE:
                self.checkpoint.covered_until = now
            self.checkpoint.save()
        self.is_idle = True

    def process_event(self, event: StreamEvent) -> None:
        self.is_idle = False
        checkpoint = self.advance_checkpoint(event)
        companies = WatchedCompany.objects.filter(pk=event.company_number)
        if companies.exists():
            # One transaction, so that a restart cannot keep the timepoint and lose the trigger.
            with transaction.atomic():
                if company := companies.select_for_update(no_key=True).first():
                    apply_event(self.stream, event, company)
                checkpoint.save()
        elif time.monotonic() >= self.next_save_time:
            checkpoint.save()
            self.next_save_time = time.monotonic() + SAVE_INTERVAL_SECONDS

    def advance_checkpoint(self, event: StreamEvent) -> StreamCheckpoint:
        now = timezone.now()
        published_at = min(event.published_at, now)
        checkpoint = self.checkpoint or StreamCheckpoint(
            stream=self.stream, covered_from=now, covered_until=published_at
        )
        checkpoint.timepoint = event.timepoint
        checkpoint.last_event_at = published_at
        checkpoint.covered_until = max(checkpoint.covered_until, published_at)
        self.checkpoint = checkpoint
        return checkpoint


def apply_event(stream: Stream, event: StreamEvent, company: WatchedCompany) -> None:
    """Trigger a poll of `company`, whose row is locked, unless `event` can cause no alert."""
    invalidate_company(company_number=company.number)
    if stream is Stream.FILINGS:
        snapshot = get_snapshot(company)
        is_new = snapshot is None or snapshot.is_new_filing(event.resource_id, event.filing_date)
        if event.is_deletion or not is_new:
            return
        expectation = build_filing_expectation(event.resource_id)
    else:
        expectation = event.status and build_status_expectation(event.status, event.status_detail)
    trigger_poll(company, expectation=expectation)
    enqueue_on_commit(poll_due_companies)
