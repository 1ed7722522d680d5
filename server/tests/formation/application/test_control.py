from fractions import Fraction

import pytest
from hypothesis import given
from hypothesis import strategies as st

from duly.formation.application.control import ShareCapital, get_control_band


@pytest.mark.parametrize(
    ("shares_held", "expected_band"),
    [
        (0, None),
        (250_000_000, None),
        (250_000_001, "25-to-50-percent"),
        (500_000_000, "25-to-50-percent"),
        (500_000_001, "50-to-75-percent"),
        (749_999_999, "50-to-75-percent"),
        (750_000_000, "75-to-100-percent"),
        (1_000_000_000, "75-to-100-percent"),
    ],
)
def test_control_band_at_exactly_25_50_and_75_percent(shares_held, expected_band):
    assert get_control_band(shares_held=shares_held, share_count=10**9) == expected_band


@given(st.lists(st.integers(1, 10**9), min_size=1, max_size=20))
def test_holding_has_a_band_only_above_one_quarter(holdings):
    for shares_held in holdings:
        band = get_control_band(shares_held=shares_held, share_count=sum(holdings))

        assert (band is not None) == (Fraction(shares_held, sum(holdings)) > Fraction(1, 4))


def test_total_text_is_exact_at_the_limits():
    assert ShareCapital(999_999_999, 99_999_999).total_text == "£999,999,989,000,000.01"
