from hypothesis import given
from hypothesis import strategies as st

from duly.formation.rules.text import normalize_text


def test_normalize_text_cleans_pasted_text():
    assert normalize_text("\u200bSmith—Jones\n Ltd ") == "Smith-Jones Ltd"


@given(st.text())
def test_normalize_text_is_idempotent(text):
    normalized = normalize_text(text)
    assert normalize_text(normalized) == normalized
