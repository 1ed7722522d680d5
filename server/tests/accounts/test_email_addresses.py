import pytest
from hypothesis import given
from hypothesis import strategies as st

from duly.accounts.email_addresses import normalize_email
from tests.accounts.support import post_code_request


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        (" Sam@Example.COM\n", "sam@example.com"),
        ("sam.o'neil+duly@mail.example.co.uk", "sam.o'neil+duly@mail.example.co.uk"),
        ("sam@bücher.example", "sam@xn--bcher-kva.example"),
    ],
)
def test_normalize_email_returns_canonical_form(text, expected):
    assert normalize_email(text) == expected


@pytest.mark.parametrize(
    "email",
    [
        "",
        "sam",
        "sam@",
        "sam@example",
        "sam@localhost",
        "sam@example..com",
        "sam @example.com",
        "sam@[127.0.0.1]",
        '"sam"@example.com',
        "Sam <sam@example.com>",
        "sam@example.com, alex@example.com",
        "sam@example.com\r\nBcc: alex@example.com",
        "sám@example.com",
        f"{'s' * 250}@example.com",
        None,
        {"address": "sam@example.com"},
    ],
)
def test_invalid_address_gets_field_error_and_no_email(email, mailoutbox):
    response = post_code_request(email)

    assert response.json()["field_errors"] == {
        "email": "Enter an email address like name@example.com."
    }
    assert mailoutbox == []


@given(st.one_of(st.emails(), st.text(), st.text().map(lambda domain: f"sam@{domain}.com")))
def test_normalize_email_is_idempotent(text):
    email = normalize_email(text)

    assert email is None or normalize_email(email) == email
