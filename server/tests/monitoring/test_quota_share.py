from datetime import timedelta

import pytest

from duly.monitoring import schedule, tasks
from duly.monitoring.job import run_monitoring_pass
from duly.monitoring.models import WatchedCompany
from duly.register.quota import Priority, get_remaining_quota
from tests.monitoring.factories import WatchFactory
from tests.monitoring.support import (
    create_checkpoints,
    get_polled_numbers,
)


@pytest.fixture(autouse=True)
def exceed_quota_share(user, register, settings):
    """Watch 10 companies under a quota whose monitoring share pays for 7 polls, or 2 paced ones."""
    settings.REGISTER_RATE_LIMIT = 30
    register.enforce_quota(limit=30)
    WatchFactory.create_batch(10, user=user)


def test_run_stops_at_its_share_of_the_quota(register):

    report = run_monitoring_pass()

    assert (report.checked_count, report.remaining_count) == (7, 3)
    assert register.get_status_count(429) == 0


def test_run_leaves_quota_for_a_poll_in_flight():
    schedule.claim_company(WatchedCompany.objects.all())

    run_monitoring_pass()

    assert get_remaining_quota(Priority.MONITORING) == 3


def test_search_answers_while_monitoring_has_spent_its_share(user_client):
    run_monitoring_pass()

    assert get_remaining_quota(Priority.MONITORING) == 0
    assert user_client.get("/companies?q=acme").status_code == 200


def test_run_continues_in_the_next_quota_window(register, clock):
    run_monitoring_pass()

    clock.shift(timedelta(minutes=6))
    tasks.poll_due_companies()

    assert len(get_polled_numbers(register)) == len(set(get_polled_numbers(register))) == 10


@pytest.mark.parametrize(("lag", "poll_count"), [(timedelta(0), 2), (timedelta(minutes=6), 7)])
def test_periodic_polls_are_paced_only_while_streams_are_healthy(register, lag, poll_count):
    create_checkpoints(lag=lag)
    schedule.start_run()

    tasks.poll_due_companies()

    assert len(get_polled_numbers(register)) == poll_count
