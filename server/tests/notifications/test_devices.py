from functools import partial

import pytest

from duly.notifications.models import Device
from tests.accounts.factories import UserFactory
from tests.support import create_client, run_concurrently


def post_device(client, push_token="token-a", platform="ios"):
    return client.post("/devices", {"platform": platform, "push_token": push_token})


def list_push_tokens():
    return sorted(Device.objects.values_list("push_token", flat=True))


def test_register_device_stores_token_for_user(user, user_client):
    response = post_device(user_client, "installation:APA91b_x-y", "android")

    assert response.status_code == 204
    device = user.devices.get()
    assert (device.platform, device.push_token) == ("android", "installation:APA91b_x-y")


def test_register_device_requires_sign_in(anonymous_client):
    assert post_device(anonymous_client).status_code == 401


def test_repeated_registration_updates_last_seen(user_client):
    post_device(user_client)
    first = Device.objects.get()

    post_device(user_client)

    second = Device.objects.get()
    assert second.id == first.id
    assert second.last_seen > first.last_seen


def test_rotated_token_replaces_previous_token(user_client):
    post_device(user_client, "token-a")
    post_device(user_client, "token-b")

    assert list_push_tokens() == ["token-b"]


def test_token_moves_to_user_who_registered_it_last(user_client):
    next_user = UserFactory()
    post_device(user_client)

    post_device(create_client(next_user))

    assert Device.objects.get().user == next_user


def test_sign_out_of_previous_user_keeps_moved_token(user_client):
    post_device(user_client)
    post_device(create_client(UserFactory()))

    user_client.post("/auth/sign-out")

    assert list_push_tokens() == ["token-a"]


def test_null_token_removes_only_this_sessions_device(user, user_client):
    post_device(user_client, "token-a")
    post_device(create_client(user), "token-b")

    response = post_device(user_client, None)

    assert response.status_code == 204
    assert list_push_tokens() == ["token-b"]


def test_sign_out_removes_only_this_sessions_device(user, user_client):
    post_device(user_client, "token-a")
    post_device(create_client(user), "token-b")

    user_client.post("/auth/sign-out")

    assert list_push_tokens() == ["token-b"]


def test_user_deletion_removes_devices(user, user_client):
    post_device(user_client)

    user.delete()

    assert list_push_tokens() == []


@pytest.mark.parametrize("push_token", ["", "a/b", "two words", "é", "a" * 1025])
def test_malformed_token_is_refused_and_previous_token_stays(user_client, push_token):
    post_device(user_client, "token-a")

    response = post_device(user_client, push_token)

    assert response.status_code == 400
    assert list(response.json()["field_errors"]) == ["push_token"]
    assert list_push_tokens() == ["token-a"]


def test_unknown_platform_is_refused(user_client):
    assert list(post_device(user_client, platform="web").json()["field_errors"]) == ["platform"]


@pytest.mark.django_db(transaction=True)
def test_concurrent_registrations_of_one_token_leave_one_device():
    clients = [create_client(UserFactory()) for _ in range(4)]

    responses = run_concurrently([partial(post_device, client) for client in clients])

    assert {response.status_code for response in responses} == {204}
    assert list_push_tokens() == ["token-a"]
