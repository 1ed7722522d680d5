"""Checks what an agent copies from a certificate, because incorporation cannot be undone."""

import re
from collections.abc import Iterator
from datetime import date

from django.utils import timezone

from duly.formation.models import FormationOrder
from duly.formation.rules.postcodes import Jurisdiction

# Jurisdiction: the pattern of a new company's number, and an example. No new number has a leading
# zero, so one that padding added means that a digit was left out.
COMPANY_NUMBER_FORMATS: dict[str, tuple[str, str]] = {
    Jurisdiction.ENGLAND_WALES: (r"[1-9]\d{7}", "16904412"),
    Jurisdiction.WALES: (r"[1-9]\d{7}", "16904412"),
    Jurisdiction.SCOTLAND: (r"SC[1-9]\d{5}", "SC904412"),
    Jurisdiction.NORTHERN_IRELAND: (r"NI[1-9]\d{5}", "NI704412"),
}


def find_incorporation_errors(
    order: FormationOrder, *, company_number: str, incorporated_on: date
) -> Iterator[tuple[str, str]]:
    """Yield `(field, message)` for each value that cannot belong to the company of `order`."""
    pattern, example = COMPANY_NUMBER_FORMATS[order.jurisdiction]
    if not re.fullmatch(pattern, company_number):
        label = Jurisdiction(order.jurisdiction).label
        yield "company_number", f"A new company in {label} has a number like {example}."
    if not timezone.localdate(order.paid_at) <= incorporated_on <= timezone.localdate():
        yield "incorporated_on", "Enter a date between the payment and today."
