import os
import sys

import pytest
from django.db import connection

from config.celery import app
from duly.core.redis import get_redis
from duly.monitoring import tasks
from duly.monitoring.models import AlertDelivery
from tests.monitoring.blocking_sender import SEND_STARTED_KEY
from tests.monitoring.support import BAKERY, get_event_kinds
from tests.processes import ManagedProcess
from tests.support import wait_until

pytestmark = [
    pytest.mark.django_db(transaction=True),
    pytest.mark.filterwarnings("ignore::celery.exceptions.AlwaysEagerIgnored"),
]

WORKER_TIMEOUT_SECONDS = 90


@pytest.fixture
def worker(register):
    environment = os.environ | {
        "DJANGO_SETTINGS_MODULE": "tests.monitoring.worker_settings",
        "TEST_DATABASE_NAME": connection.settings_dict["NAME"],
        "REGISTER_API_URL": register.url,
    }
    arguments = "celery --app config worker --pool solo --without-mingle --without-gossip"
    with ManagedProcess([sys.executable, "-m", *arguments.split()], env=environment) as process:
        yield process


def enqueue_run():
    # Unlike `delay`, which is eager in tests, this publishes to the broker.
    app.send_task(tasks.run_monitoring.name)


def test_worker_killed_between_commit_and_push_loses_and_duplicates_nothing(
    follower, register, worker, push_sender, clock, settings
):
    register.add_officer(BAKERY)
    enqueue_run()
    wait_until(lambda: get_redis().exists(SEND_STARTED_KEY), WORKER_TIMEOUT_SECONDS)
    worker.kill()
    assert AlertDelivery.objects.get().push_status == "pending"

    clock.shift(settings.PUSH_LEASE)
    tasks.run_monitoring()
    tasks.send_pending_alerts()

    assert get_event_kinds() == ["officer_appointed"]
    assert AlertDelivery.objects.get().push_status == "sent"
    assert len(push_sender.get_pushes()) == 1


def test_company_of_a_worker_killed_while_polling_is_polled_again(
    follower, register, worker, clock, settings
):
    register.add_officer(BAKERY)
    register.set_latency(5, "*/filing-history")
    enqueue_run()
    wait_until(lambda: register.get_call_count("*/filing-history"), WORKER_TIMEOUT_SECONDS)
    worker.kill()
    register.clear_faults()

    clock.shift(settings.POLL_LEASE)
    tasks.poll_due_companies()

    assert get_event_kinds() == ["officer_appointed"]
