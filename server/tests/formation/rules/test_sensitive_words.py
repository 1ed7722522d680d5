import pytest

from duly.formation.rules.sensitive_words import find_sensitive_words


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("royal british bakers ltd", ["British", "Royal"]),
        ("King’s Road Cafe Ltd", ["King"]),
        ("Agency Nurses Ltd", ["Nurse"]),
        ("Two Universities Ltd", ["University"]),
        ("Duchess Teas Ltd", ["Duchess"]),
        ("Leeds Cooperative Ltd", ["Co-operative"]),
        ("Old Post-Office Flats Ltd", ["Post office"]),
        ("Righ Whisky Ltd", ["Rìgh"]),
    ],
)
def test_find_sensitive_words_matches_each_form(name, expected):
    assert find_sensitive_words(name) == expected


def test_find_sensitive_words_ignores_part_of_a_word():
    assert find_sensitive_words("Riverbank Baking Nursery Ltd") == []
