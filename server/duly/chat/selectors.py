from dataclasses import dataclass
from typing import Any
from uuid import UUID

from django.conf import settings
from django.db.models import Count, Min, QuerySet

from duly.accounts.models import User
from duly.chat.models import ChatMessage, ChatRole
from duly.core.errors import NotFoundError
from duly.formation.models import FormationOrder


class ConversationNotFoundError(NotFoundError):
    message = "We couldn't find that chat."


@dataclass(frozen=True)
class Conversation:
    """An order's chat as one participant sees it."""

    order: FormationOrder
    user: User

    @property
    def role(self) -> ChatRole:
        return ChatRole.FOUNDER if self.order.user_id == self.user.id else ChatRole.AGENT

    @property
    def is_closed(self) -> bool:
        """Whether the founder's account is deleted."""
        return self.order.user_id is None


@dataclass(frozen=True)
class ConversationStatus:
    order_id: UUID
    company_name: str
    role: ChatRole
    is_closed: bool
    last_number: int
    founder_read_number: int
    agent_read_number: int


def get_conversation(*, user: User, order_id: UUID, lock: bool = False) -> Conversation:
    """Return the chat of a paid order for its owner or an agent. `lock` locks the order's row."""
    orders = FormationOrder.objects.filter(id=order_id, paid_at__isnull=False)
    if not user.is_agent:
        orders = orders.filter(user_id=user.id)
    if lock:
        orders = orders.select_for_update(no_key=True)
    try:
        return Conversation(orders.only("user_id", "proposed_name").get(), user)
    except FormationOrder.DoesNotExist as error:
        raise ConversationNotFoundError(
            f"user {user.id} has no chat for order {order_id}"
        ) from error


def select_unread_messages(reader_role: ChatRole) -> QuerySet[ChatMessage]:
    return ChatMessage.objects.filter(sender_role=reader_role.opposite, read_at=None)


def get_last_number(order_id: UUID) -> int:
    numbers = ChatMessage.objects.filter(order_id=order_id).values_list("number", flat=True)
    return numbers.order_by("-number").first() or 0


def get_read_numbers(order_id: UUID, last_number: int) -> dict[ChatRole, int]:
    """Return, for each side, the number up to which it has read the other side's messages."""
    unread = ChatMessage.objects.filter(
        order_id=order_id,
        # Naming both roles lets PostgreSQL seek in the index of unread messages.
        sender_role__in=ChatRole.values,
        read_at=None,
        number__lte=last_number,
    )
    first_unread_numbers = dict(unread.values_list("sender_role").annotate(Min("number")))
    return {role: first_unread_numbers.get(role.opposite, last_number + 1) - 1 for role in ChatRole}


def get_conversation_status(conversation: Conversation) -> ConversationStatus:
    order = conversation.order
    last_number = get_last_number(order.id)
    read_numbers = get_read_numbers(order.id, last_number)
    return ConversationStatus(
        order_id=order.id,
        company_name=order.proposed_name,
        role=conversation.role,
        is_closed=conversation.is_closed,
        last_number=last_number,
        founder_read_number=read_numbers[ChatRole.FOUNDER],
        agent_read_number=read_numbers[ChatRole.AGENT],
    )


def list_messages(
    order: FormationOrder, *, before: int | None = None, after: int | None = None
) -> list[ChatMessage]:
    """Return one page, oldest first: that following `after`, or else the newest below `before`."""
    messages = order.messages.all()
    if before is not None:
        messages = messages.filter(number__lt=before)
    if after is not None:
        return list(messages.filter(number__gt=after).order_by("number")[: settings.CHAT_PAGE_SIZE])
    return list(messages.order_by("-number")[: settings.CHAT_PAGE_SIZE])[::-1]


def get_image_path(order: FormationOrder, message_id: UUID) -> str:
    message = order.messages.filter(id=message_id).exclude(image_path="").first()
    if message is None:
        raise NotFoundError(f"order {order.id} has no image message {message_id}")
    return message.image_path


def count_by_order(rows: QuerySet[Any]) -> dict[UUID, int]:
    return dict(rows.values_list("order_id").annotate(Count("id")).order_by())


def get_unread_counts(user: User) -> dict[UUID, int]:
    """Return the unread count of each chat of `user` that has unread messages, by order ID."""
    counts = count_by_order(select_unread_messages(ChatRole.FOUNDER).filter(order__user=user))
    if user.is_agent:
        counts |= count_by_order(select_unread_messages(ChatRole.AGENT).exclude(order__user=user))
    return counts
