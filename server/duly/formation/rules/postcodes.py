"""Where a registered office may be: its postcode, its jurisdiction, and no PO box."""

import re
from itertools import product

from django.db.models import TextChoices

from duly.core.errors import InvalidInputError


class Jurisdiction(TextChoices):
    ENGLAND_WALES = "england-wales", "England and Wales"
    WALES = "wales", "Wales"
    SCOTLAND = "scotland", "Scotland"
    NORTHERN_IRELAND = "northern-ireland", "Northern Ireland"


class InvalidPostcodeError(InvalidInputError):
    message = "Enter a full UK postcode, such as SW1A 1AA."


SEPARATOR_PATTERN = re.compile(r"[\s.-]")
POSTCODE_PATTERN = re.compile(
    r"(?P<district>(?P<area>[BEGLMNSW]|[A-PR-UWYZ][A-HK-Y])[0-9][A-Z0-9]?)"
    r" ?(?P<inward>[0-9][ABD-HJLNP-UW-Z]{2})"
)
MAX_POSTCODE_LENGTH = 7
LOOKALIKE_CHARACTERS = {"0": "0O", "O": "O0", "1": "1I", "I": "I1"}
PO_BOX_PATTERN = re.compile(
    r"\b(?:P\W*[O0]|POST\W*OFFICE)\W*BOX(?![A-Z])|\bBLWCH POST\b"
    # These need a number after them: Postbox Cottage and Box Lane are street addresses.
    r"|(?:\bPOST(?:AL)?\W*BOX|\bP\.?O\.?B|^\W*BOX)\W*(?:NO\W*)?\d",
    re.I,
)

NON_UK_AREAS = {"JE": "Jersey", "GY": "Guernsey", "IM": "the Isle of Man", "GX": "Gibraltar"}
NON_GEOGRAPHIC_AREAS = {"BF", "BX"}
NORTHERN_IRELAND_AREA = "BT"
SCOTTISH_AREA_PATTERN = re.compile("AB|DD|DG|EH|FK|G|HS|IV|KA|KW|KY|ML|PA|PH|TD|ZE")
SCOTTISH_BORDER_DISTRICTS = {"DG16", "TD9", "TD12", "TD15"}
# Districts that lie wholly or partly in Wales.
WELSH_DISTRICT_PATTERN = re.compile(
    r"(?:CF|SA|LL|LD|NP)\d+|CH[145678]|HR[235]|SY(?:5|10|1[5-9]|2[0-5])"
)


def suggest_postcode(compact_text: str) -> str | None:
    """Return the postcode that `compact_text` becomes with O and 0, or I and 1, exchanged."""
    if len(compact_text) > MAX_POSTCODE_LENGTH:
        return None
    for characters in product(*(LOOKALIKE_CHARACTERS.get(char, char) for char in compact_text)):
        if match := POSTCODE_PATTERN.fullmatch("".join(characters)):
            return f"{match['district']} {match['inward']}"
    return None


def parse_postcode(text: str) -> re.Match[str]:
    compact_text = SEPARATOR_PATTERN.sub("", text).upper()
    if match := POSTCODE_PATTERN.fullmatch(compact_text):
        return match
    suggestion = suggest_postcode(compact_text)
    raise InvalidPostcodeError(
        "text does not match the UK postcode format",
        message=suggestion and f"That isn't a UK postcode. Did you mean {suggestion}?",
    )


def normalize_postcode(text: str) -> str:
    """Return `text` as a UK postcode such as "SW1A 1AA", or raise `InvalidPostcodeError`."""
    postcode = parse_postcode(text)
    area = postcode["area"]
    if area in NON_UK_AREAS:
        raise InvalidPostcodeError(
            f"postcode area {area} is outside the UK",
            message=f"That postcode is in {NON_UK_AREAS[area]}, which isn't part of the UK.",
        )
    if area in NON_GEOGRAPHIC_AREAS:
        raise InvalidPostcodeError(
            f"postcode area {area} is non-geographic",
            message="That postcode doesn't belong to a street address.",
        )
    return f"{postcode['district']} {postcode['inward']}"


def get_jurisdictions(normalized_postcode: str) -> list[Jurisdiction]:
    """Return the jurisdictions that an office at the postcode can be in, the default first."""
    postcode = parse_postcode(normalized_postcode)
    if postcode["area"] == NORTHERN_IRELAND_AREA:
        return [Jurisdiction.NORTHERN_IRELAND]
    if postcode["district"] in SCOTTISH_BORDER_DISTRICTS:
        return [Jurisdiction.SCOTLAND, Jurisdiction.ENGLAND_WALES]
    if SCOTTISH_AREA_PATTERN.fullmatch(postcode["area"]):
        return [Jurisdiction.SCOTLAND]
    if WELSH_DISTRICT_PATTERN.fullmatch(postcode["district"]):
        return [Jurisdiction.ENGLAND_WALES, Jurisdiction.WALES]
    return [Jurisdiction.ENGLAND_WALES]


def is_po_box(text: str) -> bool:
    return PO_BOX_PATTERN.search(text) is not None
