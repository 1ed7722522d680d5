import pytest
from hypothesis import given
from hypothesis import strategies as st

from duly.register.company_numbers import normalize_company_number


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("123", "00000123"),
        ("431207", "00431207"),
        (" 0123 4567 ", "01234567"),
        ("0123\N{NO-BREAK SPACE}4567", "01234567"),
        ("sc 204170", "SC204170"),
        ("SC95000", "SC095000"),
        ("IP20417R", "IP20417R"),
        ("R0000731", "R0000731"),
        ("rs123cbs", "RS123CBS"),
    ],
)
def test_number_is_normalized(text, expected):
    assert normalize_company_number(text) == expected


@pytest.mark.parametrize(
    "text", ["", "BAKERIES", "SCAFFOLD", "NO1 TAXIS", "No 10", "123456789", "24/7", "١٢٣", "../123"]
)
def test_other_text_is_not_a_number(text):
    assert normalize_company_number(text) is None


@given(st.text(alphabet="0123456789 SCRIPscß", max_size=10))
def test_result_has_eight_characters_and_is_stable(text):
    number = normalize_company_number(text)

    assert number is None or (len(number) == 8 and normalize_company_number(number) == number)
