"""The interface to a push provider. `settings.PUSH_SENDER` names the implementation."""

from collections.abc import Mapping
from dataclasses import dataclass
from functools import cache
from typing import Protocol

from django.conf import settings
from django.utils.module_loading import import_string

PushData = Mapping[str, str]


@dataclass(frozen=True)
class DeviceToken:
    """An APNs token when `platform` is "ios", an FCM token when it is "android"."""

    platform: str
    value: str


class PushError(Exception):
    """The provider did not accept the push. A later attempt may succeed."""


class InvalidDeviceTokenError(PushError):
    """The provider will never accept this token again, for example after an uninstall."""


class PushSender(Protocol):
    def send(
        self,
        device_token: DeviceToken,
        title: str,
        body: str,
        data: PushData,
        *,
        collapse_id: str,
    ) -> None:
        """Return once the provider has accepted the push, or raise `PushError`.

        A push replaces an earlier one with the same `collapse_id` on the device.
        """


@cache
def get_push_sender() -> PushSender:
    sender_class: type[PushSender] = import_string(settings.PUSH_SENDER)
    return sender_class()
