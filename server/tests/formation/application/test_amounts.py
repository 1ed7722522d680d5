import pytest
from hypothesis import given
from hypothesis import strategies as st

from duly.core.errors import InvalidInputError
from duly.formation.application.amounts import (
    MAX_NOMINAL_PENCE,
    format_pence,
    parse_nominal_pence,
    parse_share_count,
)


@pytest.mark.parametrize(
    ("text", "expected_pence"),
    [
        ("£1", 100),
        ("£ 1", 100),
        ("1.00", 100),
        ("1.", 100),
        ("1,000", 100_000),
        (".5", 50),
        ("0.29", 29),
        ("50p", 50),
        ("0.01", 1),
        ("£1,000,000", MAX_NOMINAL_PENCE),
        ("", None),
    ],
)
def test_parse_nominal_pence_accepts_typed_amounts(text, expected_pence):
    assert parse_nominal_pence(text) == expected_pence


@pytest.mark.parametrize(
    ("text", "expected_message"),
    [
        ("0", "at least £0.01"),
        ("-1", "at least £0.01"),
        ("0.001", "whole pennies"),
        ("1,000,000.01", "limit is £1,000,000.00"),
        ("1,50", "amount in pounds"),
        ("0,100", "amount in pounds"),
        ("0.50p", "amount in pounds"),
        ("$1", "amount in pounds"),
        ("1e3", "amount in pounds"),
        ("NaN", "amount in pounds"),
    ],
)
def test_parse_nominal_pence_names_the_cause_of_a_refusal(text, expected_message):
    with pytest.raises(InvalidInputError) as error:
        parse_nominal_pence(text)

    assert expected_message in error.value.message


@given(st.integers(1, MAX_NOMINAL_PENCE))
def test_parse_nominal_pence_inverts_format_pence(pence):
    assert parse_nominal_pence(format_pence(pence)) == pence


@pytest.mark.parametrize(
    ("text", "expected_count"),
    [("100", 100), ("1,000", 1000), ("1 000", 1000), ("", 0), ("1,000,000,000", 10**9)],
)
def test_parse_share_count_accepts_typed_counts(text, expected_count):
    assert parse_share_count(text) == expected_count


@pytest.mark.parametrize("text", ["1.5", "1.000", "-3", "50%", "1,00", "1000000001"])
def test_parse_share_count_refuses_other_text(text):
    with pytest.raises(InvalidInputError):
        parse_share_count(text)
