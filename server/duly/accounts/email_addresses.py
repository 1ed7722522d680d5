import re

from django.core.exceptions import ValidationError
from django.core.validators import EmailValidator

MAX_EMAIL_LENGTH = 254
# Django's validator also accepts quoted local parts and IP literals, which no mailbox needs.
UNQUOTED_ASCII_ADDRESS = re.compile(r"[a-z0-9.!#$%&'*+/=?^_`{|}~-]+@[a-z0-9.-]+")


def normalize_email(text: str) -> str | None:
    """Return the address in `text` in the form that identifies an account, or None if invalid."""
    local_part, _, domain = text.strip().lower().rpartition("@")
    try:
        email = f"{local_part}@{domain.encode('idna').decode()}"
        EmailValidator(allowlist=[])(email)
    except (UnicodeError, ValidationError):
        return None
    if len(email) > MAX_EMAIL_LENGTH or not UNQUOTED_ASCII_ADDRESS.fullmatch(email):
        return None
    return email
