from datetime import date

import pytest

from duly.formation.application.dates import calculate_age, list_first_deadlines


@pytest.mark.parametrize(
    ("today", "expected_age"),
    [
        (date(2028, 2, 28), 15),
        (date(2028, 2, 29), 16),
        (date(2029, 2, 28), 16),
        (date(2029, 3, 1), 17),
    ],
)
def test_age_with_a_29_february_birthday(today, expected_age):
    assert calculate_age(date(2012, 2, 29), today=today) == expected_age


@pytest.mark.parametrize(
    ("incorporated_on", "statement_due_on", "accounts_due_on"),
    [
        (date(2027, 1, 10), date(2028, 1, 23), date(2028, 10, 10)),
        (date(2027, 5, 31), date(2028, 6, 13), date(2029, 2, 28)),
        (date(2028, 2, 29), date(2029, 3, 14), date(2029, 11, 29)),
    ],
)
def test_first_deadlines(incorporated_on, statement_due_on, accounts_due_on):
    due_dates = {item.key: item.due_on for item in list_first_deadlines(incorporated_on)}

    assert due_dates == {
        "corporation_tax": None,
        "confirmation_statement": statement_due_on,
        "accounts": accounts_due_on,
    }
