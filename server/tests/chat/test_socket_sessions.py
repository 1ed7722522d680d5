import time

import pytest
from django.db import OperationalError
from django.utils import timezone
from knox.models import AuthToken
from websockets.exceptions import InvalidStatus
from websockets.sync.client import connect

from duly.accounts.models import Role, User
from duly.chat import services
from duly.chat.consumers import CloseCode
from duly.chat.models import ChatMessage
from duly.core.events import AGENTS_GROUP, get_user_group, publish_event, revalidate_sockets
from duly.core.redis import get_redis
from tests.chat.socket_client import SocketClient
from tests.support import create_token, wait_until

pytestmark = pytest.mark.django_db(transaction=True)

ORDER_EVENT = {"type": "order.updated", "order_id": "1"}


def test_invalid_token_closes_the_socket(open_socket):
    client = open_socket()

    client.send("authenticate", token="0" * 64)

    assert client.wait_for_close_code() == CloseCode.NOT_AUTHENTICATED


def test_first_frame_must_authenticate(open_socket):
    client = open_socket()

    client.send("heartbeat")

    assert client.wait_for_close_code() == CloseCode.MALFORMED_FRAME


def test_token_in_the_url_does_not_authenticate(server_url, user):
    with connect(f"{server_url}/ws?token={create_token(user)}", proxy=None) as connection:
        connection.send('{"type": "heartbeat"}')

        assert SocketClient(connection).wait_for_close_code() == CloseCode.MALFORMED_FRAME


def test_unknown_path_is_refused(server_url):
    with pytest.raises(InvalidStatus, match="403"):
        connect(f"{server_url}/other", proxy=None)


def test_unauthenticated_socket_times_out(open_socket, settings):
    settings.SOCKET_AUTHENTICATION_TIMEOUT_SECONDS = 0.2

    assert open_socket().wait_for_close_code() == CloseCode.TIMED_OUT


def test_socket_without_heartbeats_times_out(open_socket, user, settings):
    client = open_socket(user)
    settings.SOCKET_IDLE_TIMEOUT_SECONDS = 0.2

    client.send("heartbeat")

    assert client.wait_for_close_code() == CloseCode.TIMED_OUT


def test_heartbeats_keep_the_socket_open_past_the_idle_timeout(open_socket, user, settings):
    settings.SOCKET_IDLE_TIMEOUT_SECONDS = 2
    client = open_socket(user)

    for _ in range(10):
        time.sleep(0.25)
        reply = client.send_heartbeat()

    assert reply == {"type": "heartbeat", "conversation": None}


@pytest.mark.parametrize(
    "data",
    ["{", "[]", "[" * 60_000, b"\x00", '{"type": ["heartbeat"]}', '{"type": "message.send"}'],
    ids=["not-json", "array", "deep", "binary", "unknown-type", "no-id"],
)
def test_malformed_frame_closes_the_socket(open_socket, user, data):
    client = open_socket(user)

    client.connection.send(data)

    assert client.wait_for_close_code() == CloseCode.MALFORMED_FRAME


def test_frame_size_limit_is_64_kb(open_socket, user, settings):
    client = open_socket(user)
    frame = '{"type": "heartbeat"}'.ljust(settings.MAX_JSON_BYTES)

    client.connection.send(frame)
    client.receive("heartbeat")
    client.connection.send(frame + " ")

    assert client.wait_for_close_code() == CloseCode.FRAME_TOO_LARGE


def test_sign_out_closes_only_the_socket_of_that_token(open_socket, user):
    signed_out, other_device = open_socket(user), open_socket(user)

    AuthToken.objects.earliest("created").delete()
    revalidate_sockets(user_id=user.id)

    assert signed_out.wait_for_close_code() == CloseCode.NOT_AUTHENTICATED
    assert other_device.send_heartbeat()["type"] == "heartbeat"


def test_expired_token_closes_the_socket_at_the_next_heartbeat(open_socket, user):
    client = open_socket(user)
    AuthToken.objects.update(expiry=timezone.now())

    client.send("heartbeat")

    assert client.wait_for_close_code() == CloseCode.NOT_AUTHENTICATED


def test_account_deletion_closes_the_socket(open_socket, user):
    client = open_socket(user)

    User.objects.filter(id=user.id).delete()
    revalidate_sockets(user_id=user.id)

    assert client.wait_for_close_code() == CloseCode.NOT_AUTHENTICATED


def test_loss_of_the_agent_role_closes_the_socket(open_socket, agent):
    client = open_socket(agent)

    User.objects.filter(id=agent.id).update(role=Role.USER)
    revalidate_sockets(user_id=agent.id)

    assert client.wait_for_close_code() == CloseCode.ROLE_CHANGED


def test_revoked_token_cannot_send_when_the_revalidation_event_is_lost(open_socket, user, order):
    client = open_socket(user)
    AuthToken.objects.all().delete()

    client.send("message.send", id=order.id, order_id=order.id, body="Hello")

    assert client.wait_for_close_code() == CloseCode.NOT_AUTHENTICATED
    assert not ChatMessage.objects.exists()


def test_database_outage_closes_the_socket_so_that_the_client_resends(
    open_socket, user, order, monkeypatch
):
    def raise_outage(**kwargs):
        raise OperationalError("connection refused")

    monkeypatch.setattr(services, "send_message", raise_outage)
    client = open_socket(user)

    client.send("message.send", id=order.id, order_id=order.id, body="Hello")

    assert client.wait_for_close_code() == CloseCode.SERVICE_UNAVAILABLE


def test_lost_redis_connection_closes_the_socket(open_socket, user):
    client = open_socket(user)

    def find_receivers():
        own_database = str(get_redis().get_connection_kwargs()["db"])
        connections = get_redis().client_list()
        return [row for row in connections if (row["cmd"], row["db"]) == ("bzpopmin", own_database)]

    wait_until(find_receivers)
    for receiver in find_receivers():
        get_redis().client_kill(receiver["addr"])

    assert client.wait_for_close_code() == CloseCode.SERVICE_UNAVAILABLE


def test_user_event_is_forwarded(open_socket, user):
    client = open_socket(user)

    publish_event(group=get_user_group(user.id), event=ORDER_EVENT)

    assert client.receive_any() == ORDER_EVENT


def test_agent_event_reaches_agents_only(open_socket, user, agent):
    user_socket, agent_socket = open_socket(user), open_socket(agent)

    publish_event(group=AGENTS_GROUP, event=ORDER_EVENT)
    publish_event(group=get_user_group(user.id), event={"type": "marker"})

    assert agent_socket.receive_any() == ORDER_EVENT
    assert user_socket.receive_any() == {"type": "marker"}


def test_heartbeat_restores_group_membership_that_redis_lost(open_socket, user):
    client = open_socket(user)
    get_redis().flushdb()

    client.send_heartbeat()
    publish_event(group=get_user_group(user.id), event=ORDER_EVENT)

    assert client.receive_any() == ORDER_EVENT
