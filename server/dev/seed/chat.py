import io
from datetime import timedelta

from django.utils import timezone
from PIL import Image, ImageDraw

from dev.seed.accounts import AGENT_EMAIL, FOUNDER_EMAIL
from dev.seed.orders import get_seed_order_id
from duly.accounts.models import User
from duly.chat.models import ChatMessage, ChatRole
from duly.core.storage import save_file
from duly.formation.choices import OrderState

FOUNDER, AGENT = ChatRole.FOUNDER, ChatRole.AGENT
PHOTO_CAPTION = "Like this?"
PHOTO_SIZE = (1200, 800)
LONG_CHAT_LENGTH = 5000

# Each line is the sender, the message's age in minutes, and its text.
Script = list[tuple[ChatRole, int, str]]

CHANGES_REQUESTED_SCRIPT: Script = [
    (AGENT, 1500, "Hi Sam, everything looks good apart from Jo’s passport photo."),
    (FOUNDER, 42, "Thanks. Does a driving licence work instead?"),
    (AGENT, 40, "Yes, as long as all four corners show."),
    (FOUNDER, 31, PHOTO_CAPTION),
    (AGENT, 12, "That’s perfect. Add it to the application and send it back to me."),
]
IDENTITY_REVIEW_SCRIPT: Script = [
    (FOUNDER, 9, "Hello! We sign our lease on Friday."),
    (FOUNDER, 8, "Will the company be registered by then?"),
]
LONG_SCRIPT: Script = [
    (FOUNDER if number % 2 else AGENT, (LONG_CHAT_LENGTH - number) * 10, f"Message {number}")
    for number in range(1, LONG_CHAT_LENGTH + 1)
]

# The order's state, its script, and how many of the last messages are unread.
CHATS = [
    (OrderState.CHANGES_REQUESTED, CHANGES_REQUESTED_SCRIPT, 1),
    (OrderState.IDENTITY_REVIEW, IDENTITY_REVIEW_SCRIPT, 2),
    (OrderState.CANCELLED, LONG_SCRIPT, 0),
]


def seed_chat() -> None:
    """Add chats to the seeded orders. A chat that has messages is left as it is."""
    senders = {
        FOUNDER: User.objects.get(email=FOUNDER_EMAIL),
        AGENT: User.objects.get(email=AGENT_EMAIL),
    }
    for state, script, unread_count in CHATS:
        order_id = get_seed_order_id(state)
        if ChatMessage.objects.filter(order_id=order_id).exists():
            continue
        messages = []
        for number, (role, age_minutes, body) in enumerate(script, start=1):
            sent_at = timezone.now() - timedelta(minutes=age_minutes)
            message = ChatMessage(
                order_id=order_id,
                number=number,
                sender=senders[role],
                sender_role=role,
                body=body,
                sent_at=sent_at,
                read_at=sent_at if number <= len(script) - unread_count else None,
                is_push_pending=False,
            )
            if body == PHOTO_CAPTION:
                attach_photo(message)
            messages.append(message)
        ChatMessage.objects.bulk_create(messages, batch_size=1000)


def attach_photo(message: ChatMessage) -> None:
    message.image_path = save_file(
        draw_licence(), directory=f"chat/{message.order_id}", extension="jpg"
    )
    message.image_width, message.image_height = PHOTO_SIZE


def draw_licence() -> bytes:
    image = Image.new("RGB", PHOTO_SIZE, "#B9946B")
    canvas = ImageDraw.Draw(image)
    canvas.rounded_rectangle((130, 110, 1070, 690), radius=44, fill="#F7E3E8")
    canvas.text((190, 160), "SPECIMEN LICENCE", fill="#2B3480", font_size=64)
    canvas.rounded_rectangle((190, 280, 450, 620), radius=20, fill="#C9CFE3")
    canvas.ellipse((255, 335, 385, 465), fill="#7B86AB")
    canvas.pieslice((215, 490, 425, 750), start=180, end=360, fill="#7B86AB")
    for index, width in enumerate([480, 360, 430, 280]):
        top = 300 + index * 84
        canvas.rounded_rectangle((510, top, 510 + width, top + 34), radius=17, fill="#CDA9B5")
    encoded = io.BytesIO()
    image.save(encoded, "JPEG", quality=90)
    return encoded.getvalue()
