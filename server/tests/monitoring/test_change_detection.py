from datetime import timedelta
from io import StringIO

import pytest
from django.core.management import call_command

from duly.monitoring.job import run_monitoring_pass
from duly.monitoring.models import ChangeEvent
from tests.fakes.register.records import get_past_date
from tests.monitoring.support import (
    BAKERY,
    JOINERY,
    WITH_MANY_FILINGS,
    WITH_MANY_OFFICERS,
    follow,
    get_event_kinds,
)


def test_added_officer_gives_one_alert_and_one_push_across_two_runs(
    follower, user_client, register, push_sender
):
    register.add_officer(BAKERY, "ASHBY, Tom")

    call_command("run_monitoring", stdout=StringIO())
    call_command("run_monitoring", stdout=StringIO())

    [alert] = user_client.get("/alerts").json()["items"]
    [push] = push_sender.get_pushes()
    assert (alert["kind"], alert["push_status"]) == ("officer_appointed", "sent")
    assert (push.title, push.body) == ("TERN BAKERY LTD", "Tom Ashby appointed as director")


@pytest.mark.parametrize("number", [JOINERY, WITH_MANY_FILINGS, WITH_MANY_OFFICERS, "IP20417R"])
def test_past_history_gives_no_event(user, register, number):
    follow(user, number)

    assert run_monitoring_pass().checked_count == 1
    assert get_event_kinds() == []


def test_resignation_on_known_appointment_gives_one_event(user, register):
    follow(user, JOINERY)
    register.resign_officer(JOINERY, "NAIR, Priya")

    run_monitoring_pass()

    event = ChangeEvent.objects.get()
    assert (event.kind, event.summary) == ("officer_resigned", "Priya Nair resigned as director")


def test_officer_who_came_and_went_between_polls_gives_both_events(follower, register):
    register.add_officer(BAKERY, "HOLT, Maya")
    register.resign_officer(BAKERY, "HOLT, Maya")

    run_monitoring_pass()

    assert get_event_kinds() == ["officer_appointed", "officer_resigned"]


def test_long_resigned_officer_who_appears_gives_no_event(follower, register):
    register.add_officer(BAKERY, "HOLT, Maya", appointed_on="2022-04-01")
    register.resign_officer(BAKERY, "HOLT, Maya", resigned_on="2023-01-09")

    run_monitoring_pass()

    assert get_event_kinds() == []


def test_role_keeps_its_acronym(follower, register):
    register.add_officer(BAKERY, "HOLT, Maya", "cic-manager")

    run_monitoring_pass()

    assert ChangeEvent.objects.get().summary == "Maya Holt appointed as CIC manager"


@pytest.mark.parametrize("section", ["officers", "filings"])
def test_empty_list_then_original_list_gives_no_event(user, register, section):
    follow(user, JOINERY)
    items = register.get_company(JOINERY)[section]

    register.replace_section(JOINERY, section, [])
    run_monitoring_pass()
    register.replace_section(JOINERY, section, items)
    run_monitoring_pass()

    assert get_event_kinds() == []


@pytest.mark.parametrize("section", ["officers", "filings"])
def test_old_records_missing_from_baseline_give_no_event(user, register, section):
    register.add_company("12000001", "OLD LTD")
    items = register.get_company("12000001")[section]
    old_items = [item for item in items if item.get("date", "") < get_past_date(90)]
    register.replace_section("12000001", section, [])
    follow(user, "12000001")

    register.replace_section("12000001", section, old_items)
    run_monitoring_pass()

    assert old_items
    assert get_event_kinds() == []


def test_officer_change_past_first_page_is_found(user, register):
    follow(user, WITH_MANY_OFFICERS)
    register.add_officer(WITH_MANY_OFFICERS, "ZYLSTRA, Zoe", "llp-member")

    run_monitoring_pass()

    assert get_event_kinds() == ["officer_appointed"]


def test_unchanged_counts_cost_one_page_of_officers(user, register):
    follow(user, WITH_MANY_OFFICERS)
    register.clear_requests()

    run_monitoring_pass()

    assert register.get_call_count("*/officers") == 1


def test_every_page_of_officers_is_read_after_a_day(user, register, clock):
    follow(user, WITH_MANY_OFFICERS)
    register.clear_requests()
    clock.shift(timedelta(days=1, minutes=1))

    run_monitoring_pass()

    assert register.get_call_count("*/officers") == 20


@pytest.mark.parametrize("number", [BAKERY, WITH_MANY_FILINGS])
def test_filing_dated_below_the_newest_gives_one_event(user, register, number):
    follow(user, number)
    filing_dates = [filing["date"] for filing in register.get_company(number)["filings"]]
    earlier_date = next(date for date in filing_dates if date < filing_dates[0])
    filing_id = register.add_filing(number, date=earlier_date)

    run_monitoring_pass()

    assert ChangeEvent.objects.get(kind="new_filing").subject_id == filing_id


def test_old_filing_that_enters_the_page_gives_no_event(user, register):
    follow(user, WITH_MANY_FILINGS)
    newest = register.get_company(WITH_MANY_FILINGS)["filings"][0]
    register.remove_filing(WITH_MANY_FILINGS, newest["transaction_id"])

    run_monitoring_pass()

    assert get_event_kinds() == []


def test_more_new_filings_than_one_page_are_all_found(follower, register):
    for _ in range(130):
        register.add_filing(BAKERY)

    run_monitoring_pass()

    assert get_event_kinds() == ["new_filing"] * 130


def test_filing_is_found_when_the_baseline_page_held_one_date(user, register):
    for _ in range(110):
        register.add_filing(BAKERY)
    follow(user, BAKERY)
    register.add_filing(BAKERY)

    run_monitoring_pass()

    assert get_event_kinds() == ["new_filing"]


def test_filing_resent_with_its_document_gives_one_event(follower, register):
    filing_id = register.add_filing(BAKERY, has_document=False)
    run_monitoring_pass()

    register.add_filing(BAKERY, transaction_id=filing_id)
    run_monitoring_pass()

    assert get_event_kinds() == ["new_filing"]


def test_insolvency_filing_is_critical(follower, register):
    register.add_filing(BAKERY, "liquidation-voluntary-appointment-of-liquidator", "insolvency")

    run_monitoring_pass()

    assert ChangeEvent.objects.get().severity == "critical"


def test_strike_off_proposal_gives_one_status_change(follower, register):
    register.set_status(BAKERY, "active", "active-proposal-to-strike-off")

    run_monitoring_pass()

    event = ChangeEvent.objects.get(kind="status_change")
    assert event.summary == "Status changed from Active to Strike-off proposed"
    assert (event.severity, event.section) == ("critical", "overview")


def test_detail_that_the_badge_hides_gives_a_status_change(user, register):
    register.set_status(BAKERY, "liquidation")
    follow(user, BAKERY)
    register.set_status(BAKERY, "liquidation", "active-proposal-to-strike-off")

    run_monitoring_pass()

    assert ChangeEvent.objects.get().summary.endswith("to Liquidation (Strike-off proposed)")


@pytest.mark.parametrize(("status", "detail"), [("active", "active"), (None, None)])
def test_redundant_or_missing_status_gives_no_event(follower, register, status, detail):
    register.set_status(BAKERY, status, detail)
    run_monitoring_pass()
    register.set_status(BAKERY, "active")
    run_monitoring_pass()

    assert get_event_kinds() == []


@pytest.mark.parametrize(("status", "event_count"), [("active", 0), ("dissolved", 1)])
def test_first_known_status_gives_an_event_only_if_serious(user, register, status, event_count):
    register.set_status(BAKERY, None)
    follow(user, BAKERY)
    register.set_status(BAKERY, status)

    run_monitoring_pass()

    assert get_event_kinds() == ["status_change"] * event_count


def test_repeat_of_an_earlier_status_change_is_a_new_event(follower, register):
    for status in ["liquidation", "active", "liquidation"]:
        register.set_status(BAKERY, status)
        run_monitoring_pass()

    assert get_event_kinds() == ["status_change"] * 3


def test_dissolution_gives_one_status_event_and_no_resignation(follower, register):
    register.set_status(BAKERY, "dissolved")

    run_monitoring_pass()

    assert get_event_kinds() == ["status_change"]


def test_profile_shows_the_change_despite_its_cache(follower, user_client, register):
    user_client.get(f"/companies/{BAKERY}/officers")
    register.add_officer(BAKERY, "HOLT, Maya")

    run_monitoring_pass()

    officers = user_client.get(f"/companies/{BAKERY}/officers").json()["items"]
    assert "Maya Holt" in [officer["name"] for officer in officers]
