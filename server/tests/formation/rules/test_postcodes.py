import pytest

from duly.formation.rules.postcodes import (
    InvalidPostcodeError,
    get_jurisdictions,
    is_po_box,
    normalize_postcode,
)
from tests.formation.rules.cases import read_cases

CASES = read_cases("postcode_cases.tsv")
VALID_CASES = [case for case in CASES if case["expected"] != "INVALID"]
INVALID_CASES = [case for case in CASES if case["expected"] == "INVALID"]


@pytest.mark.parametrize("case", VALID_CASES, ids=lambda case: case["why"])
def test_normalize_postcode_formats_valid_input(case):
    assert normalize_postcode(case["input"]) == case["expected"]


@pytest.mark.parametrize("case", INVALID_CASES, ids=lambda case: case["why"])
def test_normalize_postcode_rejects_invalid_input(case):
    with pytest.raises(InvalidPostcodeError):
        normalize_postcode(case["input"])


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("C01 1PJ", "That isn't a UK postcode. Did you mean CO1 1PJ?"),
        ("SW1A IAA", "That isn't a UK postcode. Did you mean SW1A 1AA?"),
        ("JE2 3AB", "That postcode is in Jersey, which isn't part of the UK."),
        ("BX1 1LT", "That postcode doesn't belong to a street address."),
        ("SW1A", "Enter a full UK postcode, such as SW1A 1AA."),
    ],
)
def test_normalize_postcode_names_the_cause(text, expected):
    with pytest.raises(InvalidPostcodeError) as raised:
        normalize_postcode(text)
    assert raised.value.message == expected


@pytest.mark.parametrize(
    ("postcode", "expected"),
    [
        ("GL1 1AA", ["england-wales"]),
        ("G2 1DU", ["scotland"]),
        ("TD1 1AA", ["scotland"]),
        ("TD15 1BN", ["scotland", "england-wales"]),
        ("DG16 5EA", ["scotland", "england-wales"]),
        ("CF14 3UZ", ["england-wales", "wales"]),
        ("SY15 6PA", ["england-wales", "wales"]),
        ("SY1 1AA", ["england-wales"]),
        ("CH41 1AA", ["england-wales"]),
        ("BT1 5GS", ["northern-ireland"]),
    ],
)
def test_get_jurisdictions_lists_the_default_first(postcode, expected):
    assert get_jurisdictions(postcode) == expected


@pytest.mark.parametrize(
    "text",
    [
        "PO Box 12",
        "p.o. box 12",
        "POBox12",
        "Unit 1, Post Office Box 4",
        "Box 77",
        "Post Box No. 9",
        "P.O.B. 31",
    ],
)
def test_is_po_box_detects_each_spelling(text):
    assert is_po_box(text)


@pytest.mark.parametrize(
    "text",
    [
        "12 Box Lane",
        "Expo Box Studios",
        "Post Office Road",
        "Boxley",
        "Postbox Cottage",
        "3 Post Box Lane",
    ],
)
def test_is_po_box_accepts_street_address(text):
    assert not is_po_box(text)
