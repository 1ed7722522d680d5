"""The legal statements that an application needs (Companies Act 2006 ss8 to 13)."""

from dataclasses import dataclass
from datetime import datetime

from duly.formation.models import FormationOrder

STATEMENT_TEXTS = {
    "lawful_purpose": "The company is being formed for a lawful purpose.",
    "memorandum": (
        "Each shareholder wishes to form the company, agrees to become a member and to take "
        "their shares, and authorises Duly to say so to Companies House."
    ),
    "directors_consent": "Each director has agreed to act as a director.",
    "not_disqualified": (
        "No director, shareholder or person with significant control is disqualified from "
        "being a director."
    ),
    "appropriate_addresses": (
        "Post to the registered office and email to the registered address will reach someone "
        "acting for the company."
    ),
    "psc_consent": "Each person with significant control knows that their details are being filed.",
    "no_psc": "On incorporation, nobody will have significant control of the company.",
    "compliance": (
        "These details are true, and meet the registration requirements of the Companies Act 2006."
    ),
}


@dataclass(frozen=True)
class Statement:
    key: str
    text: str
    confirmed_at: datetime | None


def list_statements(order: FormationOrder) -> list[Statement]:
    """Return the statements that apply to `order`, a confirmed one in its confirmed wording."""
    has_psc = any(person.is_psc for person in order.people.all())
    inapplicable_key = "no_psc" if has_psc else "psc_consent"
    confirmed = {
        item.key: Statement(item.key, item.text, item.confirmed_at)
        for item in order.confirmations.all()
    }
    return [
        confirmed.get(key, Statement(key, text, None))
        for key, text in STATEMENT_TEXTS.items()
        if key != inapplicable_key
    ]
