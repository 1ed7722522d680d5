import pytest
from django.utils import timezone

from duly.monitoring.job import run_monitoring_pass
from tests.monitoring.factories import AlertFactory
from tests.monitoring.support import BAKERY, count_queries
from tests.support import create_client


def list_alerts(client, cursor=None):
    return client.get("/alerts", {"cursor": cursor} if cursor else {}).json()


def list_all_ids(client):
    page = list_alerts(client)
    ids = [alert["id"] for alert in page["items"]]
    while page["next_cursor"]:
        page = list_alerts(client, page["next_cursor"])
        ids += [alert["id"] for alert in page["items"]]
    return ids


def test_alert_describes_the_change(follower, user_client, register):
    register.set_status(BAKERY, "liquidation")
    run_monitoring_pass()

    [alert] = list_alerts(user_client)["items"]

    assert (alert["company_number"], alert["company_name"]) == (BAKERY, "TERN BAKERY LTD")
    assert alert["summary"] == "Status changed from Active to Liquidation"
    assert (alert["severity"], alert["section"]) == ("critical", "insolvency")


def test_status_change_is_on_top_of_the_same_polls_filing(follower, user_client, register):
    register.set_status(BAKERY, "liquidation")
    register.add_filing(BAKERY)
    run_monitoring_pass()

    kinds = [alert["kind"] for alert in list_alerts(user_client)["items"]]

    assert kinds == ["status_change", "new_filing"]


def test_pages_hold_each_alert_once_newest_first(user, user_client):
    alerts = AlertFactory.create_batch(65, user=user)

    assert list_all_ids(user_client) == [str(alert.id) for alert in reversed(alerts)]


def test_pages_hold_each_alert_once_when_times_are_equal(user, user_client):
    alerts = AlertFactory.create_batch(65, user=user, detected_at=timezone.now())

    assert sorted(list_all_ids(user_client)) == sorted(str(alert.id) for alert in alerts)


@pytest.mark.parametrize("cursor", ["not base64", "cD1ub3QtYS1kYXRl"])
def test_malformed_cursor_is_refused(user_client, cursor):
    assert user_client.get("/alerts", {"cursor": cursor}).status_code == 404


def test_feed_is_private(user_client):
    AlertFactory()

    assert list_alerts(user_client) == {"items": [], "next_cursor": None, "unread_count": 0}


def test_unread_count_stops_at_100(user, user_client):
    AlertFactory.create_batch(101, user=user)

    assert list_alerts(user_client)["unread_count"] == 100


def test_read_state_syncs_across_devices(user, user_client):
    read_alert, _ = AlertFactory.create_batch(2, user=user)

    response = user_client.post("/alerts/read", {"ids": [read_alert.id]})

    assert response.json() == {"unread_count": 1}
    items = list_alerts(create_client(user))["items"]
    assert [alert["id"] for alert in items if alert["read_at"]] == [str(read_alert.id)]


def test_mark_all_read_leaves_an_alert_that_arrived_later(user, user_client):
    AlertFactory.create_batch(2, user=user)
    newest_shown = list_alerts(user_client)["items"][0]
    AlertFactory(user=user)

    response = user_client.post("/alerts/read", {"until": newest_shown["detected_at"]})

    assert response.json() == {"unread_count": 1}


def test_another_users_alert_cannot_be_marked(user_client):
    alert = AlertFactory()

    user_client.post("/alerts/read", {"ids": [alert.id]})

    alert.refresh_from_db()
    assert alert.read_at is None


@pytest.mark.parametrize(
    "body", [{}, {"ids": ["1"]}, {"until": "today"}, {"ids": [], "until": "2027-01-01T00:00Z"}]
)
def test_mark_read_rejects_an_invalid_body(user_client, body):
    assert user_client.post("/alerts/read", body).status_code == 400


def test_query_count_is_the_same_for_2_and_200_alerts(user, user_client):
    AlertFactory.create_batch(2, user=user)
    expected_count = count_queries(user_client, "/alerts")

    AlertFactory.create_batch(198, user=user)

    assert count_queries(user_client, "/alerts") == expected_count
