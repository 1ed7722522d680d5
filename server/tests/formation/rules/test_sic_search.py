import pytest

from duly.formation.rules.sic_search import (
    MAX_RESULT_COUNT,
    SUGGESTION_COUNT,
    get_sic_code,
    search_sic_codes,
)
from duly.register.sic_codes import get_sic_titles


def search_codes(query):
    return [sic_code.code for sic_code in search_sic_codes(query)]


@pytest.mark.parametrize(
    ("query", "expected"),
    [
        ("plumber", "43220"),
        ("Plumbing", "43220"),
        ("plumb", "43220"),
        ("app", "62012"),
        ("I make apps", "62012"),
        ("café", "56102"),
        ("online shop", "47910"),
        ("buy-to-let", "68209"),
        ("dog walking", "96090"),
        ("IT consultant", "62020"),
        ("window cleaning", "81221"),
        ("dormant", "99999"),
        ("growing rice", "01120"),
        ("cleaning business", "81210"),
        ("small catering company", "56210"),
        ("holding company", "64209"),
        ("candle making", "32990"),
        ("care agency", "88100"),
        ("car sales", "45112"),
        ("tiling", "43330"),
        ("sparky", "43210"),
        ("plummer", "43220"),
        ("resturant", "56101"),
        ("62.01/2", "62012"),
    ],
)
def test_search_sic_codes_ranks_the_expected_code_first(query, expected):
    assert search_codes(query)[0] == expected


def test_search_sic_codes_finds_every_code_by_number():
    codes = list(get_sic_titles())
    assert len(codes) == 731
    assert [search_codes(code) for code in codes] == [[code] for code in codes]


def test_search_sic_codes_does_not_match_car_for_care():
    assert "45112" not in search_codes("care")


def test_search_sic_codes_does_not_correct_an_unknown_number():
    assert search_codes("62013") == []


def test_search_sic_codes_matches_a_number_prefix():
    assert set(search_codes("5610")) == {"56101", "56102", "56103"}


def test_search_sic_codes_returns_nothing_for_unknown_word():
    assert search_codes("zzzz") == []


def test_search_sic_codes_suggests_codes_for_blank_query():
    assert len(search_codes(" ")) == SUGGESTION_COUNT


def test_search_sic_codes_limits_the_result_count():
    assert len(search_codes("manufacture")) == MAX_RESULT_COUNT


def test_get_sic_code_rejects_a_code_of_the_2003_list():
    assert get_sic_code("7222") is None
