import json
from datetime import timedelta

import pytest
from django.utils import timezone
from knox.models import AuthToken

from duly.notifications.delivery import send_push
from duly.notifications.models import PushStatus
from tests.notifications.factories import DeviceFactory

DATA = {"type": "order", "order_id": "42"}


def send_to_user(user, title="ACME LTD", body="Accounts filed"):
    return send_push(user_id=user.id, title=title, body=body, data=DATA, collapse_id="order-42")


def test_push_reaches_each_device_of_user_and_no_other(user, push_sender):
    devices = DeviceFactory.create_batch(2, user=user)
    DeviceFactory()

    assert send_to_user(user) == PushStatus.SENT
    assert sorted(push.token for push in push_sender.get_pushes()) == [
        device.push_token for device in devices
    ]


def test_user_without_device_is_skipped(user):
    assert send_to_user(user) == PushStatus.SKIPPED


def test_device_with_expired_session_is_skipped(user, push_sender):
    DeviceFactory(user=user)
    AuthToken.objects.update(expiry=timezone.now() - timedelta(seconds=1))

    assert send_to_user(user) == PushStatus.SKIPPED
    assert push_sender.get_pushes() == []


def test_sender_failure_returns_failed_and_keeps_device(user, push_sender):
    DeviceFactory(user=user)
    push_sender.set_failing()

    assert send_to_user(user) == PushStatus.FAILED
    assert user.devices.count() == 1


def test_invalid_token_is_removed_and_other_device_is_reached(user, push_sender):
    invalid_device, valid_device = DeviceFactory.create_batch(2, user=user)
    push_sender.invalidate_token(invalid_device.push_token)

    assert send_to_user(user) == PushStatus.SENT
    assert user.devices.get() == valid_device


def test_user_with_only_invalid_token_is_skipped(user, push_sender):
    push_sender.invalidate_token(DeviceFactory(user=user).push_token)

    assert send_to_user(user) == PushStatus.SKIPPED


@pytest.mark.parametrize("character", ["\x01", "🙂", "\u0301"])
def test_long_text_is_truncated_to_fit_provider_limit(user, push_sender, character):
    DeviceFactory(user=user)

    send_to_user(user, title=character * 2000, body=character * 2000)

    [push] = push_sender.get_pushes()
    assert push.body.endswith("…")
    assert len(json.dumps([push.title, push.body], ensure_ascii=False).encode()) < 3500
