from datetime import timedelta
from functools import partial

import pytest
from django.utils import timezone

from tests.accounts.support import post_code_request
from tests.support import run_concurrently

pytestmark = pytest.mark.django_db


@pytest.fixture(autouse=True)
def freeze_time(time_machine):
    time_machine.move_to(timezone.now(), tick=False)


@pytest.fixture
def limit_client_to_one_code(settings):
    settings.SIGN_IN_CODES_PER_CLIENT_PER_HOUR = 1


def request_codes(count):
    return [post_code_request().status_code for _ in range(count)]


def test_sixth_code_in_an_hour_is_refused_with_the_delay(time_machine, mailoutbox):
    request_codes(5)
    time_machine.shift(timedelta(minutes=20))

    response = post_code_request(REMOTE_ADDR="192.0.2.7")

    assert (response.status_code, response["Retry-After"]) == (429, "2400")
    assert response.json()["message"] == (
        "We can only send 5 codes an hour to an address. Try again in 40 minutes."
    )
    assert len(mailoutbox) == 5


def test_eleventh_code_in_a_day_is_refused(time_machine):
    for _ in range(2):
        assert request_codes(5) == [200] * 5
        time_machine.shift(timedelta(hours=1))

    assert post_code_request().json()["message"] == (
        "We can only send 10 codes a day to an address. Try again in 22 hours."
    )


def test_limit_is_shared_by_spellings_of_an_address():
    request_codes(5)

    assert post_code_request(" SAM@Example.com").status_code == 429


@pytest.mark.usefixtures("limit_client_to_one_code")
@pytest.mark.parametrize(
    ("first_address", "second_address", "expected_status"),
    [
        ("192.0.2.1", "192.0.2.1", 429),
        ("192.0.2.1", "192.0.2.2", 200),
        ("2001:db8:0:1::1", "2001:db8:0:1::2", 429),
        ("2001:db8:0:1::1", "2001:db8:0:2::1", 200),
        ("::ffff:192.0.2.1", "::ffff:192.0.2.2", 200),
    ],
)
def test_client_limit_applies_to_one_network(first_address, second_address, expected_status):
    post_code_request("a@example.com", REMOTE_ADDR=first_address)

    response = post_code_request("b@example.com", REMOTE_ADDR=second_address)

    assert response.status_code == expected_status


@pytest.mark.usefixtures("limit_client_to_one_code")
@pytest.mark.parametrize("proxy_count", [0, 1])
def test_forged_forwarding_header_does_not_evade_client_limit(settings, proxy_count):
    settings.REST_FRAMEWORK = {**settings.REST_FRAMEWORK, "NUM_PROXIES": proxy_count}
    proxy_entry = ", 192.0.2.9" * proxy_count
    post_code_request("a@example.com", HTTP_X_FORWARDED_FOR=f"198.51.100.1{proxy_entry}")

    response = post_code_request("b@example.com", HTTP_X_FORWARDED_FOR=f"198.51.100.2{proxy_entry}")

    assert response.status_code == 429


@pytest.mark.django_db(transaction=True)
def test_address_limit_holds_under_parallel_requests(mailoutbox):
    run_concurrently(
        [partial(post_code_request, REMOTE_ADDR=f"192.0.2.{index}") for index in range(12)]
    )

    assert len(mailoutbox) == 5


@pytest.mark.django_db(transaction=True)
@pytest.mark.usefixtures("limit_client_to_one_code")
def test_client_limit_holds_under_parallel_requests(mailoutbox):
    run_concurrently([partial(post_code_request, f"{index}@example.com") for index in range(12)])

    assert len(mailoutbox) == 1
