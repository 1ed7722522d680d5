"""One delivery attempt, and the retry schedule for callers that store pending pushes."""

import logging
from datetime import timedelta
from uuid import UUID

from django.conf import settings

from duly.notifications.devices import select_active_devices
from duly.notifications.models import Device, PushStatus
from duly.notifications.sender import (
    DeviceToken,
    InvalidDeviceTokenError,
    PushData,
    PushError,
    get_push_sender,
)

logger = logging.getLogger(__name__)

# APNs and FCM reject payloads above 4,096 bytes, and JSON takes up to 6 bytes for a character.
MAX_TITLE_LENGTH = 200
MAX_BODY_LENGTH = 300


def send_push(
    *, user_id: UUID, title: str, body: str, data: PushData, collapse_id: str
) -> PushStatus:
    """Send one push to each of the user's devices now. Call this outside a transaction.

    Return SENT if it was accepted for any device, SKIPPED if the user has no valid device, and
    otherwise FAILED.
    """
    title = truncate_text(title, MAX_TITLE_LENGTH)
    body = truncate_text(body, MAX_BODY_LENGTH)
    statuses = {
        send_to_device(device, title, body, data, collapse_id)
        for device in select_active_devices(user_id)
    }
    if PushStatus.SENT in statuses:
        return PushStatus.SENT
    return PushStatus.FAILED if PushStatus.FAILED in statuses else PushStatus.SKIPPED


def truncate_text(text: str, max_length: int) -> str:
    return text if len(text) <= max_length else f"{text[: max_length - 1]}…"


def send_to_device(
    device: Device, title: str, body: str, data: PushData, collapse_id: str
) -> PushStatus:
    device_token = DeviceToken(platform=device.platform, value=device.push_token)
    try:
        get_push_sender().send(device_token, title, body, data, collapse_id=collapse_id)
    except InvalidDeviceTokenError:
        # A changed `last_seen` means that the app registered the token again during the attempt.
        Device.objects.filter(id=device.id, last_seen=device.last_seen).delete()
        return PushStatus.SKIPPED
    except PushError as error:
        logger.warning("push failed", extra={"device_id": str(device.id), "error": str(error)})
        return PushStatus.FAILED
    return PushStatus.SENT


def get_retry_delay(attempt_count: int) -> timedelta | None:
    """Return the delay after `attempt_count` failed attempts, or None if no retry remains."""
    delays = settings.PUSH_RETRY_DELAYS_SECONDS
    return timedelta(seconds=delays[attempt_count - 1]) if attempt_count <= len(delays) else None
