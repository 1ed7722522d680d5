from datetime import date, timedelta

import pytest
from django.db import OperationalError
from django.utils import timezone

from duly.monitoring import schedule, stream_events
from duly.monitoring.coverage import is_stream_healthy
from duly.monitoring.models import StreamCheckpoint
from duly.monitoring.stream_events import StreamProcessor
from duly.register.stream import Heartbeat, Stream, StreamEvent
from tests.monitoring.support import (
    BAKERY,
    OPTICS,
    WITH_MANY_FILINGS,
    create_checkpoints,
    follow,
    get_company,
    get_event_kinds,
    get_polled_numbers,
    run_due_polls,
)


def build_event(**fields):
    defaults = {
        "company_number": BAKERY,
        "resource_id": "tx-1",
        "timepoint": 7,
        "published_at": timezone.now(),
        "is_deletion": False,
    }
    return StreamEvent(**defaults | fields)


def process_messages(stream, *messages):
    processor = StreamProcessor(stream)
    for message in messages:
        processor.process_message(message)


def send_to_both_streams(*messages):
    for stream in Stream:
        process_messages(stream, *messages)


def test_event_of_unwatched_company_only_advances_the_timepoint(follower):
    process_messages(Stream.FILINGS, build_event(company_number=OPTICS))

    assert StreamCheckpoint.objects.get().timepoint == 7
    assert get_company().poll_due_at is None


def test_timepoint_does_not_advance_without_its_trigger(follower, monkeypatch):
    def fail(*arguments, **options):
        raise OperationalError("connection lost")

    monkeypatch.setattr(stream_events, "trigger_poll", fail)

    with pytest.raises(OperationalError):
        process_messages(Stream.FILINGS, build_event())

    assert not StreamCheckpoint.objects.exists()


def test_burst_of_events_makes_one_poll(follower, register):
    events = [build_event(resource_id=register.add_filing(BAKERY)) for _ in range(5)]
    process_messages(Stream.FILINGS, *events)

    run_due_polls()

    assert get_polled_numbers(register) == [BAKERY]
    assert get_event_kinds() == ["new_filing"] * 5
    assert get_company().poll_due_at is None


def test_known_filing_triggers_no_poll(follower):
    known_id = get_company().snapshot["filing_ids"][0]

    process_messages(Stream.FILINGS, build_event(resource_id=known_id))

    assert get_company().poll_due_at is None


def test_deleted_filing_triggers_no_poll(follower):
    process_messages(Stream.FILINGS, build_event(is_deletion=True))

    assert get_company().poll_due_at is None


def test_filing_older_than_the_baseline_triggers_no_poll(user, register):
    follow(user, WITH_MANY_FILINGS)
    event = build_event(company_number=WITH_MANY_FILINGS, filing_date=date(1999, 1, 1))

    process_messages(Stream.FILINGS, event)

    assert get_company(WITH_MANY_FILINGS).poll_due_at is None


def test_filing_resent_with_its_document_refreshes_the_cached_list(user, user_client, register):
    filing_id = register.add_filing(BAKERY, has_document=False)
    follow(user, BAKERY)
    path = f"/companies/{BAKERY}/filings"
    without_document = user_client.get(path).json()["items"][0]
    register.add_filing(BAKERY, transaction_id=filing_id)

    process_messages(Stream.FILINGS, build_event(resource_id=filing_id))

    assert user_client.get(path).json()["items"][0] != without_document


def test_filing_is_found_when_the_rest_api_catches_up(follower, register, clock):
    process_messages(Stream.FILINGS, build_event(resource_id="tx-1"))
    run_due_polls()
    register.add_filing(BAKERY, transaction_id="tx-1")

    clock.shift(schedule.RECHECK_DELAYS[0])
    run_due_polls()

    assert get_event_kinds() == ["new_filing"]


def test_status_is_found_when_the_rest_api_catches_up(follower, register, clock):
    process_messages(Stream.COMPANIES, build_event(status="liquidation"))
    run_due_polls()
    register.set_status(BAKERY, "liquidation")

    clock.shift(schedule.RECHECK_DELAYS[0])
    run_due_polls()

    assert get_event_kinds() == ["status_change"]


def test_company_event_without_a_change_is_polled_once(follower):
    process_messages(Stream.COMPANIES, build_event(status="active"))

    run_due_polls()

    assert get_company().poll_due_at is None


def test_rechecks_end_if_the_filing_never_appears(follower, register, clock):
    process_messages(Stream.FILINGS, build_event())

    for _ in range(10):
        run_due_polls()
        clock.shift(timedelta(hours=1))

    assert len(get_polled_numbers(register)) == 1 + len(schedule.RECHECK_DELAYS)


def test_one_stream_alone_is_not_healthy(db):
    process_messages(Stream.FILINGS, build_event())

    assert not is_stream_healthy()


def test_heartbeats_keep_idle_streams_healthy(db):
    create_checkpoints(lag=timedelta(minutes=20))

    send_to_both_streams(Heartbeat(), Heartbeat())

    assert is_stream_healthy()


def test_heartbeats_inside_a_backlog_do_not_hide_the_lag(db):
    late_event = build_event(published_at=timezone.now() - timedelta(minutes=20))

    send_to_both_streams(late_event, Heartbeat(), late_event, Heartbeat())

    assert not is_stream_healthy()


def test_heartbeats_alone_do_not_keep_streams_healthy_for_long(db):
    create_checkpoints(lag=timedelta(minutes=61))

    send_to_both_streams(Heartbeat(), Heartbeat())

    assert not is_stream_healthy()
