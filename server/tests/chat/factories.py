import factory

from duly.chat.models import ChatMessage, ChatRole
from duly.chat.selectors import get_last_number


class MessageFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = ChatMessage

    sender_role = ChatRole.FOUNDER
    sender = factory.LazyAttribute(
        lambda message: message.order.user if message.sender_role == ChatRole.FOUNDER else None
    )
    number = factory.LazyAttribute(lambda message: get_last_number(message.order) + 1)
    body = factory.LazyAttribute(lambda message: f"Message {message.number}")
