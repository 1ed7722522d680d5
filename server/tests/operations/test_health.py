from datetime import timedelta

import pytest
from django.core.management import call_command
from django.db import OperationalError
from django.utils import timezone
from redis import ConnectionError as RedisConnectionError

from duly.core.redis import get_redis

pytestmark = pytest.mark.django_db


def build_failure(error):
    def raise_error():
        raise error

    return raise_error


def test_reports_services_and_no_ages_before_first_run(anonymous_client):
    response = anonymous_client.get("/health")

    assert response.status_code == 200
    assert response.json() == {
        "is_database_up": True,
        "is_redis_up": True,
        "monitoring_run_age_seconds": None,
        "stream_event_age_seconds": None,
    }


@pytest.mark.django_db(transaction=True)
def test_reports_age_of_last_monitoring_run(anonymous_client, time_machine):
    time_machine.move_to(timezone.now(), tick=False)
    call_command("run_monitoring")
    time_machine.shift(timedelta(minutes=5))

    assert anonymous_client.get("/health").json()["monitoring_run_age_seconds"] == 300


def test_reports_redis_outage(anonymous_client, monkeypatch):
    monkeypatch.setattr(get_redis(), "ping", build_failure(RedisConnectionError()))

    response = anonymous_client.get("/health")

    assert (response.status_code, response.json()["is_redis_up"]) == (503, False)


def test_reports_database_outage(anonymous_client, monkeypatch):
    monkeypatch.setattr(
        "duly.operations.selectors.get_monitoring_ages", build_failure(OperationalError())
    )

    response = anonymous_client.get("/health")

    assert (response.status_code, response.json()["is_database_up"]) == (503, False)
