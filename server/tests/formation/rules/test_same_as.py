import pytest
from hypothesis import given
from hypothesis import strategies as st

from duly.formation.rules.same_as import MAX_SPELLING_COUNT, build_name_keys, is_same_name
from tests.formation.rules.cases import read_cases

stems = st.text("ABCOS012&.-' ", min_size=1, max_size=40).filter(str.strip)


@pytest.mark.parametrize("case", read_cases("same_as_cases.tsv"), ids=lambda case: case["rule"])
def test_is_same_name_follows_schedule_3(case):
    assert is_same_name(case["name_a"], case["name_b"]) == (case["expected"] == "same")


@given(stems)
def test_is_same_name_ignores_case_and_ending(stem):
    assert is_same_name(f"{stem} LIMITED", f"{stem.lower()} ltd.")


def test_build_name_keys_bounds_the_key_count():
    assert len(build_name_keys("to " * 50 + "Ltd")) <= MAX_SPELLING_COUNT + 1


def test_is_same_name_equates_words_beyond_the_spelling_limit():
    assert is_same_name("Acme " + "two " * 10 + "Ltd", "Acme " + "too " * 10 + "Ltd")
