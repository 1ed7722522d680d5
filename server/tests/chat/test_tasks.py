from datetime import timedelta

import pytest
from django.utils import timezone

from duly.chat.models import ChatRole
from duly.chat.services import mark_messages_read
from duly.chat.tasks import push_unread_messages
from duly.formation.choices import OrderState
from duly.notifications.tasks import send_pending_pushes
from tests.chat.factories import MessageFactory
from tests.formation.factories import OrderFactory
from tests.notifications.factories import DeviceFactory


@pytest.fixture(autouse=True)
def device_tokens(user, agent):
    return {
        ChatRole.FOUNDER: DeviceFactory(user=user).push_token,
        ChatRole.AGENT: DeviceFactory(user=agent).push_token,
    }


@pytest.fixture
def deliver_pushes(push_sender):
    """Return a function that runs the periodic tasks and returns every push sent so far."""

    def run_tasks():
        push_unread_messages()
        send_pending_pushes()
        return push_sender.get_pushes()

    return run_tasks


def create_old_message(order, **fields):
    return MessageFactory(order=order, sent_at=timezone.now() - timedelta(seconds=4), **fields)


@pytest.mark.parametrize("sender_role", ChatRole)
def test_unread_message_is_pushed_to_the_other_side(
    deliver_pushes, device_tokens, order, sender_role
):
    create_old_message(order, sender_role=sender_role)

    [push] = deliver_pushes()

    assert push.token == device_tokens[sender_role.opposite]
    assert push.data == {"type": "chat", "order_id": str(order.id)}


def test_push_holds_no_message_text(deliver_pushes, order):
    create_old_message(order, body="My passport number")

    [push] = deliver_pushes()

    assert "passport" not in repr(push)


def test_message_read_in_the_chat_is_not_pushed(deliver_pushes, agent, order):
    create_old_message(order)

    mark_messages_read(reader=agent, order_id=order.id, number=1)

    assert deliver_pushes() == []


def test_push_waits_for_the_delay(deliver_pushes, order, settings):
    settings.CHAT_PUSH_DELAY_SECONDS = 600
    create_old_message(order)

    assert deliver_pushes() == []


def test_burst_of_messages_is_pushed_once(deliver_pushes, order):
    for _ in range(3):
        create_old_message(order)

    deliver_pushes()

    assert len(deliver_pushes()) == 1


def test_agent_is_not_pushed_their_own_founder_message(deliver_pushes, agent):
    create_old_message(OrderFactory(user=agent, state=OrderState.PAID))

    assert deliver_pushes() == []
