"""Publishes events to open WebSockets. Delivery is best effort: clients refetch on reconnect."""

import logging
from collections.abc import Mapping
from typing import Any
from uuid import UUID

from asgiref.sync import async_to_sync
from channels.layers import get_channel_layer
from django.db import transaction
from redis import RedisError

logger = logging.getLogger(__name__)

AGENTS_GROUP = "agents"


def get_user_group(user_id: UUID) -> str:
    return f"user.{user_id}"


def publish_event(*, group: str, event: Mapping[str, Any]) -> None:
    """Send the JSON frame `event` to the sockets in `group` once the transaction commits."""
    send_on_commit(group, {"type": "forward.event", "event": dict(event)})


def revalidate_sockets(*, user_id: UUID) -> None:
    """Make the user's sockets check their token and role once the transaction commits."""
    send_on_commit(get_user_group(user_id), {"type": "revalidate.session"})


def send_on_commit(group: str, message: dict[str, Any]) -> None:
    def send() -> None:
        channel_layer = get_channel_layer()
        assert channel_layer is not None, "CHANNEL_LAYERS has no default layer"
        try:
            async_to_sync(channel_layer.group_send)(group, message)
        except (RedisError, OSError):
            logger.warning("event not published: Redis unreachable", extra={"group": group})

    transaction.on_commit(send)
