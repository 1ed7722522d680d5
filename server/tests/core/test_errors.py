import pytest
from django.db import OperationalError
from rest_framework.exceptions import ValidationError

from duly.core.errors import convert_exception


def test_nested_field_errors_get_dotted_paths():
    detail = {"people": [{}, {"address": {"postcode": ["Enter a postcode.", "Second message."]}}]}

    error = convert_exception(ValidationError(detail))

    assert error.field_errors == {"people.1.address.postcode": "Enter a postcode."}


def test_error_without_field_becomes_message():
    error = convert_exception(ValidationError({"non_field_errors": ["Choose one."]}))

    assert (error.message, error.field_errors) == ("Choose one.", {})


def test_database_outage_becomes_503():
    assert convert_exception(OperationalError("connection refused")).status_code == 503


def test_unknown_path_has_error_shape(anonymous_client):
    response = anonymous_client.get("/no-such-path")

    assert (response.status_code, response.json()["code"]) == (404, "not_found")


@pytest.mark.parametrize(
    ("byte_count", "expected_status"), [(65_536, 200), (65_537, 413), (20_000_000, 413)]
)
def test_json_body_is_limited_to_64_kb(user_client, byte_count, expected_status):
    response = user_client.patch("/me", "{}".ljust(byte_count), content_type="application/json")

    assert response.status_code == expected_status


def test_deeply_nested_json_is_refused(user_client):
    response = user_client.patch("/me", "[" * 60_000, content_type="application/json")

    assert response.status_code == 400
