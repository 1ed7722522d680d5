import pytest

from tests.fakes.register.records import build_filing
from tests.register.assertions import assert_readable

NUMBER = "08412207"
COMPANY = f"/companies/{NUMBER}"
SECTIONS = ["officers", "filings", "charges", "insolvency", "persons-with-significant-control"]


def test_profile_header_is_ready_for_display(get_json):
    expected = {
        "name": "ACME JOINERY LIMITED",
        "status": {"key": "active", "label": "Active", "tone": "success"},
        "type": {"key": "ltd", "label": "Private limited"},
        "incorporated_on": "2013-02-21",
        "sic_codes": [{"code": "43320", "title": "Joinery installation"}],
        "is_stale": False,
    }

    body = get_json(COMPANY)

    assert {name: body[name] for name in expected} == expected
    assert body["registered_office"]["address"].startswith("14 Foundry Lane, Leeds")


def test_profile_sections_list_charges_and_no_insolvency(get_json):
    charges = get_json(f"{COMPANY}/charges")

    assert (len(charges["items"]), charges["outstanding_count"]) == (3, 2)
    assert all(charge["persons_entitled"] for charge in charges["items"])
    assert get_json(f"{COMPANY}/insolvency")["items"] == []


@pytest.mark.parametrize("number", ["99999999", "BAKERIES", "..%2F"])
def test_unknown_company_is_not_found(get_json, number):
    assert get_json(f"/companies/{number}", status=404)["code"].endswith("not_found")


@pytest.mark.parametrize("section", [*SECTIONS, "risk-indicators"])
def test_section_of_an_unissued_number_is_not_found(get_json, section):
    assert get_json(f"/companies/99999999/{section}", status=404)["message"] == "Company not found"


@pytest.mark.parametrize("section", SECTIONS)
def test_section_answered_by_404_is_empty(get_json, register, section):
    register.fail_requests(f"/company/{NUMBER}/*", status=404)

    assert get_json(f"{COMPANY}/{section}")["items"] == []


@pytest.mark.parametrize("section", SECTIONS)
def test_section_answered_by_502_is_an_error(get_json, register, section):
    register.fail_requests(f"/company/{NUMBER}/*", status=502)

    assert get_json(f"{COMPANY}/{section}", status=503)["code"] == "register_unavailable"


def test_markup_stays_literal_text(get_json, register):
    name = '"><B>OAK</B> & ASH LTD'
    register.update_profile(NUMBER, company_name=name)
    register.add_officer(NUMBER, name, "corporate-director")

    assert get_json(COMPANY)["name"] == name
    assert name in [officer["name"] for officer in get_json(f"{COMPANY}/officers")["items"]]


def test_closed_company_has_no_deadlines(get_json, register):
    register.set_status(NUMBER, "dissolved")

    body = get_json(COMPANY)

    assert (body["accounts_deadline"], body["confirmation_statement_deadline"]) == (None, None)


def test_director_of_a_dissolved_company_is_not_current(get_json):
    body = get_json("/companies/NI620913/officers")

    assert any(officer["resigned_on"] is None for officer in body["items"])
    assert not any(officer["is_current"] for officer in body["items"])


def test_officer_leads_to_their_appointments(get_json):
    officers = get_json(f"{COMPANY}/officers")["items"]
    officer_id = next(item["officer_id"] for item in officers if item["name"] == "Priya Nair")

    body = get_json(f"/officers/{officer_id}/appointments")

    assert body["officer_name"] == "Priya Nair"
    statuses = {item["company_number"]: item["company_status"]["label"] for item in body["items"]}
    assert statuses[NUMBER] == "Active"


def test_unknown_officer_is_not_found(get_json):
    assert get_json("/officers/unknown/appointments", status=404)["message"] == "Officer not found"


def test_130_filings_are_listed_once_newest_first(get_json, register):
    filings = [
        build_filing(
            NUMBER,
            f"tx-{index}",
            date=f"{2020 - index}-01-01",
            form="AA",
            category="accounts",
            description="legacy",
            values=None,
            pages=1,
            document_id=None,
        )
        for index in range(130)
    ]
    register.replace_section(NUMBER, "filings", filings)

    first = get_json(f"{COMPANY}/filings")
    second = get_json(f"{COMPANY}/filings", page=first["next_page"])

    ids = [filing["id"] for filing in first["items"] + second["items"]]
    assert ids == [f"tx-{index}" for index in range(130)]
    assert second["next_page"] is None


def test_report_section_of_500_items_costs_five_requests(get_json, register):
    pages = [get_json("/companies/00731552/filings", page=page) for page in range(1, 6)]

    assert len({filing["id"] for page in pages for filing in page["items"]}) == 500
    assert pages[-1]["total_count"] == 8371
    assert register.get_call_count("*/filing-history") == 5


def test_filing_with_unknown_keys_is_readable(get_json, register):
    register.add_filing(NUMBER, "brand-new-kind-of-form-with-date", "brand-new", values={})

    filing = get_json(f"{COMPANY}/filings")["items"][0]

    assert_readable(filing["description"])
    assert filing["category"] == {"key": "brand-new", "label": "Brand new"}


def test_filings_filter_by_category(get_json):
    filings = get_json(f"{COMPANY}/filings", category="charges")["items"]

    assert {filing["category"]["label"] for filing in filings} == {"Charges"}


def test_unserved_filing_history_is_not_reported_as_empty(get_json, register):
    status = "filing-history-not-available-unknown-prefix"
    register.set_response("*/filing-history", {"filing_history_status": status, "items": []})

    assert get_json(f"{COMPANY}/filings")["is_history_available"] is False


def test_insolvency_cases_are_newest_first_with_practitioners(get_json):
    cases = get_json("/companies/02210458/insolvency")["items"]

    assert cases[0]["dates"][0]["date"] > cases[1]["dates"][0]["date"]
    assert cases[1]["practitioners"][0]["name"] == "Imogen Hartley"


@pytest.mark.parametrize(("number", "has_uk_owner"), [("10228841", True), ("07719305", False)])
def test_only_a_uk_corporate_owner_links_to_a_profile(get_json, number, has_uk_owner):
    owners = get_json(f"/companies/{number}/persons-with-significant-control")["items"]

    owner = next(owner for owner in owners if owner["is_corporate"])
    assert (owner["company_number"] is not None) is has_uk_owner


def test_control_statements_are_worded(get_json, register):
    register.replace_section(NUMBER, "statements", [{"statement": "psc-exists-but-not-identified"}])

    statements = get_json(f"{COMPANY}/persons-with-significant-control")["statements"]

    assert [statement["text"] for statement in statements] == [
        "Someone has significant control but has not been identified"
    ]


def test_protected_owner_is_listed_without_a_name(get_json, register):
    kind = "super-secure-person-with-significant-control"
    register.replace_section(NUMBER, "controllers", [{"kind": kind}])

    owners = get_json(f"{COMPANY}/persons-with-significant-control")["items"]

    assert [owner["name"] for owner in owners] == ["Protected person"]
