from datetime import datetime, timedelta

import pytest
from django.utils import timezone

from duly.monitoring.job import run_monitoring_pass
from tests.monitoring.factories import ChangeEventFactory, WatchFactory
from tests.monitoring.support import (
    BAKERY,
    IN_LIQUIDATION,
    JOINERY,
    OPTICS,
    count_queries,
    create_checkpoints,
    follow,
)

WEEK = timedelta(days=7)


def get_summary(client):
    return client.get("/watches").json()["summary"]


def get_check_age_minutes(client):
    checked_at = datetime.fromisoformat(get_summary(client)["last_checked_at"])
    return round((timezone.now() - checked_at) / timedelta(minutes=1))


def create_watch_checked_a_week_ago(user, **fields):
    return WatchFactory(user=user, company__checked_at=timezone.now() - WEEK, **fields)


def test_empty_watchlist_is_not_behind(user_client):
    assert user_client.get("/watches").json() == {
        "items": [],
        "follow_limit": 200,
        "summary": {
            "week_change_count": 0,
            "week_company_count": 0,
            "attention_count": 0,
            "last_checked_at": None,
            "is_behind": False,
        },
    }


def test_order_is_attention_then_latest_change_then_name(user, user_client, register):
    follow(user, OPTICS, JOINERY, BAKERY, IN_LIQUIDATION)
    register.add_filing(BAKERY)
    run_monitoring_pass()

    body = user_client.get("/watches").json()

    numbers = [item["company_number"] for item in body["items"]]
    assert numbers == [IN_LIQUIDATION, BAKERY, JOINERY, OPTICS]
    assert body["summary"]["attention_count"] == 1


def test_change_before_the_follow_is_not_shown(user, user_client):
    yesterday = timezone.now() - timedelta(days=1)
    watch = WatchFactory(user=user, company__last_changed_at=yesterday)
    ChangeEventFactory(company_number=watch.company_id, detected_at=yesterday)

    body = user_client.get("/watches").json()

    assert body["items"][0]["last_changed_at"] is None
    assert body["summary"]["week_change_count"] == 0


def test_summary_counts_the_last_seven_days(user, user_client):
    now = timezone.now()
    first, second = WatchFactory.create_batch(2, user=user, added_at=now - 4 * WEEK)
    for watch, day_count in [(first, 1), (first, 2), (second, 6), (second, 8)]:
        detected_at = now - timedelta(days=day_count)
        ChangeEventFactory(company_number=watch.company_id, detected_at=detected_at)

    summary = get_summary(user_client)

    assert (summary["week_change_count"], summary["week_company_count"]) == (3, 2)


@pytest.mark.parametrize(("minute_count", "is_behind"), [(14, False), (31, True)])
def test_without_streams_the_oldest_poll_decides(user, user_client, minute_count, is_behind):
    WatchFactory(user=user)
    WatchFactory(user=user, company__checked_at=timezone.now() - timedelta(minutes=minute_count))

    assert get_check_age_minutes(user_client) == minute_count
    assert get_summary(user_client)["is_behind"] is is_behind


@pytest.mark.parametrize(("lag_minutes", "is_behind"), [(0, False), (45, True)])
def test_streams_count_as_a_check_up_to_their_lag(user, user_client, lag_minutes, is_behind):
    create_watch_checked_a_week_ago(user)
    create_checkpoints(lag=timedelta(minutes=lag_minutes))

    assert get_check_age_minutes(user_client) == lag_minutes
    assert get_summary(user_client)["is_behind"] is is_behind


def test_streams_do_not_cover_a_company_polled_before_a_gap(user, user_client):
    create_watch_checked_a_week_ago(user)
    create_checkpoints(start_age=timedelta(days=1))

    assert get_summary(user_client)["is_behind"]


def test_streams_cover_a_company_only_until_its_outstanding_poll(user, user_client):
    triggered_at = timezone.now() - timedelta(minutes=3)
    create_watch_checked_a_week_ago(user, company__poll_due_at=triggered_at)
    create_checkpoints()

    assert get_check_age_minutes(user_client) == 3


def test_streams_do_not_cover_a_company_whose_poll_fails(user, user_client):
    create_watch_checked_a_week_ago(user, company__poll_retry_count=1)
    create_checkpoints()

    assert get_summary(user_client)["is_behind"]


def test_overdue_baseline_is_behind(user, user_client):
    WatchFactory(user=user, added_at=timezone.now() - timedelta(hours=1), company__checked_at=None)

    assert get_summary(user_client)["is_behind"]


def test_query_count_is_the_same_for_2_and_200_watches(user, user_client):
    WatchFactory.create_batch(2, user=user)
    expected_count = count_queries(user_client, "/watches")

    WatchFactory.create_batch(198, user=user)

    assert count_queries(user_client, "/watches") == expected_count
