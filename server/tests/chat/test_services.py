import uuid
from functools import partial

import pytest
from django.core.files.storage import default_storage

from duly.chat import services
from duly.chat.models import ChatMessage, ChatRole
from duly.core.storage import save_file
from duly.core.tasks import delete_pending_files
from duly.formation.choices import OrderState
from tests.chat.factories import MessageFactory
from tests.formation.factories import OrderFactory
from tests.support import run_concurrently


def send_message(sender, order, message_id=None):
    return services.send_message(
        sender=sender, order_id=order.id, message_id=message_id or uuid.uuid4(), body="Hello"
    )


def get_read_numbers(order):
    return sorted(order.messages.exclude(read_at=None).values_list("number", flat=True))


@pytest.mark.django_db(transaction=True)
def test_concurrent_messages_are_numbered_without_gaps(user, agent, order):
    sends = [partial(send_message, sender, order) for sender in [user, agent] * 5]

    assert sorted(message.number for message in run_concurrently(sends)) == list(range(1, 11))


@pytest.mark.django_db(transaction=True)
def test_concurrent_repeats_store_one_message(user, order):
    run_concurrently([partial(send_message, user, order, uuid.uuid4())] * 10)

    assert ChatMessage.objects.count() == 1


def test_message_id_from_another_chat_is_a_conflict(user, order):
    other_message = MessageFactory(order=OrderFactory(state=OrderState.PAID))

    with pytest.raises(services.MessageIdInUseError):
        send_message(user, order, other_message.id)


def test_agent_writes_as_the_founder_on_their_own_order(agent):
    own_order = OrderFactory(user=agent, state=OrderState.PAID)

    assert send_message(agent, own_order).sender_role == ChatRole.FOUNDER


def test_chat_is_closed_once_the_founder_is_deleted(user, agent, order):
    user.delete()

    with pytest.raises(services.ConversationClosedError):
        send_message(agent, order)


def test_mark_messages_read_covers_only_the_other_side_up_to_the_number(user, order):
    for sender_role in [ChatRole.AGENT, ChatRole.FOUNDER, ChatRole.AGENT, ChatRole.AGENT]:
        MessageFactory(order=order, sender_role=sender_role)

    services.mark_messages_read(reader=user, order_id=order.id, number=3)

    assert get_read_numbers(order) == [1, 3]


def test_mark_messages_read_keeps_the_first_read_time(agent, order):
    MessageFactory(order=order)
    services.mark_messages_read(reader=agent, order_id=order.id, number=1)
    first_read_at = order.messages.get().read_at

    services.mark_messages_read(reader=agent, order_id=order.id, number=1)

    assert order.messages.get().read_at == first_read_at


def test_delete_conversations_removes_messages_and_images_of_that_founder_only(user, order):
    image_path = save_file(b"image", directory="chat", extension="jpg")
    MessageFactory(order=order, sender_role=ChatRole.AGENT, image_path=image_path)
    other_message = MessageFactory(order=OrderFactory(state=OrderState.PAID))

    services.delete_conversations(founder=user)
    delete_pending_files()

    assert list(ChatMessage.objects.all()) == [other_message]
    assert not default_storage.exists(image_path)
