"""The API on responses recorded from the real register."""

import pytest

from duly.companies import serializers
from tests.companies.response_schema import assert_matches_serializer
from tests.register.assertions import assert_readable
from tests.register.recordings import (
    RECORDINGS_DIRECTORY,
    list_recordings,
    load_recording,
    requires_recordings,
)

pytestmark = requires_recordings

NUMBER = "08412207"
COMPANY = f"/companies/{NUMBER}"
CONTROL = "persons-with-significant-control"

# Directory of recordings: the register's path, the API's path and the API's serializer.
LISTS = {
    "officers": ("*/officers", f"{COMPANY}/officers", serializers.OfficerPageSerializer),
    "filing-history": ("*/filing-history", f"{COMPANY}/filings", serializers.FilingPageSerializer),
    "charges": ("*/charges", f"{COMPANY}/charges", serializers.ChargePageSerializer),
    "insolvency": ("*/insolvency", f"{COMPANY}/insolvency", serializers.InsolvencyPageSerializer),
    "psc": (f"*/{CONTROL}", f"{COMPANY}/{CONTROL}", serializers.ControlPageSerializer),
    "officer-appointments": (
        "/officers/*",
        "/officers/any/appointments",
        serializers.AppointmentPageSerializer,
    ),
}
# Directory of single items: the directory of the list that they belong to.
ITEMS = {
    "appointment": "officers",
    "filing": "filing-history",
    "charge": "charges",
    "psc-item": "psc",
}


def list_cases(resources):
    return [(resource, name) for resource in resources for name in list_recordings(resource)]


@pytest.fixture
def serve_list(get_json, register):
    def request_list(resource, recording):
        register_path, api_path, serializer_class = LISTS[resource]
        register.set_response(register_path, recording)
        body = get_json(api_path)
        assert_matches_serializer(serializer_class, body)
        return body

    return request_list


@pytest.mark.parametrize("name", list_recordings("company-profile"))
def test_recorded_profile_is_served(get_json, register, name):
    recording = load_recording("company-profile", name)
    register.set_response(f"/company/{NUMBER}", recording)

    body = get_json(COMPANY)

    assert_matches_serializer(serializers.CompanyProfileSerializer, body)
    assert body["name"] == recording["company_name"]
    assert body["incorporated_on"] == recording.get("date_of_creation")
    assert all(code["title"] for code in body["sic_codes"])


@pytest.mark.parametrize(("resource", "name"), list_cases(LISTS))
def test_recorded_list_keeps_every_item(serve_list, resource, name):
    recording = load_recording(resource, name)

    body = serve_list(resource, recording)

    assert len(body["items"]) == len(recording.get("items", recording.get("cases")))


@pytest.mark.parametrize(("resource", "name"), list_cases(ITEMS))
def test_recorded_item_is_served(serve_list, resource, name):
    body = serve_list(ITEMS[resource], {"items": [load_recording(resource, name)]})

    assert len(body["items"]) == 1


@pytest.mark.parametrize("name", list_recordings("filing-history"))
def test_recorded_filings_are_readable(serve_list, name):
    for filing in serve_list("filing-history", load_recording("filing-history", name))["items"]:
        for text in [filing["description"], filing["category"]["label"], *filing["details"]]:
            assert_readable(text)


@pytest.mark.parametrize("name", list_recordings("officers"))
def test_recorded_officers_have_distinct_appointment_ids(serve_list, name):
    officers = serve_list("officers", load_recording("officers", name))["items"]

    assert len({officer["appointment_id"] for officer in officers}) == len(officers)


@pytest.mark.parametrize("name", list_recordings("psc-statements"))
def test_recorded_statements_are_served(get_json, register, name):
    recording = load_recording("psc-statements", name)
    register.set_response(f"*/{CONTROL}-statements", recording)

    body = get_json(f"{COMPANY}/{CONTROL}")

    assert_matches_serializer(serializers.ControlPageSerializer, body)
    assert len(body["statements"]) == len(recording["items"])


@pytest.mark.parametrize("name", list_recordings("search-companies"))
def test_recorded_search_keeps_every_result(get_json, register, name):
    recording = load_recording("search-companies", name)
    register.set_response("/search/companies", recording)

    pages = [get_json("/companies", q="oak", page=page) for page in range(1, 6)]

    for page in pages:
        assert_matches_serializer(serializers.SearchPageSerializer, page)
    names = [item["name"] for page in pages for item in page["items"]]
    assert names == [item["title"] for item in recording["items"]]


@pytest.mark.parametrize("name", list_recordings("errors"))
def test_recorded_error_is_mapped_by_its_status(get_json, register, name):
    status = int(name[:3])
    register.set_response(f"/company/{NUMBER}", load_recording("errors", name), status=status)

    assert get_json(COMPANY, status=404 if status == 404 else 503)["message"]


@pytest.mark.django_db(transaction=True)
@pytest.mark.parametrize(
    ("number", "key", "expected_title"),
    [
        # The profiles of these two have `has_charges: false`.
        ("00445790", "outstanding_charges", "2 outstanding charges"),
        ("SC090312", "outstanding_charges", "110 outstanding charges"),
        ("04374209", "insolvency_procedure", "In liquidation"),
        ("04374209", "accounts_overdue", "Accounts are overdue"),
        ("SC535479", "closed", "Company is dissolved"),
        ("00104206", "default_office", "No address of its own"),
    ],
)
def test_recorded_company_has_its_risk_indicator(get_json, register, number, key, expected_title):
    register.serve_recordings(RECORDINGS_DIRECTORY)

    items = get_json(f"/companies/{number}/risk-indicators")["items"]

    assert {item["key"]: item["title"] for item in items}[key] == expected_title
