"""Sends pushes through a self-hosted Gorush relay (`POST /api/push`).

The relay must run with `core.sync: true` and its local queue. In any other mode it answers before
it contacts APNs or FCM, and a failed push cannot be told from a sent one.
"""

from typing import Any

import httpx
from django.conf import settings

from duly.notifications.models import Platform
from duly.notifications.sender import DeviceToken, InvalidDeviceTokenError, PushData, PushError

GORUSH_IOS = 1
GORUSH_ANDROID = 2
# The channel that the app creates in src/device/push.tsx.
ANDROID_CHANNEL_ID = "updates"
# Gorush reports only the provider's text: first APNs reasons, then FCM messages.
INVALID_TOKEN_ERRORS = {
    "BadDeviceToken",
    "ExpiredToken",
    "Unregistered",
    "NotRegistered",
    "Requested entity was not found.",
    "The registration token is not a valid FCM registration token",
}


class GorushPushSender:
    def __init__(self) -> None:
        self.client = httpx.Client(
            base_url=settings.GORUSH_URL,
            headers={"Authorization": f"Bearer {settings.GORUSH_TOKEN}"},
            timeout=settings.PUSH_TIMEOUT_SECONDS,
        )

    def send(
        self,
        device_token: DeviceToken,
        title: str,
        body: str,
        data: PushData,
        *,
        collapse_id: str,
    ) -> None:
        is_ios = device_token.platform == Platform.IOS
        build_platform_fields = build_ios_fields if is_ios else build_android_fields
        notification = {
            "tokens": [device_token.value],
            "title": title,
            "message": body,
            "priority": "high",
            **build_platform_fields(data, collapse_id),
        }
        try:
            response = self.client.post("/api/push", json={"notifications": [notification]})
        except httpx.RequestError as error:
            raise PushError(f"Gorush request failed: {type(error).__name__}") from error
        check_response(response, device_token)


# On both platforms expo-notifications gives the app only the custom key "body" as `content.data`.
def build_ios_fields(data: PushData, collapse_id: str) -> dict[str, Any]:
    return {
        "platform": GORUSH_IOS,
        # On Android the same field would broadcast to an FCM topic.
        "topic": settings.IOS_BUNDLE_ID,
        "push_type": "alert",
        "sound": "default",
        "collapse_id": collapse_id,
        "data": {"body": dict(data)},
    }


def build_android_fields(data: PushData, collapse_id: str) -> dict[str, Any]:
    return {
        "platform": GORUSH_ANDROID,
        # FCM displays the push while the app is in the background, and reads this tag.
        "android": {
            "notification": {
                "channel_id": ANDROID_CHANNEL_ID,
                "sound": "default",
                "tag": collapse_id,
            }
        },
        # expo-notifications displays it in the foreground, and reads this one.
        "data": {"body": dict(data), "tag": collapse_id},
    }


def check_response(response: httpx.Response, device_token: DeviceToken) -> None:
    """Raise `PushError` unless `response` reports one target and no failure."""
    if response.status_code != httpx.codes.OK:
        raise PushError(f"Gorush answered with status {response.status_code}")
    try:
        result = response.json()
        target_count = result["counts"]
        errors = [entry["error"] for entry in result["logs"]]
    except (ValueError, KeyError, TypeError) as error:
        raise PushError("Gorush response has no valid counts and logs") from error
    if INVALID_TOKEN_ERRORS.intersection(errors):
        raise InvalidDeviceTokenError(f"provider rejected device_token: {errors[-1]}")
    if errors:
        # A transport error quotes the APNs URL, which ends with the device token.
        reason = errors[-1].replace(device_token.value, "<device_token>")
        raise PushError(f"Gorush reported a failure: {reason}")
    if target_count == 0:
        raise PushError("Gorush dropped the push: its platform is disabled on the relay")
