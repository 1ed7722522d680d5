"""What makes a name valid for a private limited company (Companies Act 2006 s59, SI 2015/17)."""

import re
import string
from dataclasses import dataclass

from duly.formation.rules.text import fold_text, normalize_text

MAX_NAME_LENGTH = 160

# Permitted, except among a name's first `LEADING_CHARACTER_COUNT` characters.
NON_LEADING_SYMBOLS = "*=#%+"
LEADING_CHARACTER_COUNT = 3
PERMITTED_CHARACTERS = frozenset(
    string.ascii_uppercase
    + string.digits
    + NON_LEADING_SYMBOLS
    + " &@£$€¥.,:;-'‘’\"“”«»!?/\\()[]{}<>"
    + "ÀÁÂÃÄÅĀĂĄǺÆǼÇĆĈĊČÞĎÐÈÉÊËĒĔĖĘĚĜĞĠĢĤĦÌÍÎÏĨĪĬĮİĴĶĹĻĽĿŁÑŃŅŇŊ"
    + "ÒÓÔÕÖØŌŎŐǾŒŔŖŘŚŜŞŠŢŤŦÙÚÛÜŨŪŬŮŰŲŴẀẂẄỲÝŶŸŹŻŽ"
)

ENDING_PATTERN = re.compile(r"(?:^| )(?:LIMITED|LTD)\.?$")
OTHER_LEGAL_FORM_PATTERN = re.compile(
    r"\b(?:PUBLIC LIMITED COMPANY|P\.?L\.?C|COMMUNITY INTEREST COMPANY|C\.?I\.?C"
    r"|LIMITED (?:LIABILITY )?PARTNERSHIP|RIGHT TO (?:MANAGE|ENFRANCHISEMENT)|RTM|RTE"
    r"|CHARITABLE INCORPORATED ORGANISATION|(?:CO-OPERATIVE|COMMUNITY BENEFIT) SOCIETY"
    r"|INDUSTRIAL AND PROVIDENT SOCIETY|PROTECTED CELL COMPANY"
    # These abbreviations mislead only directly before the ending.
    r"|(?:LLP|LP|CIO|PCC|UNLIMITED)(?= (?:LIMITED|LTD)\.?$))\b"
)


@dataclass(frozen=True)
class NameRequirement:
    """One requirement's result. `description` completes "A name must"; `error` is None if met."""

    code: str
    description: str
    error: str | None


def get_ending_error(name: str) -> str | None:
    if not name:
        return "Enter a company name."
    stem, ending_count = ENDING_PATTERN.subn("", name.upper())
    if ending_count == 0:
        return "The name must end in Limited or Ltd."
    if not any(char.isalnum() for char in stem):
        return "Add a name before Limited or Ltd."
    return None


def get_length_error(name: str) -> str | None:
    if len(name) > MAX_NAME_LENGTH:
        return f"The name has {len(name)} characters. The limit is {MAX_NAME_LENGTH}."
    return None


def get_character_error(name: str) -> str | None:
    for char in name:
        if char.upper() not in PERMITTED_CHARACTERS:
            return f"A company name can't include “{char}”."
    for char in name.replace(" ", "")[:LEADING_CHARACTER_COUNT]:
        if char in NON_LEADING_SYMBOLS:
            return f"“{char}” can't be one of the first three characters."
    return None


def get_legal_form_error(name: str) -> str | None:
    if match := OTHER_LEGAL_FORM_PATTERN.search(fold_text(name)):
        return f"“{match.group()}” is for another type of organisation. Leave it out."
    return None


def check_name_requirements(text: str) -> list[NameRequirement]:
    name = normalize_text(text)
    return [
        NameRequirement("ending", "End in Limited or Ltd", get_ending_error(name)),
        NameRequirement(
            "length", f"Be {MAX_NAME_LENGTH} characters or fewer", get_length_error(name)
        ),
        NameRequirement("characters", "Use only permitted characters", get_character_error(name)),
        NameRequirement(
            "legal_form", "Not suggest another type, such as PLC", get_legal_form_error(name)
        ),
    ]


def get_name_error(text: str) -> str | None:
    """Return the message of the first requirement that `text` fails, or None if it is valid."""
    return next((result.error for result in check_name_requirements(text) if result.error), None)
