from datetime import timedelta

import pytest

from duly.monitoring import tasks
from duly.monitoring.job import run_monitoring_pass
from duly.monitoring.models import AlertDelivery
from duly.notifications.outbox import send_due_pushes
from tests.monitoring.factories import AlertFactory
from tests.monitoring.support import WITH_MARKUP_NAME, follow
from tests.notifications.factories import DeviceFactory


@pytest.fixture
def alert(user):
    DeviceFactory(user=user)
    return AlertFactory(user=user)


def get_push_status(alert):
    alert.refresh_from_db()
    return alert.push_status


def test_push_names_its_alert_and_section(alert, push_sender):
    send_due_pushes(AlertDelivery.objects.all())

    [push] = push_sender.get_pushes()
    assert push.collapse_id == str(alert.id)
    assert push.data == {
        "type": "alert",
        "alert_id": str(alert.id),
        "company_number": "13980021",
        "section": "filings",
    }


def test_markup_reaches_the_push_as_literal_text(follower, register, push_sender):
    markup = '"><B>OAK</B> & ASH LTD'
    follow(follower, WITH_MARKUP_NAME)
    register.add_officer(WITH_MARKUP_NAME, markup, "corporate-director")

    run_monitoring_pass()

    [push] = push_sender.get_pushes()
    assert (push.title, push.body) == (markup, f"{markup} appointed as corporate director")


def test_push_is_skipped_without_a_device(db):
    alert = AlertFactory()

    send_due_pushes(AlertDelivery.objects.all())

    assert get_push_status(alert) == "skipped"


def test_failed_push_is_retried(alert, push_sender, clock, settings):
    push_sender.set_failing(True)
    send_due_pushes(AlertDelivery.objects.all())
    push_sender.set_failing(False)

    clock.shift(timedelta(seconds=settings.PUSH_RETRY_DELAYS_SECONDS[0]))
    send_due_pushes(AlertDelivery.objects.all())

    assert get_push_status(alert) == "sent"


def test_push_fails_after_the_last_retry(alert, push_sender, clock, settings):
    push_sender.set_failing(True)
    send_due_pushes(AlertDelivery.objects.all())

    for delay_seconds in settings.PUSH_RETRY_DELAYS_SECONDS:
        assert get_push_status(alert) == "pending"
        clock.shift(timedelta(seconds=delay_seconds))
        send_due_pushes(AlertDelivery.objects.all())

    assert get_push_status(alert) == "failed"


@pytest.mark.django_db(transaction=True)
def test_task_continues_after_its_time_limit(alert, push_sender, monkeypatch):
    AlertFactory.create_batch(2, user=alert.user)
    monkeypatch.setattr(tasks, "TIME_LIMIT_SECONDS", 0)

    tasks.send_pending_alerts()

    assert len(push_sender.get_pushes()) == 3
