"""Wording for filings. The register sends a description key and values to fill in."""

import datetime
import re
from collections.abc import Mapping
from contextlib import suppress
from typing import Any

from duly.register.filing_templates import LEGACY_FORMS, PROCEDURE_PREFIXES, TEMPLATES
from duly.register.formatting import format_date, format_person_name, humanize_key
from duly.register.labels import ACCOUNT_TYPES, describe_term

COMPILED_TEMPLATES = [(re.compile(pattern), texts) for pattern, texts in TEMPLATES.items()]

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


def join_lines(text: str) -> str:
    """Return the free `text` of an older filing, in which a backslash separates lines."""
    joined = ", ".join(line.strip() for line in text.split("\\") if line.strip())
    return joined.replace(" from, ", " from ")


def describe_form(form: str | None) -> str:
    return LEGACY_FORMS.get(form, f"Form {form}") if form else "Filing"


def describe_filing(filing: Mapping[str, Any]) -> str:
    values = read_values(filing)
    if "description" in values:
        return join_lines(values["description"])
    key = filing.get("description")
    if not key or key == "legacy":
        return describe_form(filing.get("type"))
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
