from datetime import timedelta
from functools import partial

import pytest

from duly.monitoring import schedule
from duly.monitoring.job import run_monitoring_pass
from duly.monitoring.models import AlertDelivery, Watch, WatchedCompany
from duly.monitoring.watches import follow_new_company
from tests.accounts.factories import UserFactory
from tests.monitoring.factories import WatchFactory
from tests.monitoring.support import (
    BAKERY,
    JOINERY,
    OPTICS,
    UNISSUED,
    follow,
    get_company,
    get_event_kinds,
    run_due_polls,
)
from tests.support import create_client, run_concurrently


def get_listed_numbers(client):
    return [item["company_number"] for item in client.get("/watches").json()["items"]]


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("get", "/watches"),
        ("put", f"/watches/{BAKERY}"),
        ("delete", f"/watches/{BAKERY}"),
        ("get", "/alerts"),
        ("post", "/alerts/read"),
    ],
)
def test_endpoint_requires_sign_in(anonymous_client, method, path):
    assert getattr(anonymous_client, method)(path).status_code == 401


def test_follow_returns_the_watch(user_client, register):
    watch = user_client.put(f"/watches/{BAKERY}").json()

    assert watch["company_name"] == "TERN BAKERY LTD"
    assert watch["status"] == {"key": "active", "label": "Active", "tone": "success"}
    assert watch["last_changed_at"] is None


def test_follow_on_one_device_shows_on_another(user, register):
    device_a, device_b = create_client(user), create_client(user)

    device_a.put(f"/watches/{BAKERY}")

    assert get_listed_numbers(device_b) == [BAKERY]


def test_watchlist_is_private(follower):
    assert get_listed_numbers(create_client(UserFactory())) == []


def test_follow_is_idempotent(follower, user_client):
    assert user_client.put(f"/watches/{BAKERY}").status_code == 200
    assert Watch.objects.count() == 1


def test_follow_normalizes_the_number(user_client, register):
    assert user_client.put("/watches/123").json()["company_number"] == "00000123"


@pytest.mark.parametrize("number", [UNISSUED, "not-a-number"])
def test_follow_rejects_an_unknown_company(user_client, register, number):
    response = user_client.put(f"/watches/{number}")

    assert (response.status_code, response.json()["message"]) == (404, "Company not found")
    assert not WatchedCompany.objects.exists()


def test_first_follow_stores_the_baseline_before_replying(user_client, register):
    user_client.put(f"/watches/{BAKERY}")

    assert get_company().snapshot["filing_ids"]


def test_baseline_with_a_newer_status_expires_the_cached_profile(user_client, register):
    user_client.get(f"/companies/{BAKERY}")
    register.set_status(BAKERY, "liquidation")

    user_client.put(f"/watches/{BAKERY}")

    assert user_client.get(f"/companies/{BAKERY}").json()["status_key"] == "liquidation"


def test_second_follower_costs_no_register_request(follower, register):
    follow(UserFactory(), BAKERY)

    assert register.get_call_count() == 0


@pytest.mark.parametrize("status", [429, 502])
def test_baseline_is_stored_later_if_the_register_fails(
    user_client, register, settings, clock, status
):
    settings.REGISTER_RETRY_DELAYS_SECONDS = ()
    register.fail_requests(status=status)
    assert user_client.put(f"/watches/{JOINERY}").status_code == 200

    register.clear_faults()
    clock.shift(schedule.RETRY_DELAYS[0])
    run_due_polls()

    assert get_company(JOINERY).name == "ACME JOINERY LIMITED"
    assert get_event_kinds() == []


def test_follow_uses_the_cached_name_while_the_register_fails(user_client, register):
    user_client.get(f"/companies/{BAKERY}")
    register.fail_requests()

    assert user_client.put(f"/watches/{BAKERY}").json()["company_name"] == "TERN BAKERY LTD"


def test_201st_follow_is_refused(user, user_client, register):
    WatchFactory.create_batch(200, user=user)

    response = user_client.put(f"/watches/{BAKERY}")

    assert (response.status_code, response.json()["code"]) == (409, "follow_limit_reached")
    assert "200 companies" in response.json()["message"]


@pytest.mark.django_db(transaction=True)
def test_concurrent_follows_cannot_pass_the_limit(user, register, settings):
    settings.FOLLOW_LIMIT = 2
    WatchFactory(user=user)
    requests = [
        partial(create_client(user).put, f"/watches/{number}")
        for number in (BAKERY, JOINERY, OPTICS)
    ]

    responses = run_concurrently(requests)

    assert sorted(response.status_code for response in responses) == [200, 409, 409]


@pytest.mark.django_db(transaction=True)
def test_concurrent_first_follows_share_one_baseline(register):
    clients = [create_client(user) for user in UserFactory.create_batch(4)]

    run_concurrently([partial(client.put, f"/watches/{BAKERY}") for client in clients])

    assert Watch.objects.count() == 4
    assert register.get_call_count("*/officers") == 1


def test_removed_watch_frees_its_share_of_the_limit(follower, user_client, settings):
    settings.FOLLOW_LIMIT = 1
    user_client.delete(f"/watches/{BAKERY}")

    user_client.put(f"/watches/{OPTICS}")

    assert get_listed_numbers(user_client) == [OPTICS]


def test_unfollow_is_idempotent(user_client):
    assert user_client.delete(f"/watches/{BAKERY}").status_code == 204


def test_undo_restores_the_row_with_its_history(follower, user_client, register):
    register.add_filing(BAKERY)
    run_monitoring_pass()
    [original] = user_client.get("/watches").json()["items"]

    user_client.delete(f"/watches/{BAKERY}")
    run_monitoring_pass()

    assert user_client.put(f"/watches/{BAKERY}").json() == original
    assert original["last_changed_at"] is not None


def test_undo_delivers_the_alerts_missed_since_the_removal(follower, user_client, register):
    follow(UserFactory(), BAKERY)
    user_client.delete(f"/watches/{BAKERY}")
    register.add_filing(BAKERY)
    run_monitoring_pass()
    assert not follower.alerts.exists()

    user_client.put(f"/watches/{BAKERY}")

    assert follower.alerts.count() == 1


def test_later_follow_takes_a_new_baseline(follower, user_client, register, clock):
    user_client.delete(f"/watches/{BAKERY}")
    register.add_filing(BAKERY)
    clock.shift(timedelta(minutes=11))

    user_client.put(f"/watches/{BAKERY}")
    run_monitoring_pass()

    assert get_event_kinds() == []


def test_run_purges_an_unwatched_company_and_keeps_its_alerts(
    follower, user_client, register, clock
):
    register.add_filing(BAKERY)
    run_monitoring_pass()
    user_client.delete(f"/watches/{BAKERY}")
    clock.shift(timedelta(minutes=11))

    run_monitoring_pass()

    assert not WatchedCompany.objects.exists()
    assert follower.alerts.count() == 1


def test_deleting_a_user_removes_watches_and_alerts(follower, register):
    register.add_filing(BAKERY)
    run_monitoring_pass()

    follower.delete()

    assert (Watch.objects.count(), AlertDelivery.objects.count()) == (0, 0)


def test_new_company_is_followed_without_the_register(user, user_client, register):
    follow_new_company(user=user, number=UNISSUED, name="NEW VENTURE LTD")

    [watch] = user_client.get("/watches").json()["items"]
    assert (watch["company_name"], watch["status"]) == ("NEW VENTURE LTD", None)
    assert register.get_call_count() == 0


def test_new_company_gets_its_baseline_once_it_is_listed(user, register, clock):
    follow_new_company(user=user, number=UNISSUED, name="NEW VENTURE LTD")
    run_due_polls()
    register.add_company(UNISSUED, "NEW VENTURE LTD")

    clock.shift(schedule.RECHECK_DELAYS[0])
    run_due_polls()

    assert get_company(UNISSUED).status == "active"
    assert get_event_kinds() == []


def test_new_company_is_skipped_at_the_limit(follower, user_client, settings):
    settings.FOLLOW_LIMIT = 1

    follow_new_company(user=follower, number=UNISSUED, name="NEW VENTURE LTD")

    assert get_listed_numbers(user_client) == [BAKERY]
