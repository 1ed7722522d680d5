"""The `/ws` socket: authentication, group membership and timeouts. See docs/chat.md."""

import asyncio
import json
import logging
from collections.abc import Callable
from contextlib import suppress
from enum import IntEnum
from typing import Any, TypeVar

from channels.consumer import get_handler_name
from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncWebsocketConsumer
from django.conf import settings
from django.db import InterfaceError, OperationalError
from redis import RedisError
from rest_framework.exceptions import AuthenticationFailed, ValidationError

from duly.chat.frames import Frame, handle_first_frame, handle_frame
from duly.chat.sessions import RoleChangedError, SocketSession, check_session
from duly.core.errors import PayloadTooLargeError
from duly.core.events import AGENTS_GROUP, get_user_group

logger = logging.getLogger(__name__)

Result = TypeVar("Result")


class CloseCode(IntEnum):
    FRAME_TOO_LARGE = 1009
    SERVICE_UNAVAILABLE = 1013
    MALFORMED_FRAME = 4400
    NOT_AUTHENTICATED = 4401
    ROLE_CHANGED = 4403
    TIMED_OUT = 4408


CLOSE_CODES: dict[type[Exception], CloseCode] = {
    PayloadTooLargeError: CloseCode.FRAME_TOO_LARGE,
    ValidationError: CloseCode.MALFORMED_FRAME,
    AuthenticationFailed: CloseCode.NOT_AUTHENTICATED,
    RoleChangedError: CloseCode.ROLE_CHANGED,
    TimeoutError: CloseCode.TIMED_OUT,
    OperationalError: CloseCode.SERVICE_UNAVAILABLE,
    InterfaceError: CloseCode.SERVICE_UNAVAILABLE,
    RedisError: CloseCode.SERVICE_UNAVAILABLE,
}


async def run_in_thread(function: Callable[..., Result], *args: Any) -> Result:
    """Run ORM code in the thread pool. By default one thread would serve every socket."""
    result: Result = await database_sync_to_async(function, thread_sensitive=False)(*args)
    return result


def parse_frame(text: str | None) -> Frame:
    if text is None:
        raise ValidationError("frame is binary")
    if len(text.encode()) > settings.MAX_JSON_BYTES:
        raise PayloadTooLargeError(f"frame exceeds {settings.MAX_JSON_BYTES} bytes")
    try:
        frame = json.loads(text)
    except (ValueError, RecursionError) as error:
        raise ValidationError("frame is not JSON") from error
    if not isinstance(frame, dict):
        raise ValidationError("frame is not a JSON object")
    return frame


class LiveConsumer(AsyncWebsocketConsumer):
    """Serves one socket. Each exception in `CLOSE_CODES` closes it with that code."""

    session: SocketSession | None = None

    async def __call__(self, scope: Any, receive: Any, send: Any) -> None:
        try:
            async with asyncio.timeout(
                settings.SOCKET_AUTHENTICATION_TIMEOUT_SECONDS
            ) as self.timeout:
                await super().__call__(scope, receive, send)
        except tuple(CLOSE_CODES) as error:
            code = next(code for kind, code in CLOSE_CODES.items() if isinstance(error, kind))
            logger.info("socket closed", extra={"reason": code.name})
            await self.close(code.value)
        finally:
            await self.leave_groups()

    async def dispatch(self, message: dict[str, Any]) -> None:
        """Skip the base class's connection clean-up, which queues every event on one thread.

        `run_in_thread` cleans up the only connections that this consumer opens.
        """
        await getattr(self, get_handler_name(message))(message)

    async def receive(self, text_data: str | None = None, bytes_data: bytes | None = None) -> None:
        frame = parse_frame(text_data)
        self.timeout.reschedule(
            asyncio.get_running_loop().time() + settings.SOCKET_IDLE_TIMEOUT_SECONDS
        )
        if self.session is None:
            self.session = await run_in_thread(handle_first_frame, frame)
            await self.join_groups()
            await self.send_frame({"type": "ready"})
            return
        if frame.get("type") == "heartbeat":
            # Redis forgets group membership when it restarts, and expires it after a day.
            await self.join_groups()
        if reply := await run_in_thread(handle_frame, self.session, frame):
            await self.send_frame(reply)

    async def revalidate_session(self, message: dict[str, Any]) -> None:
        await run_in_thread(check_session, self.session)

    async def forward_event(self, message: dict[str, Any]) -> None:
        await self.send_frame(message["event"])

    async def send_frame(self, frame: Frame) -> None:
        await self.send(json.dumps(frame))

    def get_groups(self) -> list[str]:
        if self.session is None:
            return []
        user = self.session.user
        return [get_user_group(user.id), *([AGENTS_GROUP] if user.is_agent else [])]

    async def join_groups(self) -> None:
        for group in self.get_groups():
            await self.channel_layer.group_add(group, self.channel_name)

    async def leave_groups(self) -> None:
        with suppress(RedisError):
            for group in self.get_groups():
                await self.channel_layer.group_discard(group, self.channel_name)


class UnknownPathConsumer(AsyncWebsocketConsumer):
    """Refuses the handshake. Without a matching route, the router raises an exception."""

    async def connect(self) -> None:
        await self.close()
