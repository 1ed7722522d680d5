"""Share counts and sums of money, as people type them and as they are shown."""

import re
from decimal import Decimal

from duly.core.errors import InvalidInputError

MAX_SHARE_COUNT = 1_000_000_000
MAX_NOMINAL_PENCE = 100_000_000

# Separators count only between groups of three digits, so "1,50" is refused and not read as 150.
NUMBER_PATTERN = re.compile(r"-?(?:(?:\d+|[1-9]\d{0,2}(?:[, ]\d{3})+)(?:\.\d*)?|\.\d+)", re.ASCII)


def parse_number(text: str, *, error_message: str) -> Decimal:
    if not NUMBER_PATTERN.fullmatch(text):
        raise InvalidInputError("text is not a decimal number", message=error_message)
    return Decimal(re.sub("[, ]", "", text))


def parse_share_count(text: str) -> int:
    """Return the whole number in `text`. Blank text is 0."""
    error_message = "Enter a whole number of shares, such as 100."
    count = parse_number(text or "0", error_message=error_message)
    # "1.000" is a thousand in much of Europe, so no decimal point is accepted.
    if count < 0 or "." in text:
        raise InvalidInputError("share count is negative or fractional", message=error_message)
    if count > MAX_SHARE_COUNT:
        raise InvalidInputError(
            "share count exceeds MAX_SHARE_COUNT",
            message=f"The limit is {MAX_SHARE_COUNT:,} shares.",
        )
    return int(count)


def parse_nominal_pence(text: str) -> int | None:
    """Return `text`, such as "£1", "1,000" or "50p", in pence. Blank text is None."""
    if not text:
        return None
    error_message = "Enter an amount in pounds, such as 1 or 0.01."
    if text.lower().endswith("p") and "." not in text:
        pence = parse_number(text[:-1].strip(), error_message=error_message)
    else:
        pence = parse_number(text.removeprefix("£").strip(), error_message=error_message) * 100
    if pence <= 0:
        raise InvalidInputError(
            "nominal value is not positive", message="Each share must be worth at least £0.01."
        )
    if pence != pence.to_integral_value():
        raise InvalidInputError(
            "nominal value has a fraction of a penny", message="Use whole pennies, such as 0.01."
        )
    if pence > MAX_NOMINAL_PENCE:
        raise InvalidInputError(
            "nominal value exceeds MAX_NOMINAL_PENCE",
            message=f"The limit is {format_pence(MAX_NOMINAL_PENCE)} a share.",
        )
    return int(pence)


def format_pence(pence: int) -> str:
    return f"£{pence // 100:,}.{pence % 100:02}"
