"""Sends one-time codes and exchanges them for session tokens."""

import secrets
from dataclasses import dataclass

from django.conf import settings
from django.db import transaction
from django.template.defaultfilters import pluralize
from django.utils import timezone
from django.utils.crypto import constant_time_compare, salted_hmac
from knox.models import AuthToken

from duly.accounts.emails import send_code_email
from duly.accounts.errors import AttemptsExhaustedError, CodeExpiredError, WrongCodeError
from duly.accounts.models import SignInCode, SignInCodeStatus, User
from duly.accounts.rate_limits import enforce_code_limits, hash_client_address
from duly.core.database import release_connection
from duly.core.errors import ApplicationError

CODE_LENGTH = 6


@dataclass(frozen=True)
class Session:
    token: str
    user: User


def generate_code() -> str:
    return str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)


def hash_code(*, email: str, code: str) -> str:
    """Hash with `SECRET_KEY`: an unkeyed hash of one of a million values is easily reversed."""
    return salted_hmac("sign-in-code", f"{email}:{code}", algorithm="sha256").hexdigest()


def request_code(*, email: str, client_address: str) -> None:
    """Email a new code. It replaces the previous one once the mail server has accepted it."""
    code = generate_code()
    client_digest = hash_client_address(client_address)
    with transaction.atomic():
        enforce_code_limits(email=email, client_digest=client_digest)
        sign_in_code = SignInCode.objects.create(
            email=email, code_digest=hash_code(email=email, code=code), client_digest=client_digest
        )
    release_connection()

    stored_code = SignInCode.objects.filter(pk=sign_in_code.pk)
    try:
        send_code_email(email=email, code=code)
    except ApplicationError:
        stored_code.update(status=SignInCodeStatus.SEND_FAILED)
        raise
    stored_code.update(status=SignInCodeStatus.SENT)


def verify_code(*, email: str, code: str) -> Session:
    """Use one attempt of the newest code for `email`, and start a session if `code` matches."""
    with transaction.atomic():
        sign_in_code = lock_usable_code(email)
        is_match = constant_time_compare(
            sign_in_code.code_digest, hash_code(email=email, code=code)
        )
        sign_in_code.attempt_count += 1
        if is_match:
            sign_in_code.status = SignInCodeStatus.USED
        sign_in_code.save(update_fields=["attempt_count", "status"])
        if is_match:
            return create_session(email)
    # Raised after the commit, because a rollback would give the attempt back.
    raise build_mismatch_error(settings.SIGN_IN_CODE_ATTEMPTS - sign_in_code.attempt_count)


def lock_usable_code(email: str) -> SignInCode:
    sign_in_code = (
        SignInCode.objects.select_for_update()
        .filter(email=email, status__in=[SignInCodeStatus.SENT, SignInCodeStatus.USED])
        .order_by("-pk")
        .first()
    )
    if (
        sign_in_code is None
        or sign_in_code.status == SignInCodeStatus.USED
        or sign_in_code.created_at + settings.SIGN_IN_CODE_LIFETIME <= timezone.now()
    ):
        raise CodeExpiredError("no unused, unexpired code for this email")
    if sign_in_code.attempt_count >= settings.SIGN_IN_CODE_ATTEMPTS:
        raise AttemptsExhaustedError(f"{sign_in_code} has no attempts left")
    return sign_in_code


def build_mismatch_error(remaining_attempts: int) -> ApplicationError:
    if remaining_attempts == 0:
        return AttemptsExhaustedError("code mismatch on the last attempt")
    attempts_text = f"{remaining_attempts} attempt{pluralize(remaining_attempts)}"
    return WrongCodeError("code mismatch", message=f"That code isn't right. {attempts_text} left.")


def create_session(email: str) -> Session:
    user, _ = User.objects.get_or_create(email=email)
    _, token = AuthToken.objects.create(user)
    return Session(token=token, user=user)
