"""Polls that the register answers late or in part."""

from datetime import timedelta

from duly.monitoring import schedule
from duly.monitoring.coverage import get_last_checked_at, get_stream_coverage
from duly.monitoring.expectations import build_filing_expectation
from duly.monitoring.job import run_monitoring_pass
from tests.monitoring.support import (
    BAKERY,
    WITH_MANY_OFFICERS,
    create_checkpoints,
    follow,
    get_company,
    get_event_kinds,
    run_due_polls,
)


def add_officer_form(register, form):
    register.add_filing(BAKERY, "legacy", "officers", form)


def test_officer_form_without_its_officer_is_checked_again(follower, register, clock):
    add_officer_form(register, "AP01")
    run_monitoring_pass()
    register.add_officer(BAKERY)

    clock.shift(schedule.RECHECK_DELAYS[0])
    run_due_polls()

    assert get_event_kinds() == ["new_filing", "officer_appointed"]


def test_officer_form_with_its_officer_needs_no_recheck(follower, register):
    register.add_officer(BAKERY, with_filing=True)

    run_monitoring_pass()

    assert get_company().poll_due_at is None


def test_resignation_does_not_settle_an_appointment_form(follower, register, clock):
    register.resign_officer(BAKERY, with_filing=True)
    add_officer_form(register, "AP01")
    run_monitoring_pass()
    register.add_officer(BAKERY)

    clock.shift(schedule.RECHECK_DELAYS[0])
    run_due_polls()

    assert get_event_kinds().count("officer_appointed") == 1


def test_one_appointment_does_not_settle_two_forms(follower, register, clock):
    register.add_officer(BAKERY, "HOLT, Maya", with_filing=True)
    add_officer_form(register, "AP01")
    run_monitoring_pass()
    register.add_officer(BAKERY, "ASHBY, Tom")

    clock.shift(schedule.RECHECK_DELAYS[0])
    run_due_polls()

    assert get_event_kinds().count("officer_appointed") == 2


def test_failed_polls_do_not_use_up_the_rechecks(follower, register, clock):
    schedule.trigger_poll(get_company(), expectation=build_filing_expectation("tx-1"))
    failure_count = len(schedule.RECHECK_DELAYS)
    register.fail_requests("*/officers", 502, count=failure_count)
    for _ in range(failure_count + 1):
        run_due_polls()
        clock.shift(schedule.RETRY_DELAYS[-1])
    register.add_filing(BAKERY, transaction_id="tx-1")

    run_due_polls()

    assert get_event_kinds() == ["new_filing"]


def test_missing_profile_of_a_known_company_is_not_a_check(follower, register):
    checked_at = get_company().checked_at
    register.fail_requests(f"/company/{BAKERY}", 404)

    assert run_monitoring_pass().failed_count == 1
    assert get_company().checked_at == checked_at


def test_new_trigger_does_not_hide_a_failed_poll(follower, register, clock):
    schedule.trigger_poll(get_company())
    register.fail_requests("*/officers", 502)
    run_due_polls()
    clock.shift(timedelta(hours=1))
    create_checkpoints()

    schedule.trigger_poll(get_company())

    company = get_company()
    assert get_last_checked_at(company, get_stream_coverage()) == company.checked_at


def test_baseline_with_a_missing_page_of_officers_gives_no_event(user, register, clock):
    officers = register.get_company(WITH_MANY_OFFICERS)["officers"]
    first_page = {"items": officers[:100], "total_results": len(officers)}
    # The latest response that is set answers first.
    register.set_response("*/officers", {"items": [], "total_results": 0}, count=1)
    register.set_response("*/officers", first_page, count=1)
    follow(user, WITH_MANY_OFFICERS)

    clock.shift(timedelta(days=2))
    report = run_monitoring_pass()

    assert (report.checked_count, get_event_kinds()) == (1, [])
