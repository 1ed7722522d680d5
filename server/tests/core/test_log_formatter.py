import json
import logging

from duly.core.log_formatter import RedactingJsonFormatter

EMAIL = "sam@example.com"


def format_failure(**extra):
    try:
        raise ValueError(f"Key (email)=({EMAIL}) already exists")
    except ValueError as error:
        exc_info = (ValueError, error, error.__traceback__)
        record = logging.LogRecord("duly", logging.ERROR, "", 0, "raised %r", (error,), exc_info)
    record.__dict__.update(extra)
    return RedactingJsonFormatter().format(record)


def test_omits_exception_text():
    assert EMAIL not in format_failure()


def test_omits_request():
    assert "secret" not in format_failure(request="<WSGIRequest: GET '/companies?q=secret'>")


def test_keeps_exception_type_and_stack():
    entry = json.loads(format_failure())

    assert entry["exception"] == "ValueError"
    assert entry["stack"][0].endswith("in format_failure")
