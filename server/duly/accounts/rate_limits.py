"""Limits on sign-in codes, counted from `SignInCode` rows so that they hold without Redis."""

import ipaddress
import math
from datetime import timedelta

from django.conf import settings
from django.db import connection
from django.db.models import QuerySet
from django.template.defaultfilters import pluralize
from django.utils import timezone
from django.utils.crypto import salted_hmac

from duly.accounts.errors import TooManyCodesError
from duly.accounts.models import SignInCode, SignInCodeStatus

HOUR = timedelta(hours=1)
DAY = timedelta(days=1)
LONGEST_WINDOW = DAY
# A subscriber normally holds a whole IPv6 network of this size.
IPV6_PREFIX_LENGTH = 64


def get_client_network(client_address: str) -> str:
    try:
        address = ipaddress.IPv6Address(client_address)
    except ValueError:
        return client_address
    return str(
        address.ipv4_mapped or ipaddress.IPv6Network((address, IPV6_PREFIX_LENGTH), strict=False)
    )


def hash_client_address(client_address: str) -> str:
    network = get_client_network(client_address)
    return salted_hmac("sign-in-client", network, algorithm="sha256").hexdigest()


def enforce_code_limits(*, email: str, client_digest: str) -> None:
    """Raise `TooManyCodesError` if one more code would exceed a limit.

    Call it in the transaction that inserts the code: its locks last until the commit.
    """
    acquire_transaction_lock(f"sign-in-client:{client_digest}")
    acquire_transaction_lock(f"sign-in-email:{email}")

    for_email = SignInCode.objects.filter(email=email).exclude(status=SignInCodeStatus.SEND_FAILED)
    for_client = SignInCode.objects.filter(client_digest=client_digest)
    daily_limit = settings.SIGN_IN_CODES_PER_EMAIL_PER_DAY
    hourly_limit = settings.SIGN_IN_CODES_PER_EMAIL_PER_HOUR
    client_limit = settings.SIGN_IN_CODES_PER_CLIENT_PER_HOUR
    delay, limit_text = max(
        (get_retry_delay(for_email, daily_limit, DAY), f"{daily_limit} codes a day to an address"),
        (
            get_retry_delay(for_email, hourly_limit, HOUR),
            f"{hourly_limit} codes an hour to an address",
        ),
        (
            get_retry_delay(for_client, client_limit, HOUR),
            f"{client_limit} codes an hour to one network",
        ),
    )
    if delay:
        raise TooManyCodesError(
            f"sign-in code limit reached: {limit_text}",
            message=f"We can only send {limit_text}. Try again in {format_delay(delay)}.",
            retry_after_seconds=math.ceil(delay.total_seconds()),
        )


def acquire_transaction_lock(key: str) -> None:
    with connection.cursor() as cursor:
        cursor.execute("SELECT pg_advisory_xact_lock(hashtextextended(%s, 0))", [key])


def get_retry_delay(codes: QuerySet[SignInCode], limit: int, window: timedelta) -> timedelta:
    """Return the time until fewer than `limit` of `codes` are in `window`; zero if that is so."""
    window_start = timezone.now() - window
    recent_codes = codes.filter(created_at__gt=window_start).order_by("-created_at")
    blocking_code = recent_codes[limit - 1 : limit].first()
    return blocking_code.created_at - window_start if blocking_code else timedelta()


def format_delay(delay: timedelta) -> str:
    if delay > HOUR:
        return f"{math.ceil(delay / HOUR)} hours"
    minutes = math.ceil(delay / timedelta(minutes=1))
    return f"{minutes} minute{pluralize(minutes)}"
