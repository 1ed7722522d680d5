from datetime import timedelta

import pytest
from django.db import IntegrityError, OperationalError
from django.utils import timezone
from redis import Redis

from duly.monitoring import alerts, polling, schedule, tasks
from duly.monitoring.job import run_monitoring_pass
from duly.monitoring.models import AlertDelivery, ChangeEvent, WatchedCompany
from duly.monitoring.polling import PollOutcome, poll_company
from duly.monitoring.selectors import get_monitoring_ages
from duly.register import quota
from tests.accounts.factories import UserFactory
from tests.monitoring.factories import ChangeEventFactory
from tests.monitoring.support import (
    BAKERY,
    CLIENT,
    JOINERY,
    OPTICS,
    create_checkpoints,
    follow,
    get_company,
    get_event_kinds,
    get_polled_numbers,
    run_due_polls,
)
from tests.processes import find_free_port
from tests.support import run_concurrently


def claim_bakery():
    return schedule.claim_company(WatchedCompany.objects.filter(pk=BAKERY))


def test_company_costs_three_requests_however_many_watch_it(follower, register):
    for other_user in UserFactory.create_batch(3):
        follow(other_user, BAKERY)

    run_monitoring_pass()

    assert register.get_call_count() == 3


def test_longest_unchecked_company_is_polled_first(user, register):
    follow(user, JOINERY, OPTICS, BAKERY)
    register.clear_requests()

    run_monitoring_pass()

    assert get_polled_numbers(register) == [JOINERY, OPTICS, BAKERY]


def test_triggered_poll_runs_ahead_of_periodic_ones(user, register):
    follow(user, JOINERY, OPTICS, BAKERY)
    schedule.trigger_poll(get_company(BAKERY))
    register.clear_requests()

    run_monitoring_pass()

    assert get_polled_numbers(register) == [BAKERY, JOINERY, OPTICS]


def test_unfollowed_company_is_not_polled(follower, user_client, register):
    user_client.delete(f"/watches/{BAKERY}")

    run_monitoring_pass()

    assert register.get_call_count() == 0


def test_failing_company_keeps_its_snapshot_and_affects_no_other(user, register):
    follow(user, JOINERY, OPTICS, BAKERY)
    snapshot = get_company(JOINERY).snapshot
    register.fail_requests(f"/company/{JOINERY}/officers", 502)

    report = run_monitoring_pass()

    assert (report.checked_count, report.failed_count) == (2, 1)
    assert get_company(JOINERY).snapshot == snapshot


def test_recovered_company_gives_only_its_real_change(follower, register):
    register.add_filing(BAKERY)
    register.fail_requests("*/officers", 502, count=1)

    run_monitoring_pass()
    run_monitoring_pass()

    assert get_event_kinds() == ["new_filing"]


def test_failed_triggered_poll_is_retried_without_a_run(follower, register, clock):
    register.add_filing(BAKERY)
    schedule.trigger_poll(get_company())
    register.fail_requests("*/officers", 502, count=1)
    run_due_polls()

    clock.shift(schedule.RETRY_DELAYS[0])
    run_due_polls()

    assert get_event_kinds() == ["new_filing"]


def test_snapshot_events_and_alerts_commit_together(follower, register, monkeypatch):
    def fail(**arguments):
        raise OperationalError("connection lost")

    snapshot = get_company().snapshot
    register.add_officer(BAKERY)
    monkeypatch.setattr(alerts, "deliver_events", fail)

    assert run_monitoring_pass().failed_count == 1
    assert (get_company().snapshot, get_event_kinds()) == (snapshot, [])


def test_database_rejects_a_duplicate_event(db):
    event = ChangeEventFactory(subject_id="tx-1")

    with pytest.raises(IntegrityError, match="change_event_unique"):
        ChangeEventFactory(subject_id="tx-1", snapshot_version=event.snapshot_version)


def test_older_fetch_that_commits_last_is_discarded(follower, register, clock, settings):
    slow_claim = claim_bakery()
    older_observation = polling.observe_company(slow_claim, CLIENT)
    register.set_status(BAKERY, "liquidation")
    clock.shift(settings.POLL_LEASE)
    poll_company(claimed=claim_bakery(), client=CLIENT)

    outcome = polling.store_success(slow_claim, older_observation, timezone.now())

    assert outcome is PollOutcome.SUPERSEDED
    assert get_event_kinds() == ["status_change"]


def test_leased_company_is_not_polled_twice(follower, register):
    claim_bakery()

    assert run_monitoring_pass().checked_count == 0


def test_trigger_during_a_poll_causes_another_poll(follower, register):
    claimed = claim_bakery()
    observation = polling.observe_company(claimed, CLIENT)
    register.add_officer(BAKERY)
    schedule.trigger_poll(get_company())
    polling.store_success(claimed, observation, timezone.now())

    run_due_polls()

    assert get_event_kinds() == ["officer_appointed"]


@pytest.mark.django_db(transaction=True)
def test_overlapping_runs_store_and_push_each_change_once(follower, register, push_sender):
    follow(follower, JOINERY, OPTICS)
    for number in (BAKERY, JOINERY, OPTICS):
        register.add_officer(number)

    run_concurrently([run_monitoring_pass] * 4)

    assert ChangeEvent.objects.count() == len(push_sender.get_pushes()) == 3


def test_run_without_redis_leaves_companies_due(follower, register, monkeypatch):
    unreachable_redis = Redis("127.0.0.1", find_free_port(), retry=None)
    monkeypatch.setattr(quota, "get_redis", lambda: unreachable_redis)

    assert run_monitoring_pass().remaining_count == 1
    assert register.get_call_count() == 0


def test_poll_refused_by_the_register_stays_due(follower, register, settings):
    settings.REGISTER_RETRY_DELAYS_SECONDS = ()
    register.add_officer(BAKERY)
    register.fail_requests("*/officers", 429, count=1)
    run_monitoring_pass()

    run_due_polls()

    assert get_event_kinds() == ["officer_appointed"]


@pytest.mark.django_db(transaction=True)
def test_periodic_task_finds_and_pushes_a_change(follower, register, push_sender):
    register.add_filing(BAKERY)

    tasks.run_monitoring()

    assert len(push_sender.get_pushes()) == 1


def test_first_sweep_starts_a_run(follower, register):
    register.add_filing(BAKERY)

    tasks.poll_due_companies()

    assert get_event_kinds() == ["new_filing"]


@pytest.mark.parametrize(("minute_count", "expected_kinds"), [(14, []), (17, ["new_filing"])])
def test_sweep_starts_a_run_only_if_one_was_missed(
    follower, register, clock, minute_count, expected_kinds
):
    run_monitoring_pass()
    register.add_filing(BAKERY)
    clock.shift(timedelta(minutes=minute_count))

    tasks.poll_due_companies()

    assert get_event_kinds() == expected_kinds


@pytest.mark.parametrize(
    ("preference", "excluded_kinds"),
    [
        ("alert_on_status", {"status_change"}),
        ("alert_on_filings", {"new_filing"}),
        ("alert_on_officers", {"officer_appointed", "officer_resigned"}),
    ],
)
def test_fan_out_respects_alert_preferences(follower, register, preference, excluded_kinds):
    selective_user = UserFactory(**{preference: False})
    follow(selective_user, BAKERY)
    register.set_status(BAKERY, "liquidation")
    register.add_filing(BAKERY)
    register.resign_officer(BAKERY)
    register.add_officer(BAKERY)

    run_monitoring_pass()

    kinds = AlertDelivery.objects.values_list("event__kind", flat=True)
    assert len(kinds.filter(user=follower)) == 4
    assert set(kinds) - set(kinds.filter(user=selective_user)) == excluded_kinds


def test_ages_are_none_before_any_run_or_event(db):
    ages = get_monitoring_ages()

    assert (ages.last_run_seconds, ages.last_stream_event_seconds) == (None, None)


def test_ages_count_from_the_last_run_and_event(db, time_machine):
    time_machine.move_to(timezone.now(), tick=False)
    schedule.start_run()
    create_checkpoints(lag=timedelta(seconds=30))
    time_machine.shift(timedelta(seconds=60))

    ages = get_monitoring_ages()

    assert (ages.last_run_seconds, ages.last_stream_event_seconds) == (60, 90)
