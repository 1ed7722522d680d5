"""Wording for filings. The register sends a description key and values to fill in."""

import datetime
import re
from collections.abc import Mapping
from contextlib import suppress
from typing import Any

from duly.register.formatting import format_date, format_person_name, humanize_key
from duly.register.labels import ACCOUNT_TYPES, describe_term

OFFICER = r"(?:person-|corporate-)?(?P<role>director|secretary|member)\b"
CONTROLLER = r"a-person-with-significant-control(?!-statement)"

# The first pattern that matches the start of the key applies. Of its templates, the first whose
# values are all present is used; the last needs none from the register.
TEMPLATES: dict[str, tuple[str, ...]] = {
    rf"appoint-{OFFICER}": ("{officer_name} appointed as a {role}", "New {role} appointed"),
    rf"termination-{OFFICER}": ("{officer_name} resigned as {role}", "A {role} resigned"),
    rf"change-{OFFICER}": ("Details changed for {officer_name}", "A {role}’s details changed"),
    r"accounts-with-accounts-type-(?P<accounts>.+)": (
        "{accounts} accounts to {made_up_date}",
        "{accounts} accounts",
    ),
    r"accounts-amended": ("Amended accounts to {made_up_date}", "Amended accounts"),
    r"accounts-with-made-up-date": ("Accounts to {made_up_date}", "Accounts"),
    r"change-account-reference-date.*-(?P<change>extended|shortened)": (
        "Accounting period {change} to {new_date}",
        "Accounting period {change}",
    ),
    r"confirmation-statement-with-no-updates": ("Confirmation statement, no changes",),
    r"confirmation-statement-with-updates": ("Confirmation statement, with changes",),
    r"annual-return-(company|limited|overseas)": (
        "Annual return to {made_up_date}",
        "Annual return",
    ),
    r"change-registered-office-address": (
        "Registered office moved to {new_address}",
        "Registered office moved",
    ),
    r"default-companies-house-registered-office-address-applied": (
        "Registered office replaced with the registrar’s default address",
    ),
    r"incorporation-(company|community-interest-company)": ("Company incorporated",),
    r"incorporation-limited-liability-partnership": ("Partnership incorporated",),
    r"certificate-change-of-name-company": ("Company name changed",),
    r"certificate-change-of-name-re-registration": ("Re-registered as another type of company",),
    r"(re-registration-)?memorandum-articles": ("Memorandum and articles",),
    r"capital-allotment-shares": ("New shares issued",),
    r"capital-cancellation-shares": ("Shares cancelled",),
    r"capital-return-purchase-own-shares": ("Company bought back its own shares",),
    r"mortgage-create": ("Charge registered",),
    r"mortgage-satisfy-charge-full": ("Charge satisfied in full",),
    r"mortgage-satisfy-charge-part": ("Charge partly satisfied",),
    rf"notification-of-{CONTROLLER}": (
        "{psc_name} gained significant control",
        "New person with significant control",
    ),
    rf"cessation-of-{CONTROLLER}": (
        "{psc_name} no longer has significant control",
        "A person no longer has significant control",
    ),
    rf"change-to-{CONTROLLER}": (
        "Control details changed for {psc_name}",
        "Control details changed",
    ),
    r"notification-of-a-person-with-significant-control-statement": (
        "Statement about who controls the company",
    ),
    r"withdrawal-of-a-person-with-significant-control-statement": (
        "Statement about who controls the company withdrawn",
    ),
    # The register spells "compulsory" in two ways.
    r"gazette-notice-compuls": ("Public notice of compulsory strike-off",),
    r"gazette-dissolved-compuls": ("Dissolved by compulsory strike-off",),
    r"gazette-notice-voluntary": ("Public notice of voluntary strike-off",),
    r"gazette-dissolved-voluntary": ("Dissolved by voluntary strike-off",),
    r"gazette-dissolved-liquidation": ("Dissolved after liquidation",),
    r"gazette-filings-brought-up-to-date|.*strike-off-discontinued": ("Strike-off stopped",),
    r"dissolution-application-strike-off": ("Applied to be struck off",),
    r"dissolution-withdrawal-application-strike-off": ("Strike-off application withdrawn",),
    r"dissol\w+-(compulsory|voluntary)-strike-off-suspended": ("Strike-off paused",),
    r"restoration-order-of-court": ("Restored to the register by a court",),
    r"liquidation-compulsory-winding-up-order": ("Court ordered the company to be wound up",),
    r"liquidation-(compulsory|voluntary)-appointment-(of-)?liquidator": ("Liquidator appointed",),
    r"liquidation-voluntary-declaration-of-solvency": ("Directors declared the company solvent",),
    r"liquidation-in-administration-appointment-of-administrator": ("Administrator appointed",),
    r"liquidation-in-administration-progress-report": ("Administrator’s progress report",),
    r"liquidation-in-administration-proposals": ("Administrator’s proposals",),
    r"legacy$": ("Filing",),
}
COMPILED_TEMPLATES = [(re.compile(pattern), texts) for pattern, texts in TEMPLATES.items()]

# The register files every insolvency procedure under "liquidation-".
PROCEDURE_PREFIXES = {
    "liquidation-in-administration-": "Administration",
    "liquidation-voluntary-arrangement-": "Voluntary arrangement",
    "liquidation-cva-": "Voluntary arrangement",
    "liquidation-voluntary-": "Voluntary liquidation",
    "liquidation-compulsory-": "Compulsory liquidation",
    "liquidation-receiver-": "Receivership",
    "liquidation-moratorium-": "Moratorium",
    "liquidation-administration-": "Administration",
    "liquidation-all-": "Insolvency",
    "liquidation-": "Insolvency",
    "mortgage-charge-": "Charge",
    "mortgage-": "Charge",
    "capital-": "Shares",
    "resolution-": "Resolution",
}
# These suffixes only list the values that accompany the key.
VALUE_SUFFIX = re.compile(r"-with-(?:[a-z]+-)*(?:date|name|number|address|details|attached)\b.*")
SERIOUS_KEY = re.compile(
    r"liquidation-|gazette-(notice|dissolved)|dissolution-application|dissolved-company"
)


def read_values(filing: Mapping[str, Any]) -> dict[str, str]:
    """Return the filing's non-empty text values, with dates and officer names formatted."""
    values = {
        name: value.strip()
        for name, value in (filing.get("description_values") or {}).items()
        if isinstance(value, str) and value.strip()
    }
    for name, value in values.items():
        if name.endswith("date"):
            with suppress(ValueError):
                values[name] = format_date(datetime.date.fromisoformat(value))
    if "officer_name" in values and "-person-" in filing.get("description", ""):
        values["officer_name"] = format_person_name(values["officer_name"])
    return values


def render_template(key: str, values: Mapping[str, str]) -> str | None:
    for pattern, templates in COMPILED_TEMPLATES:
        if match := pattern.match(key):
            fields = {**values, **match.groupdict()}
            if "accounts" in fields:
                fields["accounts"] = describe_term(fields["accounts"], ACCOUNT_TYPES).label
            for template in templates:
                with suppress(KeyError):
                    return template.format_map(fields)
    return None


def describe_key(key: str, values: Mapping[str, str]) -> str:
    """Return wording built from `key` itself, with the person that it concerns."""
    subject = VALUE_SUFFIX.sub("", key)
    prefix = next((prefix for prefix in PROCEDURE_PREFIXES if subject.startswith(prefix)), None)
    text = humanize_key(subject)
    if prefix:
        text = f"{PROCEDURE_PREFIXES[prefix]}: {humanize_key(subject.removeprefix(prefix))}"
    person = values.get("officer_name") or values.get("psc_name")
    return f"{text} ({person})" if person else text


def describe_filing(filing: Mapping[str, Any]) -> str:
    values = read_values(filing)
    if "description" in values:
        # Older filings carry free text, in which a backslash separates lines.
        return ", ".join(line.strip() for line in values["description"].split("\\") if line.strip())
    key = filing.get("description") or "legacy"
    return render_template(key, values) or describe_key(key, values)


def describe_filing_details(filing: Mapping[str, Any]) -> list[str]:
    """Return one line for each share capital figure, resolution and annotation of `filing`."""
    capital = (filing.get("description_values") or {}).get("capital") or []
    lines = [
        f"Share capital: {entry.get('currency', '')} {entry['figure']}"
        for entry in capital
        if entry.get("figure")
    ]
    lines += map(describe_filing, filing.get("resolutions") or [])
    lines += [
        f"Registrar’s note: {entry['annotation']}"
        for entry in filing.get("annotations") or []
        if entry.get("annotation")
    ]
    return list(dict.fromkeys(lines))


def is_serious_filing(filing: Mapping[str, Any]) -> bool:
    key = filing.get("description") or ""
    return filing.get("category") == "insolvency" or SERIOUS_KEY.match(key) is not None
