import base64
import logging
import time

import pytest
import time_machine

from duly.register.client import RegisterClient
from duly.register.errors import CompanyNotFoundError, RegisterBusyError, RegisterUnavailableError
from duly.register.quota import Priority
from tests.fakes.register.records import get_appointment_id

NUMBER = "08412207"

client = RegisterClient(Priority.USER)


@pytest.fixture(autouse=True)
def no_backoff(settings):
    settings.REGISTER_RETRY_DELAYS_SECONDS = (0, 0)


def test_key_is_sent_as_the_basic_user_name(register, settings):
    register.require_api_key(settings.REGISTER_API_KEY)

    assert client.fetch_profile(NUMBER).name == "ACME JOINERY LIMITED"


def test_rejected_key_reaches_no_log_or_error(register, settings, caplog):
    register.require_api_key("another-key")
    caplog.set_level(logging.DEBUG)

    with pytest.raises(RegisterUnavailableError) as raised:
        client.fetch_profile(NUMBER)

    output = f"{raised.value} {[vars(record) for record in caplog.records]}"
    assert settings.REGISTER_API_KEY not in output
    assert base64.b64encode(f"{settings.REGISTER_API_KEY}:".encode()).decode() not in output


def test_unissued_number_is_not_found(register):
    with pytest.raises(CompanyNotFoundError):
        client.fetch_profile("99999999")


def test_429_is_retried(register):
    register.fail_requests(status=429, count=2)

    assert client.fetch_profile(NUMBER).number == NUMBER


def test_persistent_429_is_busy_after_three_attempts(register):
    register.fail_requests(status=429)

    with pytest.raises(RegisterBusyError):
        client.fetch_profile(NUMBER)

    assert register.get_call_count() == 3


def test_no_request_is_made_until_an_exhausted_window_resets(register):
    register.enforce_quota(window_seconds=120, remaining=1)
    client.fetch_profile(NUMBER)

    with pytest.raises(RegisterBusyError):
        client.fetch_profile(NUMBER)
    assert register.get_call_count() == 1

    with time_machine.travel(time.time() + 123):
        assert client.fetch_profile(NUMBER).number == NUMBER


def test_timeout_is_unavailable(register, settings):
    settings.REGISTER_TIMEOUT_SECONDS = 0.05
    register.set_latency(0.5)

    with pytest.raises(RegisterUnavailableError):
        client.fetch_profile(NUMBER)


@pytest.mark.parametrize("body", [[], "text", {}, {"company_number": 7}])
def test_malformed_profile_is_unavailable(register, body):
    register.set_response(f"/company/{NUMBER}", body)

    with pytest.raises(RegisterUnavailableError):
        client.fetch_profile(NUMBER)


def test_page_is_filled_when_the_register_caps_its_size(register):
    number = "OC304519"
    expected = client.fetch_officers(number)
    by_id = {get_appointment_id(item): item for item in register.get_company(number)["officers"]}
    capped_items = [by_id[officer.appointment_id] for officer in expected.items[:35]]
    register.set_response("*/officers", {"items": capped_items, "total_results": 1943}, count=1)

    page = client.fetch_officers(number)

    assert page.items == expected.items
    assert page.next_page == 2


def test_equivalent_name_search_uses_the_availability_restrictions(register):
    matches = RegisterClient(Priority.NAME_CHECK).search_equivalent_names("Acme Joinery Ltd")

    assert [match.number for match in matches] == [NUMBER]
    assert register.get_requests()[0]["query"]["restrictions"] == (
        "active-companies legally-equivalent-company-name"
    )


def test_alphabetical_search_returns_neighbouring_names(register):
    matches = RegisterClient(Priority.NAME_CHECK).search_alphabetically("Acme Joiners Ltd")

    assert "ACME JOINERY LIMITED" in [match.name for match in matches]
