import threading
from contextlib import contextmanager

import pytest
from django.core.management import CommandError, call_command
from django.db import connection

from duly.monitoring import stream_reader, tasks
from duly.monitoring.coverage import is_stream_healthy
from duly.monitoring.models import StreamCheckpoint
from duly.monitoring.stream_reader import StreamReader
from duly.register.stream import Stream
from tests.monitoring.support import BAKERY, OPTICS, create_checkpoints, get_event_kinds
from tests.support import wait_until

pytestmark = pytest.mark.django_db(transaction=True)


class RecordingStopEvent(threading.Event):
    """Records each reconnection delay without waiting, and stops after `delay_count` of them."""

    def __init__(self, delay_count):
        super().__init__()
        self.delay_count = delay_count
        self.delays = []

    def wait(self, timeout=None):
        self.delays.append(timeout)
        if len(self.delays) == self.delay_count:
            self.set()


@pytest.fixture(autouse=True)
def configure_streams(register, settings):
    settings.REGISTER_STREAM_KEY = "test-stream-key"
    register.set_heartbeat_interval(0.05)


@pytest.fixture
def run_readers(register, monkeypatch):
    monkeypatch.setattr(stream_reader, "FIRST_RECONNECT_DELAY_SECONDS", 0.01)

    @contextmanager
    def run():
        stop_event = threading.Event()
        threads = [threading.Thread(target=StreamReader(name, stop_event).run) for name in Stream]
        for thread in threads:
            thread.start()
        try:
            wait_until(lambda: register.get_stream_connection_count() == 2)
            yield
        finally:
            stop_event.set()
            for thread in threads:
                thread.join()
            register.disconnect_streams()

    return run


def store_first_timepoints(register):
    register.publish_filing_event(OPTICS)
    register.publish_company_event(OPTICS)
    wait_until(lambda: StreamCheckpoint.objects.count() == 2)


def test_changes_on_both_streams_are_pushed_without_a_run(
    follower, register, run_readers, push_sender
):
    with run_readers():
        register.add_filing(BAKERY)
        register.set_status(BAKERY, "liquidation")
        wait_until(lambda: len(push_sender.get_pushes()) == 2)

    assert sorted(get_event_kinds()) == ["new_filing", "status_change"]


def test_restarted_reader_resumes_from_its_timepoint(follower, register, run_readers):
    with run_readers():
        store_first_timepoints(register)
    register.add_filing(BAKERY)

    with run_readers():
        wait_until(get_event_kinds)

    assert get_event_kinds() == ["new_filing"]


def test_reader_resumes_after_a_disconnect(follower, register, run_readers):
    with run_readers():
        store_first_timepoints(register)
        register.disconnect_streams()
        register.add_filing(BAKERY)
        wait_until(get_event_kinds)

    assert register.get_requests("/filings")[-1]["query"] == {"timepoint": "1"}


def test_reader_reconnects_after_a_stall(follower, register, run_readers, settings):
    settings.STREAM_READ_TIMEOUT_SECONDS = 0.3
    with run_readers():
        store_first_timepoints(register)
        register.stall_streams()
        register.add_filing(BAKERY)
        wait_until(lambda: register.get_call_count("/filings") > 1)
        register.stall_streams(False)
        wait_until(get_event_kinds)

    assert get_event_kinds() == ["new_filing"]


def test_reader_survives_the_loss_of_its_database_connection(follower, register, run_readers):
    with run_readers():
        store_first_timepoints(register)
        with connection.cursor() as cursor:
            cursor.execute(
                "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
                " WHERE datname = current_database() AND pid <> pg_backend_pid()"
                " AND query LIKE '%streamcheckpoint%'"
            )
        register.add_filing(BAKERY)
        wait_until(get_event_kinds)

    assert register.get_call_count("/filings") > 1


def test_expired_timepoint_ends_the_coverage_and_restarts_from_now(register, run_readers):
    create_checkpoints()
    register.publish_filing_event(OPTICS)
    register.expire_timepoints()

    with run_readers():
        assert not is_stream_healthy()

    requests = register.get_requests("/filings")
    assert [(request["status"], request["query"]) for request in requests] == [
        (416, {"timepoint": "1"}),
        (200, {}),
    ]


def test_job_finds_once_a_change_that_the_stream_omits(follower, register, run_readers):
    with run_readers():
        store_first_timepoints(register)
        register.add_officer(BAKERY, publish=False)

        tasks.run_monitoring()
        tasks.run_monitoring()

    assert get_event_kinds() == ["officer_appointed"]


@pytest.mark.parametrize(("status", "delays"), [(502, [1, 2, 4, 8, 16, 32, 60, 60]), (429, [60])])
def test_refused_connection_is_retried_with_backoff(register, status, delays):
    register.fail_requests("/filings", status)
    stop_event = RecordingStopEvent(len(delays))

    StreamReader(Stream.FILINGS, stop_event).run()

    assert stop_event.delays == delays


def test_command_requires_the_stream_key(settings):
    settings.REGISTER_STREAM_KEY = ""

    with pytest.raises(CommandError, match="REGISTER_STREAM_KEY"):
        call_command("read_register_streams")
