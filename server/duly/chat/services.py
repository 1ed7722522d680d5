from typing import Any
from uuid import UUID

from django.core.files import File
from django.db import transaction
from django.utils import timezone

from duly.accounts.models import User
from duly.chat.models import ChatMessage
from duly.chat.selectors import (
    Conversation,
    get_conversation,
    get_last_number,
    select_unread_messages,
)
from duly.chat.serializers import serialize_message
from duly.core.errors import ConflictError
from duly.core.events import AGENTS_GROUP, get_user_group, publish_event
from duly.core.storage import delete_files
from duly.core.uploads import StoredImage, store_measured_image
from duly.formation.models import FormationOrder


class ConversationClosedError(ConflictError):
    code = "chat_closed"
    message = "This chat is closed because the founder deleted their account."


class MessageIdInUseError(ConflictError):
    message = "We couldn't send that message. Delete it and write it again."


@transaction.atomic
def send_message(
    *, sender: User, order_id: UUID, message_id: UUID, body: str, image: StoredImage | None = None
) -> ChatMessage:
    """Store and publish a message. Repeating `message_id` returns the stored message."""
    # The lock makes messages commit in the order of their numbers, and serializes repeats.
    conversation = get_conversation(user=sender, order_id=order_id, lock=True)
    if conversation.is_closed:
        raise ConversationClosedError(f"order {order_id} has no owner")
    if stored := find_repeated_message(sender=sender, order_id=order_id, message_id=message_id):
        return stored
    message = ChatMessage.objects.create(
        id=message_id,
        order_id=order_id,
        number=get_last_number(order_id) + 1,
        sender_id=sender.id,
        sender_role=conversation.role,
        body=body,
        image_path=image.path if image else "",
        image_width=image.width if image else None,
        image_height=image.height if image else None,
    )
    event = {"type": "message.new", "message": serialize_message(message)}
    publish_to_participants(conversation, event)
    return message


def find_repeated_message(*, sender: User, order_id: UUID, message_id: UUID) -> ChatMessage | None:
    # Nearly every message is new, and `exists` costs a fraction of building the full SELECT.
    messages = ChatMessage.objects.filter(id=message_id)
    if not messages.exists():
        return None
    message = messages.filter(order_id=order_id, sender=sender).first()
    if message is None:
        raise MessageIdInUseError(f"message {message_id} has another order or sender")
    return message


def send_image_message(
    *, sender: User, order_id: UUID, message_id: UUID, body: str, upload: "File[Any]"
) -> ChatMessage:
    """Store `upload`, then do as `send_message`. The file is kept only for a new message."""
    get_conversation(user=sender, order_id=order_id)
    image = store_measured_image(upload, directory=f"chat/{order_id}")
    try:
        return send_message(
            sender=sender, order_id=order_id, message_id=message_id, body=body, image=image
        )
    finally:
        if not ChatMessage.objects.filter(id=message_id, image_path=image.path).exists():
            delete_files([image.path])


@transaction.atomic
def mark_messages_read(*, reader: User, order_id: UUID, number: int) -> None:
    """Mark the other side's messages up to `number` as read."""
    conversation = get_conversation(user=reader, order_id=order_id, lock=True)
    read_number = min(number, get_last_number(order_id))
    unread = select_unread_messages(conversation.role).filter(order_id=order_id)
    if unread.filter(number__lte=read_number).update(read_at=timezone.now(), is_push_pending=False):
        event = {
            "type": "message.read",
            "order_id": str(order_id),
            "reader_role": conversation.role.value,
            "number": read_number,
        }
        publish_to_participants(conversation, event)


@transaction.atomic
def delete_conversations(*, founder: User) -> None:
    """Delete the messages and images of the founder's orders.

    The orders stay locked until the caller's transaction ends, so an account deleted in that
    transaction receives no further message.
    """
    orders = FormationOrder.objects.filter(user=founder).order_by("id")
    order_ids = list(orders.select_for_update(no_key=True).values_list("id", flat=True))
    messages = ChatMessage.objects.filter(order_id__in=order_ids)
    delete_files(messages.values_list("image_path", flat=True))
    messages.delete()


def publish_to_participants(conversation: Conversation, event: dict[str, Any]) -> None:
    if conversation.order.user_id is not None:
        publish_event(group=get_user_group(conversation.order.user_id), event=event)
    publish_event(group=AGENTS_GROUP, event=event)
