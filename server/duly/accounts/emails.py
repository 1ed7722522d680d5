import logging
from datetime import timedelta
from smtplib import SMTPRecipientsRefused

from django.conf import settings
from django.core.mail import send_mail
from django.template.loader import render_to_string

from duly.accounts.errors import EmailRefusedError, EmailUnavailableError

logger = logging.getLogger(__name__)

FIRST_PERMANENT_SMTP_STATUS = 500


def send_code_email(*, email: str, code: str) -> None:
    context = {
        "code": code,
        "lifetime_minutes": settings.SIGN_IN_CODE_LIFETIME // timedelta(minutes=1),
    }
    try:
        send_mail(
            subject=f"{code} is your Duly sign-in code",
            message=render_to_string("accounts/sign_in_code.txt", context),
            html_message=render_to_string("accounts/sign_in_code.html", context),
            from_email=settings.DEFAULT_FROM_EMAIL,
            recipient_list=[email],
        )
    except OSError as error:  # Also the base class of every smtplib error.
        # The error's text can hold the address, so only its type is logged.
        logger.error("sign-in email not sent", extra={"error": type(error).__name__})
        if is_permanent_refusal(error):
            raise EmailRefusedError("SMTP server refused the recipient") from error
        raise EmailUnavailableError("SMTP server did not accept the message") from error


def is_permanent_refusal(error: OSError) -> bool:
    return isinstance(error, SMTPRecipientsRefused) and all(
        status >= FIRST_PERMANENT_SMTP_STATUS for status, _ in error.recipients.values()
    )
