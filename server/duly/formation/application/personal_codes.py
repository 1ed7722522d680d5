"""The code that Companies House gives a person whose identity is verified."""

import re

from duly.core.errors import InvalidInputError
from duly.formation.encryption import decrypt_text
from duly.formation.models import OrderPerson

PERSONAL_CODE_PATTERN = re.compile(r"[A-Z0-9]{11}")
SEPARATOR_PATTERN = re.compile(r"[\s-]")


def parse_personal_code(text: str) -> str:
    code = SEPARATOR_PATTERN.sub("", text).upper()
    if not PERSONAL_CODE_PATTERN.fullmatch(code):
        raise InvalidInputError(
            "personal code is not 11 alphanumeric characters",
            message="A personal code has 11 letters and numbers, such as A1B-2H3D-4E5F.",
        )
    return code


def get_personal_code(person: OrderPerson) -> str:
    """Return the decrypted code, or "" if `person` has none."""
    return decrypt_text(person.encrypted_personal_code) if person.encrypted_personal_code else ""
