import time
from datetime import timedelta

import pytest
import time_machine
from django.utils import timezone

from duly.companies.cache_keys import get_company_prefix
from duly.companies.models import CacheEntry, CacheInvalidation
from duly.companies.services import invalidate_company
from duly.companies.tasks import purge_expired_cache

NUMBER = "08412207"
COMPANY = f"/companies/{NUMBER}"
LONG_HISTORY_NUMBER = "00731552"
LONG_HISTORY = f"/companies/{LONG_HISTORY_NUMBER}/filings"


def travel_forward(**duration):
    return time_machine.travel(time.time() + timedelta(**duration).total_seconds())


def test_second_profile_view_costs_no_register_request(get_json, register):
    first = get_json(COMPANY)

    assert get_json(COMPANY) == first
    assert register.get_call_count() == 1


def test_cached_profile_costs_one_query(get_json, django_assert_num_queries):
    get_json(COMPANY)

    with django_assert_num_queries(1):
        get_json(COMPANY)


@pytest.mark.parametrize(("hours", "expected_count"), [(23, 1), (25, 2)])
def test_profile_is_cached_for_24_hours(get_json, register, hours, expected_count):
    get_json(COMPANY)

    with travel_forward(hours=hours):
        get_json(COMPANY)

    assert register.get_call_count() == expected_count


def test_refresh_forces_a_fetch(get_json, register):
    get_json(COMPANY)
    register.set_status(NUMBER, "liquidation")

    assert get_json(COMPANY, refresh=True)["status"]["key"] == "liquidation"


@pytest.mark.parametrize("status", [429, 502])
def test_failed_fetch_serves_the_earlier_copy_as_stale(get_json, register, settings, status):
    settings.REGISTER_RETRY_DELAYS_SECONDS = ()
    first = get_json(COMPANY)
    register.fail_requests(status=status)

    with travel_forward(days=2):
        assert get_json(COMPANY) == {**first, "is_stale": True}


def test_unreachable_register_serves_the_earlier_copy_as_stale(get_json, register):
    get_json(COMPANY)
    register.stop()

    assert get_json(COMPANY, refresh=True)["is_stale"] is True


def test_exhausted_quota_serves_cached_data_or_busy_without_a_request(get_json, register):
    register.enforce_quota(window_seconds=120, remaining=1)
    get_json(COMPANY)

    assert get_json(COMPANY, refresh=True)["is_stale"] is True
    assert get_json("/companies/123", status=429)["message"] == "Busy, try again"
    assert register.get_call_count() == 1


def test_client_limit_counts_only_uncached_reads(get_json, settings):
    settings.REGISTER_CLIENT_RATE_LIMIT = 1
    get_json(COMPANY)

    assert get_json(COMPANY)["is_stale"] is False
    assert get_json("/companies/123", status=429)["code"] == "client_rate_limited"


def test_without_redis_cached_data_is_served_and_nothing_is_fetched(
    get_json, register, disconnect_redis
):
    get_json(COMPANY)
    disconnect_redis()

    assert get_json(COMPANY)["is_stale"] is False
    assert get_json(COMPANY, refresh=True)["is_stale"] is True
    assert get_json("/companies/123", status=503)["code"] == "register_unavailable"
    assert register.get_call_count() == 1


def test_invalidation_makes_profile_and_sections_show_the_change(get_json, register):
    officer_count = get_json(f"{COMPANY}/officers")["total_count"]
    register.set_status(NUMBER, "administration")
    register.add_officer(NUMBER)

    invalidate_company(company_number=NUMBER)

    assert get_json(COMPANY)["status"]["key"] == "administration"
    assert get_json(f"{COMPANY}/officers")["total_count"] == officer_count + 1


def test_invalidation_leaves_other_companies_cached(get_json, register):
    get_json(COMPANY)

    invalidate_company(company_number="00000123")

    get_json(COMPANY)
    assert register.get_call_count() == 1


def test_refresh_of_the_first_page_expires_the_later_pages(get_json, register):
    get_json(LONG_HISTORY)
    get_json(LONG_HISTORY, page=2)
    last_filing = get_json(LONG_HISTORY)["items"][-1]
    register.add_filing(LONG_HISTORY_NUMBER)

    get_json(LONG_HISTORY, refresh=True)

    assert get_json(LONG_HISTORY, page=2)["items"][0] == last_filing


def test_later_page_with_a_new_total_expires_the_first(get_json, register):
    get_json(LONG_HISTORY)
    filing_id = register.add_filing(LONG_HISTORY_NUMBER)

    get_json(LONG_HISTORY, page=2)

    assert get_json(LONG_HISTORY)["items"][0]["id"] == filing_id


def test_purge_keeps_entries_that_can_still_be_served_stale(get_json):
    get_json(COMPANY)
    get_json("/companies", q="acme")
    invalidate_company(company_number=NUMBER)

    with travel_forward(days=2):
        purge_expired_cache()

    assert CacheEntry.objects.get().key == f"{get_company_prefix(NUMBER)}profile"
    assert not CacheInvalidation.objects.exists()


def test_purge_deletes_entries_past_their_retention(get_json):
    get_json(COMPANY)
    CacheEntry.objects.update(expires_at=timezone.now() - timedelta(days=31))

    purge_expired_cache()

    assert not CacheEntry.objects.exists()
