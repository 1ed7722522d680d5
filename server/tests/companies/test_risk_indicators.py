import datetime

import pytest
import time_machine
from rest_framework.test import APIClient

from tests.fakes.register.records import build_case, build_officer, get_past_date
from tests.support import run_concurrently

# The report loads its sections in threads, which cannot see an uncommitted test transaction.
pytestmark = pytest.mark.django_db(transaction=True)

ACME = "08412207"
CLEAN = "06120954"


@pytest.fixture
def get_indicators(get_json):
    def request_indicators(number, **query):
        body = get_json(f"/companies/{number}/risk-indicators", **query)
        return {item["key"]: item for item in body["items"]}

    return request_indicators


def build_officers(count, role, resigned_on=None):
    prefix = f"{role}-{resigned_on}"
    return [
        build_officer(CLEAN, f"{prefix}-{index}", f"OAK, A{index}", role, "2001-01-01", resigned_on)
        for index in range(count)
    ]


@pytest.mark.parametrize(
    ("number", "key", "severity", "section"),
    [
        ("NI620913", "closed", "critical", "filings"),
        ("SC512044", "insolvency_procedure", "critical", "insolvency"),
        ("04471930", "insolvency_procedure", "critical", "insolvency"),
        ("03590264", "solvent_liquidation", "warning", "insolvency"),
        ("11245809", "strike_off_proposed", "critical", "filings"),
        (ACME, "accounts_overdue", "critical", "filings"),
        (ACME, "outstanding_charges", "warning", "charges"),
        ("12408833", "default_office", "warning", "filings"),
        ("12408833", "no_director", "critical", "officers"),
        ("11698054", "disputed_office", "warning", "filings"),
        ("13052219", "undeliverable_office", "warning", "filings"),
        ("09677402", "resignations", "warning", "officers"),
        ("OE021765", "sanctioned_owner", "critical", "overview"),
        ("02984471", "insolvency_history", "warning", "insolvency"),
        ("09102284", "dormant_accounts", "notice", "filings"),
        ("10967713", "recently_renamed", "notice", "filings"),
        ("16904417", "recently_incorporated", "notice", "filings"),
        ("IP20417R", "partial_data", "not_checked", "overview"),
    ],
)
def test_indicator_is_found_and_points_to_its_evidence(
    get_indicators, number, key, severity, section
):
    indicator = get_indicators(number)[key]

    assert (indicator["severity"], indicator["section"]) == (severity, section)


def test_indicators_are_ordered_worst_first(get_indicators):
    assert [item["title"] for item in get_indicators(ACME).values()] == [
        "Accounts are overdue",
        "2 outstanding charges",
        "No insolvency history",
    ]


def test_overdue_statement_is_dated(get_indicators, register):
    statement = {"next_due": "2026-11-30", "overdue": True}
    register.update_profile(CLEAN, confirmation_statement=statement)

    with time_machine.travel(datetime.date(2027, 1, 10)):
        indicator = get_indicators(CLEAN)["confirmation_overdue"]

    assert indicator["detail"] == "Due 30 Nov 2026, 41 days ago"
    assert indicator["date"] == "2026-11-30"


def test_long_delay_is_given_in_years(get_indicators, register):
    statement = {"next_due": "2009-08-31", "overdue": True}
    register.update_profile(CLEAN, confirmation_statement=statement)

    with time_machine.travel(datetime.date(2027, 1, 10)):
        indicator = get_indicators(CLEAN)["confirmation_overdue"]

    assert indicator["detail"] == "Due 31 Aug 2009, over 17 years ago"


def test_clean_company_says_nothing_was_found_and_what_is_not_covered(get_json):
    body = get_json(f"/companies/{CLEAN}/risk-indicators")

    assert body["summary"] == "Nothing was found on the register."
    assert body["coverage_note"] == "Court judgments and credit history are not covered."


@pytest.mark.parametrize(
    ("path", "expected_keys"),
    [
        ("*/charges", {"outstanding_charges"}),
        ("*/insolvency", {"insolvency_history"}),
        ("*/officers", {"no_director", "resignations"}),
        ("*/persons-with-significant-control", {"sanctioned_owner"}),
    ],
)
def test_section_that_fails_is_not_checked(get_json, register, path, expected_keys):
    register.fail_requests(path, status=502)

    body = get_json(f"/companies/{CLEAN}/risk-indicators")

    keys = {item["key"] for item in body["items"] if item["severity"] == "not_checked"}
    assert keys == expected_keys
    assert body["summary"] is None


def test_body_with_partial_records_is_never_clear(get_indicators):
    assert "insolvency_history" not in get_indicators("CE019204")


def test_dissolved_company_is_not_blamed_for_having_no_director(get_indicators):
    assert "no_director" not in get_indicators("NI620913")


def test_members_liquidation_that_became_a_creditors_one_is_insolvent(get_indicators, register):
    cases = [
        build_case("members-voluntary-liquidation", {"wound-up-on": "2024-03-01"}),
        build_case("creditors-voluntary-liquidation", {"wound-up-on": "2024-03-01"}),
    ]
    register.set_status(CLEAN, "liquidation")
    register.replace_section(CLEAN, "insolvency_cases", cases)

    detail = get_indicators(CLEAN)["insolvency_procedure"]["detail"]

    assert detail == "Creditors’ voluntary liquidation, from 1 Mar 2024"


def test_procedure_is_dated_by_a_case_of_its_own_kind(get_indicators, register):
    cases = [
        build_case("in-administration", {"administration-started-on": "2002-03-26"}),
        build_case(
            "corporate-voluntary-arrangement", {"voluntary-arrangement-started-on": "2004-01-05"}
        ),
    ]
    register.set_status(CLEAN, "administration")
    register.replace_section(CLEAN, "insolvency_cases", cases)

    detail = get_indicators(CLEAN)["insolvency_procedure"]["detail"]

    assert detail == "Administration, from 26 Mar 2002"


def test_solvent_liquidation_does_not_hide_an_insolvent_case(get_indicators, register):
    cases = [
        build_case("in-administration", {"administration-started-on": "2021-03-01"}),
        build_case("members-voluntary-liquidation", {"wound-up-on": "2024-03-01"}),
    ]
    register.set_status(CLEAN, "liquidation")
    register.replace_section(CLEAN, "insolvency_cases", cases)

    detail = get_indicators(CLEAN)["insolvency_history"]["detail"]

    assert detail == "Administration, from 1 Mar 2021"


def test_end_date_of_a_case_is_not_given_as_its_start(get_indicators, register):
    case = build_case("compulsory-liquidation", {"concluded-winding-up-on": "2019-06-03"})
    register.replace_section(CLEAN, "insolvency_cases", [case])

    assert get_indicators(CLEAN)["insolvency_history"]["detail"] == "Compulsory liquidation"


def test_insolvency_history_without_its_cases_is_not_clear(get_indicators, register):
    register.update_profile(CLEAN, has_insolvency_history=True)

    assert get_indicators(CLEAN)["insolvency_history"]["severity"] == "warning"


def test_past_deadline_that_the_register_has_not_marked_is_a_warning(get_indicators, register):
    accounts = {"next_accounts": {"due_on": get_past_date(5), "overdue": False}}
    register.update_profile(CLEAN, accounts=accounts)

    indicator = get_indicators(CLEAN)["accounts_overdue"]

    assert (indicator["title"], indicator["severity"]) == ("Accounts may be overdue", "warning")


@pytest.mark.parametrize("status", [None, "newly-invented"])
def test_missing_or_unknown_status_is_not_checked(get_indicators, register, status):
    register.set_status(CLEAN, status)

    assert get_indicators(CLEAN)["status"]["severity"] == "not_checked"


def test_empty_officer_list_leaves_directors_not_checked(get_indicators, register):
    register.replace_section(CLEAN, "officers", [])

    assert get_indicators(CLEAN)["no_director"]["severity"] == "not_checked"


def test_proposed_strike_off_is_dated_by_its_notice(get_indicators, register):
    register.set_status(CLEAN, "active", "active-proposal-to-strike-off")
    register.add_filing(CLEAN, "gazette-notice-compulsory", "gazette", "GAZ1", "2026-12-08")

    indicator = get_indicators(CLEAN)["strike_off_proposed"]

    assert indicator["detail"] == "Notice given 8 Dec 2026. It may soon be dissolved"
    assert indicator["date"] == "2026-12-08"


def test_proposed_strike_off_is_not_dated_by_a_notice_that_was_stopped(get_indicators, register):
    register.set_status(CLEAN, "active", "active-proposal-to-strike-off")
    register.add_filing(CLEAN, "gazette-notice-compulsory", "gazette", "GAZ1", "2024-02-06")
    register.add_filing(
        CLEAN, "gazette-filings-brought-up-to-date", "gazette", "DISS40", "2024-03-02"
    )

    assert get_indicators(CLEAN)["strike_off_proposed"]["date"] is None


def test_two_recent_resignations_are_not_an_indicator(get_indicators, register):
    recent = build_officers(2, "director", resigned_on=get_past_date(30))
    old = build_officers(2, "director", resigned_on=get_past_date(400))
    register.replace_section(CLEAN, "officers", recent + old)

    assert "resignations" not in get_indicators(CLEAN)


def test_resignations_beyond_the_first_page_are_counted(get_indicators, register):
    resigned = build_officers(3, "director", resigned_on=get_past_date(30))
    register.replace_section(CLEAN, "officers", build_officers(250, "director") + resigned)

    assert get_indicators(CLEAN)["resignations"]["title"] == "3 resignations in the last year"
    assert register.get_call_count("*/officers") == 2


def test_director_who_may_be_beyond_the_first_page_is_not_checked(get_indicators, register):
    officers = build_officers(100, "secretary") + build_officers(1, "director")
    register.replace_section(CLEAN, "officers", officers)

    assert get_indicators(CLEAN)["no_director"]["severity"] == "not_checked"


def test_sanctioned_owner_beyond_the_first_page_is_found(get_indicators, register):
    owners = [
        {"kind": "individual-beneficial-owner", "name": f"{index}", "is_sanctioned": index == 120}
        for index in range(130)
    ]
    register.replace_section(CLEAN, "controllers", owners)

    assert get_indicators(CLEAN)["sanctioned_owner"]["severity"] == "critical"


def test_report_is_dated_by_its_oldest_data(get_json):
    profile = get_json(f"/companies/{CLEAN}")

    report = get_json(f"/companies/{CLEAN}/risk-indicators")

    assert report["retrieved_at"] == profile["retrieved_at"]


def test_report_from_an_earlier_copy_of_a_section_is_stale(get_json, register):
    get_json(f"/companies/{CLEAN}/risk-indicators")
    register.fail_requests("*/charges", status=502)

    assert get_json(f"/companies/{CLEAN}/risk-indicators", refresh=True)["is_stale"] is True


@pytest.mark.parametrize(("number", "expected_count"), [(ACME, 6), ("OC304519", 7)])
def test_first_overview_costs_at_most_seven_register_requests(register, number, expected_count):
    suffixes = ["", "/risk-indicators", "/persons-with-significant-control"]
    paths = [f"/companies/{number}{suffix}" for suffix in suffixes]

    responses = run_concurrently([lambda path=path: APIClient().get(path) for path in paths])

    assert [response.status_code for response in responses] == [200, 200, 200]
    assert register.get_call_count() == expected_count


def test_header_needs_only_the_profile_request(get_json, register):
    get_json(f"/companies/{ACME}")

    assert [request["path"] for request in register.get_requests()] == [f"/company/{ACME}"]
