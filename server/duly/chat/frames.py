"""Handles the frames that a client sends over the WebSocket. Everything here is synchronous."""

from collections.abc import Callable
from contextlib import suppress
from typing import Any

from rest_framework import serializers
from rest_framework.exceptions import ValidationError

from duly.accounts.models import User
from duly.chat import selectors, services
from duly.chat.serializers import (
    MessageBodyField,
    MessageNumberField,
    serialize_message,
    serialize_status,
)
from duly.chat.sessions import SocketSession, check_session, create_session
from duly.core.errors import ConflictError, NotFoundError, convert_validation_error

Frame = dict[str, Any]


class AuthenticateFrameSerializer(serializers.Serializer[Any]):
    type = serializers.ChoiceField(["authenticate"])
    token = serializers.CharField()


class HeartbeatFrameSerializer(serializers.Serializer[Any]):
    order_id = serializers.UUIDField(allow_null=True, default=None)


class MessageIdSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()


class SendFrameSerializer(serializers.Serializer[Any]):
    order_id = serializers.UUIDField()
    body = MessageBodyField()


class ReadFrameSerializer(serializers.Serializer[Any]):
    order_id = serializers.UUIDField()
    number = MessageNumberField()


# Each serializer is constructed once, not for each frame: `run_validation` keeps no state.
validate_authenticate_frame = AuthenticateFrameSerializer().run_validation
validate_heartbeat_frame = HeartbeatFrameSerializer().run_validation
validate_message_id = MessageIdSerializer().run_validation
validate_send_frame = SendFrameSerializer().run_validation
validate_read_frame = ReadFrameSerializer().run_validation


def handle_first_frame(frame: Frame) -> SocketSession:
    return create_session(validate_authenticate_frame(frame)["token"])


def handle_heartbeat(user: User, frame: Frame) -> Frame:
    """Reply with the status of the chat that the client has open, which exposes missed events."""
    order_id = validate_heartbeat_frame(frame)["order_id"]
    status = None
    if order_id is not None:
        with suppress(NotFoundError):
            conversation = selectors.get_conversation(user=user, order_id=order_id)
            status = selectors.get_conversation_status(conversation)
    return {"type": "heartbeat", "conversation": serialize_status(status) if status else None}


def handle_send(user: User, frame: Frame) -> Frame:
    """Reply directly, so that the acknowledgement does not depend on Redis."""
    message_id = validate_message_id(frame)["id"]
    rejection = {"type": "message.rejected", "id": str(message_id)}
    try:
        fields = validate_send_frame(frame)
        message = services.send_message(sender=user, message_id=message_id, **fields)
    except ValidationError as error:
        return rejection | {"error": convert_validation_error(error).serialize()}
    except (NotFoundError, ConflictError) as error:
        return rejection | {"error": error.serialize()}
    return {"type": "message.accepted", "message": serialize_message(message)}


def handle_read(user: User, frame: Frame) -> None:
    with suppress(NotFoundError):
        services.mark_messages_read(reader=user, **validate_read_frame(frame))


FRAME_HANDLERS: dict[str, Callable[[User, Frame], Frame | None]] = {
    "heartbeat": handle_heartbeat,
    "message.send": handle_send,
    "message.read": handle_read,
}


def handle_frame(session: SocketSession, frame: Frame) -> Frame | None:
    """Return the reply to `frame`, if it has one. A malformed frame raises `ValidationError`."""
    handler = FRAME_HANDLERS.get(str(frame.get("type")))
    if handler is None:
        raise ValidationError("frame has an unknown type")
    check_session(session)
    return handler(session.user, frame)
