from datetime import timedelta
from uuid import UUID

from celery import shared_task
from django.conf import settings
from django.db import transaction
from django.utils import timezone

from duly.accounts.models import Role, User
from duly.chat.models import ChatMessage, ChatRole
from duly.formation.models import FormationOrder
from duly.notifications.services import queue_push

PUSH_BATCH_SIZE = 500
PUSH_BODIES: dict[str, str] = {
    ChatRole.FOUNDER: "New message from the founder",
    ChatRole.AGENT: "New message from your formation agent",
}


@shared_task
@transaction.atomic
def push_unread_messages() -> None:
    """Queue one push for each chat side with a message unread after `CHAT_PUSH_DELAY_SECONDS`.

    Reading is the evidence that the recipient is in the chat. Unlike a presence flag, it cannot
    go stale when a phone is suspended or loses its connection.
    """
    cutoff = timezone.now() - timedelta(seconds=settings.CHAT_PUSH_DELAY_SECONDS)
    messages = list(
        ChatMessage.objects.filter(is_push_pending=True, sent_at__lte=cutoff)
        .select_related("order")
        .select_for_update(of=["self"], skip_locked=True)
        .order_by("sent_at")[:PUSH_BATCH_SIZE]
    )
    for order, sender_role in {(message.order, message.sender_role) for message in messages}:
        queue_push(
            user_ids=get_recipient_ids(order, sender_role),
            title=order.proposed_name,
            body=PUSH_BODIES[sender_role],
            data={"type": "chat", "order_id": str(order.id)},
            collapse_id=f"chat-{order.id}",
        )
    message_ids = [message.id for message in messages]
    ChatMessage.objects.filter(id__in=message_ids).update(is_push_pending=False)


def get_recipient_ids(order: FormationOrder, sender_role: str) -> list[UUID]:
    if sender_role == ChatRole.AGENT:
        recipients = User.objects.filter(orders=order)
    else:
        recipients = User.objects.filter(role=Role.AGENT).exclude(orders=order)
    return list(recipients.values_list("id", flat=True))
