"""An SMTP server that delivers nothing: it prints sign-in codes and keeps them for /dev/mail.

Run it with `python -m dev.mail_sink`. It listens on the port of `EMAIL_URL`.
"""

import json
import os
import re
import threading
from contextlib import suppress
from email import message_from_bytes
from typing import TypedDict, cast

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session
from django.conf import settings
from django.utils import timezone

from duly.core.redis import get_redis

MESSAGES_KEY = "dev:mail"
MAX_MESSAGE_COUNT = 200


class ReceivedMessage(TypedDict):
    to: str
    code: str
    received_at: str


def store_message(message: ReceivedMessage) -> None:
    get_redis().lpush(MESSAGES_KEY, json.dumps(message))
    get_redis().ltrim(MESSAGES_KEY, 0, MAX_MESSAGE_COUNT - 1)


def list_messages() -> list[ReceivedMessage]:
    """Return the stored messages, newest first."""
    entries = cast(list[bytes], get_redis().lrange(MESSAGES_KEY, 0, -1))
    return [json.loads(entry) for entry in entries]


class SignInCodeHandler:
    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        subject = message_from_bytes(envelope.original_content or b"").get("Subject", "")
        match = re.search(r"\d{6}", subject)
        if match is None:
            return "554 The subject holds no sign-in code"
        for recipient in envelope.rcpt_tos:
            received_at = timezone.now().isoformat(timespec="seconds")
            store_message({"to": recipient, "code": match[0], "received_at": received_at})
            print(f"Sign-in code for {recipient}: {match[0]}", flush=True)
        return "250 OK"


def run_mail_sink() -> None:
    os.environ.setdefault("DJANGO_SETTINGS_MODULE", "dev.settings")
    Controller(SignInCodeHandler(), hostname="127.0.0.1", port=settings.EMAIL_PORT).start()
    print(f"Mail sink listening on port {settings.EMAIL_PORT}", flush=True)
    with suppress(KeyboardInterrupt):
        threading.Event().wait()


if __name__ == "__main__":
    run_mail_sink()
