"""Turns the register's keys, names, dates and addresses into display text."""

import datetime
import re
from collections.abc import Mapping
from typing import Any

ACRONYMS = {"cic", "cva", "eea", "eeig", "icvc", "llp", "plc", "psc", "sail", "se", "uk", "ukeig"}
PROPER_NOUNS = {"england", "europaea", "ireland", "northern", "scotland", "scottish", "wales"}
ADDRESS_PARTS = ("address_line_2", "locality", "region", "postal_code", "country")
ROMAN_SUFFIXES = {"II", "III", "IV"}
LETTER_RUN = re.compile(r"[^\W\d_]+")


def capitalize_first(text: str) -> str:
    return text[:1].upper() + text[1:]


def recase_key_word(word: str) -> str:
    if word in ACRONYMS:
        return word.upper()
    return word.capitalize() if word in PROPER_NOUNS else word


def humanize_key(key: str) -> str:
    """Return wording for an enumeration `key` that has none of its own."""
    words = re.split(r"[-_\s]+", key.strip())
    return capitalize_first(" ".join(map(recase_key_word, words)))


def format_date(value: datetime.date) -> str:
    return f"{value.day} {value:%b %Y}"


def format_count(count: int, noun: str) -> str:
    return f"{count:,} {noun}" + ("" if count == 1 else "s")


def recase_name_word(match: re.Match[str]) -> str:
    word = match[0]
    if not word.isupper() or word in ROMAN_SUFFIXES:
        return word
    if word.startswith("MC") and len(word) > 3:
        return "Mc" + word[2:].capitalize()
    return word.capitalize()


def format_person_name(name: str) -> str:
    """Return "Priya Nair" for "NAIR, Priya" or "Priya NAIR", and put a trailing title first."""
    surname, *rest = (part.strip() for part in name.split(",", maxsplit=2))
    ordered = " ".join(part for part in [*reversed(rest), surname] if part)
    return LETTER_RUN.sub(recase_name_word, ordered)


def format_address(address: Mapping[str, Any]) -> str:
    """Return a register `address` on one line. Every member is optional."""
    premises = address.get("premises") or ""
    street = address.get("address_line_1") or ""
    is_house_number = re.fullmatch(r"\d+\w?(-\d+\w?)?", premises)
    first_lines = [f"{premises} {street}"] if is_house_number else [premises, street]
    po_box = address.get("po_box") or ""
    lines = [
        f"PO Box {po_box}" if po_box.isdigit() else po_box,
        *first_lines,
        *(address.get(part) or "" for part in ADDRESS_PARTS),
    ]
    return ", ".join(dict.fromkeys(line.strip() for line in lines if line.strip()))
