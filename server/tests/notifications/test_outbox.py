from datetime import timedelta

import pytest
import time_machine
from django.db import transaction
from django.utils import timezone

from duly.notifications.models import PushStatus, QueuedPush
from duly.notifications.outbox import claim_due_push
from duly.notifications.services import queue_push
from duly.notifications.tasks import purge_expired_pushes, send_pending_pushes
from tests.notifications.factories import DeviceFactory
from tests.support import run_concurrently

DATA = {"type": "order", "order_id": "42"}


@pytest.fixture
def device(user):
    return DeviceFactory(user=user)


def queue_order_push(user, body="Payment received"):
    queue_push(user_ids=[user.id], title="ACME LTD", body=body, data=DATA, collapse_id="order-42")


def send_after_delay(delay):
    with time_machine.travel(timezone.now() + delay):
        send_pending_pushes()


@pytest.mark.django_db(transaction=True)
def test_push_is_sent_only_after_commit(device, push_sender):
    with transaction.atomic():
        queue_order_push(device.user)
        assert push_sender.get_pushes() == []

    [push] = push_sender.get_pushes()
    assert (push.title, push.body, push.data) == ("ACME LTD", "Payment received", DATA)
    assert push.collapse_id == "order-42"


@pytest.mark.django_db(transaction=True)
def test_rollback_discards_push(device, push_sender):
    with transaction.atomic():
        queue_order_push(device.user)
        transaction.set_rollback(True)

    send_pending_pushes()

    assert push_sender.get_pushes() == []


def test_sent_push_is_not_sent_again(device, push_sender):
    queue_order_push(device.user)
    send_pending_pushes()

    send_after_delay(timedelta(hours=1))

    assert len(push_sender.get_pushes()) == 1


def test_push_for_user_without_device_is_skipped(user):
    queue_order_push(user)

    send_pending_pushes()

    assert QueuedPush.objects.get().push_status == PushStatus.SKIPPED


def test_failed_push_is_retried_only_after_delay(device, push_sender, settings):
    queue_order_push(device.user)
    push_sender.set_failing()
    send_pending_pushes()
    push_sender.set_failing(False)

    send_pending_pushes()
    assert push_sender.get_pushes() == []

    send_after_delay(timedelta(seconds=settings.PUSH_RETRY_DELAYS_SECONDS[0]))
    assert QueuedPush.objects.get().push_status == PushStatus.SENT


def test_push_is_marked_failed_after_last_retry(device, push_sender, settings):
    queue_order_push(device.user)
    push_sender.set_failing()

    for hours in range(10):
        send_after_delay(timedelta(hours=hours))

    push = QueuedPush.objects.get()
    assert push.push_status == PushStatus.FAILED
    assert push.push_attempt_count == len(settings.PUSH_RETRY_DELAYS_SECONDS) + 1


def test_push_claimed_by_dead_worker_is_sent_after_lease(device, push_sender, settings):
    queue_order_push(device.user)
    claim_due_push(QueuedPush.objects.all())

    send_pending_pushes()
    assert push_sender.get_pushes() == []

    send_after_delay(settings.PUSH_LEASE)
    assert len(push_sender.get_pushes()) == 1


def test_newer_push_supersedes_pending_push_with_same_collapse_id(device, push_sender):
    queue_order_push(device.user, "Payment received")
    queue_order_push(device.user, "Filed with the register")

    send_pending_pushes()

    assert [push.body for push in push_sender.get_pushes()] == ["Filed with the register"]


@pytest.mark.django_db(transaction=True)
def test_concurrent_workers_send_each_push_once(device, push_sender):
    collapse_ids = [f"order-{index:02}" for index in range(20)]
    for collapse_id in collapse_ids:
        QueuedPush.objects.create(user=device.user, data=DATA, collapse_id=collapse_id)

    run_concurrently([send_pending_pushes] * 4)

    assert sorted(push.collapse_id for push in push_sender.get_pushes()) == collapse_ids


def test_purge_deletes_only_pushes_past_retention(user, settings):
    expired_at = timezone.now() - settings.PUSH_RETENTION - timedelta(seconds=1)
    QueuedPush.objects.create(user=user, data=DATA, created_at=expired_at)
    recent_push = QueuedPush.objects.create(user=user, data=DATA)

    purge_expired_pushes()

    assert QueuedPush.objects.get() == recent_push
