import uuid

import pytest

from duly.chat.models import ChatMessage, ChatRole
from duly.core.events import get_user_group, publish_event
from duly.formation.choices import OrderState
from tests.accounts.factories import UserFactory
from tests.chat.factories import MessageFactory
from tests.formation.factories import OrderFactory

pytestmark = pytest.mark.django_db(transaction=True)


def test_founder_message_reaches_the_agent(open_socket, user, agent, order):
    founder_socket, agent_socket = open_socket(user), open_socket(agent)

    accepted = founder_socket.send_message(order, "  Does a licence work?\n")["message"]

    assert agent_socket.receive("message.new")["message"] == accepted
    assert (accepted["body"], accepted["sender_role"]) == ("Does a licence work?", "founder")


def test_agent_message_reaches_every_device_of_the_founder(open_socket, user, agent, order):
    devices = [open_socket(user), open_socket(user)]

    accepted = open_socket(agent).send_message(order)["message"]

    assert [device.receive("message.new")["message"] for device in devices] == [accepted] * 2


def test_message_does_not_reach_another_user(open_socket, user, order):
    other_user = UserFactory()
    other_socket = open_socket(other_user)

    open_socket(user).send_message(order)
    publish_event(group=get_user_group(other_user.id), event={"type": "marker"})

    assert other_socket.receive_any() == {"type": "marker"}


def test_resent_message_is_accepted_and_stored_once(open_socket, user, order):
    message_id = uuid.uuid4()

    replies = [open_socket(user).send_message(order, message_id=message_id) for _ in range(2)]

    assert replies[0] == replies[1]
    assert ChatMessage.objects.count() == 1


def test_another_user_cannot_send(open_socket, order):
    assert open_socket(UserFactory()).send_message(order)["error"]["code"] == "not_found"


def test_agent_cannot_send_to_an_unpaid_draft(open_socket, user, agent):
    draft = OrderFactory(user=user, state=OrderState.DRAFT)

    assert open_socket(agent).send_message(draft)["error"]["code"] == "not_found"


def test_body_limit_counts_an_emoji_as_one_character(open_socket, user, order):
    body = "😀" * 2000

    assert open_socket(user).send_message(order, body)["message"]["body"] == body


@pytest.mark.parametrize(
    ("body", "expected_message"),
    [
        ("a" * 2001, "A message can have up to 2,000 characters."),
        (" \n", "Write a message first."),
    ],
    ids=["too-long", "blank"],
)
def test_invalid_body_is_rejected_with_its_cause(open_socket, user, order, body, expected_message):
    assert open_socket(user).send_message(order, body)["error"]["message"] == expected_message


@pytest.mark.parametrize("body", ["a\x00", "\ud83d", None, {}], ids=repr)
def test_unstorable_body_is_rejected(open_socket, user, order, body):
    assert open_socket(user).send_message(order, body)["type"] == "message.rejected"


def test_read_status_reaches_the_sender(open_socket, user, agent, order):
    MessageFactory(order=order)
    founder_socket = open_socket(user)

    open_socket(agent).send("message.read", order_id=order.id, number=1)

    assert founder_socket.receive("message.read") == {
        "type": "message.read",
        "order_id": str(order.id),
        "reader_role": "agent",
        "number": 1,
    }


def test_another_user_cannot_mark_messages_read(open_socket, order):
    MessageFactory(order=order)
    client = open_socket(UserFactory())

    client.send("message.read", order_id=order.id, number=1)
    client.send_heartbeat()

    assert ChatMessage.objects.get().read_at is None


def test_heartbeat_reports_the_latest_number(open_socket, user, order):
    client = open_socket(user)
    MessageFactory.create_batch(3, order=order, sender_role=ChatRole.AGENT)

    assert client.send_heartbeat(order)["conversation"]["last_number"] == 3


def test_heartbeat_reveals_nothing_about_the_chat_of_another_user(open_socket, order):
    assert open_socket(UserFactory()).send_heartbeat(order)["conversation"] is None
